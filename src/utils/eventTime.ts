import type { CityEvent } from '../../core/contract/events';
import { eventStatus } from '../../core/rules/eventStatus';
import { newYorkDay, newYorkDayBounds } from '../../core/time/newYork';

/** The event with its status at `now`. A status never moves back, as `now` may trail the server. */
export function ageEvent<Event extends CityEvent>(event: Event, now: number): Event {
  if (event.status === 'hidden' || event.status === 'past') return event;
  const times = { startAt: Date.parse(event.startAt), endAt: Date.parse(event.endAt) };
  const status = eventStatus(times, now);
  return status === 'upcoming' || status === event.status ? event : { ...event, status };
}

/** An event is on every New York day that it overlaps. */
export function isOnDay({ startAt, endAt }: CityEvent, day: string): boolean {
  const { start, end } = newYorkDayBounds(day);
  return Date.parse(startAt) < end && Date.parse(endAt) > start;
}

/** Ending at midnight adds no day. */
export function spansDays({ startAt, endAt }: CityEvent): boolean {
  return newYorkDay(Date.parse(startAt)) !== newYorkDay(Date.parse(endAt) - 1);
}
