import type { UsualHour } from '../../core/contract/forecast';
import type { Itinerary, Stop } from '../../core/contract/itineraries';
import { median } from '../../core/rules/median';
import { fromNewYorkClock, inNewYork, newYorkDayBounds } from '../../core/time/newYork';
import { addDays } from './days';

const NIGHT_ENDS = '06:00';

/** The last time planned at or before this stop. */
export function latestPlannedAt({ stops }: Itinerary, { order }: Stop): string | undefined {
  return stops
    .slice(0, order + 1)
    .flatMap(({ plannedAt }) => plannedAt ?? [])
    .at(-1);
}

/**
 * The day on which a stop's time of day falls. In the small hours that is the day after the
 * itinerary's, if this is nearer to the event's hours or, for a line, to the stop before it.
 */
export function dayOfStop(itinerary: Itinerary, stop: Stop, clock: string): string {
  const { date } = itinerary;
  const before = latestPlannedAt(itinerary, { ...stop, order: stop.order - 1 });
  const { startAt, endAt } = stop.event ?? { startAt: before, endAt: before };
  if (clock >= NIGHT_ENDS || !startAt || !endAt) return date;

  const missOn = (day: string): number => {
    const time = fromNewYorkClock(day, clock) ?? newYorkDayBounds(day).start;
    return Math.max(Date.parse(startAt) - time, time - Date.parse(endAt), 0);
  };
  const nextDay = addDays(date, 1);
  return missOn(nextDay) < missOn(date) ? nextDay : date;
}

/** The usual wait in a stop's planned hour or, with no time set, over the itinerary's weekday. */
export function usualAtStop(
  week: UsualHour[],
  { plannedAt }: Stop,
  date: string,
): UsualHour | null {
  const when = inNewYork(plannedAt ?? newYorkDayBounds(date).start);
  const hours = week.filter(
    ({ weekday, hour }) => weekday === when.isoWeekday() && (!plannedAt || hour === when.hour()),
  );
  const [first] = hours;
  const waitMin = median(hours.map((usual) => usual.waitMin));
  if (!first || waitMin === null) return null;
  return {
    ...first,
    waitMin,
    lowMin: Math.min(...hours.map(({ lowMin }) => lowMin)),
    highMin: Math.max(...hours.map(({ highMin }) => highMin)),
    reportCount: hours.reduce((sum, { reportCount }) => sum + reportCount, 0),
  };
}
