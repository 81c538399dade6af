import type { AppContext } from '../context';
import { loadBatch } from '../features/notifications/inbox';
import { rooms, type Io } from './types';

export function feedNotifications(io: Io, context: AppContext): void {
  context.changes.on('notifications', async (batches) => {
    const connected = [...io.sockets.sockets.values()].flatMap(({ data }) => data.viewer?.id ?? []);
    if (connected.length === 0) return;
    for (const { batchId } of batches) {
      for (const [userId, notification] of await loadBatch(context, batchId, connected)) {
        io.to(rooms.user(userId)).emit('notification', notification);
      }
    }
  });
}
