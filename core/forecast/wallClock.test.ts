import { expect, test } from 'vitest';
import { usualHourAt } from './usualWaits';
import { dayStart, noLaterThan, toWallMinute } from './wallClock';

const wall = (time: string) => toWallMinute(Date.parse(time));

test.each(['2027-03-13T09:00:00-05:00', '2027-03-20T09:59:00-04:00'])(
  '%s is Saturday at nine, either side of the clock change',
  (time) => {
    expect(usualHourAt(wall(time))).toEqual({ weekday: 6, hour: 9 });
    expect(noLaterThan(wall(time))).toBeLessThanOrEqual(Date.parse(time));
  },
);

test('the small hours belong to the evening before', () => {
  const start = wall('2027-01-15T04:00:00-05:00');
  expect(dayStart(wall('2027-01-16T03:59:00-05:00'))).toBe(start);
  expect(dayStart(wall('2027-01-16T04:00:00-05:00'))).toBe(start + 1440);
});
