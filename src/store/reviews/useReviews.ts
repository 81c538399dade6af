import { useEffect, useRef } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { ReviewPage } from '../../../core/contract/reviews';
import { type ReviewFilter, useGetReviewsInfiniteQuery } from '../../api/reviews';
import type { Paged } from '../../types/paging';

/** A line's reviews, fetched again whenever its verdict shows that they have changed. */
export function useReviews(line: Line, filter: ReviewFilter): Paged<ReviewPage> {
  const query = useGetReviewsInfiniteQuery({ lineId: line.id, ...filter });
  const { refetch } = query;
  const verdict = [line.ratingCount, line.worthItCount, line.ratingAvg].join();
  const seen = useRef(verdict);
  useEffect(() => {
    if (seen.current !== verdict) void refetch();
    seen.current = verdict;
  }, [verdict, refetch]);
  return query;
}
