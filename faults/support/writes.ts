import { randomUUID } from 'node:crypto';
import { ERRORS, type RefusalBody } from '../../core/contract/errors';
import type { Point } from '../../core/rules/geo';
import { DAY, HOUR, toIso } from '../../core/time/durations';
import type { Answer, Client } from '../../server/testing/client';

/** The column in which each kind of write leaves its marker. */
export const MARKER_COLUMNS = {
  reports: 'note',
  lines: 'description',
  messages: 'text',
  reviews: 'text',
  saves: 'note',
  events: 'description',
  itineraries: 'name',
} as const;

export type Table = keyof typeof MARKER_COLUMNS;
export type Outcome = Pick<Answer, 'status' | 'body'>;

export interface LineSpot extends Point {
  id: string;
}

/** One write, the same however often it is sent. Its id is also its marker. */
export interface Write {
  table: Table;
  id: string;
  send(client: Client): Promise<Outcome>;
}

/** Points in Brooklyn and Queens, over 50 m apart. */
export function spot(index: number): Point {
  return { lat: 40.66 + (index % 60) * 0.001, lon: -73.94 + (Math.floor(index / 60) % 60) * 0.001 };
}

export function newLine(at: Point): Write {
  const id = randomUUID();
  const place = { name: 'Corner Bakery', ...at };
  const body = {
    id,
    description: id,
    title: 'Croissant drop',
    category: 'food',
    waitMin: 30,
    place,
  };
  return {
    table: 'lines',
    id,
    send: (client) => client.post('/lines', { ...body, ...at, notDuplicate: true }),
  };
}

export function report({ id: lineId, lat, lon }: LineSpot, waitMin: number): Write {
  const id = randomUUID();
  const body = { id, note: id, waitMin, lat, lon };
  return { table: 'reports', id, send: (client) => client.post(`/lines/${lineId}/reports`, body) };
}

export function review(line: LineSpot): Write {
  const id = randomUUID();
  const body = { id, text: id, lineId: line.id, stars: 4, worthIt: true, actualWaitMin: 25 };
  return { table: 'reviews', id, send: (client) => client.post('/reviews', body) };
}

export function save(line: LineSpot): Write {
  const id = randomUUID();
  const body = { note: id, targetType: 'line', targetId: line.id, saved: true };
  return { table: 'saves', id, send: (client) => client.put('/saved', body) };
}

export function newEvent({ lat, lon }: Point): Write {
  const id = randomUUID();
  const start = Date.now() + 30 * DAY;
  const times = { startAt: toIso(start), endAt: toIso(start + HOUR) };
  const place = { name: 'Pier', lat, lon };
  const body = { id, description: id, title: 'Night market', type: 'event', place, ...times };
  return { table: 'events', id, send: (client) => client.post('/events', body) };
}

export function itinerary(line: LineSpot): Write {
  const id = randomUUID();
  const stops = [{ targetType: 'line', targetId: line.id }];
  const body = { name: id, date: '2030-01-01', stops, version: 0 };
  return { table: 'itineraries', id, send: (client) => client.put(`/itineraries/${id}`, body) };
}

export function message(line: LineSpot): Write {
  const id = randomUUID();
  return {
    table: 'messages',
    id,
    async send(client) {
      const listener = await client.listen();
      const body = await listener
        .send('message', { id, lineId: line.id, text: id })
        .finally(() => listener.socket.close());
      return { status: 'code' in body ? ERRORS[(body as RefusalBody).code][0] : 200, body };
    },
  };
}
