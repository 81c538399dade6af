import moment from 'moment';
import { EVENT_HORIZON_DAYS } from '../../core/rules/eventStatus';
import { DAY_FORMAT, newYorkDay } from '../../core/time/newYork';

// A day is a date on New York's calendar, as YYYY-MM-DD. Reading it as UTC keeps the phone's zone out.

export interface DayRange {
  first: string;
  last: string;
}

export function addDays(day: string, count: number): string {
  return moment.utc(day).add(count, 'day').format(DAY_FORMAT);
}

export function daysBetween(from: string, to: string): number {
  return moment.utc(to).diff(moment.utc(from), 'day');
}

/** From today to the last day on which an event may start. */
export function plannableDays(now: number): DayRange {
  const today = newYorkDay(now);
  return { first: today, last: addDays(today, EVENT_HORIZON_DAYS) };
}

/** The first day of the month that is `count` months after this day's. */
export function monthOf(day: string, count = 0): string {
  return moment.utc(day).startOf('month').add(count, 'month').format(DAY_FORMAT);
}

/** Six weeks from Sunday, so that every month is as tall. Days of other months are null. */
export function weeksOf(month: string): (string | null)[][] {
  const sunday = addDays(month, -moment.utc(month).day());
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(sunday, 7 * week + weekday);
      return monthOf(day) === month ? day : null;
    }),
  );
}

/** "Friday, January 15", unless another of moment's patterns is given. */
export function formatDay(day: string, pattern = 'dddd, MMMM D'): string {
  return moment.utc(day).format(pattern);
}

/** "Today", "Tomorrow" or "Fri, Jan 15". */
export function formatNearDay(day: string, now: number): string {
  return ['Today', 'Tomorrow'][daysBetween(newYorkDay(now), day)] ?? formatDay(day, 'ddd, MMM D');
}
