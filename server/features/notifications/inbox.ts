import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { AppNotification, NotificationPage } from '../../../core/contract/notifications';
import type { Destination, ShownDestination } from '../../../core/contract/targets';
import { isAnswerCurrent } from '../../../core/rules/asks';
import { DAY, toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db, Row, Tables } from '../../db/tables';
import { transact } from '../../db/transact';
import { loadDestinations } from '../../records/destinations/destinations';
import { restateWaitAlerts } from './waitAlerts';

type Stored = Row<'notifications'> & { read: boolean };

const cursorSchema = z.tuple([z.int()]);

export async function listNotifications(
  context: AppContext,
  userId: string,
  cursor?: string,
): Promise<NotificationPage> {
  const { db } = context;
  const [fetched, { unreadCount }] = await Promise.all([
    selectNotifications(db)
      .where('userId', '=', userId)
      .$call(orderByKey([sql`seq`], 'desc', readCursor(cursor, cursorSchema)))
      .execute(),
    db
      .selectFrom('notifications')
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where('userId', '=', userId)
      .where('seq', '>', db.selectFrom('users').select('readUpToSeq').where('id', '=', userId))
      .executeTakeFirstOrThrow(),
  ]);
  const { rows, nextCursor } = toPage(fetched, ({ seq }) => [seq]);
  const notifications = rows.map(await presenterFor(context, rows));
  return { notifications, unreadCount, nextCursor, now: toIso(context.clock.now()) };
}

/** Those of these users whom a batch is for. */
export async function recipientsAmong(
  db: Db,
  batchId: string,
  userIds: string[],
): Promise<string[]> {
  const recipients = db
    .selectFrom('notifications')
    .select('userId')
    .where('batchId', '=', batchId)
    .where('userId', '=', anyOf(userIds));
  return (await fetchInBulk(db, recipients)).map(({ userId }) => userId);
}

/** Those of a batch that are for the given users. */
export async function loadBatch(
  context: AppContext,
  batchId: string,
  userIds: string[],
): Promise<[userId: string, AppNotification][]> {
  const rows = await fetchInBulk(
    context.db,
    selectNotifications(context.db)
      .where('batchId', '=', batchId)
      .where('userId', '=', anyOf(userIds)),
  );
  const present = await presenterFor(context, rows);
  return rows.map((row) => [row.userId, present(row)]);
}

export function markRead(context: AppContext, userId: string, upToId: string): Promise<void> {
  return transact(context, async (tx) => {
    const latest = tx.db
      .selectFrom('notifications')
      .select('seq')
      .where((eb) => eb.and({ id: upToId, userId }));
    await tx.db
      .updateTable('users')
      .set({ readUpToSeq: latest })
      .where('id', '=', userId)
      .where('readUpToSeq', '<', latest)
      .execute();
    tx.announce({ kind: 'own', userId, resource: 'notifications' });
  });
}

export function selectNotifications(db: Db): SelectQueryBuilder<Tables, 'notifications', Stored> {
  const read = sql<boolean>`seq <= (select "readUpToSeq" from users where users.id = "userId")`;
  return db.selectFrom('notifications').selectAll().select(read.as('read'));
}

export async function presenterFor(
  context: AppContext,
  rows: Stored[],
): Promise<(row: Stored) => AppNotification> {
  const targets = new Map(rows.map((row) => [row.targetId, targetOf(row)]));
  const show = await loadDestinations(context, context.db, [...targets.values()]);
  const now = context.clock.now();
  const isRecent = ({ createdAt }: Stored): boolean => now - createdAt < DAY;
  const restated = restateWaitAlerts(context, rows.filter(isRecent));
  return (row) => {
    const { id, kind, targetId, read, createdAt } = row;
    const target = show(targetOf(row));
    const isNamed = target.line ?? target.event ?? kind === 'event_deleted';
    const title = isNamed ? row.title : 'No longer available';
    // The text can name the place or quote the chat, which may be why it was hidden.
    const text = isNamed ? (restated.get(id) ?? row.text) : `This ${target.targetType} was removed`;
    const current = isRecent(row) && isStillTrue(row, target, restated.has(id), now);
    return { id, kind, targetId, title, text, read, current, createdAt: toIso(createdAt) };
  };
}

function targetOf({ kind, targetId }: Stored): Destination {
  return {
    targetType: kind.startsWith('event_') ? 'event' : 'line',
    targetId,
  };
}

function isStillTrue(
  row: Stored,
  { line, event }: ShownDestination,
  isRestated: boolean,
  now: number,
): boolean {
  switch (row.kind) {
    case 'wait_changed':
    case 'wait_under':
    case 'line_started':
      return isRestated;
    case 'line_ended':
      return line?.status === 'ended';
    case 'ask_answered':
      return line !== undefined && isAnswerCurrent(row, line, now);
    case 'mention':
      return line !== undefined;
    case 'event_live':
      return event?.status === 'live';
    case 'event_deleted':
      return true;
    case 'event_nearby':
      return event !== undefined && event.status !== 'past';
  }
}
