import type { WaitRange } from '../../contract/forecast';
import { learnHabits } from '../habits';
import { outlookFor } from '../outlook';
import type { WaitReport } from '../voices';
import { dayStart, MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../wallClock';

const THIS_MONDAY = 2975 * MINUTES_PER_WEEK;
export const SATURDAY = 5;

/** The wall minute of an hour on a day counted from this Monday, 2027-01-11. */
export const at = (day: number, hour: number) =>
  THIS_MONDAY + day * MINUTES_PER_DAY + Math.round(hour * 60);

let strangers = 0;

export function said(minute: number, waitMin: number, reporter = `person ${strangers++}`) {
  return { minute, waitMin, reporter };
}

/** Reports by different people from 09:00 to 17:00, from some weeks back until a minute. */
export function weeksOf(
  waitAt: (weekday: number, hour: number) => number | null,
  { weeks = 4, everyMin = 20, until = at(0, 0) } = {},
): WaitReport[] {
  const reports = [];
  for (let day = -7 * weeks; at(day, 0) < until; day++) {
    for (let minute = 9 * 60; minute <= 17 * 60; minute += everyMin) {
      const waitMin = waitAt(((day % 7) + 7) % 7, minute / 60);
      if (waitMin !== null) reports.push(said(at(day, 0) + minute, waitMin));
    }
  }
  return reports.filter((report) => report.minute < until);
}

export function forecastOf(reports: WaitReport[], now: number, target = now): WaitRange | null {
  return outlookFor(learnHabits(reports, dayStart(now)), reports, now)(target);
}
