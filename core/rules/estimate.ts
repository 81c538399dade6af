import { HOUR } from '../time/durations';
import { isAhead } from './clockSkew';
import { median } from './median';

export const FRESH_WINDOW = HOUR;
export const ROUGH_WINDOW = 3 * HOUR;
export const ROUGH_REPORTS = 3;
const TREND_STEP_MIN = 5;

/** A report that gave a wait. Lists of them run oldest first. */
export type Wait = [at: number, waitMin: number];

export const TRENDS = ['rising', 'falling', 'steady'] as const;
export type Trend = (typeof TRENDS)[number];

export interface Estimate {
  minutes: number;
  rough: boolean;
  reportCount: number;
  /** When the newest report behind the estimate was made. */
  at: number;
  /** The first moment at which the clock alone changes the estimate. */
  changesAt: number;
  trend: Trend | null;
}

/** The median of the last hour or, failing that, a rough one from the last three hours. */
export function estimateWait(waits: readonly Wait[], now: number): Estimate | null {
  const basis = waitsThatCount(waits, now);
  const minutes = basis.map((wait) => wait[1]);
  const oldest = basis[0];
  const newest = basis[basis.length - 1];
  const middle = median(minutes);
  if (!oldest || !newest || middle === null || isAhead(newest[0], now)) return null;

  const rough = now - newest[0] > FRESH_WINDOW;
  return {
    minutes: middle,
    rough,
    reportCount: basis.length,
    at: newest[0],
    changesAt: oldest[0] + (rough ? ROUGH_WINDOW : FRESH_WINDOW) + 1,
    trend: rough ? null : trendOf(minutes),
  };
}

/** Drops the waits that can affect no estimate from `now` on. */
export function pruneWaits(waits: readonly Wait[], now: number): Wait[] {
  const firstKept = waits.length - ROUGH_REPORTS;
  return waits.filter(([at], index) => index >= firstKept || now - at <= FRESH_WINDOW);
}

function waitsThatCount(waits: readonly Wait[], now: number): Wait[] {
  const fresh = waits.filter((wait) => now - wait[0] <= FRESH_WINDOW);
  if (fresh.length > 0) return fresh;
  return waits.slice(-ROUGH_REPORTS).filter((wait) => now - wait[0] <= ROUGH_WINDOW);
}

/** Compares the newer half of the reports with the older half. The newest report must bear it out. */
function trendOf(minutes: readonly number[]): Trend | null {
  const half = minutes.length >> 1;
  const before = median(minutes.slice(0, half));
  const after = median(minutes.slice(half));
  if (before === null || after === null) return null;
  const steps = [after - before, (minutes.at(-1) ?? after) - before];
  if (steps.every((step) => step >= TREND_STEP_MIN)) return 'rising';
  return steps.every((step) => step <= -TREND_STEP_MIN) ? 'falling' : 'steady';
}
