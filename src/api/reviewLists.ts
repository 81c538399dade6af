import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { Review, ReviewPage, ReviewSort } from '../../core/contract/reviews';
import type { ApiThunk } from './api';
import { linesApi, refetchLine } from './lines';
import type { Cursor } from './paging';
import { type ReviewFilter, reviewsApi, reviewsTag } from './reviews';

// Keeps the loaded lists of a line's reviews right from what the socket says, without a request.

type ReviewList = InfiniteData<ReviewPage, Cursor>;

const STAR_ORDER: Record<ReviewSort, number> = { newest: 0, highest: 1, lowest: -1 };

/** The server's order: the user's own review, then by stars if asked, then the newest. */
function comesBefore(review: Review, other: Review, sort: ReviewSort): boolean {
  const lead =
    Number(review.mine) - Number(other.mine) ||
    STAR_ORDER[sort] * (review.stars - other.stars) ||
    Date.parse(review.createdAt) - Date.parse(other.createdAt);
  return lead > 0;
}

function remove({ pages }: ReviewList, id: string): void {
  for (const page of pages) page.reviews = page.reviews.filter((review) => review.id !== id);
}

function place(list: ReviewList, review: Review, { sort, worthIt }: ReviewFilter): void {
  remove(list, review.id);
  if (worthIt !== undefined && worthIt !== review.worthIt) return;
  for (const { reviews, nextCursor } of list.pages) {
    const index = reviews.findIndex((other) => comesBefore(review, other, sort));
    if (index !== -1) return void reviews.splice(index, 0, review);
    // One that belongs after the loaded pages comes with its own page.
    if (nextCursor === null) reviews.push(review);
  }
}

type Amend = (list: ReviewList, asked: ReviewFilter & { lineId: string }) => void;

/** Amends each list now, and again after a fetch under way, whose answer may predate the news. */
function amendLists(amend: Amend): ApiThunk {
  const { selectCachedArgsForQuery, updateQueryData, getRunningQueryThunk } = reviewsApi.util;
  return (dispatch, getState) => {
    for (const asked of selectCachedArgsForQuery(getState(), 'getReviews')) {
      const apply = (): unknown =>
        dispatch(updateQueryData('getReviews', asked, (list) => amend(list, asked)));
      apply();
      void dispatch(getRunningQueryThunk('getReviews', asked))?.then(apply);
    }
  };
}

/** A review was posted, edited or restored. */
export function reviewArrived(review: Review): ApiThunk {
  return (dispatch) => {
    dispatch(
      amendLists((list, asked) => {
        if (asked.lineId === review.lineId) place(list, review, asked);
      }),
    );
    if (!review.mine) return;
    dispatch(
      linesApi.util.updateQueryData('getLine', review.lineId, ({ viewer }) => {
        if (viewer) viewer.review = review;
      }),
    );
  };
}

export const refetchReviews =
  (lineId: string): ApiThunk =>
  (dispatch) =>
    void dispatch(reviewsApi.util.invalidateTags([reviewsTag(lineId)]));

/** The review was deleted or hidden. */
export function reviewGone(id: string): ApiThunk {
  return (dispatch, getState) => {
    dispatch(amendLists((list) => remove(list, id)));
    // Its author still sees a hidden review, marked as such.
    for (const lineId of linesApi.util.selectCachedArgsForQuery(getState(), 'getLine')) {
      const own = linesApi.endpoints.getLine.select(lineId)(getState()).data?.viewer?.review;
      if (own?.id !== id) continue;
      dispatch(refetchLine(lineId));
      dispatch(refetchReviews(own.lineId));
    }
  };
}
