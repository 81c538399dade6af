import { createSlice } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { clockCompared } from '../../api/signals';
import { useForeground } from '../../utils/foreground';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import type { RootState } from '../store';

/** Smaller differences are network delay, and would only re-render every age on screen. */
export const CLOCK_TOLERANCE_MS = 1000;
const TICK_MS = 10_000;

const slice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(clockCompared, (state, { payload: offsetMs }) => {
      if (Math.abs(offsetMs - state.offsetMs) > CLOCK_TOLERANCE_MS) state.offsetMs = offsetMs;
    }),
});

export const clockReducer = persisted(slice, {
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
});

export const selectClockOffset = (state: RootState): number => state.clock.offsetMs;

export const selectServerNow = (state: RootState): number => Date.now() + selectClockOffset(state);

/** The server's time in milliseconds, whatever the device's clock says. */
export function useNow(tickMs = TICK_MS): number {
  const offsetMs = useAppSelector(selectClockOffset);
  const foreground = useForeground();
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    if (!foreground) return undefined;
    const tick = (): void => setDeviceNow(Date.now());
    // Catches up after a pause. A screen that has just opened would only be drawn twice.
    setDeviceNow((held) => (Math.abs(Date.now() - held) > CLOCK_TOLERANCE_MS ? Date.now() : held));
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs, foreground, offsetMs]);
  return deviceNow + offsetMs;
}
