import { groupBy } from './groupBy';

/** A visible report that gave a wait. Lists of them run oldest first. */
export interface WaitReport {
  /** In wall minutes. */
  minute: number;
  waitMin: number;
  /** Any value that tells people apart. */
  reporter: string | number;
}

export interface Voice extends WaitReport {
  /** Its say in how the line stands: only the last report of a visit has any. */
  say: number;
  /** Its share in the line's habits: the reports of one visit split a single share. */
  share: number;
}

const VISIT_MIN = 180;
const VISITS_IN_FULL = 3;
const MOST_OF_OTHERS = 1 / 4;

/**
 * Limits what one person can do by reporting again and again. Their reports within three hours
 * are one visit, and their visits together weigh no more than a quarter of everyone else's.
 */
export function weighVoices(reports: readonly WaitReport[]): Voice[] {
  const voices = reports.map(({ minute, waitMin, reporter }) => ({
    minute,
    waitMin,
    reporter,
    say: 0,
    share: 0,
  }));
  const people = [...groupBy(voices, (voice) => voice.reporter).values()].map(visitsOf);
  const allVisits = people.reduce((sum, visits) => sum + visits.length, 0);

  for (const visits of people) {
    const allowed = Math.max(VISITS_IN_FULL, (allVisits - visits.length) * MOST_OF_OTHERS);
    const weight = Math.min(1, allowed / visits.length);
    for (const visit of visits) {
      visit[0].say = weight;
      for (const voice of visit) voice.share = weight / visit.length;
    }
  }
  return voices;
}

export function countPeople(reports: readonly WaitReport[]): number {
  return new Set(reports.map((report) => report.reporter)).size;
}

type Visit = [last: Voice, ...earlier: Voice[]];

function visitsOf(ownVoices: Voice[]): Visit[] {
  const visits: Visit[] = [];
  for (const voice of ownVoices.reverse()) {
    const visit = visits[visits.length - 1];
    if (visit && visit[0].minute - voice.minute < VISIT_MIN) visit.push(voice);
    else visits.push([voice]);
  }
  return visits;
}
