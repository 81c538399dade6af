import {
  type OwnReviewPage,
  ownReviewPageSchema,
  type WaitedLinePage,
  waitedLinePageSchema,
} from '../../core/contract/history';
import {
  type NewReview,
  type Review,
  type ReviewEdit,
  type ReviewPage,
  reviewPageSchema,
  type ReviewQuery,
  reviewSchema,
} from '../../core/contract/reviews';
import { keepLines } from './lineIds';
import { linesApi, lineTag } from './lines';
import { byCursor, type Cursor } from './paging';

export type ReviewFilter = Omit<ReviewQuery, 'cursor'>;
type OwnReview = Pick<Review, 'id' | 'lineId'>;

/** A line that the user waited in. The line itself is in the store's table. */
export type Visit = Omit<WaitedLinePage['items'][number], 'line'> & { lineId: string };
type VisitPage = Omit<WaitedLinePage, 'items'> & { items: Visit[] };

export const reviewsTag = (id: string): { type: 'Reviews'; id: string } => ({
  type: 'Reviews',
  id,
});

const TAGS = ['Reviews', 'Saved', 'Me'] as const;
type Tag = (typeof TAGS)[number] | ReturnType<typeof lineTag>;

/** A review moves the line's verdict, the lists, Saved's "Was it worth it?" and Profile's count. */
function changedByReview(_answer: unknown, _error: unknown, review: { lineId: string }): Tag[] {
  return [lineTag(review.lineId), ...TAGS];
}

export const reviewsApi = linesApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getReviews: build.infiniteQuery<ReviewPage, ReviewFilter & { lineId: string }, Cursor>({
      query: ({ queryArg: { lineId, ...filter }, pageParam: cursor }) => ({
        url: `/lines/${lineId}/reviews`,
        params: { ...filter, cursor },
      }),
      infiniteQueryOptions: byCursor,
      responseSchema: reviewPageSchema,
      providesTags: (_list, _error, { lineId }) => [reviewsTag(lineId)],
    }),
    getWaitedLines: build.infiniteQuery<VisitPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/me/lines', params: { cursor } }),
      infiniteQueryOptions: byCursor,
      rawResponseSchema: waitedLinePageSchema,
      transformResponse({ items, nextCursor }: WaitedLinePage, exchange) {
        keepLines(
          items.map(({ line }) => line),
          exchange,
        );
        return {
          items: items.map(({ line, ...visit }) => ({ ...visit, lineId: line.id })),
          nextCursor,
        };
      },
      providesTags: ['Reviews'],
    }),
    getOwnReviews: build.infiniteQuery<OwnReviewPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/me/reviews', params: { cursor } }),
      infiniteQueryOptions: byCursor,
      responseSchema: ownReviewPageSchema,
      providesTags: ['Reviews'],
    }),
    postReview: build.mutation<Review, NewReview>({
      query: (body) => ({ url: '/reviews', method: 'POST', body }),
      responseSchema: reviewSchema,
      invalidatesTags: changedByReview,
    }),
    editReview: build.mutation<Review, OwnReview & { edit: ReviewEdit }>({
      query: ({ id, edit }) => ({ url: `/reviews/${id}`, method: 'PATCH', body: edit }),
      responseSchema: reviewSchema,
      invalidatesTags: changedByReview,
    }),
    deleteReview: build.mutation<void, OwnReview>({
      query: ({ id }) => ({ url: `/reviews/${id}`, method: 'DELETE' }),
      invalidatesTags: changedByReview,
    }),
  }),
});

export const {
  useGetReviewsInfiniteQuery,
  useGetWaitedLinesInfiniteQuery,
  useGetOwnReviewsInfiniteQuery,
  usePostReviewMutation,
  useEditReviewMutation,
  useDeleteReviewMutation,
} = reviewsApi;
