import type { AppContext } from '../context';
import { loadBatch, recipientsAmong } from '../features/notifications/inbox';
import { inBatches } from '../inBatches';
import { type FanOut, SOCKETS_PER_TURN } from './fanOut';
import { rooms, type Io } from './types';

export function feedNotifications(io: Io, context: AppContext, fanOut: FanOut): void {
  context.changes.on('notifications', async (batches) => {
    const connected = [...io.sockets.sockets.values()].flatMap(({ data }) => data.viewer?.id ?? []);
    if (connected.length === 0) return;
    for (const { batchId } of batches) {
      const recipients = await recipientsAmong(context.db, batchId, connected);
      await inBatches(recipients, SOCKETS_PER_TURN, async (userIds) => {
        const batch = await loadBatch(context, batchId, userIds);
        await Promise.all(
          batch.map(([userId, notification]) =>
            fanOut.toRoom(rooms.user(userId), (to) => to.emit('notification', notification)),
          ),
        );
      });
    }
  });
}
