import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { linesApi } from '../../api/lines';
import { reportsApi } from '../../api/reports';
import { confirmTimer, type LineTimer, lineTimerSchema } from '../../utils/lineTimer';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';

const stateSchema = z.object({ timer: lineTimerSchema.nullable() });
const initialState: z.infer<typeof stateSchema> = { timer: null };

const slice = createSlice({
  name: 'lineTimer',
  initialState,
  reducers: {
    timerStarted: (_state, { payload: timer }: PayloadAction<LineTimer>) => ({ timer }),
    timerStopped: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(linesApi.endpoints.getLine.matchFulfilled, ({ timer }, { payload, meta }) => {
        // Follows a new title, and a merge.
        if (timer?.lineId !== meta.arg.originalArgs) return;
        Object.assign(timer, { lineId: payload.id, title: payload.title });
      })
      .addMatcher(reportsApi.endpoints.reportWait.matchFulfilled, (state, { payload, meta }) => {
        if (state.timer?.lineId !== payload.id) return;
        const waitMin = meta.arg.originalArgs.waitMin ?? 0;
        state.timer = confirmTimer(state.timer, waitMin, Date.parse(payload.now));
      }),
});

export const lineTimerReducer = persisted(slice, { version: 1, schema: stateSchema });
export const { timerStarted, timerStopped } = slice.actions;

/** The line that the user is standing in. */
export const useLineTimer = (): LineTimer | null =>
  useAppSelector(({ lineTimer }) => lineTimer.timer);
