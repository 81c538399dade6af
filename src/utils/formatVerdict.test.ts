import { formatAverageStars, compareByVerdict, formatShortVerdict } from './formatVerdict';

const votes = (worthItCount: number, ratingCount: number) => ({ worthItCount, ratingCount });

test.each([
  [votes(0, 0), null],
  [votes(1, 1), '1 of 1 says worth it'],
  [votes(0, 2), '0 of 2 say worth it'],
  [votes(2, 3), '67% say worth it'],
])('%j reads %s', (line, words) => {
  expect(formatShortVerdict(line)).toBe(words);
});

test('one glowing review does not outrank a percentage', () => {
  const ranked = [votes(9, 9), votes(3, 3), votes(14, 17), votes(1, 1), votes(0, 2), votes(0, 0)];
  expect([...ranked].reverse().sort(compareByVerdict)).toEqual(ranked);
});

test('half a tenth of a star rounds up', () => {
  const verdict = { starCounts: [0, 0, 0, 13, 7], medianWaitMin: null, atCurrentWait: null };
  expect(formatAverageStars(verdict)).toBe('4.4');
});
