import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef } from 'react';
import { MINUTE } from '../../../core/time/durations';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { useGetSavedQuery } from '../../api/saved';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { boardRefreshed, selectSaves } from '../../store/saved/saved';
import { useAfterGap } from '../../store/connection/useCatchUp';
import { useRefetchAt } from '../../store/connection/useRefetchAt';
import { useForeground } from '../../utils/foreground';
import { nextExpiry } from '../../utils/nextExpiry';
import { useLatestCallback } from '../../utils/useLatestCallback';

export interface Refresh {
  /** Rises each time the rows may take a new order. */
  round: number;
  refusal: ApiRefusal | null;
  /** Sorts what is known at once, and again when the server has answered. */
  refresh: () => Promise<void>;
  /** Call it when the list is touched, so that a refresh under way does not reorder the rows. */
  holdStill: () => void;
}

/** Refreshes the board each time it comes into view, and as its waits expire. */
export function useRefresh(): Refresh {
  const dispatch = useAppDispatch();
  const query = useGetSavedQuery();
  const { error, refetch } = query;
  const [round, nextRound] = useReducer((count: number) => count + 1, 0);
  const isTouched = useRef(false);

  const refresh = useLatestCallback(async () => {
    isTouched.current = false;
    dispatch(boardRefreshed());
    nextRound();
    await refetch();
    if (!isTouched.current) nextRound();
  });
  const holdStill = useCallback(() => {
    isTouched.current = true;
  }, []);

  const [focused, foreground] = [useIsFocused(), useForeground()];
  const inView = focused && foreground;
  useEffect(() => {
    if (inView) void refresh();
  }, [inView, refresh]);

  // Coming into view refreshes the board anyway, so only a gap while it is in view needs a fetch.
  useAfterGap(query, () => inView && refetch());

  const lines = useAppSelector(selectSaves).flatMap(({ line }) => line ?? []);
  useRefetchAt(inView ? nextExpiry(lines, MINUTE) : null, refetch);

  return { round, refusal: refusalOf(error), refresh, holdStill };
}
