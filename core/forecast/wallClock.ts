import { HOUR, MINUTE } from '../time/durations';
import { newYorkLagMin } from '../time/newYork';

/**
 * Crowds follow the clock on the wall, so the forecast counts time in "wall minutes": minutes on
 * New York's clocks since a Monday's midnight. Nine o'clock stays nine o'clock across the seasons.
 */
export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const HALF_HOUR_MIN = 30;

const FIRST_MONDAY = Date.UTC(1970, 0, 5);
/** A line's day turns at 04:00, so that a night out is one day. */
const DAY_TURNS_AT_MIN = 4 * 60;

export function toWallMinute(time: number): number {
  return Math.floor((time - FIRST_MONDAY) / MINUTE) - newYorkLagMin(time);
}

/** A moment no later than the first at which the clocks showed this minute. */
export function noLaterThan(wallMinute: number): number {
  return FIRST_MONDAY + wallMinute * MINUTE + 4 * HOUR;
}

/** The wall minute at which the line's day that holds `minute` began. */
export function dayStart(minute: number): number {
  const day = Math.floor((minute - DAY_TURNS_AT_MIN) / MINUTES_PER_DAY);
  return day * MINUTES_PER_DAY + DAY_TURNS_AT_MIN;
}

/** From 0, Monday 00:00 to 00:59, to 167. */
export function hourOfWeek(minute: number): number {
  return Math.floor((minute % MINUTES_PER_WEEK) / 60);
}
