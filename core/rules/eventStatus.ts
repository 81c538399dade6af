import { DAY } from '../time/durations';

export const EVENT_HORIZON_DAYS = 180;
export const LONGEST_EVENT_DAYS = 90;
export const NEARBY_EVENT_RADIUS_M = 2000;

export interface EventTimes {
  startAt: number;
  endAt: number;
}

export function eventStatus(event: EventTimes, now: number): 'upcoming' | 'live' | 'past' {
  if (now < event.startAt) return 'upcoming';
  return now <= event.endAt ? 'live' : 'past';
}

const lengthOf = ({ startAt, endAt }: EventTimes): number => endAt - startAt;

/**
 * What is wrong with an event's times, by field; null when nothing is. An edit may keep the times
 * from `before`, even past ones, and need not shorten an event that is already too long.
 */
export function eventTimeErrors(
  event: EventTimes,
  now: number,
  before?: EventTimes,
): Record<string, string> | null {
  if (event.startAt === before?.startAt && event.endAt === before.endAt) return null;
  if (event.endAt <= event.startAt) return { endAt: 'The end must be after the start' };
  if (event.endAt < now) return { endAt: 'The end is in the past' };
  if (event.startAt - now > EVENT_HORIZON_DAYS * DAY) {
    return { startAt: `The start can be at most ${EVENT_HORIZON_DAYS} days ahead` };
  }
  if (lengthOf(event) > Math.max(LONGEST_EVENT_DAYS * DAY, before ? lengthOf(before) : 0)) {
    return { endAt: `An event can last at most ${LONGEST_EVENT_DAYS} days` };
  }
  return null;
}
