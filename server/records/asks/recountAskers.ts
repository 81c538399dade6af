import { sql } from 'kysely';
import { anyOf } from '../../db/sql';
import type { Tx } from '../../db/transact';

/** Counts again the people who wait on these asks. */
export async function recountAskers(tx: Tx, askIds: readonly string[]): Promise<void> {
  if (askIds.length === 0) return;
  const isMeant = sql<boolean>`id = ${anyOf(askIds)}`;
  // A count that had to wait for the lock would miss those who joined meanwhile.
  await tx.db
    .selectFrom('asks')
    .select('id')
    .where(isMeant)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const askerCount = sql<number>`(
    select count(distinct "personId") from askers join users on users.id = "userId" where "askId" = asks.id
  )`;
  await tx.db.updateTable('asks').set({ askerCount }).where(isMeant).execute();
  for (const id of askIds) tx.announce({ kind: 'ask', id });
}
