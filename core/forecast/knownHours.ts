import type { WaitReport } from './voices';
import { dayStart, HALF_HOUR_MIN, MINUTES_PER_DAY, MINUTES_PER_WEEK } from './wallClock';

/** The half-hour marks of the week, counted from Monday 00:00, at which a line is known to run. */
export type KnownHours = number[];

const MARKS_PER_DAY = MINUTES_PER_DAY / HALF_HOUR_MIN;
const MARKS_PER_WEEK = MINUTES_PER_WEEK / HALF_HOUR_MIN;
const DAYS_ON_THE_WEEKDAY = 2;
const DAYS_ON_ANY_WEEKDAY = 4;
const NEARBY_MARKS = [0, 1, 2, 3, 4];
const GONE_AFTER_MIN = 4 * MINUTES_PER_WEEK;

/**
 * A report is a sighting of the marks within half an hour of it. A mark is known when it was seen
 * on two days of that weekday. A line with few reports can also borrow a time of day from other
 * days, but only between this weekday's own sightings. Four silent weeks end either claim.
 */
export function learnKnownHours(reports: readonly WaitReport[], until: number): KnownHours {
  const weekly = sightings(reports, MARKS_PER_WEEK);
  const daily = sightings(reports, MARKS_PER_DAY);
  const seenBeside = (mark: number, side: 1 | -1): Sightings[] =>
    NEARBY_MARKS.flatMap(
      (step) => weekly.get((mark + side * step + MARKS_PER_WEEK) % MARKS_PER_WEEK) ?? [],
    );

  const marks = Array.from({ length: MARKS_PER_WEEK }, (_, mark) => mark);
  const known = marks.map((mark) => {
    const own = isHabit(weekly.get(mark), DAYS_ON_THE_WEEKDAY);
    if (!own && !isHabit(daily.get(mark % MARKS_PER_DAY), DAYS_ON_ANY_WEEKDAY)) return false;
    const sides = [seenBeside(mark, -1), seenBeside(mark, 1)];
    return (
      sides.every((side) => side.length > 0) &&
      sides.some((side) => side.some((seen) => until - seen.lastDay <= GONE_AFTER_MIN))
    );
  });
  // One missing mark is a pause in the reports, not in the line.
  return marks.filter(
    (mark) => known[mark] || (known.at(mark - 1) && known[(mark + 1) % MARKS_PER_WEEK]),
  );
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
