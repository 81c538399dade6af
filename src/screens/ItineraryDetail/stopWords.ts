import type { Stop } from '../../../core/contract/itineraries';
import { isOnDay } from '../../utils/eventTime';

export const GONE = 'No longer available';

export const titleOf = ({ line, event }: Stop): string => (line ?? event)?.title ?? GONE;

/** Why going to this stop on the itinerary's date could be a wasted trip. */
export function warningOf({ line, event }: Stop, date: string): string | null {
  if (line?.status === 'ended') return 'This line has ended';
  if (event?.status === 'past') return 'This event is past';
  return event && !isOnDay(event, date) ? "Not on this itinerary's date" : null;
}
