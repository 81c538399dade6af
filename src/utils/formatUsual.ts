import moment from 'moment';

export { formatRange } from '../../core/rules/waitWords';

/** 14 as "2 pm". */
export function formatHour(hour: number): string {
  return moment.utc({ hour }).format('h a');
}

/** 1 as "Monday", 7 as "Sunday". */
export function formatWeekday(weekday: number, format: 'dddd' | 'ddd' = 'dddd'): string {
  return moment.utc().isoWeekday(weekday).format(format);
}
