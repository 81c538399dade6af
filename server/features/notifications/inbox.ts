import { sql } from 'kysely';
import * as z from 'zod';
import type { AppNotification, NotificationPage } from '../../../core/contract/notifications';
import type { Destination, ShownDestination } from '../../../core/contract/targets';
import { DAY, toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { anyOf } from '../../db/sql';
import type { Row } from '../../db/tables';
import { transact } from '../../db/transact';
import { loadDestinations } from '../destinations/destinations';

type Stored = Row<'notifications'>;

const cursorSchema = z.tuple([z.int()]);

export async function listNotifications(
  context: AppContext,
  userId: string,
  cursor?: string,
): Promise<NotificationPage> {
  const own = context.db.selectFrom('notifications').where('userId', '=', userId);
  const [fetched, { unreadCount }] = await Promise.all([
    own
      .selectAll()
      .$call(orderByKey([sql`seq`], 'desc', readCursor(cursor, cursorSchema)))
      .execute(),
    own
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where('read', '=', false)
      .executeTakeFirstOrThrow(),
  ]);
  const { rows, nextCursor } = toPage(fetched, ({ seq }) => [seq]);
  return { notifications: rows.map(await presenterFor(context, rows)), unreadCount, nextCursor };
}

/** Those of a batch that are for the given users. */
export async function loadBatch(
  context: AppContext,
  batchId: string,
  userIds: string[],
): Promise<[userId: string, AppNotification][]> {
  const rows = await context.db
    .selectFrom('notifications')
    .selectAll()
    .where('batchId', '=', batchId)
    .where('userId', '=', anyOf(userIds))
    .execute();
  const present = await presenterFor(context, rows.slice(0, 1));
  return rows.map((row) => [row.userId, present(row)]);
}

export function markRead(context: AppContext, userId: string, upToId: string): Promise<void> {
  return transact(context, async (tx) => {
    const latest = tx.db
      .selectFrom('notifications')
      .select('seq')
      .where((eb) => eb.and({ id: upToId, userId }));
    await tx.db
      .updateTable('notifications')
      .set({ read: true })
      .where((eb) => eb.and({ userId, read: false }))
      .where('seq', '<=', latest)
      .execute();
    tx.announce({ kind: 'own', userId, resource: 'notifications' });
  });
}

async function presenterFor(
  context: AppContext,
  rows: Stored[],
): Promise<(row: Stored) => AppNotification> {
  const show = await loadDestinations(context, context.db, rows.map(targetOf));
  const now = context.clock.now();
  return (row) => {
    const { id, kind, targetId, text, read, createdAt } = row;
    const target = show(targetOf(row));
    const title = (target.line ?? target.event) ? row.title : 'No longer available';
    const current = now - createdAt < DAY && isStillTrue(row, target);
    return { id, kind, targetId, title, text, read, current, createdAt: toIso(createdAt) };
  };
}

function targetOf({ kind, targetId }: Stored): Destination {
  return {
    targetType: kind === 'event_live' || kind === 'event_nearby' ? 'event' : 'line',
    targetId,
  };
}

function isStillTrue({ kind, waitMin }: Stored, { line, event }: ShownDestination): boolean {
  switch (kind) {
    case 'wait_changed':
    case 'wait_under':
      return line?.estimateMin === waitMin && !line.rough;
    case 'line_ended':
      return line?.status === 'ended';
    case 'mention':
      return line !== undefined;
    case 'event_live':
      return event?.status === 'live';
    case 'event_nearby':
      return event !== undefined && event.status !== 'past';
  }
}
