import { HOUR, MINUTE } from '../../core/time/durations';
import { confirmTimer, measuredWait, startTimer } from './lineTimer';

const start = (waitMin: number) =>
  startTimer({ id: 'a', title: 'Croissant drop' }, { headlineMin: waitMin, reportedAt: null }, 0);

test.each([
  [30, 37.4, 37],
  [30, -1, undefined],
  [30, 150, 150],
  [30, 151, undefined],
  [300, 600, 600],
  [300, 601, undefined],
])('a line said to take %i min, timed for %d min, measures %s', (said, timed, measured) => {
  expect(measuredWait(start(said), timed * MINUTE)).toBe(measured);
});

test('a report from the line extends the trust, but not once the timer was forgotten', () => {
  expect(measuredWait(confirmTimer(start(30), 30, 2 * HOUR), 4 * HOUR)).toBe(240);
  expect(measuredWait(confirmTimer(start(30), 30, 9 * HOUR), 9 * HOUR)).toBeUndefined();
});

test('a timer stopped within its first minute has measured nothing', () => {
  expect(measuredWait(start(30), MINUTE - 1)).toBeUndefined();
  expect(measuredWait(start(30), MINUTE)).toBe(1);
});
