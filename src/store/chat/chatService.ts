import type { Message } from '../../../core/contract/chat';
import { MINUTE } from '../../../core/time/durations';
import { messageArrived, messageGone, refetchChat } from '../../api/messages';
import { isRefusal } from '../../api/refusal';
import { onServerEvent } from '../../api/socket';
import { askSocket } from '../../api/socketRequest';
import { stopAll } from '../../utils/stopAll';
import { messagePushed } from './latestMessages';
import { messageFailed, messageSettled, selectUnsent, type UnsentMessage } from './outbox';
import type { AppThunk, Service } from '../store';

const GIVE_UP_AFTER_MS = MINUTE;
const RETRY_EVERY_MS = 500;

const receive =
  (message: Message): AppThunk =>
  (dispatch) => {
    dispatch(messageArrived(message));
    dispatch(messagePushed(message.id, message));
    if (message.mine) dispatch(messageSettled(message.id));
  };

/** Keeps open chats current. */
export const followChats: Service = ({ dispatch }) => {
  return stopAll([
    onServerEvent('message', (message) => dispatch(receive(message))),
    onServerEvent('removed', ({ targetType, targetId, intoId }) => {
      if (targetType === 'message') {
        dispatch(messageGone(targetId));
        dispatch(messagePushed(targetId, null));
      }
      if (intoId) dispatch(refetchChat(intoId));
    }),
  ]);
};

/** Sends the outbox one message at a time, so that the order holds, whatever screen is open. */
export const deliverOutbox: Service = ({ dispatch, getState, subscribe }) => {
  let timer: ReturnType<typeof setInterval> | undefined;
  let isAsking = false;
  const waiting = (): UnsentMessage[] =>
    selectUnsent(getState()).filter(({ sendingSince }) => sendingSince !== null);

  function failOverdue(): void {
    for (const { id, sendingSince } of selectUnsent(getState())) {
      if (sendingSince !== null && Date.now() - sendingSince >= GIVE_UP_AFTER_MS) {
        dispatch(messageFailed({ id, refusal: null }));
      }
    }
  }

  async function sendNext(): Promise<void> {
    failOverdue();
    const [next] = waiting();
    if (!next || isAsking || !getState().session.user) return;
    const { id, lineId, text } = next;
    isAsking = true;
    const answer = await askSocket((socket) => socket.emitWithAck('message', { id, lineId, text }));
    isAsking = false;
    if (!answer) return;
    if (!isRefusal(answer)) dispatch(receive(answer));
    else dispatch(messageFailed({ id, refusal: answer.message, needsEdit: !!answer.fields?.text }));
    await sendNext();
  }

  function runWhileWaiting(): void {
    if (waiting().length === 0) {
      clearInterval(timer);
      timer = undefined;
    } else if (timer === undefined) {
      timer = setInterval(sendNext, RETRY_EVERY_MS);
      void sendNext();
    }
  }

  const unsubscribe = subscribe(runWhileWaiting);
  runWhileWaiting();
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
};
