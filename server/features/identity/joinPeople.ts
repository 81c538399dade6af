import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';
import { recountAskers } from '../../records/asks/recountAskers';
import { settleCases } from '../../records/cases/cases';
import { lockAnyLine } from '../../records/lines/lineStore';
import { updateLine } from '../../records/lines/lineWrites';
import { reviseReports } from '../../records/lines/reportWrites';
import { reportsBy } from '../../records/people/reportsBy';
import { announceAccountsOf } from '../../records/people/users';
import { recountReviews } from '../../records/reviews/tallies';

/** Two people have turned out to be one. All that counted for the first now counts for the second. */
export async function joinPeople(
  context: AppContext,
  tx: Tx,
  fromId: string,
  personId: string,
): Promise<void> {
  const { db } = tx;
  for (const [lineId, ids] of await reportsBy(db, fromId))
    await reviseReports(context, tx, await lockAnyLine(context, tx, lineId), { ids }, { personId });
  for (const table of ['users', 'signInHashes', 'acceptedWrites', 'finishes'] as const)
    await db.updateTable(table).set({ personId }).where('personId', '=', fromId).execute();
  await sql`
    insert into "hiddenReviews" ("personId", "lineId")
    select ${personId}, "lineId" from "hiddenReviews" where "personId" = ${fromId}
    on conflict do nothing
  `.execute(db);
  await countOnce(context, tx, personId);

  const flags = await db
    .deleteFrom('flags')
    .where('personId', '=', fromId)
    .returningAll()
    .execute();
  for (const flag of flags) {
    await db
      .insertInto('flags')
      .values({ ...flag, personId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await settleCases(
    db,
    flags.map(({ targetId }) => targetId),
  );

  await sql`
    with joined as (delete from people where id = ${fromId} returning "suspendedAt")
    update people set "suspendedAt" = least(people."suspendedAt", joined."suspendedAt")
    from joined where id = ${personId}
  `.execute(db);
  await announceAccountsOf(tx, personId);
}

/** Recounts the reviews and the asks in which several of a person's accounts have a part. */
async function countOnce(context: AppContext, tx: Tx, personId: string): Promise<void> {
  const { db } = tx;
  const accounts = db.selectFrom('users').select('id').where('personId', '=', personId);
  const isShared = sql<boolean>`count(*) > 1`;

  const reviewed = await db
    .selectFrom('reviews')
    .select('lineId')
    .where('userId', 'in', accounts)
    .groupBy('lineId')
    .having(isShared)
    .orderBy('lineId')
    .execute();
  for (const { lineId } of reviewed) {
    const line = await lockAnyLine(context, tx, lineId);
    await updateLine(context, tx, line.id, await recountReviews(db, line));
  }

  const asked = await db
    .selectFrom('askers')
    .select('askId')
    .where('userId', 'in', accounts)
    .groupBy('askId')
    .having(isShared)
    .execute();
  const askIds = asked.map(({ askId }) => askId);
  await recountAskers(tx, askIds);
}
