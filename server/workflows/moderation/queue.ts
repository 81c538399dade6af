import { sql } from 'kysely';
import * as z from 'zod';
import { FORMER_USER } from '../../../core/contract/account';
import { idSchema } from '../../../core/contract/fields';
import type {
  FlaggedItem,
  ModerationPage,
  ModerationQuery,
} from '../../../core/contract/moderation';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import { readItems } from '../../records/cases/items';

const cursorSchema = z.tuple([z.int32(), z.int(), idSchema]);

/** Pending items come most flagged first, then longest waiting; hidden ones latest first. */
export async function listCases(
  db: Db,
  { view, cursor }: ModerationQuery,
): Promise<ModerationPage> {
  const key = [sql`-"flagCount"`, sql`"openedAt"`, sql`"targetId"`];
  const fetched = await db
    .selectFrom('moderationCases')
    .selectAll()
    .where('state', '=', view)
    .$call(orderByKey(key, view === 'pending' ? 'asc' : 'desc', readCursor(cursor, cursorSchema)))
    .execute();
  const { rows: cases, nextCursor } = toPage(fetched, (row) => [
    -row.flagCount,
    row.openedAt,
    row.targetId,
  ]);

  const [found, tallies] = await Promise.all([
    readItems(db, cases),
    db
      .selectFrom('flags')
      .select((eb) => ['targetId', 'reason', eb.fn.countAll<number>().as('count')])
      .where('targetId', '=', anyOf(cases.map(({ targetId }) => targetId)))
      .where('resolvedAt', view === 'pending' ? 'is' : 'is not', null)
      .groupBy(['targetId', 'reason'])
      .orderBy('count', 'desc')
      .orderBy('reason')
      .execute(),
  ]);

  const items = cases.flatMap(({ targetType, targetId }): FlaggedItem | [] => {
    const item = found.get(targetId);
    if (!item) return [];
    const { excerpt, authorSuspended, lineId, hidden } = item;
    const given = tallies.filter((tally) => tally.targetId === targetId);
    return {
      targetType,
      targetId,
      excerpt,
      authorSuspended,
      lineId,
      hidden,
      authorName: item.authorName ?? FORMER_USER,
      count: given.reduce((sum, { count }) => sum + count, 0),
      reasons: given.map(({ reason }) => reason),
      reasonCounts: Object.fromEntries(given.map(({ reason, count }) => [reason, count])),
    };
  });
  return { items, nextCursor };
}
