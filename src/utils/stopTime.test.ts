import type { CityEvent } from '../../core/contract/events';
import type { Stop } from '../../core/contract/itineraries';
import { dayOfStop, usualAtStop } from './stopTime';

const [SATURDAY, SUNDAY] = ['2027-01-16', '2027-01-17'];
const at = (time: string) => `2027-01-${time}:00-05:00`;
const lineStop: Stop = {
  targetType: 'line',
  targetId: '',
  order: 0,
  plannedAt: null,
  checkedIn: false,
};
const dayOut = (stops: Stop[]) => ({ id: '', name: '', date: SATURDAY, version: 1, stops });

test.each([
  ['16T22:00', '17T02:00', '01:00', SUNDAY],
  ['16T22:00', '17T02:00', '03:00', SUNDAY],
  ['16T22:00', '17T02:00', '23:00', SATURDAY],
  ['16T22:00', '17T02:00', '09:00', SATURDAY],
  ['15T22:00', '16T02:00', '01:00', SATURDAY],
  ['16T08:00', '16T12:00', '05:00', SATURDAY],
  ['10T10:00', '20T18:00', '01:00', SATURDAY],
])('at an event from %s to %s, %s is on %s', (start, end, clock, day) => {
  const stop = { ...lineStop, event: { startAt: at(start), endAt: at(end) } as CityEvent };
  expect(dayOfStop(dayOut([stop]), stop, clock)).toBe(day);
});

test.each([
  [at('16T23:00'), SUNDAY],
  [at('16T00:30'), SATURDAY],
  [null, SATURDAY],
])('after a stop at %s, 1 am at a line is on %s', (plannedAt, day) => {
  const stop = { ...lineStop, order: 1 };
  expect(dayOfStop(dayOut([{ ...lineStop, plannedAt }, stop]), stop, '01:00')).toBe(day);
});

test("a stop's usual wait is that of its hour, or of its day while it has no time", () => {
  const usual = (weekday: number, hour: number, waitMin: number) => ({
    weekday,
    hour,
    waitMin,
    lowMin: waitMin - 5,
    highMin: waitMin + 5,
    reportCount: 3,
  });
  const week = [usual(5, 10, 90), usual(6, 9, 10), usual(6, 10, 20), usual(6, 11, 60)];
  const usualAt = (plannedAt: string | null) =>
    usualAtStop(week, { ...lineStop, plannedAt }, SATURDAY);
  expect(usualAt(at('16T11:30'))).toEqual(usual(6, 11, 60));
  expect(usualAt(at('16T15:00'))).toBeNull();
  expect(usualAt(null)).toMatchObject({ waitMin: 20, lowMin: 5, highMin: 65, reportCount: 9 });
});
