import { sql } from 'kysely';
import type { CaseCause } from '../../../core/contract/moderation';
import { anyOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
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

/**
 * Counts these items' pending flags again, and gives their cases. A case with no reason left is
 * dropped, unless its item is hidden.
 */
export async function settleCases(
  db: Db,
  targetIds: readonly string[],
): Promise<Row<'moderationCases'>[]> {
  const isMeant = sql<boolean>`"targetId" = ${anyOf(targetIds)}`;
  // A count that had to wait for the lock would miss the flags committed meanwhile.
  await db
    .selectFrom('moderationCases')
    .select('targetId')
    .where(isMeant)
    .orderBy('targetId')
    .forUpdate()
    .execute();
  const flagCount = sql<number>`(
    select count(*) from flags where flags."targetId" = "moderationCases"."targetId" and "resolvedAt" is null
  )`;
  const cases = await db
    .updateTable('moderationCases')
    .set({ flagCount })
    .where(isMeant)
    .returningAll()
    .execute();
  await db
    .deleteFrom('moderationCases')
    .where(isMeant)
    .where((eb) => eb.and({ state: 'pending', flagCount: 0, cause: null }))
    .execute();
  return cases;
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

/** For someone who has left. A line that their flag helped to hide still awaits a moderator. */
export async function withdrawFlags(db: Db, personId: string): Promise<void> {
  const withdrawn = await db
    .deleteFrom('flags')
    .where((eb) => eb.and({ personId, resolvedAt: null }))
    .returning('targetId')
    .execute();
  await settleCases(
    db,
    withdrawn.map(({ targetId }) => targetId),
  );
}
