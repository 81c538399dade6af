import { HOUR, MINUTE, toIso } from '../../core/time/durations';
import { formatLastThrough, formatTimeLeft } from './formatInLine';

test.each([
  [5 * MINUTE, 'Got through in 47 min, 5 min ago'],
  [2 * HOUR + 1, null],
  [-HOUR, null],
])('a finish that is %i ms old reads %s', (now, text) => {
  expect(formatLastThrough({ lastThrough: { waitedMin: 47, at: toIso(0) } }, now)).toBe(text);
});

test.each([
  [19, 56, '15–60 min left'],
  [0, 7, 'Up to 7 min left'],
  [75, 200, '75m–3½h left'],
])('%i to %i minutes read "%s"', (low, high, text) => {
  const [earliestAt, latestAt] = [low * MINUTE, high * MINUTE];
  const range = { earliestAt, likelyAt: earliestAt, latestAt };
  expect(formatTimeLeft({ basis: 'pace', progress: 'on_time', ...range }, 0)).toBe(text);
});
