import { DAY, HOUR } from '../time/durations';
import { CLOCK_SKEW, isAhead } from './clockSkew';

export const STALE_AFTER = 2 * HOUR;
export const ENDS_AFTER = 8 * HOUR;
const REOPENS_WITHIN = DAY;

export interface LineTimes {
  lastReportAt: number;
  /** Set when people ended the line; silence ends it without setting this. */
  endedAt: number | null;
}

export type ClockStatus = 'active' | 'stale' | 'ended';

export function lineStatus(line: LineTimes, now: number): ClockStatus {
  const silence = now - line.lastReportAt;
  if (line.endedAt !== null || silence >= ENDS_AFTER) return 'ended';
  return silence > STALE_AFTER || isAhead(line.lastReportAt, now) ? 'stale' : 'active';
}

/** When the line ended, or will end if nobody reports. */
export function lineEndsAt(line: LineTimes): number {
  return line.endedAt ?? line.lastReportAt + ENDS_AFTER;
}

/** The first moment at which the clock alone changes the status; null once ended. */
export function statusChangesAt(line: LineTimes, now: number): number | null {
  const status = lineStatus(line, now);
  if (status === 'ended') return null;
  if (isAhead(line.lastReportAt, now)) return line.lastReportAt - CLOCK_SKEW;
  return status === 'active' ? line.lastReportAt + STALE_AFTER + 1 : lineEndsAt(line);
}

/** A plain report no longer reopens the line: it has to be started again. */
export function needsRestart(line: LineTimes, now: number): boolean {
  return now - lineEndsAt(line) > REOPENS_WITHIN;
}

export function isLive(status: string): boolean {
  return status === 'active' || status === 'stale';
}
