import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { addCount, type HeadCount } from '../../../core/inLine/headCounts';
import { planAfterAsk, planAfterReport } from '../../../core/inLine/prompts';
import { timeLeft } from '../../../core/inLine/timeLeft';
import { MINUTE } from '../../../core/time/durations';
import { confirmTimer, type LineTimer, lineTimerSchema } from '../../utils/lineTimer';
import { useAppSelector } from '../hooks';
import { selectLineId, selectPin } from '../lines/selectLines';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { RootState } from '../store';

const stateSchema = z.object({ timer: lineTimerSchema.nullable() });
const initialState: z.infer<typeof stateSchema> = { timer: null };

const slice = createSlice({
  name: 'lineTimer',
  initialState,
  reducers: {
    timerStarted: (_state, { payload: timer }: PayloadAction<LineTimer>) => ({ timer }),
    timerStopped: () => initialState,
    headsCounted(state, { payload: count }: PayloadAction<HeadCount>) {
      if (!state.timer) return;
      const counted = { ...state.timer, counts: addCount(state.timer.counts, count) };
      const leftMs = (timeLeft(counted, count.at)?.likelyAt ?? count.at) - count.at;
      state.timer = confirmTimer(counted, leftMs / MINUTE, count.at);
    },
    reportedInLine(state, { payload }: PayloadAction<{ waitMin: number; at: number }>) {
      if (!state.timer) return;
      const prompts = planAfterReport(state.timer.prompts, payload.at);
      state.timer = { ...confirmTimer(state.timer, payload.waitMin, payload.at), prompts };
    },
    askHeard({ timer }, { payload }: PayloadAction<{ askedAt: number; now: number }>) {
      if (timer) timer.prompts = planAfterAsk(timer.prompts, payload.askedAt, payload.now);
    },
    promptDismissed({ timer }, { payload: at }: PayloadAction<number>) {
      if (timer) timer.prompts.dismissedAt = at;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const lineTimerReducer = persisted(slice, { version: 1, schema: stateSchema });
export const {
  timerStarted,
  timerStopped,
  headsCounted,
  reportedInLine,
  askHeard,
  promptDismissed,
} = slice.actions;

/** Follows a merge and a new title. The timer's own title is for a line that has been removed. */
export const selectLineTimer = createSelector(
  ({ lineTimer }: RootState) => lineTimer.timer,
  (state: RootState) => state.lineTimer.timer && selectLineId(state, state.lineTimer.timer.lineId),
  (state: RootState) =>
    state.lineTimer.timer && selectPin(state, state.lineTimer.timer.lineId)?.title,
  (timer, lineId, title): LineTimer | null =>
    timer && lineId ? { ...timer, lineId, title: title ?? timer.title } : null,
);

/** The line that the user is standing in. */
export const useLineTimer = (): LineTimer | null => useAppSelector(selectLineTimer);
