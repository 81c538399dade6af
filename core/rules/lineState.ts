import type { EndedReason } from '../contract/reports';
import { MINUTE } from '../time/durations';
import { isAhead } from './clockSkew';
import { FRESH_WINDOW, ROUGH_REPORTS, ROUGH_WINDOW, type Wait } from './estimate';
import type { LineTimes } from './lineStatus';

export const END_VOTE_WINDOW = 30 * MINUTE;
const CROWD_OF_REPORTS = 60;

/** How far back from a line's latest report to read: the oldest wait that counts, and votes before it. */
export const STATE_SPAN = ROUGH_WINDOW + 2 * END_VOTE_WINDOW;

/** What the rules need of a stored report. Lists of them run oldest first. */
export interface PastReport {
  personId: string;
  createdAt: number;
  waitMin: number | null;
  ended: boolean;
  endedReason: EndedReason | null;
  /** It counts nowhere, because a moderator hid it or its author withdrew it. */
  hidden: boolean;
  withdrawn: boolean;
}

/** A wait in minutes, or that the line has ended. `voice` is equal for one person's reports. */
export type RecentReport = [at: number, voice: number, said: number | 'ended' | EndedReason];

/** What happened to a line apart from its reports. */
export interface LineOrigin {
  createdAt: number;
  /** When its owner or a moderator last ended it. */
  endedByHandAt: number | null;
}

/** All that a pin depends on, apart from the clock. */
export interface LineState extends LineTimes {
  /** Oldest first, and none from before the line last came back. */
  recentReports: RecentReport[];
}

/**
 * Plays a line's reports through from the start. Every write stores this result, so a report that
 * is corrected, withdrawn, hidden or merged in needs no rule of its own.
 */
export function deriveLineState(
  origin: LineOrigin,
  reports: readonly PastReport[],
  now: number,
): LineState {
  const { run, endedAt } = playReports(origin, reports, now);
  return {
    lastReportAt: run.at(-1)?.createdAt ?? origin.createdAt,
    endedAt,
    recentReports: toRecent(stillCounting(run)),
  };
}

/** The reports that count since the line last came back, and when people ended it after that. */
export function playReports(
  { endedByHandAt }: LineOrigin,
  reports: readonly PastReport[],
  now: number,
): { run: PastReport[]; endedAt: number | null } {
  let run: PastReport[] = [];
  let endedAt: number | null = null;
  let handEnding = endedByHandAt;
  const votedAt = new Map<string, number>();

  for (const report of reports) {
    if (report.hidden || isAhead(report.createdAt, now)) continue;
    if (handEnding !== null && handEnding < report.createdAt) {
      endedAt ??= handEnding;
      handEnding = null;
    }
    if (report.ended) {
      votedAt.set(report.personId, report.createdAt);
      if (countStanding(votedAt, report.createdAt) >= 2) endedAt ??= report.createdAt;
    } else if (endedAt === null) {
      votedAt.delete(report.personId);
    } else {
      // An ending closes the book: neither its votes nor the waits before it count again.
      [run, endedAt] = [[], null];
      votedAt.clear();
    }
    run.push(report);
  }
  return { run, endedAt: endedAt ?? handEnding };
}

export function waitsOf(recent: readonly RecentReport[]): Wait[] {
  const waits: Wait[] = [];
  for (const [at, , said] of recent) if (typeof said === 'number') waits.push([at, said]);
  return waits;
}

/** With so many reports in an hour, one more changes next to nothing. */
export function isCrowded({ recentReports }: Pick<LineState, 'recentReports'>): boolean {
  return recentReports.length >= CROWD_OF_REPORTS;
}

/** How many people's word that the line has ended still stands. */
export function countEndVotes(recent: readonly RecentReport[], now: number): number {
  const votedAt = new Map<number, number>();
  for (const [at, voice, said] of recent) {
    if (typeof said !== 'number') votedAt.set(voice, at);
    else if (votedAt.size > 0) votedAt.delete(voice);
  }
  return countStanding(votedAt, now);
}

function countStanding(votedAt: ReadonlyMap<unknown, number>, now: number): number {
  return [...votedAt.values()].filter((at) => now - at <= END_VOTE_WINDOW).length;
}

/** Leaves out the reports that can affect no estimate from the latest one on. */
function stillCounting(run: readonly PastReport[]): PastReport[] {
  const latestAt = run.at(-1)?.createdAt ?? 0;
  let first = run.length;
  for (let waits = 0; first > 0; first -= 1) {
    const { createdAt, ended } = run[first - 1] as PastReport;
    if (latestAt - createdAt > (waits < ROUGH_REPORTS ? ROUGH_WINDOW : FRESH_WINDOW)) break;
    if (!ended) waits += 1;
  }
  return run.slice(first);
}

function toRecent(reports: readonly PastReport[]): RecentReport[] {
  const voices = new Map<string, number>();
  return reports.map(({ personId, createdAt, ended, endedReason, waitMin }) => {
    const voice = voices.get(personId) ?? voices.size;
    voices.set(personId, voice);
    return [createdAt, voice, ended || waitMin === null ? (endedReason ?? 'ended') : waitMin];
  });
}
