import { useAppDispatch } from '../../store/hooks';
import { messageQueued, type UnsentMessage } from '../../store/chat/outbox';
import { useWrite } from '../shared/writing/useWrite';

/** Queues a failed message again, by way of Sign-in if the session has expired meanwhile. */
export function useRetry(): (message: UnsentMessage) => Promise<void> {
  const dispatch = useAppDispatch();
  return useWrite(async (message: UnsentMessage) => dispatch(messageQueued(message)), {
    reason: 'Sign in to send your message',
  }).run;
}
