import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Session } from '../../core/contract/account';
import type { Line, NewLine } from '../../core/contract/lines';
import type { Place, PlaceList } from '../../core/contract/places';
import type { NewReport } from '../../core/contract/reports';
import type { Point } from '../../core/rules/geo';
import { DAY } from '../../core/time/durations';
import type { ServerProcess } from './ServerProcess';

const METERS_PER_DEGREE = 111_195;
/** A grid in the middle of Brooklyn, about 400 m a step. */
const GRID = { lat: 40.62, lon: -73.97, step: 0.004, columns: 14 };

export const north = ({ lat, lon }: Point, meters: number): Point => ({
  lat: lat + meters / METERS_PER_DEGREE,
  lon,
});

export const newEmail = (): string => `${randomUUID()}@example.com`;

export type Person = Session;

/** Everyone but the user under test. They act through the public API, as any client does. */
export class City {
  private spotsTaken = 0;

  constructor(readonly server: ServerProcess) {}

  /**
   * Lets tests share a server. Two days pass, which ends every line and every rate limit, and the
   * spot returned is too far from earlier ones to be offered their lines as duplicates.
   */
  async startOver(): Promise<Point> {
    await this.server.advance(2 * DAY);
    const index = this.spotsTaken++;
    return {
      lat: GRID.lat + Math.floor(index / GRID.columns) * GRID.step,
      lon: GRID.lon + (index % GRID.columns) * GRID.step,
    };
  }

  /** Throws on a refusal. It uses `node:http` because Jest's `fetch` goes offline with the phone. */
  async call<Answer>(route: string, as?: Person, body?: unknown): Promise<Answer> {
    const [method, path] = route.split(' ');
    const headers = {
      ...(as && { authorization: `Bearer ${as.token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const sent = request(this.server.url + path, { method, headers, agent: false });
    sent.end(JSON.stringify(body));
    const [response] = (await once(sent, 'response')) as [IncomingMessage];
    const answer = await text(response);
    if (response.statusCode! >= 400) throw new Error(`${route}: ${response.statusCode} ${answer}`);
    return answer && JSON.parse(answer);
  }

  async person(email = newEmail()): Promise<Person> {
    await this.call('POST /auth/code', undefined, { email });
    const code = await this.server.signInCode(email);
    return this.call('POST /auth/verify', undefined, { email, code });
  }

  async moderator(): Promise<Person> {
    const email = newEmail();
    const person = await this.person(email);
    await this.server.run('moderator', 'add', email);
    return person;
  }

  async place(name: string): Promise<Place> {
    const { places } = await this.call<PlaceList>(`GET /places?q=${encodeURIComponent(name)}`);
    if (!places[0]) throw new Error(`No bundled place matches "${name}"`);
    return places[0];
  }

  /** "Croissant drop" with a 30-minute wait, by a new person, unless told otherwise. */
  async createLine(at: Point | Place, fields: Partial<NewLine> = {}, by?: Person): Promise<Line> {
    const { lat, lon } = at;
    const place = { name: 'Corner Bakery', lat, lon, ...fields.place };
    return this.call('POST /lines', by ?? (await this.person()), {
      title: 'Croissant drop',
      category: 'food',
      waitMin: 30,
      lat,
      lon,
      ...fields,
      ...('id' in at ? { placeId: at.id } : { place }),
    });
  }

  /** By a new person standing at the line, unless told otherwise. */
  async report(line: Line, report: number | Partial<NewReport>, by?: Person): Promise<Line> {
    const fields = typeof report === 'number' ? { waitMin: report } : report;
    const body = { lat: line.lat, lon: line.lon, ...fields };
    return this.call(`POST /lines/${line.id}/reports`, by ?? (await this.person()), body);
  }

  line(id: string): Promise<Line> {
    return this.call(`GET /lines/${id}`);
  }
}
