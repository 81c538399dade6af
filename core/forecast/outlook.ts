import type { WaitRange } from '../contract/forecast';
import type { Habits } from './habits';
import { isKnownToRun } from './knownHours';
import { copyTracker, expectWait, hearReports } from './tracker';
import { countPeople, type WaitReport, weighVoices } from './voices';
import { HALF_HOUR_MIN, MINUTES_PER_DAY } from './wallClock';

/** The forecast for a wall minute from now on, or null where it has nothing to say. */
export type Outlook = (minute: number) => WaitRange | null;

const PEOPLE_TO_SHOW_A_RUN = 3;
const UNEXPECTED_RUN_MIN = 60;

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
  const openUntil = endedAt === null ? seenRunningUntil(habits, today) : -Infinity;
  return (minute) =>
    minute < openUntil || (minute >= closedUntil && isKnownToRun(habits.hours, minute))
      ? expectWait(tracker, habits.shape, minute)
      : null;
}

/** A line that is being reported is running, and is taken to last a little past its last report. */
function seenRunningUntil({ hours }: Habits, today: readonly WaitReport[]): number {
  const last = today[today.length - 1];
  if (!last || countPeople(today) < PEOPLE_TO_SHOW_A_RUN) return -Infinity;
  // Within known hours the report may be the last before closing; outside them nothing says so.
  return last.minute + (isKnownToRun(hours, last.minute) ? HALF_HOUR_MIN : UNEXPECTED_RUN_MIN);
}

/** A line that people ended stays shut until its next break in known hours, or its next day. */
function endOfRun({ hours, until }: Habits, endedAt: number): number {
  if (endedAt < until) return endedAt;
  let minute = endedAt;
  while (minute < until + MINUTES_PER_DAY && isKnownToRun(hours, minute)) minute += HALF_HOUR_MIN;
  return minute;
}
