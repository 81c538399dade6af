import type { AppContext } from '../context';
import { followedIds } from '../features/saved/saves';
import { rooms, socketsIn, type ClientSocket, type Io } from './types';

/** Keeps each signed-in socket in the rooms of the lines and places that its user has saved. */
export function feedSaved(io: Io, { changes, db }: AppContext): void {
  function followSaves(socket: ClientSocket): Promise<unknown> {
    const userId = socket.data.viewer?.id;
    if (!userId) return Promise.resolve();
    // In the socket's turn, so that an older list can never be applied over a newer one.
    return (socket.data.turn = socket.data.turn
      .then(async () => {
        const wanted = new Set((await followedIds(db, userId)).map(rooms.savers));
        for (const room of socket.rooms) {
          if (room.startsWith(rooms.savers('')) && !wanted.has(room)) await socket.leave(room);
        }
        await socket.join([...wanted]);
      })
      .catch(() => socket.conn.close()));
  }

  io.on('connection', (socket) => void followSaves(socket));

  // A merged place's saves have moved to another.
  changes.on('removed', async (removals) => {
    for (const { targetType, targetId } of removals) {
      if (targetType !== 'place') continue;
      await Promise.all(socketsIn(io, rooms.savers(targetId)).map(followSaves));
    }
  });

  changes.on('own', async (changed) => {
    for (const { userId, resource } of changed) {
      if (resource === 'saved')
        await Promise.all(socketsIn(io, rooms.user(userId)).map(followSaves));
    }
  });
}
