import moment from 'moment';
import type { WaitRange } from '../../core/contract/forecast';
import { formatDuration } from './formatTime';
import { IN_HOURS_FROM_MIN } from './formatWait';

/** "10 to 20 min", "about 10 min", or for a long wait "1 h 50 min to 2 h 15 min". */
export function formatRange({ lowMin, highMin }: WaitRange): string {
  const inHours = highMin >= IN_HOURS_FROM_MIN;
  const high = inHours ? formatDuration(highMin) : `${highMin} min`;
  if (lowMin === highMin) return `about ${high}`;
  return `${inHours ? formatDuration(lowMin) : lowMin} to ${high}`;
}

/** 14 as "2 pm". */
export function formatHour(hour: number): string {
  return moment.utc({ hour }).format('h a');
}

/** 1 as "Monday", 7 as "Sunday". */
export function formatWeekday(weekday: number, format: 'dddd' | 'ddd' = 'dddd'): string {
  return moment.utc().isoWeekday(weekday).format(format);
}
