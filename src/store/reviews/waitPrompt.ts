import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { isPromptOpen } from '../../../core/inLine/prompts';
import { isLive } from '../../../core/rules/lineStatus';
import { agePin } from '../../../core/rules/pinAge';
import { shownWait } from '../../utils/formatWait';
import { isForgotten } from '../../utils/lineTimer';
import { useAskOnLine, useIsOwnAsk } from '../asks/selectAsks';
import { selectServerNow } from '../connection/clock';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectNextReportAt, selectPin } from '../lines/selectLines';
import type { AppThunk, RootState } from '../store';
import { askHeard, selectLineTimer } from './lineTimer';

export interface WaitPrompt {
  lineId: string;
  /** When it is due, by the server's clock. No two prompts of a wait share a time. */
  at: number;
  /** The wait to confirm, as it will stand by then; null if there is none. */
  waitMin: number | null;
}

/** The prompt that is open or comes next. Null once it is answered, or the line or the wait is over. */
export const selectWaitPrompt = createSelector(
  selectLineTimer,
  (state: RootState) => state.lineTimer.timer && selectPin(state, state.lineTimer.timer.lineId),
  (timer, held): WaitPrompt | null => {
    const at = timer?.prompts.times.at(-1);
    if (!timer || !held || at === undefined) return null;
    const pin = agePin(held, at);
    const isWanted =
      isLive(pin.status) && isPromptOpen(timer.prompts, at) && !isForgotten(timer, at);
    return isWanted ? { lineId: timer.lineId, at, waitMin: shownWait(pin) } : null;
  },
);

/** It waits out a cooldown that the user began on another phone. */
export function useIsPromptDue(now: number): boolean {
  return useAppSelector((state) => {
    const [timer, prompt] = [selectLineTimer(state), selectWaitPrompt(state)];
    if (!timer || !prompt || isForgotten(timer, now)) return false;
    return Math.max(prompt.at, selectNextReportAt(state, prompt.lineId)) <= now;
  });
}

const hearAsk =
  (askedAt: number): AppThunk =>
  (dispatch, getState) =>
    void dispatch(askHeard({ askedAt, now: selectServerNow(getState()) }));

/** Turns someone else's "How long is it now?" about the timer's line into a prompt. */
export function usePromptOnAsk(lineId: string): void {
  const dispatch = useAppDispatch();
  const ask = useAskOnLine(lineId);
  const askedAt = useIsOwnAsk(ask) ? undefined : ask?.createdAt;
  useEffect(() => {
    if (askedAt) dispatch(hearAsk(Date.parse(askedAt)));
  }, [askedAt, dispatch]);
}
