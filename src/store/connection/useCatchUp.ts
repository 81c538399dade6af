import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { useAppSelector } from '../hooks';

interface QueryStatus {
  isFetching: boolean;
  isUninitialized: boolean;
}

/** Runs `catchUp` once after a gap in the connection, as soon as `isDue`. */
export function useAfterGap(query: QueryStatus, catchUp: () => unknown, isDue = true): void {
  const gaps = useAppSelector(({ connection }) => connection.gaps);
  const seen = useRef(gaps);
  const catchUpLatest = useLatestCallback(catchUp);
  const { isFetching, isUninitialized } = query;
  useEffect(() => {
    // A refetch would only join a fetch under way, whose answer may predate what was missed.
    if (seen.current === gaps || !isDue || isFetching) return;
    seen.current = gaps;
    if (!isUninitialized) catchUpLatest();
  }, [gaps, isDue, isFetching, isUninitialized, catchUpLatest]);
}

/**
 * After a gap, fetches a screen's query again: at once if it is in front, or else when it is next
 * shown.
 */
export function useCatchUp(query: QueryStatus & { refetch: () => unknown }): void {
  useAfterGap(query, () => query.refetch(), useIsFocused());
}
