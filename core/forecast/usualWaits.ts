import type { UsualHour, WaitRange } from '../contract/forecast';
import { groupBy } from './groupBy';
import { isKnownToRun, type KnownHours } from './knownHours';
import type { HeardReport } from './tracker';
import { countPeople } from './voices';
import { HALF_HOUR_MIN, hourOfWeek, MINUTES_PER_WEEK } from './wallClock';

export const LEAST_REPORTS = 3;
const LEAST_PEOPLE = 2;
const HALF_LIFE_MIN = 4 * MINUTES_PER_WEEK;

/** The median and the middle 80% of each hour of the week that has enough reports, Monday first. */
export function learnUsualWaits(
  reports: readonly HeardReport[],
  hours: KnownHours,
  until: number,
): UsualHour[] {
  return [...groupBy(reports, (report) => hourOfWeek(report.minute))]
    .filter(
      ([hour, inHour]) =>
        inHour.length >= LEAST_REPORTS &&
        countPeople(inHour) >= LEAST_PEOPLE &&
        isKnownToRun(hours, hour * 60 + HALF_HOUR_MIN),
    )
    .sort(([a], [b]) => a - b)
    .map(([hour, inHour]) => ({
      ...usualHourAt(hour * 60),
      ...rangeOf(inHour, until),
      reportCount: inHour.length,
    }));
}

/** The `weekday` and `hour` of the usual wait that covers a wall minute. */
export function usualHourAt(minute: number): Pick<UsualHour, 'weekday' | 'hour'> {
  const hour = hourOfWeek(minute);
  return { weekday: Math.floor(hour / 24) + 1, hour: hour % 24 };
}

/** A median shrugs off lies by itself. The ends of a range do not, so doubted reports count less there. */
function rangeOf(reports: HeardReport[], until: number): WaitRange {
  reports.sort((a, b) => a.waitMin - b.waitMin);
  const freshness = ({ minute }: HeardReport): number => 2 ** ((minute - until) / HALF_LIFE_MIN);
  const byShare = quantilesOf(reports, (report) => report.share * freshness(report));
  const byWeight = quantilesOf(reports, (report) => report.weight * freshness(report));
  const waitMin = byShare(0.5);
  return {
    waitMin,
    lowMin: Math.min(waitMin, byWeight(0.1)),
    highMin: Math.max(waitMin, byWeight(0.9)),
  };
}

function quantilesOf(
  sorted: readonly HeardReport[],
  weightOf: (report: HeardReport) => number,
): (fraction: number) => number {
  let total = 0;
  const weightsUpTo = sorted.map((report) => (total += weightOf(report)));
  return (fraction) =>
    sorted[weightsUpTo.findIndex((weight) => weight >= fraction * total)]?.waitMin ?? 0;
}
