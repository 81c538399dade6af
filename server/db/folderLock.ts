import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { errorCode, OperatorError, reasonOf } from '../operatorError';

const LOCK_NAME = /^lock-\w+\.sock$/;

export interface FolderLock {
  /** Lets other processes talk to the holder, through `connectToHolder`. */
  accept(onConnection: (socket: Socket) => void): void;
  release(): Promise<void>;
}

/**
 * Two engines on one folder destroy it. The lock is a listening socket, which the system frees
 * however the process ends and which no pause can lose. Each starter listens under its own name
 * before it looks for others, so of two that start together at least one sees the other.
 */
export function lockFolder(folder: string): Promise<FolderLock> {
  return viaShortPath(folder, async (shortPath) => {
    const name = `lock-${randomBytes(6).toString('hex')}.sock`;
    let onConnection = (socket: Socket): void => void socket.destroy();
    const server = createServer((socket) =>
      onConnection(socket.on('error', () => socket.destroy())),
    );
    await once(server.listen(join(shortPath, name)), 'listening');
    // Whoever can connect can run commands. Another starter may have cleared the name already.
    await chmod(join(folder, name), 0o600).catch(() => {
      server.close();
      throw inUse(folder);
    });

    const release = async (): Promise<void> => {
      server.close();
      await rm(join(folder, name), { force: true });
    };
    const holder = await findHolder(shortPath, name);
    if (holder) {
      holder.destroy();
      await release();
      throw inUse(folder);
    }
    return { accept: (listener) => void (onConnection = listener), release };
  });
}

function inUse(folder: string): OperatorError {
  return new OperatorError(`Another process is using the data folder ${folder}.`);
}

/** A connection to the process that holds the folder, or null if none does. */
export function connectToHolder(folder: string): Promise<Socket | null> {
  return viaShortPath(folder, findHolder);
}

async function findHolder(folder: string, ownName?: string): Promise<Socket | null> {
  for (const name of await readdir(folder)) {
    if (!LOCK_NAME.test(name) || name === ownName) continue;
    const socket = connect(join(folder, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (errorCode(error) !== 'ECONNREFUSED' && errorCode(error) !== 'ENOENT') throw error;
      await rm(join(folder, name), { force: true });
    }
  }
  return null;
}

/** A socket's address holds about 100 bytes, fewer than a folder's path may need. */
async function viaShortPath<T>(folder: string, use: (shortPath: string) => Promise<T>): Promise<T> {
  const scratch = await mkdtemp(join(tmpdir(), 'nlt-'));
  try {
    await symlink(folder, join(scratch, 'd'));
    return await use(join(scratch, 'd'));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const reason = errorCode(error) ?? reasonOf(error);
    throw new OperatorError(`The data folder ${folder} cannot be used (${reason}).`);
  } finally {
    await rm(scratch, { recursive: true });
  }
}
