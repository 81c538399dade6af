import type { Stop } from '../../../core/contract/itineraries';
import { isOnDay } from '../../utils/eventTime';

/** Why going to this stop as planned could be a wasted trip. */
export function warningOf({ line, event, plannedAt }: Stop, date: string): string | null {
  if (line?.status === 'ended') return 'This line has ended';
  if (!event) return null;
  if (event.status === 'past') return 'This event is past';
  const time = plannedAt ? Date.parse(plannedAt) : null;
  const isEarly = time !== null && time < Date.parse(event.startAt);
  const isLate = time !== null && time >= Date.parse(event.endAt);
  if (time !== null && !isEarly && !isLate) return null;
  if (!isOnDay(event, date)) return "Not on this itinerary's date";
  if (isEarly) return 'Planned before the event starts';
  return isLate ? 'Planned after the event ends' : null;
}
