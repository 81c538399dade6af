import { sql } from 'kysely';
import type { Tx } from '../../db/transact';
import { unansweredAsks } from '../../records/asks/readAsks';
import { recountAskers } from '../../records/asks/recountAskers';

export async function setAskHidden(tx: Tx, id: string, hidden: boolean): Promise<void> {
  await tx.db.updateTable('asks').set({ hidden }).where('id', '=', id).execute();
  tx.announce({ kind: 'ask', id });
}

/** Takes a user off one ask, or off all of theirs. An ask that nobody waits on is closed. */
export async function withdrawAsks(
  tx: Tx,
  whose: { userId: string; askId?: string },
): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('askers')
    .where((eb) => eb.and(whose))
    .returning('askId')
    .execute();
  await recountAskers(
    tx,
    withdrawn.map(({ askId }) => askId),
  );
}

/** For a merge of two locked lines. If both were asked about, all wait on the ask that lasts longer. */
export async function moveAsks(tx: Tx, fromId: string, intoId: string, now: number): Promise<void> {
  const { db } = tx;
  await db.updateTable('asks').set({ lineId: intoId }).where('lineId', '=', fromId).execute();
  const open = await unansweredAsks(db, now)
    .where((eb) => eb.and({ lineId: intoId, hidden: false }))
    .orderBy('createdAt', 'desc')
    .execute();
  const [keptId, ...foldedIds] = open.map(({ id }) => id);
  if (!keptId) return;
  for (const foldedId of foldedIds) {
    await sql`
      with moved as (delete from askers where "askId" = ${foldedId} returning id, "userId")
      insert into askers (id, "askId", "userId") select id, ${keptId}, "userId" from moved
      on conflict ("userId", "askId") do nothing
    `.execute(db);
  }
  await recountAskers(tx, [keptId, ...foldedIds]);
}
