import { limitChoices, shorterLimit } from './alertLimits';
import {
  compareByVerdict,
  formatAverageStars,
  formatBriefVerdict,
  formatVerdictNow,
  formatWholeVerdict,
  verdictIcon,
} from './formatVerdict';

type Line = Parameters<typeof formatVerdictNow>[0];

const votes = (worthItCount: number, ratingCount: number, more: Partial<Line> = {}): Line => ({
  ...{ status: 'active', headlineMin: 40, doubt: null, endedReason: null, rough: false },
  ...{ worthItCount, ratingCount, worthUpToMin: null, verdict: { atCurrentWait: null } },
  ...more,
});
const upTo = (worthUpToMin: number, more?: Partial<Line>) => votes(3, 9, { worthUpToMin, ...more });

test.each([
  [null, votes(0, 0), 'up'],
  ["1 person says it's worth it", votes(1, 1), 'up'],
  ["1 person says it's not worth it", votes(0, 1), 'down'],
  ["2 people say it's not worth it", votes(0, 2), 'down'],
  ["1 of 3 says it's worth it", votes(1, 3), 'down'],
  ["900 of 1,700 say it's worth it", votes(900, 1700), 'up'],
  ['Worth it up to about 40 min', upTo(40), 'up'],
  ["Worth it up to about 35 min. Today's 40 min is past that", upTo(35), 'down'],
  ['Worth it up to about 30 min', upTo(30, { status: 'stale' }), 'up'],
  ['Worth it up to about 25 min', upTo(25, { doubt: 'maybe_ended' }), 'up'],
])('the verdict reads: %s', (words, line, thumb) => {
  expect([formatWholeVerdict(line), verdictIcon(line)]).toEqual([words, `thumbs-${thumb}-outline`]);
});

test.each([
  [0, 0, 'No reviewer waited as long as 40 min'],
  [0, 1, '1 person waited at least 40 min and said no'],
  [2, 2, '2 people waited at least 40 min and said yes'],
  [1, 3, '3 people waited at least 40 min, and 1 said yes'],
])("%i yes of %i at today's wait reads: %s", (worthItCount, count, words) => {
  const atCurrentWait = count ? { minWaitMin: 40, count, worthItCount } : null;
  expect(formatVerdictNow(votes(2, 4, { verdict: { atCurrentWait } }))).toBe(words);
});

test("a row gives no percentage of too few reviews, nor one that today's wait has outrun", () => {
  const lines = [votes(2, 2), votes(2, 3), upTo(40), upTo(35)];
  expect(lines.map(formatBriefVerdict)).toEqual([null, '67%', '33%', 'too long']);
});

test('one glowing review does not outrank a percentage, nor a panned line an unrated one', () => {
  const liked = [votes(9, 9), votes(3, 3), votes(14, 17), votes(1, 1), votes(1, 2)];
  const ranked = [...liked, votes(0, 0), votes(1, 4), votes(0, 1), votes(0, 9)];
  expect([...ranked].reverse().sort(compareByVerdict)).toEqual(ranked);
});

test('half a tenth of a star rounds up', () => {
  expect(formatAverageStars({ starCounts: [0, 0, 0, 13, 7] })).toBe('4.4');
});

test('an alert is offered at the wait that the line is worth, while that is shorter', () => {
  expect([40, 60, null].map((worth) => shorterLimit(60, worth))).toEqual([40, 30, 30]);
  expect(limitChoices(40, null)).toEqual([5, 10, 15, 30, 40, 60]);
  expect(limitChoices(40, 45)).toEqual([5, 10, 15, 40, 45, 60]);
});
