import { DAY } from '../time/durations';

export const EVENT_HORIZON_DAYS = 180;
export const NEARBY_EVENT_RADIUS_M = 2000;

export interface EventTimes {
  startAt: number;
  endAt: number;
}

export function eventStatus(event: EventTimes, now: number): 'upcoming' | 'live' | 'past' {
  if (now < event.startAt) return 'upcoming';
  return now <= event.endAt ? 'live' : 'past';
}

/** What is wrong with an event's times, by field; null when nothing is. */
export function eventTimeErrors(event: EventTimes, now: number): Record<string, string> | null {
  if (event.endAt <= event.startAt) return { endAt: 'The end must be after the start' };
  if (event.endAt < now) return { endAt: 'The end is in the past' };
  if (event.startAt - now > EVENT_HORIZON_DAYS * DAY) {
    return { startAt: `The start can be at most ${EVENT_HORIZON_DAYS} days ahead` };
  }
  return null;
}
