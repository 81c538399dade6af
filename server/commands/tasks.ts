import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Config } from '../config';
import { createContext, type AppContext } from '../context';
import { whereIs } from '../db/database';
import { connectToHolder } from '../db/folderLock';
import { OperatorError } from '../operatorError';
import type { Print, Task } from '../task';

type Reply = { line: string } | { error: string } | { done: true };

/**
 * Runs a task on the configured database. Only one process can have the embedded one open, so
 * while a server has it, the server is asked to do the work.
 */
export async function runTask<Args>(
  config: Config,
  task: Task<Args>,
  args: Args,
  print: Print = console.log,
): Promise<void> {
  const mayBeHeld = !config.DATABASE_URL && existsSync(config.DATA_DIR);
  const holder = mayBeHeld ? await connectToHolder(config.DATA_DIR) : null;
  if (holder) return askHolder(holder, { name: task.name, args }, print);

  const context = await createContext(config, {}, task.opening);
  try {
    if (context.database.isNew) print(`Started a new city in ${whereIs(config)}.`);
    await task.run(context, args, print);
  } finally {
    await context.database.close();
  }
}

/** Only the folder's owner can reach this socket, and they could change its files anyway. */
export function acceptTasks(context: AppContext, tasks: readonly Task<never>[]): void {
  context.database.embedded?.lock.accept((socket) => {
    const send = (reply: Reply): void => void socket.write(`${JSON.stringify(reply)}\n`);
    const perform = async (request: string): Promise<void> => {
      const { name, args } = JSON.parse(request) as { name: string; args: never };
      const task = tasks.find((known) => known.name === name);
      if (!task)
        throw new OperatorError(`The running server has no "${name}" command: restart it.`);
      await task.run(context, args, (line) => send({ line }));
    };
    createInterface({ input: socket })
      .on('error', () => socket.destroy())
      .once('line', (request) => {
        perform(request)
          .then(
            () => send({ done: true }),
            (error: Error) => send({ error: error.message }),
          )
          .finally(() => socket.end());
      });
  });
}

async function askHolder(socket: Socket, request: object, print: Print): Promise<void> {
  const interrupted = new OperatorError(
    'The process that has the data folder open did not finish the command: try again.',
  );
  socket.write(`${JSON.stringify(request)}\n`);
  try {
    for await (const text of createInterface({ input: socket })) {
      const reply = JSON.parse(text) as Reply;
      if ('done' in reply) return;
      if ('error' in reply) throw new OperatorError(reply.error);
      print(reply.line);
    }
    throw interrupted;
  } catch (error) {
    throw error instanceof OperatorError ? error : interrupted;
  } finally {
    socket.destroy();
  }
}
