import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { newestFirst, refetchChat, useGetMessagesInfiniteQuery } from '../../api/messages';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { followLine } from '../../store/lines/followLines';
import { selectLineId } from '../../store/lines/selectLines';
import { selectUnsent } from '../../store/chat/outbox';
import type { Entry } from './entries';

interface Chat {
  /** Newest first, starting with the user's unsent messages. */
  entries: Entry[];
  isLoaded: boolean;
  hasEarlier: boolean;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  loadEarlier: () => void;
  refetch: () => void;
}

export function useChat(lineId: string): Chat {
  const dispatch = useAppDispatch();
  const query = useGetMessagesInfiniteQuery(lineId);
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  useCatchUp(query);
  const outbox = useAppSelector(
    (state) =>
      selectUnsent(state).filter((unsent) => selectLineId(state, unsent.lineId) === lineId),
    shallowEqual,
  );
  // Fetches again after joining, or a message posted between the first fetch and the join is missed.
  useEffect(
    () => dispatch(followLine(lineId, () => dispatch(refetchChat(lineId)))),
    [lineId, dispatch],
  );

  const entries = useMemo(() => {
    const sent = newestFirst(currentData?.pages ?? []);
    const unsent = outbox.filter((message) => !sent.some(({ id }) => id === message.id));
    return [...unsent.reverse(), ...sent];
  }, [currentData, outbox]);

  return {
    entries,
    isLoaded: currentData !== undefined,
    hasEarlier: hasNextPage,
    refusal: isFetching ? null : refusalOf(error),
    loadEarlier: () => void (hasNextPage && fetchNextPage()),
    refetch: () => void refetch(),
  };
}
