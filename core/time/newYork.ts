import type { Moment } from 'moment';
import moment from 'moment-timezone/moment-timezone.js';
import { MINUTE, toIso } from './durations';
import packedZone from './newYorkZone.generated.json';

// The library's full zone table is 729 kB and the product needs one zone.
moment.tz.add(packedZone);

const ZONE = 'America/New_York';
export const DAY_FORMAT = 'YYYY-MM-DD';

export function inNewYork(time: number | string): Moment {
  return moment.tz(time, ZONE);
}

/** Minutes by which New York's clocks are behind UTC. Far cheaper than making a `Moment`. */
export function newYorkLagMin(time: number): number {
  return moment.tz.zone(ZONE)?.utcOffset(time) ?? 0;
}

/** The New York calendar day, as YYYY-MM-DD, on which a moment falls. */
export function newYorkDay(time: number): string {
  return toIso(time - newYorkLagMin(time) * MINUTE).slice(0, DAY_FORMAT.length);
}

/** Midnight to the next midnight, which is 23 or 25 hours later when the clocks change. */
export function newYorkDayBounds(day: string): { start: number; end: number } {
  const midnight = moment.tz(day, DAY_FORMAT, ZONE);
  return { start: midnight.valueOf(), end: midnight.add(1, 'day').valueOf() };
}

/** The moment New York's clocks show this day and HH:mm, or null if they never do. */
export function fromNewYorkClock(day: string, clockTime: string): number | null {
  const format = `${DAY_FORMAT} HH:mm`;
  const wanted = `${day} ${clockTime}`;
  const found = moment.tz(wanted, format, true, ZONE);
  return found.format(format) === wanted ? found.valueOf() : null;
}

export function isQuietHour(time: number): boolean {
  const hour = inNewYork(time).hour();
  return hour >= 22 || hour < 8;
}
