import type { WaitReport } from './voices';
import { dayStart, HALF_HOUR_MIN, MINUTES_PER_DAY, MINUTES_PER_WEEK } from './wallClock';

/** The half-hour marks of the week, counted from Monday 00:00, at which a line is known to run. */
export type KnownHours = number[];

const MARKS_PER_DAY = MINUTES_PER_DAY / HALF_HOUR_MIN;
const MARKS_PER_WEEK = MINUTES_PER_WEEK / HALF_HOUR_MIN;
const DAYS_ON_THE_WEEKDAY = 2;
const DAYS_ON_ANY_WEEKDAY = 4;
const GONE_AFTER_MIN = 4 * MINUTES_PER_WEEK;

/**
 * A mark is known when someone reported within half an hour of it, on that weekday, in the last
 * four weeks, and that is a habit: seen on two such weekdays, or on four days of any kind.
 */
export function learnKnownHours(reports: readonly WaitReport[], until: number): KnownHours {
  const weekly = sightings(reports, MARKS_PER_WEEK);
  const daily = sightings(reports, MARKS_PER_DAY);
  return [...weekly]
    .filter(
      ([mark, seen]) =>
        until - seen.lastDay <= GONE_AFTER_MIN &&
        (isHabit(seen, DAYS_ON_THE_WEEKDAY) ||
          isHabit(daily.get(mark % MARKS_PER_DAY), DAYS_ON_ANY_WEEKDAY)),
    )
    .map(([mark]) => mark);
}

export function isKnownToRun(hours: KnownHours, minute: number): boolean {
  const mark = minute / HALF_HOUR_MIN;
  return [Math.floor(mark), Math.ceil(mark)].every((near) => hours.includes(near % MARKS_PER_WEEK));
}

interface Sightings {
  days: number;
  lastDay: number;
  firstReporter: WaitReport['reporter'];
  byOthersToo: boolean;
}

function isHabit(seen: Sightings | undefined, days: number): boolean {
  return seen !== undefined && seen.byOthersToo && seen.days >= days;
}

function sightings(reports: readonly WaitReport[], marksInPeriod: number): Map<number, Sightings> {
  const byMark = new Map<number, Sightings>();
  for (const { minute, reporter } of reports) {
    const position = minute / HALF_HOUR_MIN;
    for (let near = Math.ceil(position - 1); near <= position + 1; near++) {
      const mark = near % marksInPeriod;
      const day = dayStart(near * HALF_HOUR_MIN);
      const seen = byMark.get(mark);
      if (!seen) {
        byMark.set(mark, { days: 1, lastDay: day, firstReporter: reporter, byOthersToo: false });
        continue;
      }
      if (day > seen.lastDay) seen.days++;
      seen.lastDay = day;
      seen.byOthersToo ||= reporter !== seen.firstReporter;
    }
  }
  return byMark;
}
