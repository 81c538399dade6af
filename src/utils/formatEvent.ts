import type { CityEvent } from '../../core/contract/events';
import { inNewYork } from '../../core/time/newYork';
import { spansDays } from './eventTime';
import { withZone } from './wallTime';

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
export function formatEventHours(event: CityEvent): string {
  const times = [event.startAt, event.endAt].map((time) => formatHour(time, spansDays(event)));
  return withZone(times.join(' – '), event.startAt);
}
