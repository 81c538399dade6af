import { useEffect, useRef } from 'react';
import type { ReviewPage } from '../../../core/contract/reviews';
import { type ReviewFilter, useGetReviewsInfiniteQuery } from '../../api/reviews';
import type { Paged } from '../../types/paging';
import { useAfterGap } from '../connection/useCatchUp';
import { useAppSelector } from '../hooks';

/** A followed line's reviews. The socket keeps them right, so they are fetched again only if it missed some. */
export function useReviews(lineId: string, filter: ReviewFilter): Paged<ReviewPage> {
  const query = useGetReviewsInfiniteQuery({ lineId, ...filter });
  const { refetch, isFetching, isError } = query;
  useAfterGap(query, () => isError && refetch());

  const gaps = useAppSelector(({ lines }) => lines.details[lineId]?.reviewGaps);
  const seen = useRef(gaps);
  useEffect(() => {
    if (seen.current === gaps || isFetching) return;
    seen.current = gaps;
    void refetch();
  }, [gaps, isFetching, refetch]);
  return query;
}
