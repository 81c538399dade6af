import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import type { CityEvent } from '../../core/contract/events';
import type { Line } from '../../core/contract/lines';
import type { AppNotification } from '../../core/contract/notifications';
import type { Point } from '../../core/rules/geo';
import { HOUR, toIso } from '../../core/time/durations';
import { ManualClock } from '../adapters/clock';
import { MemoryMailer } from '../adapters/mailer';
import { parseConfig } from '../config';
import { createContext, type AppContext, type ContextOverrides } from '../context';
import { setRole } from '../features/account/editAccount';
import { findOrCreateUser } from '../records/people/users';
import { startSession } from '../records/people/sessions';
import { startServer, type RunningServer } from '../server';
import { Client, ok, type Answer } from './client';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export type Person = Client & { id: string; email: string };

const METERS_PER_DEGREE = 111_195.08;

export function northOf({ lat, lon }: Point, meters: number): Point {
  return { lat: lat + meters / METERS_PER_DEGREE, lon };
}

/** The real server on a database of its own, with a clock that the test moves. */
export class TestCity {
  clock = new ManualClock(Date.parse('2027-01-15T10:00:00-05:00'));
  readonly mailer = new MemoryMailer();
  readonly guest = new Client(() => this.server.url);
  database!: TestDatabase;
  context!: AppContext;
  server!: RunningServer;
  private spots = 0;

  constructor(
    private readonly settings: Record<string, string> = {},
    private readonly overrides: ContextOverrides = {},
  ) {}

  async start(): Promise<void> {
    this.database ??= await createTestDatabase();
    const config = parseConfig({
      PORT: '0',
      LOG_LEVEL: 'error',
      ...this.database.settings,
      ...this.settings,
    });
    const mailer = config.SMTP_URL ? undefined : this.mailer;
    this.context = await createContext(config, { clock: this.clock, mailer, ...this.overrides });
    this.server = await startServer(this.context, {
      webRoot: `${this.database.settings.DATA_DIR}/web`,
    });
  }

  async restart(): Promise<void> {
    await this.server.close();
    await this.start();
  }

  async stop(): Promise<void> {
    await this.server.close();
    await this.database.remove();
  }

  /** Moves the clock and runs the jobs, as if the server had been left alone that long. */
  async pass(duration: number): Promise<void> {
    this.clock.advance(duration);
    await this.server.jobs.runAll();
  }

  as(token: string): Client {
    return new Client(() => this.server.url, token);
  }

  /** A signed-in user. It skips the e-mail code, whose slow hash the sign-in tests cover. */
  async person(displayName?: string): Promise<Person> {
    const person = await this.signUp(`${randomUUID()}@example.com`);
    if (displayName) await ok(person.patch('/me', { displayName }));
    return person;
  }

  async signUp(email: string): Promise<Person> {
    const id = await findOrCreateUser(this.context.db, email, this.clock.now());
    const client = this.as(await startSession(this.context.db, id, this.clock.now()));
    return Object.assign(client, { id, email });
  }

  async moderator(): Promise<Person> {
    const person = await this.person();
    await setRole(this.context, person.email, 'moderator');
    return person;
  }

  /** A point in Queens or Brooklyn some 400 m from any given before. */
  spot(): Point {
    const index = this.spots++;
    return { lat: 40.68 + (index % 15) * 0.004, lon: -73.93 + Math.floor(index / 15) * 0.005 };
  }

  newLine(fields: object = {}, at = this.spot()) {
    return {
      title: 'Croissant drop',
      category: 'food',
      waitMin: 30,
      place: { name: 'Corner Bakery', ...at },
      ...at,
      ...fields,
    };
  }

  async line(fields: object = {}, owner?: Client): Promise<Line> {
    return ok((owner ?? (await this.person())).post('/lines', this.newLine(fields)));
  }

  /** Reports from the line itself, as a new user unless one is given. */
  async report(line: Point & { id: string }, fields: object, by?: Client): Promise<Answer> {
    const body = { lat: line.lat, lon: line.lon, ...fields };
    return (by ?? (await this.person())).post(`/lines/${line.id}/reports`, body);
  }

  /** Someone who reported on the line, and so may review it. */
  async reporter(line: Point & { id: string }, displayName?: string): Promise<Person> {
    const person = await this.person(displayName);
    await ok(this.report(line, { waitMin: 30 }, person));
    return person;
  }

  /** An event from one to three hours ahead. */
  newEvent(fields: object = {}) {
    const [startAt, endAt] = [1, 3].map((hours) => toIso(this.clock.now() + hours * HOUR));
    return {
      title: 'Night market',
      type: 'popup',
      place: { name: 'The lot', ...this.spot() },
      startAt,
      endAt,
      ...fields,
    };
  }

  async event(fields: object = {}, owner?: Client): Promise<CityEvent> {
    return ok((owner ?? (await this.person())).post('/events', this.newEvent(fields)));
  }

  /** A person's notifications, oldest first, once all that are due have been stored. */
  async inbox(person: Client): Promise<AppNotification[]> {
    await this.context.alerts.drain();
    return (await ok(person.get('/notifications'))).notifications.toReversed();
  }

  read(line: { id: string }, as: Client = this.guest): Promise<Answer['body']> {
    return ok(as.get(`/lines/${line.id}`));
  }

  async pinsAround({ lat, lon }: Point): Promise<Answer['body'][]> {
    return (await ok(this.guest.get(`/lines?bbox=${boxAround({ lat, lon }).join()}`))).lines;
  }
}

export function boxAround({ lat, lon }: Point): number[] {
  return [lon - 0.001, lat - 0.001, lon + 0.001, lat + 0.001];
}

/** One city for a test file. Its tests share the clock and keep apart by using their own spots. */
export function useCity(...options: ConstructorParameters<typeof TestCity>): TestCity {
  const city = new TestCity(...options);
  beforeAll(() => city.start());
  afterAll(() => city.stop());
  return city;
}
