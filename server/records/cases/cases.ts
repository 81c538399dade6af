import { sql } from 'kysely';
import type { Target } from '../../../core/contract/targets';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';

/** Counts one more pending flag on an item, and gives the total. */
export async function countFlag(
  db: Db,
  { targetType, targetId }: Target,
  now: number,
): Promise<number> {
  const { flagCount } = await db
    .insertInto('moderationCases')
    .values({ targetType, targetId, state: 'pending', flagCount: 1, openedAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'targetType'])
        .doUpdateSet({ flagCount: sql`"moderationCases"."flagCount" + 1` }),
    )
    .returning('flagCount')
    .executeTakeFirstOrThrow();
  return flagCount;
}

/** Resolves an item's flags. One that stays hidden is kept on file, so that it can be restored. */
export async function closeCase(
  db: Db,
  { targetType, targetId, hidden }: Target & { hidden: boolean },
  now: number,
): Promise<void> {
  await db
    .updateTable('flags')
    .set({ resolvedAt: now })
    .where((eb) => eb.and({ targetId, targetType, resolvedAt: null }))
    .execute();
  await db
    .deleteFrom('moderationCases')
    .where((eb) => eb.and({ targetId, targetType }))
    .execute();
  if (hidden)
    await db
      .insertInto('moderationCases')
      .values({ targetType, targetId, state: 'hidden', flagCount: 0, openedAt: now })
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
  const pending = db
    .selectFrom('flags')
    .select('targetId')
    .where((eb) => eb.and({ userId, resolvedAt: null }));
  await db
    .updateTable('moderationCases')
    .set({ flagCount: sql`"flagCount" - 1` })
    .where('targetId', 'in', pending)
    .execute();
  await db
    .deleteFrom('moderationCases')
    .where('targetId', 'in', pending)
    .where('flagCount', '=', 0)
    .where(sql<boolean>`not exists (select from lines where id = "targetId" and hidden)`)
    .execute();
}
