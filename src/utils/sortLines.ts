import type { Pin } from '../../core/contract/lines';
import { shownWait } from './formatWait';

export const compareById = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** The server writes every time in UTC, so they sort as text, far faster than parsed. */
export const compareTimes = (a: string, b: string): number => Number(a > b) - Number(a < b);

const rank = (pin: Pin): number => shownWait(pin) ?? Number.MAX_SAFE_INTEGER;

/** Shortest first, then the lines that show no wait, the most recently reported first. */
export function compareByWait(a: Pin, b: Pin): number {
  const gap = rank(a) - rank(b);
  if (gap !== 0 || rank(a) !== Number.MAX_SAFE_INTEGER) return gap;
  return compareTimes(b.lastReportAt, a.lastReportAt);
}
