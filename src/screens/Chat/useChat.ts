import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { chatRead } from '../../store/chat/chatRead';
import { selectUnsent } from '../../store/chat/outbox';
import { type Messages, useMessages } from '../../store/chat/useMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLineId } from '../../store/lines/selectLines';
import type { Entry } from './entries';

interface Chat extends Omit<Messages, 'messages'> {
  /** Newest first, starting with the user's unsent messages. */
  entries: Entry[];
}

export function useChat(lineId: string): Chat {
  const dispatch = useAppDispatch();
  const { messages: sent, ...history } = useMessages(lineId);
  const outbox = useAppSelector(
    (state) =>
      selectUnsent(state).filter((unsent) => selectLineId(state, unsent.lineId) === lineId),
    shallowEqual,
  );

  const seq = sent[0]?.seq;
  useEffect(() => {
    if (seq !== undefined) dispatch(chatRead({ lineId, seq }));
  }, [lineId, seq, dispatch]);

  const entries = useMemo(() => {
    const unsent = outbox.filter((message) => !sent.some(({ id }) => id === message.id));
    return [...unsent.reverse(), ...sent];
  }, [sent, outbox]);

  return { entries, ...history };
}
