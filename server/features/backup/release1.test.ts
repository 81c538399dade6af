import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { backupTask, restoreTask } from '../../commands/backup';
import { runTask } from '../../commands/tasks';
import { parseConfig } from '../../config';
import { clusterIn } from '../../db/embedded';
import * as initial from '../../db/migrations/0001-initial';
import { say } from '../../testing/actions';
import { ok } from '../../testing/client';
import { TestCity } from '../../testing/testCity';
import { createTestDatabase, POSTGRES_URL, type TestDatabase } from '../../testing/testDatabase';
import { restore } from './restore';
import { AWKWARD_TEXT } from './testing/fillCity';
import { tokens, unusedCode } from './testing/release1/signIns.json';

// Release 0.1.0 wrote these files, with rows in every table. Every later release must open them whole.
const FILES = join(__dirname, 'testing/release1');
const BACKUP = join(FILES, 'city.backup');

const id = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;
const [BAKERY, ENDED, MERGED, TEA, HIDDEN, DELETED] = [id(1), id(2), id(3), id(4), id(5), id(6)];
const [REPORT, EVENT, ITINERARY] = [id(20), id(40), id(50)];

const silently = () => {};
const rowsIn = (path: string) =>
  gunzipSync(readFileSync(path)).toString().split('\n').slice(1).sort();

async function unpackFolder({ settings }: TestDatabase) {
  rmSync(clusterIn(settings.DATA_DIR), { recursive: true });
  const input = brotliDecompressSync(readFileSync(join(FILES, 'folder.tar.br')));
  execFileSync('tar', ['-xf', '-', '-C', settings.DATA_DIR], { input });
}

async function fillPostgres({ settings }: TestDatabase) {
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  const db = new Kysely<never>({ dialect: new PostgresDialect({ pool }) });
  const migrations = { '0001-initial': initial };
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  await restore({ db, changes: { notice() {}, deliver() {} } } as never, BACKUP, migrations);
  await db.destroy();
}

async function inPlace(database: TestDatabase) {
  await (POSTGRES_URL ? fillPostgres : unpackFolder)(database);
  // The backup before an upgrade may be taken by the new program, which must not migrate.
  const path = join(database.settings.DATA_DIR, 'before.backup');
  await runTask(parseConfig(database.settings), backupTask, { path }, silently);
  expect(rowsIn(path)).toEqual(rowsIn(BACKUP));
}

const restored = ({ settings }: TestDatabase) =>
  runTask(parseConfig(settings), restoreTask, { path: BACKUP }, silently);

