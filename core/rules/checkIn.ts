import { newYorkDay } from '../time/newYork';

/** A check-in needs no location, only that the itinerary's day has come. */
export function canCheckIn(itineraryDate: string, now: number): boolean {
  return itineraryDate <= newYorkDay(now);
}
