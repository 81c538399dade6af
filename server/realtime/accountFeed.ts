import type { AppContext } from '../context';
import { rooms, socketsIn, type ClientSocket, type Io } from './types';

/** Keeps each signed-in socket in step with its account, and drops it when its session ends. */
export function feedAccounts(io: Io, { changes, sessions }: AppContext): void {
  async function recheck(socket: ClientSocket): Promise<void> {
    const { viewer } = socket.data;
    if (!viewer) return;
    socket.data.viewer = await sessions.viewerForHash(viewer.tokenHash);
    if (!socket.data.viewer) socket.disconnect(true);
  }

  io.on('connection', (socket) => {
    if (!socket.data.viewer) return;
    void socket.join(rooms.user(socket.data.viewer.id));
    // The session may have ended during the handshake, before the socket was in its room.
    recheck(socket).catch(() => socket.conn.close());
  });

  changes.on('account', async (accounts) => {
    for (const { userId } of accounts)
      await Promise.all(socketsIn(io, rooms.user(userId)).map(recheck));
  });

  changes.on('own', (changed) => {
    for (const { userId, resource } of changed) io.to(rooms.user(userId)).emit('changed', resource);
  });
}
