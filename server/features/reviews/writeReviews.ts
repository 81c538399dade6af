import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { NewReview, Review, ReviewEdit } from '../../../core/contract/reviews';
import type { AppContext } from '../../context';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import type { Created } from '../../http/api';
import type { LineRow } from '../../records/lines/pin';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { lockAnyLine, lockLine } from '../../records/lines/lineStore';
import { updateLine } from '../../records/lines/lineWrites';
import { allowFlagsAgain, dropFlags, openCase } from '../../records/cases/cases';
import { findItem } from '../../records/cases/items';
import { screenWords } from '../../records/cases/screenWords';
import { type Write, WriteLedger } from '../../records/people/writeLedger';
import { AUTHOR_WAS_SEEN, mayReview } from '../../records/reviews/eligibility';
import { hadReviewHidden, moveHiddenReviews, noteReviewHidden } from './hiddenReviews';
import { findOwnReview, selectReviews, toReview } from './readReviews';
import { recountReviews, tallyReview } from '../../records/reviews/tallies';

interface LockedReview {
  line: LineRow;
  review: Row<'reviews'>;
}

export function createReview(
  context: AppContext,
  viewer: Viewer,
  input: NewReview,
): Promise<Created<Review>> {
  const { id = randomUUID(), ...content } = input;
  const write: Write = { id, userId: viewer.id, kind: 'review', content };
  return transact(context, async (tx) => {
    const ledger = await WriteLedger.open(tx.db, context.clock, [write]);
    if (ledger.isReplay(write)) return { value: await showReview(tx.db, id, viewer), isNew: false };
    const line = await lockLine(context, tx, content.lineId);
    const lineId = line.id;
    if (await findOwnReview(tx.db, viewer, lineId)) throw new Refusal('ALREADY_REVIEWED');
    if (!(await mayReview(tx.db, viewer.id, lineId))) throw new Refusal('NOT_ELIGIBLE');

    const createdAt = context.clock.now();
    await ledger.record(write).store();
    const hidden = await hadReviewHidden(tx.db, viewer.personId, lineId);
    const isRepeat = await hasReviewed(tx.db, viewer.id, lineId);
    await tx.db
      .insertInto('reviews')
      .values({ ...content, id, lineId, userId: viewer.id, hidden, isRepeat, createdAt })
      .execute();
    const target = { targetType: 'review', targetId: id } as const;
    await screenWords(tx.db, target, content, createdAt);
    if (hidden) await openCase(tx.db, await findItem(tx.db, target), createdAt, 'reposted');
    await tallyReview(context, tx, line, { after: await markPresence(tx.db, id) });
    return { value: await showReview(tx.db, id, viewer), isNew: true };
  });
}

export function editReview(
  context: AppContext,
  viewer: Viewer,
  id: string,
  edit: ReviewEdit,
): Promise<Review> {
  return transact(context, async (tx) => {
    const { line, review: before } = await lockReview(context, tx, id);
    requireAuthor(viewer, before.userId);
    const after = { ...before, ...edit };
    if (JSON.stringify(after) !== JSON.stringify(before)) {
      const editedAt = context.clock.now();
      await tx.db
        .updateTable('reviews')
        .set({ ...edit, editedAt })
        .where('id', '=', id)
        .execute();
      await screenWords(tx.db, { targetType: 'review', targetId: id }, edit, editedAt);
      await tallyReview(context, tx, line, { before, after });
      await allowFlagsAgain(tx.db, id);
    }
    return showReview(tx.db, id, viewer);
  });
}

export function deleteReview(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const locked = await lockReview(context, tx, id);
    requireAuthor(viewer, locked.review.userId);
    await removeReview(context, tx, locked);
  });
}

export async function deleteReviewsBy(context: AppContext, tx: Tx, userId: string): Promise<void> {
  const reviews = await tx.db
    .selectFrom('reviews')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lineId')
    .execute();
  for (const { id } of reviews) await removeReview(context, tx, await lockReview(context, tx, id));
}

export async function setReviewHidden(
  context: AppContext,
  tx: Tx,
  id: string,
  hidden: boolean,
): Promise<void> {
  const { line, review: before } = await lockReview(context, tx, id);
  await tx.db.updateTable('reviews').set({ hidden }).where('id', '=', id).execute();
  await noteReviewHidden(tx.db, before, hidden);
  await tallyReview(context, tx, line, { before, after: await markPresence(tx.db, id) });
}

/**
 * For a merge. Of someone's two reviews, the one that they wrote or edited last stands, unless only
 * the other is visible. The other is kept for its author.
 */
export async function moveReviews(db: Db, fromId: string, intoId: string): Promise<void> {
  const { rows: superseded } = await sql<{ id: string }>`
    update reviews older set superseded = true, hidden = true from reviews newer
    where older."lineId" in (${fromId}, ${intoId}) and newer."lineId" in (${fromId}, ${intoId})
      and older."userId" = newer."userId" and not older.superseded and not newer.superseded
      and (not older.hidden, coalesce(older."editedAt", older."createdAt"), older.id)
        < (not newer.hidden, coalesce(newer."editedAt", newer."createdAt"), newer.id)
    returning older.id
  `.execute(db);
  await dropFlags(db, superseded);
  await moveHiddenReviews(db, fromId, intoId);
  await db.updateTable('reviews').set({ lineId: intoId }).where('lineId', '=', fromId).execute();
}

/** From this account, or any other of the same person. */
async function hasReviewed(db: Db, userId: string, lineId: string): Promise<boolean> {
  const personId = db.selectFrom('users').select('personId').where('id', '=', userId);
  const review = await db
    .selectFrom('reviews')
    .select('id')
    .where((eb) => eb.and({ lineId, superseded: false }))
    .where('userId', 'in', db.selectFrom('users').select('id').where('personId', '=', personId))
    .executeTakeFirst();
  return review !== undefined;
}

/** Stores whether the author was at the line, for a review that is about to be counted. */
function markPresence(db: Db, id: string): Promise<Row<'reviews'>> {
  return db
    .updateTable('reviews')
    .set({ reportedFromLine: AUTHOR_WAS_SEEN })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function removeReview(
  context: AppContext,
  tx: Tx,
  { line, review }: LockedReview,
): Promise<void> {
  const { id, lineId } = review;
  await tx.db.deleteFrom('reviews').where('id', '=', id).execute();
  // A review from the person's other account was a repeat, and may now be their first.
  if (await hasReviewed(tx.db, review.userId, lineId))
    await updateLine(context, tx, line.id, await recountReviews(tx.db, line));
  else await tallyReview(context, tx, line, { before: review });
  await dropFlags(tx.db, [review]);
  tx.announce({ kind: 'removed', targetType: 'review', targetId: id, lineId });
}

/** A line's lock covers its reviews, so the review is read again once that is held. */
async function lockReview(context: AppContext, tx: Tx, id: string): Promise<LockedReview> {
  const read = (): Promise<Row<'reviews'>> =>
    tx.db
      .selectFrom('reviews')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(reviewNotFound);
  const line = await lockAnyLine(context, tx, (await read()).lineId);
  return { line, review: await read() };
}

async function showReview(db: Db, id: string, viewer: Viewer): Promise<Review> {
  return toReview(
    await selectReviews(db).where('id', '=', id).executeTakeFirstOrThrow(reviewNotFound),
    viewer,
  );
}

function reviewNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This review is no longer available' });
}
