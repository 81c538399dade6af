import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { FORMER_USER } from '../../../core/contract/account';
import { idSchema } from '../../../core/contract/fields';
import type {
  FlaggedItem,
  FlagReason,
  ModerationPage,
  ModerationQuery,
} from '../../../core/contract/moderation';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { anyOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { readItems } from '../../records/cases/items';

type Case = Row<'moderationCases'>;

interface View {
  leavesOut: Case['state'];
  columns: RawBuilder<unknown>[];
  direction: 'asc' | 'desc';
  cursorSchema: z.ZodType<(string | number)[]>;
  keyOf(row: Case): (string | number)[];
}

/** Pending items come most flagged first, then longest waiting; hidden ones latest first. */
const VIEWS: Record<ModerationQuery['view'], View> = {
  pending: {
    leavesOut: 'hidden',
    columns: [sql`-"flagCount"`, sql`"openedAt"`, sql`"targetId"`],
    direction: 'asc',
    cursorSchema: z.tuple([z.int32(), z.int(), idSchema]),
    keyOf: ({ flagCount, openedAt, targetId }) => [-flagCount, openedAt, targetId],
  },
  hidden: {
    leavesOut: 'pending',
    columns: [sql`"openedAt"`, sql`"targetId"`],
    direction: 'desc',
    cursorSchema: z.tuple([z.int(), idSchema]),
    keyOf: ({ openedAt, targetId }) => [openedAt, targetId],
  },
};

export async function listCases(
  db: Db,
  { view, cursor }: ModerationQuery,
): Promise<ModerationPage> {
  const { leavesOut, columns, direction, cursorSchema, keyOf } = VIEWS[view];
  const fetched = await db
    .selectFrom('moderationCases')
    .selectAll()
    .where('state', '<>', sql.lit(leavesOut))
    .$call(orderByKey(columns, direction, readCursor(cursor, cursorSchema)))
    .execute();
  const { rows: cases, nextCursor } = toPage(fetched, keyOf);

  const [found, tallies] = await Promise.all([readItems(db, cases), tallyReasons(db, cases)]);
  const items = cases.flatMap(({ targetType, targetId, cause, wordings }): FlaggedItem | [] => {
    const item = found.get(targetId);
    if (!item) return [];
    const { authorSuspended, lineId, hidden } = item;
    const [excerpt = item.excerpt, ...edits] =
      wordings.at(-1) === item.excerpt ? wordings : [...wordings, item.excerpt];
    const given = tallies.filter((tally) => tally.targetId === targetId);
    return {
      targetType,
      targetId,
      cause,
      excerpt,
      edits,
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

/** An open case shows its pending flags, and a closed one those that led to it. Most given first. */
function tallyReasons(
  db: Db,
  cases: readonly Case[],
): Promise<{ targetId: string; reason: FlagReason; count: number }[]> {
  const closedIds = cases.filter(({ state }) => state === 'hidden').map(({ targetId }) => targetId);
  return db
    .selectFrom('flags')
    .select((eb) => ['targetId', 'reason', eb.fn.countAll<number>().as('count')])
    .where('targetId', '=', anyOf(cases.map(({ targetId }) => targetId)))
    .where((eb) => eb('resolvedAt', 'is', null).or('targetId', '=', anyOf(closedIds)))
    .groupBy(['targetId', 'reason'])
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
}
