import type { CityEvent } from '../../core/contract/events';
import { inNewYork, newYorkDay } from '../../core/time/newYork';
import { zoneNote } from './wallTime';

export const eventStatusLabels: Record<CityEvent['status'], string> = {
  upcoming: 'Upcoming',
  live: 'Happening now',
  past: 'Past',
  hidden: 'Hidden',
};

function formatHour(time: string, withDate: boolean): string {
  const shown = inNewYork(time);
  return shown.format(`${withDate ? 'MMM D, ' : ''}${shown.minute() === 0 ? 'h a' : 'h:mm a'}`);
}

/** "9 pm – 11:30 pm", with dates if it runs past midnight, and "ET" on a phone in another zone. */
export function formatEventHours({ startAt, endAt }: CityEvent): string {
  const spansDays = newYorkDay(Date.parse(startAt)) !== newYorkDay(Date.parse(endAt) - 1);
  const hours = `${formatHour(startAt, spansDays)} – ${formatHour(endAt, spansDays)}`;
  return zoneNote(startAt) ? `${hours} ET` : hours;
}
