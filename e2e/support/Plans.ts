import { randomUUID } from 'node:crypto';
import type { CityEvent, NewEvent } from '../../core/contract/events';
import type { Itinerary } from '../../core/contract/itineraries';
import type { Line } from '../../core/contract/lines';
import type { Point } from '../../core/rules/geo';
import { HOUR, toIso } from '../../core/time/durations';
import { newYorkDay } from '../../core/time/newYork';
import { type City, north, type Person } from './City';

/** Events and itineraries, made and read through the public API. */
export class Plans {
  constructor(private readonly city: City) {}

  today(): string {
    return newYorkDay(this.city.server.now());
  }

  /** A pop-up that began an hour ago and has an hour to go, unless told otherwise. */
  async createEvent(at: Point, fields: Partial<NewEvent> = {}, by?: Person): Promise<CityEvent> {
    const now = this.city.server.now();
    return this.city.call('POST /events', by ?? (await this.city.person()), {
      title: 'Night market',
      type: 'popup',
      place: { name: 'Corner Lot', lat: at.lat, lon: at.lon },
      startAt: toIso(now - HOUR),
      endAt: toIso(now + HOUR),
      ...fields,
    });
  }

  /** One line for each title, a few steps apart. */
  async createLines(at: Point, titles: string[]): Promise<Line[]> {
    const lines = titles.map((title, index) =>
      this.city.createLine(north(at, 10 * index), { title, notDuplicate: true }),
    );
    return Promise.all(lines);
  }

  /** "Day out", for today. */
  createItinerary(owner: Person, targets: (Line | CityEvent)[]): Promise<Itinerary> {
    const stops = targets.map((target) => ({
      targetType: 'startAt' in target ? 'event' : 'line',
      targetId: target.id,
    }));
    const body = { name: 'Day out', date: this.today(), stops };
    return this.city.call(`PUT /itineraries/${randomUUID()}`, owner, body);
  }

  itinerary(owner: Person, { id }: { id: string }): Promise<Itinerary> {
    return this.city.call(`GET /itineraries/${id}`, owner);
  }

  async stopTitles(owner: Person, itinerary: { id: string }): Promise<(string | undefined)[]> {
    const { stops } = await this.itinerary(owner, itinerary);
    return stops.map(({ line, event }) => (line ?? event)?.title);
  }
}
