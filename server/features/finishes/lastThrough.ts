import { CLOCK_SKEW } from '../../../core/rules/clockSkew';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from '../../records/lines/lineWrites';
import type { LineRow } from '../../records/lines/pin';
import { recheckReviewers } from '../../records/reviews/tallies';

/** A locked line's latest finish, as its row holds it so that a pin needs no other table. */
export async function findLastThrough(
  db: Db,
  lineId: string,
  now: number,
): Promise<{ lastThrough: string | null }> {
  const latest = await db
    .selectFrom('finishes')
    .select(['waitedMin', 'createdAt as at'])
    .where((eb) => eb.and({ lineId, hidden: false }))
    .where('createdAt', '<=', now + CLOCK_SKEW)
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { lastThrough: latest ? JSON.stringify(latest) : null };
}

/** Brings a locked line up to date after these users' finishes changed. */
export async function publishFinishes(
  context: AppContext,
  tx: Tx,
  lineId: string,
  userIds: readonly (string | null)[],
): Promise<LineRow> {
  const latest = await findLastThrough(tx.db, lineId, context.clock.now());
  const line = await updateLine(context, tx, lineId, latest);
  return recheckReviewers(context, tx, line, userIds);
}
