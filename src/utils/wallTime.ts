import moment from 'moment';
import { DAY_FORMAT, inNewYork, newYorkLagMin } from '../../core/time/newYork';

/** What New York's calendar and clocks show. */
export interface WallTime {
  day: string;
  /** HH:mm. */
  clock: string;
}

const CLOCK_FORMAT = 'HH:mm';
export const SKIPPED_TIME = "New York's clocks skip that time on this day";

export function toWallTime(time: number | string): WallTime {
  const shown = inNewYork(time);
  return { day: shown.format(DAY_FORMAT), clock: shown.format(CLOCK_FORMAT) };
}

/** "21:05" as "9:05 pm". */
export function formatWallClock(clock: string): string {
  return moment.utc(clock, CLOCK_FORMAT).format('h:mm a');
}

/** "New York time" when the phone's own clock would show something else at that moment. */
export function zoneNote(time: number | string): string | undefined {
  const date = new Date(time);
  return date.getTimezoneOffset() === newYorkLagMin(date.getTime()) ? undefined : 'New York time';
}

/** Moves a time by the difference between `from` and `to`, ignoring any daylight-saving change. */
export function shiftWallTime(time: WallTime, from: WallTime, to: WallTime): WallTime {
  const face = ({ day, clock }: WallTime): moment.Moment => moment.utc(`${day}T${clock}`);
  const shifted = face(time).add(face(to).diff(face(from)));
  return { day: shifted.format(DAY_FORMAT), clock: shifted.format(CLOCK_FORMAT) };
}

/** The same note where space is short: "9 pm ET". */
export function withZone(text: string, time: number | string): string {
  return zoneNote(time) ? `${text} ET` : text;
}
