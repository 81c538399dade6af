import moment from 'moment';
import type { WaitRange } from '../../core/contract/forecast';

/** "10 to 20 min", or "about 10 min". */
export function formatRange({ lowMin, highMin }: WaitRange): string {
  return lowMin === highMin ? `about ${lowMin} min` : `${lowMin} to ${highMin} min`;
}

/** 14 as "2 pm". */
export function formatHour(hour: number): string {
  return moment.utc({ hour }).format('h a');
}

/** 1 as "Monday", 7 as "Sunday". */
export function formatWeekday(weekday: number, format: 'dddd' | 'ddd' = 'dddd'): string {
  return moment.utc().isoWeekday(weekday).format(format);
}
