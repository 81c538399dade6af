import { HOUR, toIso } from '../../../core/time/durations';
import { outlookPoints } from './outlook';

const now = Date.parse('2027-01-15T17:07:00Z');
const point = (hours: number) => ({
  at: toIso(now + hours * HOUR),
  waitMin: 20,
  lowMin: 10,
  highMin: 30,
});

test.each([
  ['stops after three hours', [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5], [0, 0.5, 1, 1.5, 2, 2.5, 3]],
  ['never crosses a gap', [0, 0.5, 1.5, 2], [0, 0.5]],
  ['needs to start now', [0.5, 1, 1.5], []],
  ['needs two points', [0], []],
])('the band %s', (_rule, given, drawn) => {
  const forecast = { points: given.map(point), advice: null, usual: [], now: toIso(now) };
  expect(outlookPoints(forecast)).toEqual(drawn.map(point));
});
