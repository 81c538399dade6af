import { expect, test } from 'vitest';
import { MINUTE } from '../time/durations';
import { adviseOn } from './advice';

type Range = [low: number, high: number];

const range = ([lowMin, highMin]: Range) => ({ lowMin, highMin, waitMin: (lowMin + highMin) / 2 });
const ONE_THIRTY = Date.parse('2027-01-15T13:30:00-05:00');

function advice(later: (Range | null)[], liveMin: number | null = 50, now: Range = [40, 60]) {
  const halfHours = later.map(
    (one, index) => one && { at: ONE_THIRTY + index * 30 * MINUTE, ...range(one) },
  );
  return adviseOn(range(now), liveMin, halfHours)?.text ?? null;
}

const same: Range = [40, 60];
const short: Range = [11, 21];
const long: Range = [70, 100];

test('it names the first time from which the wait clearly differs', () => {
  expect(advice([same, short, short])).toBe('Usually shorter after 2 pm: 10 to 20 min');
  expect(advice([long, long])).toBe('Usually longer after 1:30 pm: 70 to 100 min');
});

test('it names the foot of a slope', () => {
  expect(advice([[30, 38], short, short])).toBe('Usually shorter after 2 pm: 10 to 20 min');
});

test('a time to come back beats a warning', () => {
  expect(advice([long, long, null, short, short])).toBe('Usually shorter after 3 pm: 10 to 20 min');
});

test('it says nothing when the ranges touch', () => {
  expect(advice(Array(2).fill([10, 40]))).toBeNull();
  expect(advice(Array(2).fill([60, 120]))).toBeNull();
});

test('it says nothing of a short dip, or of the minutes before closing', () => {
  expect(advice([short, same, short, null])).toBeNull();
});

test('it says nothing of a sure but tiny difference', () => {
  expect(advice(Array(2).fill([3, 5]), 10, [9, 11])).toBeNull();
});

test('it never contradicts the live estimate', () => {
  expect(advice([short, short], 15)).toBeNull();
  expect(advice([long, long], 90)).toBeNull();
  expect(advice([short, short], null)).not.toBeNull();
});
