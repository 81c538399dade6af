import { Refusal } from '../contract/errors';
import { MINUTE, SECOND } from '../time/durations';
import { isNearEnoughToReport, type Point } from './geo';
import { lineStatus, needsRestart, type LineTimes } from './lineStatus';

export const REPORT_COOLDOWN = 10 * MINUTE;
export const CORRECTION_WINDOW = 2 * MINUTE;
const END_VOTE_WINDOW = 30 * MINUTE;

/** What the rules need of an earlier report. Lists of them run oldest first. */
export interface PastReport {
  userId: string | null;
  createdAt: number;
  ended: boolean;
  /** This report brought an ended line back. */
  reopened: boolean;
  hidden: boolean;
}

export interface ReportAttempt extends Point {
  userId: string;
  ended: boolean;
  restart: boolean;
}

/** `restarts` reopens a line that ended over a day ago, and counts as a new line. */
export type ReportEffect = 'updates' | 'ends' | 'reopens' | 'restarts';

/** Decides what a report does to a line, or throws the refusal. */
export function judgeReport(
  line: LineTimes & Point,
  earlier: readonly PastReport[],
  attempt: ReportAttempt,
  now: number,
): ReportEffect {
  if (!isNearEnoughToReport(attempt, line)) throw new Refusal('TOO_FAR');

  const hasEnded = lineStatus(line, now) === 'ended';
  const isClosed = needsRestart(line, now);
  if (hasEnded && attempt.ended) throw new Refusal('LINE_ALREADY_ENDED');
  if (isClosed && !attempt.restart) throw new Refusal('LINE_CLOSED');

  const allowedAt = nextReportAt(earlier, attempt.userId, now);
  if (allowedAt !== null) {
    const retryAfterSec = Math.ceil((allowedAt - now) / SECOND);
    throw new Refusal('RATE_LIMITED', { message: cooldownMessage(allowedAt, now), retryAfterSec });
  }

  if (hasEnded) return isClosed ? 'restarts' : 'reopens';
  const isSeconded = attempt.ended && endVoters(earlier, now).some((id) => id !== attempt.userId);
  return isSeconded ? 'ends' : 'updates';
}

/** When this person may report on the line again; null if they may now. */
export function nextReportAt(
  earlier: readonly PastReport[],
  userId: string,
  now: number,
): number | null {
  const own = earlier.find(
    (report) => now - report.createdAt < REPORT_COOLDOWN && report.userId === userId,
  );
  return own ? own.createdAt + REPORT_COOLDOWN : null;
}

export function cooldownMessage(allowedAt: number, now: number): string {
  return `You can report again in ${Math.ceil((allowedAt - now) / MINUTE)} min`;
}

/** The people whose "ended" report is still waiting for a second one. */
export function endVoters(earlier: readonly PastReport[], now: number): (string | null)[] {
  const voters = new Set<string | null>();
  for (const report of earlier) {
    if (report.reopened) voters.clear();
    if (report.ended && !report.hidden && now - report.createdAt <= END_VOTE_WINDOW) {
      voters.add(report.userId);
    }
  }
  return [...voters];
}

export function canCorrectReport(createdAt: number, now: number): boolean {
  return now - createdAt <= CORRECTION_WINDOW;
}
