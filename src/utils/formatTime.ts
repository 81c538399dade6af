import moment from 'moment';
import { isAhead } from '../../core/rules/clockSkew';
import { inNewYork, newYorkDay } from '../../core/time/newYork';
import { formatCount } from './formatCount';

export { formatDuration } from '../../core/rules/waitWords';

const DATE_AND_TIME = 'MMM D, h:mm a';

function elapsed(
  since: string | number,
  now: number,
): { minutes: number; hours: number; days: number } {
  const age = moment.duration(Math.max(0, now - new Date(since).getTime()));
  return {
    minutes: Math.floor(age.asMinutes()),
    hours: Math.floor(age.asHours()),
    days: Math.floor(age.asDays()),
  };
}

/** "just now", "4 min ago", "2 h ago", "3 days ago". A time in the future has no age, only a date. */
export function formatAge(since: string | number, now: number): string {
  if (isAhead(new Date(since).getTime(), now)) return inNewYork(since).format(DATE_AND_TIME);
  const { minutes, hours, days } = elapsed(since, now);
  if (days > 0) return `${formatCount(days, 'day')} ago`;
  if (hours > 0) return `${hours} h ago`;
  return minutes > 0 ? `${minutes} min ago` : 'just now';
}

/** The same age without abbreviations, for screen readers. */
export function formatSpokenAge(since: string | number, now: number): string {
  const { minutes, hours, days } = elapsed(since, now);
  if (days > 0 || minutes === 0) return formatAge(since, now);
  return `${hours > 0 ? formatCount(hours, 'hour') : formatCount(minutes, 'minute')} ago`;
}

/** "9:05 pm", on New York's clocks. */
export function formatClock(time: string | number): string {
  return inNewYork(time).format('h:mm a');
}

/** "9:05 pm", or "Jan 15, 9:05 pm": a time alone would pass last week's copy off as today's. */
export function formatSince(time: string, now: number): string {
  const isEarlierDay = newYorkDay(Date.parse(time)) < newYorkDay(now);
  return isEarlierDay ? inNewYork(time).format(DATE_AND_TIME) : formatClock(time);
}
