import type { Pin } from '../../../core/contract/lines';
import type { Verdict } from '../../../core/contract/reviews';
import {
  adjustTally,
  EMPTY_TALLY,
  ratingTotals,
  toVerdict,
  type Rating,
  type RatingTotals,
  type ReviewTally,
} from '../../../core/rules/reviewTally';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from '../lines/lineStore';

type CountedReview = Rating & { hidden: boolean };

export async function loadVerdict(db: Db, pin: Pin): Promise<Verdict> {
  const tally = pin.ratingCount === 0 ? EMPTY_TALLY : await loadTally(db, pin.id);
  return toVerdict(tally, pin.status === 'active' ? pin.estimateMin : null);
}

/** Moves a locked line's aggregates from one state of a review to another. */
export async function tallyReview(
  context: AppContext,
  tx: Tx,
  lineId: string,
  { before, after }: { before?: CountedReview; after?: CountedReview },
): Promise<void> {
  const counted = (review?: CountedReview): Rating[] => (review && !review.hidden ? [review] : []);
  const tally = adjustTally(await loadTally(tx.db, lineId), counted(after), counted(before));
  await updateLine(context, tx, lineId, await storeTally(tx.db, lineId, tally));
}

/** Counts a locked line's reviews afresh, and gives the totals for its row. */
export async function recountReviews(db: Db, lineId: string): Promise<RatingTotals> {
  const ratings = await db
    .selectFrom('reviews')
    .select(['stars', 'worthIt', 'actualWaitMin'])
    .where((eb) => eb.and({ lineId, hidden: false }))
    .execute();
  return storeTally(db, lineId, adjustTally(EMPTY_TALLY, ratings, []));
}

async function loadTally(db: Db, lineId: string): Promise<ReviewTally> {
  const row = await db
    .selectFrom('reviewTallies')
    .select('tally')
    .where('lineId', '=', lineId)
    .executeTakeFirst();
  return row?.tally ?? EMPTY_TALLY;
}

async function storeTally(db: Db, lineId: string, counts: ReviewTally): Promise<RatingTotals> {
  const tally = JSON.stringify(counts);
  await db
    .insertInto('reviewTallies')
    .values({ lineId, tally })
    .onConflict((conflict) => conflict.column('lineId').doUpdateSet({ tally }))
    .execute();
  return ratingTotals(counts);
}
