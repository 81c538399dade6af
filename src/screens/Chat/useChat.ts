import { useEffect, useMemo } from 'react';
import { newestFirst, refetchChat, useGetMessagesInfiniteQuery } from '../../api/messages';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { joinLine } from '../../api/socket';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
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
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetMessagesInfiniteQuery(lineId);
  const outbox = useAppSelector(selectUnsent);
  // A message posted between the first fetch and the join would be in neither.
  useEffect(() => joinLine(lineId, () => dispatch(refetchChat(lineId))), [lineId, dispatch]);

  const entries = useMemo(() => {
    const sent = newestFirst(currentData?.pages ?? []);
    const unsent = outbox.filter(
      (message) => message.lineId === lineId && !sent.some(({ id }) => id === message.id),
    );
    return [...unsent.reverse(), ...sent];
  }, [currentData, outbox, lineId]);

  return {
    entries,
    isLoaded: currentData !== undefined,
    hasEarlier: hasNextPage,
    refusal: isFetching ? null : refusalOf(error),
    loadEarlier: () => void (hasNextPage && fetchNextPage()),
    refetch: () => void refetch(),
  };
}
