import { LIMITS } from '../contract/limits';
import { MODEL } from './model';

const { offsetMin, typicalMin, emptyMargin } = MODEL.scale;

/** The model works in "levels", on which a busy day adds about the same at every hour. */
export function toLevel(waitMin: number): number {
  const level = Math.log((waitMin + offsetMin) / (typicalMin + offsetMin));
  // An empty line has room to spare, and takes a while to fill.
  return waitMin === 0 ? level - emptyMargin : level;
}

export function toMinutes(level: number): number {
  const waitMin = Math.exp(level) * (typicalMin + offsetMin) - offsetMin;
  return Math.min(LIMITS.waitMin, Math.max(0, waitMin));
}

/** How many levels one more minute adds at this wait. */
export function levelsPerMinute(waitMin: number): number {
  return 1 / (waitMin + offsetMin);
}
