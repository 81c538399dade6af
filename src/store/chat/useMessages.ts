import { useEffect, useMemo } from 'react';
import type { Message } from '../../../core/contract/chat';
import { newestFirst, refetchChat, useGetMessagesInfiniteQuery } from '../../api/messages';
import { useCatchUp } from '../connection/useCatchUp';
import { useAppDispatch } from '../hooks';
import { followLine } from '../lines/followLines';
import { type ApiRefusal, refusalOf } from '../../api/refusal';

export interface Messages {
  /** Newest first. */
  messages: Message[];
  isLoaded: boolean;
  hasEarlier: boolean;
  /** Why the last fetch failed. */
  refusal: ApiRefusal | null;
  loadEarlier: () => void;
  refetch: () => void;
}

/** A line's chat, fetched once and then kept current by the socket. */
export function useMessages(lineId: string): Messages {
  const dispatch = useAppDispatch();
  const query = useGetMessagesInfiniteQuery(lineId);
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  useCatchUp(query);
  // Fetches again after joining, or a message posted between the first fetch and the join is missed.
  useEffect(
    () => dispatch(followLine(lineId, () => dispatch(refetchChat(lineId)))),
    [lineId, dispatch],
  );
  return {
    messages: useMemo(() => newestFirst(currentData?.pages ?? []), [currentData]),
    isLoaded: currentData !== undefined,
    hasEarlier: hasNextPage,
    refusal: isFetching ? null : refusalOf(error),
    loadEarlier: () => void (hasNextPage && fetchNextPage()),
    refetch: () => void refetch(),
  };
}
