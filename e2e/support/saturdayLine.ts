import type { Line } from '../../core/contract/lines';
import type { Point } from '../../core/rules/geo';
import { HOUR } from '../../core/time/durations';
import { inNewYork } from '../../core/time/newYork';
import type { City } from './City';

const WEEKS = 4;
const waitAt = (hour: number): number => (hour < 12 ? 60 : 10);

/**
 * Lives through four Saturdays of a line that is an hour long from 9 am, and ten minutes long from
 * noon until 3 pm. It is then 10 am on the fifth, and the line is an hour long again.
 */
export async function saturdayLine(city: City, spot: Point): Promise<Line> {
  const { server } = city;
  const first = inNewYork(server.now()).add(1, 'week').isoWeekday(6).startOf('day');
  const goTo = (week: number, hour: number): Promise<void> =>
    server.advance(first.clone().add(week, 'weeks').valueOf() + hour * HOUR - server.now());
  const regulars = await Promise.all(Array.from({ length: 7 }, () => city.person()));

  await goTo(0, 8.75);
  const line = await city.createLine(spot, { waitMin: 60 });
  let turn = 0;
  for (let week = 0; week <= WEEKS; week++) {
    for (let hour = 9; hour <= (week < WEEKS ? 14.5 : 10); hour += 0.5) {
      await goTo(week, hour);
      const report = { waitMin: waitAt(hour), restart: true };
      await city.report(line, report, regulars[turn++ % regulars.length]);
    }
  }
  return line;
}
