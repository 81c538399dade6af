import { toIso } from '../../core/time/durations';
import type { AppContext } from '../context';
import type { Db } from '../db/tables';
import type { Io } from './types';

/** Tells each new socket enough for its app to skip the requests that would bring nothing new. */
export function greetSockets(io: Io, { db, clock }: AppContext): void {
  io.on('connection', (socket) => {
    const { viewer } = socket.data;
    Promise.resolve(viewer && findNewestNotification(db, viewer.id)).then(
      (newestNotificationId) =>
        socket.emit('hello', { now: toIso(clock.now()), newestNotificationId }),
      () => socket.conn.close(),
    );
  });
}

async function findNewestNotification(db: Db, userId: string): Promise<string | null> {
  const newest = await db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.id ?? null;
}
