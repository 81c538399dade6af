import type { WaitRange } from '../contract/forecast';
import type { Habits } from './habits';
import { isKnownToRun } from './knownHours';
import { copyTracker, expectWait, hearReports } from './tracker';
import { countPeople, type WaitReport, weighVoices } from './voices';
import { HALF_HOUR_MIN, MINUTES_PER_DAY } from './wallClock';

/** The forecast for a wall minute from now on, or null where it has nothing to say. */
export type Outlook = (minute: number) => WaitRange | null;

const PEOPLE_OUTSIDE_KNOWN_HOURS = 3;
const REACH_OUTSIDE_KNOWN_HOURS_MIN = 60;

/** `now` and `endedAt`, when people ended the line, are wall minutes. */
export function outlookFor(
  habits: Habits,
  reports: readonly WaitReport[],
  now: number,
  endedAt: number | null = null,
): Outlook {
  const today = reports.filter(({ minute }) => minute >= habits.until && minute <= now);
  const tracker = copyTracker(habits.tracker);
  hearReports(tracker, habits.shape, weighVoices(today));

  const closedUntil = endedAt === null ? -Infinity : endOfRun(habits, endedAt);
  const openUntil = endedAt === null ? unexpectedRunUntil(habits, today) : -Infinity;
  return (minute) =>
    minute <= openUntil || (minute >= closedUntil && isKnownToRun(habits.hours, minute))
      ? expectWait(tracker, habits.shape, minute)
      : null;
}

/** A new line, or one running at an odd hour, is taken to last a little past its last report. */
function unexpectedRunUntil({ hours }: Habits, today: readonly WaitReport[]): number {
  const last = today[today.length - 1];
  if (!last || isKnownToRun(hours, last.minute)) return -Infinity;
  if (countPeople(today) < PEOPLE_OUTSIDE_KNOWN_HOURS) return -Infinity;
  return last.minute + REACH_OUTSIDE_KNOWN_HOURS_MIN;
}

/** A line that people ended stays shut until its next break in known hours, or its next day. */
function endOfRun({ hours, until }: Habits, endedAt: number): number {
  if (endedAt < until) return endedAt;
  let minute = endedAt;
  while (minute < until + MINUTES_PER_DAY && isKnownToRun(hours, minute)) minute += HALF_HOUR_MIN;
  return minute;
}
