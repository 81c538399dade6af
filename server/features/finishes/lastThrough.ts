import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from '../../records/lines/lineWrites';
import type { LineRow } from '../../records/lines/pin';

/** A locked line's latest finish, as its row holds it so that a pin needs no other table. */
export async function findLastThrough(
  db: Db,
  lineId: string,
): Promise<{ lastThrough: string | null }> {
  const latest = await db
    .selectFrom('finishes')
    .select(['waitedMin', 'createdAt as at'])
    .where((eb) => eb.and({ lineId, hidden: false }))
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { lastThrough: latest ? JSON.stringify(latest) : null };
}

export async function publishLastThrough(
  context: AppContext,
  tx: Tx,
  lineId: string,
): Promise<LineRow> {
  return updateLine(context, tx, lineId, await findLastThrough(tx.db, lineId));
}
