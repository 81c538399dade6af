import { createSelector } from '@reduxjs/toolkit';
import type { Pin } from '../../../core/contract/lines';
import type { OngoingMessage, PushMessage } from '../../types/platformPush';
import { oneAtATime } from '../../utils/oneAtATime';
import { push } from '../../utils/platform/push';
import { stopAll } from '../../utils/stopAll';
import { PROMPT_ID, TIMER_ID, toPromptMessage, toTimerMessage } from '../../utils/timerMessages';
import { selectClockOffset, selectServerNow } from '../connection/clock';
import { selectNextReportAt, selectPin } from '../lines/selectLines';
import { selectLineTimer } from '../reviews/lineTimer';
import { selectWaitPrompt } from '../reviews/waitPrompt';
import type { AppThunk, RootState, Service } from '../store';
import { askForAlertsOnce, promptHandedOver } from './alerts';

interface Prompt {
  message: PushMessage;
  /** By the server's clock, which also tells one prompt from the next. */
  at: number;
  deviceAt: number;
}

/** On Android, any one channel may be off by itself. */
const selectMayNotify = ({ alerts }: RootState): boolean =>
  Object.values(alerts.permissions ?? {}).includes('granted');

function selectTimedPin(state: RootState): Pin | undefined {
  const timer = selectLineTimer(state);
  return timer ? selectPin(state, timer.lineId) : undefined;
}

/** A report made on the user's other phone holds the prompt back too. */
function selectCooldownEnd(state: RootState): number {
  const timer = selectLineTimer(state);
  return (timer && selectNextReportAt(state, timer.lineId)) ?? 0;
}

const selectPrompt = createSelector(
  [selectLineTimer, selectWaitPrompt, selectTimedPin, selectCooldownEnd, selectClockOffset],
  (timer, prompt, pin, cooldownEnd, offsetMs): Prompt | null => {
    if (!timer || !prompt || !pin) return null;
    const { at, waitMin } = prompt;
    const message = toPromptMessage(timer, at, { ...pin, waitMin });
    return { message, at, deviceAt: Math.max(at, cooldownEnd) - offsetMs };
  },
);

const selectOngoing = createSelector(
  [selectLineTimer, selectClockOffset],
  (timer, offsetMs) => timer && toTimerMessage(timer, offsetMs),
);

/** A prompt that has come due is not handed over twice, so one that was swiped away stays away. */
function handOver({ message, at, deviceAt }: Prompt): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isNew = getState().alerts.promptAt !== at;
    if (!isNew && at <= selectServerNow(getState())) return;
    dispatch(promptHandedOver(at));
    if (isNew) await push.withdraw(message.id);
    if (deviceAt > Date.now()) await push.schedule(message, deviceAt);
    else await push.show(message);
  };
}

const keepShowing =
  (message: OngoingMessage): AppThunk<Promise<void>> =>
  () =>
    push.showOngoing(message);

/** Keeps one notification in step with the state, and withdraws it when there is nothing to show. */
function mirror<Wanted>(
  id: string,
  select: (state: RootState) => Wanted | null,
  present: (wanted: Wanted) => AppThunk<Promise<void>>,
): Service {
  return ({ dispatch, getState, subscribe }) => {
    const inTurn = oneAtATime();
    let mirrored: string | undefined;
    return subscribe(() => {
      const state = getState();
      if (!state.alerts.permissions) return;
      const wanted = selectMayNotify(state) ? select(state) : null;
      // Most news of a busy line leaves the words as they are.
      const words = JSON.stringify(wanted);
      if (words === mirrored) return;
      mirrored = words;
      void inTurn(() => (wanted ? dispatch(present(wanted)) : push.withdraw(id)));
    });
  };
}

const askOnJoining: Service = ({ dispatch, getState, subscribe }) => {
  let isInLine = selectLineTimer(getState()) !== null;
  return subscribe(() => {
    const wasInLine = isInLine;
    isInLine = selectLineTimer(getState()) !== null;
    if (isInLine && !wasInLine) void dispatch(askForAlertsOnce());
  });
};

/** Hands the timer and its next prompt to the system, which shows them with the app closed too. */
export const notifyOfTimer: Service = (store) =>
  stopAll([
    askOnJoining(store),
    mirror(PROMPT_ID, selectPrompt, handOver)(store),
    mirror(TIMER_ID, selectOngoing, keepShowing)(store),
  ]);
