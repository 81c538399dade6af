import { toIso } from '../../../core/time/durations';
import { inNewYork } from '../../../core/time/newYork';
import type { WeekHour } from '../../types/weekHour';
import { formatHour, formatWeekday } from '../../utils/formatUsual';

/** When the user means to go. */
export type Plan = WeekHour;

const MORNING_HOUR = 10;
/** The server reads only the weekday and hour, so any week without a clock change will do. */
const PLAIN_WEEK = '2024-01-10T12:00:00Z';

export function planTime({ weekday, hour }: Plan): string {
  return toIso(inNewYork(PLAIN_WEEK).isoWeekday(weekday).hour(hour).valueOf());
}

/** The coming morning. */
export function defaultPlan(now: number): Plan {
  const today = inNewYork(now);
  const day = today.hour() < MORNING_HOUR ? today : today.add(1, 'day');
  return { weekday: day.isoWeekday(), hour: MORNING_HOUR };
}

/** "Saturday at 10 am". */
export function formatPlan({ weekday, hour }: Plan): string {
  return `${formatWeekday(weekday)} at ${formatHour(hour)}`;
}

/** "Sat 10 am". */
export function formatShortPlan({ weekday, hour }: Plan): string {
  return `${formatWeekday(weekday, 'ddd')} ${formatHour(hour)}`;
}
