import type { Forecast } from '../contract/forecast';
import { MINUTE, toIso } from '../time/durations';
import { adviseOn, type Moment } from './advice';
import type { Habits } from './habits';
import type { Outlook } from './outlook';
import { HALF_HOUR_MIN, toWallMinute } from './wallClock';

const HALF_HOUR = HALF_HOUR_MIN * MINUTE;
const HALF_HOURS_AHEAD = 48;
const HALF_HOURS_ADVISED = 16;

export function forecastLine(
  habits: Habits,
  outlook: Outlook,
  headlineMin: number | null,
  now: number,
): Forecast {
  const halfHoursFrom = (start: number, count: number): (Moment | null)[] =>
    Array.from({ length: count }, (_, index) => {
      const at = start + index * HALF_HOUR;
      const range = outlook(toWallMinute(at));
      return range && { at, ...range };
    });

  const moments = halfHoursFrom(now, 1 + HALF_HOURS_AHEAD);
  const nextOnTheClock = (Math.floor(now / HALF_HOUR) + 1) * HALF_HOUR;
  const current = moments[0];
  return {
    points: moments.flatMap((moment) => (moment ? [{ ...moment, at: toIso(moment.at) }] : [])),
    advice: current
      ? adviseOn(current, headlineMin, halfHoursFrom(nextOnTheClock, HALF_HOURS_ADVISED))
      : null,
    sellOut: habits.sellOut,
    usual: habits.usual,
    now: toIso(now),
  };
}
