import { sql } from 'kysely';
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
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from '../lines/lineWrites';
import type { LineRow } from '../lines/pin';
import { AUTHOR_WAS_SEEN } from './eligibility';

const RATING = ['stars', 'worthIt', 'actualWaitMin', 'reportedFromLine', 'isRepeat'] as const;

type CountedReview = Rating & { id: string; hidden: boolean };

type Reviewed = Pick<LineRow, 'id' | 'reviewsVersion'>;
type ReviewColumns = RatingTotals & Pick<LineRow, 'reviewsVersion'>;

/** The live map holds one row for each version of a line, so a crowd shares one read of its tally. */
const tallyOfRow = new WeakMap<LineRow, Promise<ReviewTally>>();

/** Call outside a transaction. */
export async function loadVerdict(db: Db, line: LineRow, pin: Pin): Promise<Verdict> {
  if (line.ratingCount > 0 && !tallyOfRow.has(line)) {
    const loading = loadTally(db, line.id);
    tallyOfRow.set(line, loading);
    loading.catch(() => tallyOfRow.delete(line));
  }
  const tally = (await tallyOfRow.get(line)) ?? EMPTY_TALLY;
  return toVerdict(tally, line.worthUpToMin, pin.status === 'active' ? pin.headlineMin : null);
}

/** Moves a locked line's aggregates from one state of a review to another. */
export async function tallyReview(
  context: AppContext,
  tx: Tx,
  line: LineRow,
  { before, after }: { before?: CountedReview; after?: CountedReview },
): Promise<void> {
  const counted = (review?: CountedReview): Rating[] => (review && !review.hidden ? [review] : []);
  const tally = adjustTally(await loadTally(tx.db, line.id), counted(after), counted(before));
  await updateLine(context, tx, line.id, await storeTally(tx.db, line, tally));
  if (after) tx.announce({ kind: 'review', id: after.id });
}

/** Marks and counts these users' reviews of a locked line anew, after their sightings changed. */
export async function recheckReviewers(
  context: AppContext,
  tx: Tx,
  line: LineRow,
  userIds: readonly (string | null)[],
): Promise<LineRow> {
  const changed = await tx.db
    .updateTable('reviews')
    .set((eb) => ({ reportedFromLine: eb.not('reportedFromLine') }))
    .where('lineId', '=', line.id)
    .where('userId', '=', anyOf(userIds.filter((id) => id !== null)))
    .where('reportedFromLine', '<>', AUTHOR_WAS_SEEN)
    .returning(['id', 'hidden', ...RATING])
    .execute();
  const after = changed.filter(({ hidden }) => !hidden);
  if (after.length === 0) return line;
  for (const { id } of after) tx.announce({ kind: 'review', id });
  const before = after.map((review) => ({ ...review, reportedFromLine: !review.reportedFromLine }));
  const tally = adjustTally(await loadTally(tx.db, line.id), after, before);
  const totals = await storeTally(tx.db, line, tally);
  return updateLine(context, tx, line.id, { ...totals, changedBy: line.changedBy });
}

/** Counts a locked line's reviews afresh, and gives the totals for its row. */
export async function recountReviews(db: Db, line: Reviewed): Promise<ReviewColumns> {
  await markReviewers(db, line.id);
  const ratings = await db
    .selectFrom('reviews')
    .select(RATING)
    .where((eb) => eb.and({ lineId: line.id, hidden: false }))
    .execute();
  return storeTally(db, line, adjustTally(EMPTY_TALLY, ratings, []));
}

/** A merge can bring a reviewer's sightings along, and put two reviews by one person side by side. */
async function markReviewers(db: Db, lineId: string): Promise<void> {
  await db
    .updateTable('reviews')
    .set({ reportedFromLine: true })
    .where((eb) => eb.and({ lineId, reportedFromLine: false }))
    .where(AUTHOR_WAS_SEEN)
    .execute();
  await sql`
    update reviews set "isRepeat" = turn > 1
    from (
      select reviews.id, row_number() over (partition by "personId" order by reviews."createdAt", reviews.id) as turn
      from reviews join users on users.id = "userId" where "lineId" = ${lineId} and not superseded
    ) turns
    where turns.id = reviews.id and "isRepeat" <> (turn > 1)
  `.execute(db);
}

async function loadTally(db: Db, lineId: string): Promise<ReviewTally> {
  const row = await db
    .selectFrom('reviewTallies')
    .select('tally')
    .where('lineId', '=', lineId)
    .executeTakeFirst();
  return row?.tally ?? EMPTY_TALLY;
}

async function storeTally(db: Db, line: Reviewed, counts: ReviewTally): Promise<ReviewColumns> {
  const tally = JSON.stringify(counts);
  await db
    .insertInto('reviewTallies')
    .values({ lineId: line.id, tally })
    .onConflict((conflict) => conflict.column('lineId').doUpdateSet({ tally }))
    .execute();
  return { ...ratingTotals(counts), reviewsVersion: line.reviewsVersion + 1 };
}
