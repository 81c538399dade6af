import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { rowsOf } from '../../db/sql';
import type { Row } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';

type Notification = Row<'notifications'>;
export type NewNotification = Pick<Notification, 'userId' | 'kind' | 'text'> &
  Partial<Pick<Notification, 'waitMin' | 'againstMin' | 'messageId'>>;

const BATCH_SIZE = 500;

/** Stores notifications about one line or event. They reach their users' sockets after the commit. */
export async function storeNotifications(
  tx: Tx,
  about: { id: string; title: string },
  notifications: readonly NewNotification[],
  now: number,
): Promise<void> {
  if (notifications.length === 0) return;
  const batchId = randomUUID();
  await inBatches(notifications, BATCH_SIZE, (batch) =>
    sql`
    insert into notifications ("batchId", "targetId", title, "createdAt", "userId", kind, text, "waitMin", "againstMin", "messageId")
    select ${batchId}, ${about.id}, ${about.title}, ${now}, "userId", kind, text, "waitMin", "againstMin", "messageId"
    from ${rowsOf('notifications', batch)}
  `.execute(tx.db),
  );
  tx.announce({ kind: 'notifications', batchId });
}
