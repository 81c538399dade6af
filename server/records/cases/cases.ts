import { sql } from 'kysely';
import type { CaseCause } from '../../../core/contract/moderation';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Item } from './items';

const WORDINGS_KEPT = 10;

/** Puts an item before the moderators, with its wording as it is now. Flags need no `cause`. */
export async function openCase(db: Db, item: Item, now: number, cause?: CaseCause): Promise<void> {
  const { targetType, targetId, hidden, excerpt } = item;
  const state = hidden ? 'held' : 'pending';
  const kept = sql`"moderationCases".wordings`;
  const wordings = sql<string[]>`case when ${excerpt} = any(${kept}) then ${kept}
    else (${kept} || excluded.wordings)[:${sql.lit(WORDINGS_KEPT)}] end`;
  await db
    .insertInto('moderationCases')
    .values({
      targetType,
      targetId,
      state,
      cause,
      wordings: [excerpt],
      flagCount: 0,
      openedAt: now,
    })
    .onConflict((conflict) =>
      conflict.columns(['targetId', 'targetType']).doUpdateSet({ state, cause, wordings }),
    )
    .execute();
}

/** Brings these cases' counts of pending flags up to date, and gives the cases. */
export function recountFlags(
  db: Db,
  targetIds: readonly string[],
): Promise<{ targetId: string; flagCount: number }[]> {
  const flagCount = sql<number>`(
    select count(*) from flags where flags."targetId" = "moderationCases"."targetId" and "resolvedAt" is null
  )`;
  return db
    .updateTable('moderationCases')
    .set({ flagCount })
    .where('targetId', '=', anyOf(targetIds))
    .returning(['targetId', 'flagCount'])
    .execute();
}

/** Resolves an item's flags. One that stays hidden is kept on file, so that it can be restored. */
export async function closeCase(db: Db, item: Item, now: number): Promise<void> {
  const { targetType, targetId, hidden, excerpt } = item;
  await db
    .updateTable('flags')
    .set({ resolvedAt: now })
    .where((eb) => eb.and({ targetId, targetType, resolvedAt: null }))
    .execute();
  if (!hidden) {
    await db
      .deleteFrom('moderationCases')
      .where((eb) => eb.and({ targetId, targetType }))
      .execute();
    return;
  }
  const filed = { state: 'hidden', cause: null, flagCount: 0, openedAt: now } as const;
  await db
    .insertInto('moderationCases')
    .values({ targetType, targetId, wordings: [excerpt], ...filed })
    .onConflict((conflict) => conflict.columns(['targetId', 'targetType']).doUpdateSet(filed))
    .execute();
}

/** After an edit, those whose flags were dismissed may flag the new wording. */
export async function allowFlagsAgain(db: Db, targetId: string): Promise<void> {
  await db
    .deleteFrom('flags')
    .where('targetId', '=', targetId)
    .where('resolvedAt', 'is not', null)
    .execute();
}

/** For items that are being deleted. */
export async function dropFlags(db: Db, items: readonly { id: string }[]): Promise<void> {
  if (items.length === 0) return;
  for (const table of ['flags', 'moderationCases'] as const) {
    await db
      .deleteFrom(table)
      .where('targetId', '=', anyOf(items.map(({ id }) => id)))
      .execute();
  }
}

/** For an account that is being deleted. A line that its flag helped to hide still awaits a moderator. */
export async function withdrawFlags(db: Db, userId: string): Promise<void> {
  const withdrawn = await db
    .deleteFrom('flags')
    .where((eb) => eb.and({ userId, resolvedAt: null }))
    .returning('targetId')
    .execute();
  const targetIds = withdrawn.map(({ targetId }) => targetId);
  await recountFlags(db, targetIds);
  await db
    .deleteFrom('moderationCases')
    .where('targetId', '=', anyOf(targetIds))
    .where((eb) => eb.and({ state: 'pending', flagCount: 0, cause: null }))
    .execute();
}
