import type { Forecast, ForecastPoint } from '../../../core/contract/forecast';
import { HOUR, MINUTE } from '../../../core/time/durations';

export const OUTLOOK_HOURS = 3;
const STEP = 30 * MINUTE;

/**
 * The part of a forecast that continues the trend chart: from now until the first time at which the
 * line is not known to run. A lone point is no band.
 */
export function outlookPoints(forecast: Forecast | undefined): ForecastPoint[] {
  if (!forecast) return [];
  const start = Date.parse(forecast.now);
  const run = forecast.points
    .slice(0, (OUTLOOK_HOURS * HOUR) / STEP + 1)
    .filter(({ at }, index) => Date.parse(at) === start + index * STEP);
  return run.length > 1 ? run : [];
}
