import { Refusal } from '../contract/errors';
import { HOUR, MINUTE, SECOND } from '../time/durations';
import { isAhead } from './clockSkew';
import { isNearEnoughToReport, type Point } from './geo';
import type { PastReport } from './lineState';
import { lineStatus, needsRestart, type LineTimes } from './lineStatus';

export const REPORT_COOLDOWN = 10 * MINUTE;
export const CORRECTION_WINDOW = 2 * MINUTE;
export const WITHDRAWAL_WINDOW = HOUR;

export interface ReportAttempt extends Point {
  personId: string;
  ended?: boolean;
  restart?: boolean;
}

/** What the cooldown needs to know of an earlier report or finish. */
export type LimitedWrite = Pick<PastReport, 'personId' | 'createdAt' | 'withdrawn'>;

/** Throws the refusal, unless the line takes this report now. */
export function judgeReport(
  line: LineTimes & { place: Point },
  earlier: readonly PastReport[],
  attempt: ReportAttempt,
  now: number,
): void {
  if (!isNearEnoughToReport(attempt, line.place)) throw new Refusal('TOO_FAR');
  if (attempt.ended && lineStatus(line, now) === 'ended') throw new Refusal('LINE_ALREADY_ENDED');
  if (!attempt.restart && needsRestart(line, now)) throw new Refusal('LINE_CLOSED');

  const allowedAt = nextReportAt(earlier, attempt.personId, now);
  if (allowedAt !== null) {
    const retryAfterSec = Math.ceil((allowedAt - now) / SECOND);
    throw new Refusal('RATE_LIMITED', { message: cooldownMessage(allowedAt, now), retryAfterSec });
  }
}

/** When this person may report on the line again; null if they may now. */
export function nextReportAt(
  earlier: readonly LimitedWrite[],
  personId: string,
  now: number,
): number | null {
  let mayReplace = true;
  for (let index = earlier.length - 1; index >= 0; index -= 1) {
    const report = earlier[index] as LimitedWrite;
    if (now - report.createdAt >= REPORT_COOLDOWN) break;
    if (report.personId !== personId || isAhead(report.createdAt, now)) continue;
    // One withdrawn report may be replaced at once.
    if (!report.withdrawn || !mayReplace) return report.createdAt + REPORT_COOLDOWN;
    mayReplace = false;
  }
  return null;
}

export function cooldownMessage(allowedAt: number, now: number): string {
  return `You can report again in ${Math.ceil((allowedAt - now) / MINUTE)} min`;
}

export function canCorrectReport(createdAt: number, now: number): boolean {
  return now - createdAt <= CORRECTION_WINDOW;
}

export function canWithdrawReport(createdAt: number, now: number): boolean {
  return now - createdAt <= WITHDRAWAL_WINDOW;
}
