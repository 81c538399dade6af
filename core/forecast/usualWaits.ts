import type { UsualHour } from '../contract/forecast';
import { groupBy } from './groupBy';
import { isKnownToRun, type KnownHours } from './knownHours';
import type { HeardReport } from './tracker';
import { countPeople } from './voices';
import { HALF_HOUR_MIN, hourOfWeek, MINUTES_PER_WEEK } from './wallClock';

const LEAST_REPORTS = 3;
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
    .map(([hour, inHour]) => {
      const quantile = quantilesOf(inHour, until);
      return {
        ...usualHourAt(hour * 60),
        waitMin: quantile(0.5),
        lowMin: quantile(0.1),
        highMin: quantile(0.9),
        reportCount: inHour.length,
      };
    });
}

/** The `weekday` and `hour` of the usual wait that covers a wall minute. */
export function usualHourAt(minute: number): Pick<UsualHour, 'weekday' | 'hour'> {
  const hour = hourOfWeek(minute);
  return { weekday: Math.floor(hour / 24) + 1, hour: hour % 24 };
}

function quantilesOf(reports: HeardReport[], until: number): (fraction: number) => number {
  let total = 0;
  const steps = reports
    .sort((a, b) => a.waitMin - b.waitMin)
    .map(({ waitMin, weight, minute }) => {
      total += weight * 2 ** ((minute - until) / HALF_LIFE_MIN);
      return { waitMin, weightUpTo: total };
    });
  return (fraction) => steps.find((step) => step.weightUpTo >= fraction * total)?.waitMin ?? 0;
}