describe.each([
  ['database', inPlace],
  ['backup', restored],
])("the first release's %s", (_, prepare) => {
  const city = new TestCity();
  const { guest } = city;
  const [ada, bo, cy] = [city.as(tokens.ada), city.as(tokens.bo), city.as(tokens.cy)];
  const [suspended, moderator] = [city.as(tokens.eve), city.as(tokens.mo)];
  beforeAll(async () => {
    city.database = await createTestDatabase();
    await prepare(city.database);
    await city.start();
  });
  afterAll(() => city.stop());

  it('keeps accounts, sessions, blocks and a code that was on its way', async () => {
    expect(await ok(ada.get('/me'))).toMatchObject({
      email: 'ada@example.com',
      displayName: 'Ada',
      notifyNearby: true,
      homeArea: { lat: 40.712, lon: -73.9 },
      counts: { reports: 1, reviews: 1, lines: 1 },
    });
    expect((await ok(suspended.get('/me'))).suspended).toBe(true);
    expect((await ok(cy.get('/me'))).provider).toBe('google');
    expect((await ok(cy.get('/blocks'))).blocks).toMatchObject([{ displayName: 'Eve' }]);
    const session = guest.post('/auth/verify', { email: 'bo@example.com', code: unusedCode });
    expect((await ok(session)).user.displayName).toBe('Bo');
  });

  it('keeps lines, their reports and their places', async () => {
    const bakery = await city.read({ id: BAKERY });
    expect(bakery).toMatchObject({
      title: 'Croissant drop',
      description: AWKWARD_TEXT,
      place: { name: 'Okapi Bakery', address: '1 Fulton St' },
      status: 'active',
      estimateMin: 20,
      reportCount: 4,
      reporterCount: 4,
      reports: [
        { authorName: 'Former user' },
        { id: REPORT, authorName: 'Bo', waitMin: 20, peopleCount: 12, note: 'Round the corner' },
        { authorName: 'Ada' },
        { authorName: 'Cy' },
      ],
    });
    expect(await city.pinsAround(bakery)).toMatchObject([{ id: BAKERY, estimateMin: 20 }]);
    expect((await city.read({ id: MERGED })).id).toBe(BAKERY);
    expect((await city.read({ id: ENDED })).status).toBe('ended');
    for (const gone of [HIDDEN, DELETED])
      expect((await guest.get(`/lines/${gone}`)).status).toBe(404);
    await ok(guest.get(`/lines/${BAKERY}/forecast`));

    const { place } = await city.read({ id: TEA });
    expect((await ok(guest.get('/places?q=zebu tea'))).places[0]).toMatchObject({
      id: place.id,
      address: '9 Nostrand Ave',
    });
  });

  it('keeps reviews and chat', async () => {
    expect(await city.read({ id: BAKERY })).toMatchObject({ ratingAvg: 3, worthItCount: 1 });
    const { reviews } = await ok(ada.get(`/lines/${BAKERY}/reviews`));
    expect(reviews).toMatchObject([
      { authorName: 'Ada', stars: 4, worthIt: true, actualWaitMin: 25, text: 'Flaky and warm' },
      { authorName: 'Bo', stars: 2, worthIt: false, text: 'Sold out of plain' },
    ]);
    expect(reviews).toMatchObject([{ reportedFromLine: true }, { reportedFromLine: true }]);
    expect((await ok(guest.get(`/lines/${BAKERY}/messages`))).messages).toMatchObject([
      { authorName: 'Ada', text: 'How long?' },
      { authorName: 'Bo', text: 'Ada, about half an hour' },
      { authorName: 'Former user', text: 'Moving now' },
      { authorName: 'Eve', text: 'Cheap watches' },
    ]);
  });

  it('keeps saves, the inbox, events and itineraries', async () => {
    expect((await ok(ada.get('/saved'))).items).toMatchObject([
      { targetId: EVENT },
      { targetId: BAKERY, note: 'Saturdays', alertUnderMin: 10 },
      { targetId: ENDED, muted: true },
    ]);
    expect(await city.inbox(ada)).toMatchObject([
      { kind: 'mention', targetId: BAKERY, text: 'Bo: Ada, about half an hour', read: false },
    ]);
    expect((await ok(guest.get('/events?day=2027-01-15'))).events).toMatchObject([
      { id: EVENT, description: 'Forty stalls', place: { name: 'Dingo Lot' } },
    ]);
    expect(await ok(ada.get(`/itineraries/${ITINERARY}`))).toMatchObject({
      name: 'Day out',
      stops: [
        { targetId: BAKERY, checkedIn: true },
        { targetId: EVENT, plannedAt: '2027-01-15T15:35:00.000Z' },
      ],
    });
  });

  it('keeps open cases, and what moderators hid', async () => {
    expect((await ok(moderator.get('/moderation'))).items).toMatchObject([
      { targetId: TEA, count: 1, reasons: ['wrong'] },
    ]);
    await ok(
      moderator.post('/moderation', { action: 'restore', targetType: 'line', targetId: HIDDEN }),
    );
    expect((await city.read({ id: HIDDEN })).title).toBe('Free money');
  });

  it('goes on from where it left off', async () => {
    const bakery = await city.read({ id: BAKERY });
    const sentBefore = { id: REPORT, waitMin: 20, peopleCount: 12, note: 'Round the corner' };
    expect((await city.report(bakery, sentBefore, bo)).status).toBe(200);
    expect((await ok(city.report(bakery, { waitMin: 20 }))).reportCount).toBe(5);
    expect(await say(bo, bakery, 'Still here')).toMatchObject({ seq: 5 });
  });
});
