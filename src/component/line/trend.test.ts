import { MINUTE, toIso } from '../../../core/time/durations';
import { summarizeTrend, trendPoints, unbrokenRuns } from './trend';

const now = Date.parse('2027-01-15T17:00:00Z');
const report = (minutesAgo: number, waitMin: number | null, ended = false) => ({
  createdAt: toIso(now - minutesAgo * MINUTE),
  waitMin,
  ended,
});

test('keeps every wait of the last six hours, zero included, and no "ended" report', () => {
  const reports = [report(1, 0), report(5, 10, true), report(360, 45), report(361, 90)];
  expect(trendPoints(reports, now).map(({ waitMin }) => waitMin)).toEqual([45, 0]);
});

test('breaks the line only across a gap of more than an hour', () => {
  const points = trendPoints([report(0, 5), report(60, 10), report(121, 15)], now);
  expect(unbrokenRuns(points).map((run) => run.length)).toEqual([1, 2]);
});

test.each([
  [[], 'No waits reported in the last 6 hours.'],
  [[report(4, 30)], 'One report so far: 30 min, 4 min ago.'],
  [[report(4, 30), report(9, 30)], 'Steady at 30 min.'],
  [[report(4, 40), report(9, 90), report(20, 20)], 'From 20 to 90 min, most recently 40 min.'],
])('sums up chart %#', (reports, sentence) => {
  expect(summarizeTrend(trendPoints(reports, now), now)).toBe(sentence);
});
