import { MINUTE } from '../time/durations';

/** The most by which two working clocks are expected to differ. */
export const CLOCK_SKEW = 5 * MINUTE;

/** Whether a time was written by a clock that ran ahead, so that its real age is unknown. */
export function isAhead(time: number, now: number): boolean {
  return time - now > CLOCK_SKEW;
}

/** The time for a new write. It keeps its order although instances' clocks differ a little. */
export function stampAfter(earlier: readonly number[], now: number): number {
  return Math.max(now, ...earlier.filter((time) => !isAhead(time, now)));
}
