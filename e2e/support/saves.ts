import type { CityEvent } from '../../core/contract/events';
import type { Line } from '../../core/contract/lines';
import type { Save, SavedItem, SavedList } from '../../core/contract/saved';
import type { Point } from '../../core/rules/geo';
import { DAY, HOUR, MINUTE, toIso } from '../../core/time/durations';
import { inNewYork } from '../../core/time/newYork';
import { type City, north, type Person } from './City';

export function save(city: City, as: Person, target: Line | CityEvent, settings?: Partial<Save>) {
  const targetType = 'startAt' in target ? 'event' : 'line';
  return city.call('PUT /saved', as, { targetType, targetId: target.id, saved: true, ...settings });
}

export async function savesOf(city: City, person: Person): Promise<SavedItem[]> {
  return (await city.call<SavedList>('GET /saved', person)).items;
}

/** A line for each title, with its wait, each 100 m further north. `saver` saves them in order. */
export async function savedLines(
  city: City,
  saver: Person,
  spot: Point,
  waits: Record<string, number>,
): Promise<Line[]> {
  const lines: Line[] = [];
  for (const [title, waitMin] of Object.entries(waits)) {
    const line = await city.createLine(north(spot, 100 * lines.length), { title, waitMin });
    await save(city, saver, line);
    lines.push(line);
  }
  return lines;
}

export async function createPopUp(
  city: City,
  { lat, lon }: Point,
  startsInMs: number,
  fields = {},
  by?: Person,
) {
  const startAt = city.server.now() + startsInMs;
  return city.call<CityEvent>('POST /events', by ?? (await city.person()), {
    title: 'Sneaker release',
    type: 'popup',
    place: { name: 'Shoe shop', lat, lon },
    startAt: toIso(startAt),
    endAt: toIso(startAt + 2 * HOUR),
    ...fields,
  });
}

/** Moves the server on to a quarter past the next such hour in New York, on any day or the one named. */
export function advanceToHour({ server }: City, hour: number, weekday?: number): Promise<void> {
  const next = inNewYork(server.now()).add(1, 'day').hour(hour).minute(15);
  while (weekday && next.isoWeekday() !== weekday) next.add(1, 'day');
  return server.advance(next.valueOf() - server.now());
}

/** Two Saturdays of reports at 10 am, by two people each. It is then Friday night. */
export async function liveThroughTwoSaturdays(city: City, lines: Line[], waits: number[]) {
  await city.server.advance(2 * DAY);
  for (let week = 0; week < 2; week += 1) {
    await advanceToHour(city, 10, 6);
    for (const person of [await city.person(), await city.person()]) {
      for (const [index, line] of lines.entries()) {
        await city.report(line, { waitMin: waits[index], restart: true }, person);
      }
      await city.server.advance(MINUTE);
    }
  }
  await advanceToHour(city, 21, 5);
}
