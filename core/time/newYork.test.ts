import packed from 'moment-timezone/data/packed/latest.json';
import { expect, it } from 'vitest';
import { HOUR } from './durations';
import { fromNewYorkClock, isQuietHour, newYorkDay, newYorkDayBounds } from './newYork';
import zone from './newYorkZone.generated.json';

it("carries the library's current rules for New York", () => {
  expect(packed.zones).toContain(zone);
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
  ['2033-07-01', 24],
])('%s lasts %i hours', (day, hours) => {
  const { start, end } = newYorkDayBounds(day);
  expect((end - start) / HOUR).toBe(hours);
  expect([start, end - 1].map(newYorkDay)).toEqual([day, day]);
});

it('reads a clock time, and refuses one that the clocks skip', () => {
  expect(fromNewYorkClock('2027-01-15', '21:00')).toBe(Date.parse('2027-01-16T02:00Z'));
  expect(fromNewYorkClock('2027-03-14', '02:30')).toBeNull();
  expect(fromNewYorkClock('2027-02-30', '10:00')).toBeNull();
});

it('is quiet from 10 pm to 8 am', () => {
  const times = ['21:59', '22:00', '07:59', '08:00'].map((time) =>
    fromNewYorkClock('2027-07-01', time)!,
  );
  expect(times.map(isQuietHour)).toEqual([false, true, true, false]);
});
