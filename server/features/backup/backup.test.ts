import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Command } from 'commander';
import { sql, type Kysely } from 'kysely';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { addBackupCommands, backupTasks } from '../../commands/backup';
import { acceptTasks } from '../../commands/tasks';
import { MIGRATIONS } from '../../db/migrate';
import { ok } from '../../testing/client';
import { scratchFolder } from '../../testing/scratchFolder';
import { useCity, type TestCity } from '../../testing/testCity';
import { backUp } from './backUp';
import { listTables } from './catalog';
import { restore } from './restore';
import { AWKWARD_TEXT, fillCity, LINE_ID } from './testing/fillCity';

/** Written by the first release's embedded database. Every later release must restore it. */
const FIXTURE = 'server/features/backup/testing/format1.backup';

const [source, target] = [useCity(), useCity({ LOG_LEVEL: 'error' })];
let good: Buffer;

async function run(command: string, file: string, city: TestCity | string): Promise<string> {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const { DATA_DIR, DATABASE_URL } =
    typeof city === 'string' ? { DATA_DIR: city } : city.database.settings;
  const program = new Command();
  addBackupCommands(program);
  const database = DATABASE_URL ? ['--database-url', DATABASE_URL] : ['--data', DATA_DIR];
  await program.parseAsync([command, file, ...database], { from: 'user' });
  return log.mock.lastCall?.[0];
}

async function contents({ context: { db } }: TestCity) {
  const tables: Record<string, unknown[]> = {};
  for (const name of await listTables(db))
    tables[name] = (
      await sql`select * from ${sql.id(name)} stored order by stored::text collate "C"`.execute(db)
    ).rows;
  return tables;
}

function fileOf(bytes: Buffer | string): string {
  const path = join(scratchFolder(), 'city.backup');
  writeFileSync(path, bytes);
  return path;
}

const edited = (edit: (text: string) => string) => gzipSync(edit(gunzipSync(good).toString()));
const caughtUp = () =>
  expect
    .poll(async () => (await target.guest.get('/places?q=zebu')).body.places, { timeout: 20_000 })
    .toHaveLength(1);

beforeAll(async () => {
  for (const { context } of [source, target]) acceptTasks(context, backupTasks);
  await fillCity(source);
  const path = join(source.database.settings.DATA_DIR, 'good.backup');
  await backUp(source.context, path);
  good = readFileSync(path);
  if (process.env.WRITE_BACKUP_FIXTURE) writeFileSync(FIXTURE, good);
});

beforeEach(async () => {
  const { db } = target.context;
  await sql`truncate ${sql.join((await listTables(db)).map((name) => sql.id(name)))} restart identity`.execute(
    db,
  );
});

it('carries every row of every table to a server that is running', async () => {
  const before = await contents(source);
  expect(Object.keys(before).filter((table) => before[table]!.length === 0)).toEqual([]);
  const path = join(scratchFolder(), 'city.backup');
  expect(await run('backup', path, source)).toMatch(/^Backed up \d+ rows to /);
  expect(statSync(path).mode & 0o777).toBe(0o600);
  expect(await run('restore', path, target)).toMatch(/^Restored \d+ rows/);

  expect(await contents(target)).toEqual(before);
  await caughtUp();
  await expect(run('restore', path, target)).rejects.toThrow('The database is not empty');
});

it('opens the fixture, and goes on from where it left off', async () => {
  // Its memory still holds the last test's city.
  await target.restart();
  acceptTasks(target.context, backupTasks);
  await run('restore', FIXTURE, target);
  await caughtUp();
  const line = await target.read({ id: LINE_ID });
  expect(line).toMatchObject({ description: AWKWARD_TEXT, ratingAvg: 4, reportCount: 3 });
  expect(await target.pinsAround(line)).toHaveLength(1);

  const listener = await (await target.person()).listen();
  await listener.send('message', { id: randomUUID(), lineId: LINE_ID, text: 'Still here' });
  const { messages } = await ok(target.guest.get(`/lines/${LINE_ID}/messages`));
  expect(messages).toMatchObject([
    { authorName: 'Ada' },
    { authorName: 'Bo' },
    { text: 'Still here', seq: 3 },
  ]);
});

describe('a bad file', () => {
  it.each<[string, () => Buffer | string, string]>([
    ['text', () => 'name,lat,lon\n', 'is not a Nyc Line Tracker backup'],
    ['other gzipped JSON', () => gzipSync('{"version":1}\n'), 'is not a Nyc Line Tracker backup'],
    ['empty', () => '', 'is cut off or damaged'],
    ['cut in half', () => good.subarray(0, good.length / 2), 'is cut off or damaged'],
    ['a byte short', () => good.subarray(0, -1), 'is cut off or damaged'],
    [
      'changed by a bit',
      () => good.map((byte, at) => (at === good.length - 6 ? byte ^ 1 : byte)) as Buffer,
      'is cut off or damaged',
    ],
    ['a row short', () => edited((text) => text.replace(/.*\n$/, '')), 'is cut off or damaged'],
    ['a row long', () => edited((text) => `${text}{}\n`), 'is cut off or damaged'],
    [
      'a later format',
      () => edited((text) => text.replace('"version":1', '"version":2')),
      'by a newer release',
    ],
    [
      'a later schema',
      () => edited((text) => text.replace('"migration":"0', '"migration":"9')),
      'by a newer release',
    ],
    [
      'a broken reference',
      () => edited((text) => text.replace(`"mergedInto":"1`, `"mergedInto":"2`)),
      'could not be restored',
    ],
  ])('that is %s changes nothing', async (_, bytes, sentence) => {
    await expect(run('restore', fileOf(bytes()), target)).rejects.toThrow(sentence);
    expect(Object.values(await contents(target)).flat()).toEqual([]);
  });

  it('or a missing one makes no database, and a missing database replaces no backup', async () => {
    const [folder, path] = [scratchFolder(), fileOf(good)];
    await expect(run('restore', fileOf('text'), folder)).rejects.toThrow('is not a');
    await expect(run('restore', join(folder, 'gone'), folder)).rejects.toThrow('cannot be read');
    await expect(run('backup', path, folder)).rejects.toThrow('There is no database in');
    await expect(run('backup', join(folder, 'no/where'), source)).rejects.toThrow(
      'could not be written',
    );
    expect([readdirSync(folder), readFileSync(path)]).toEqual([[], good]);
  });
});

it('is consistent while people write', async () => {
  const path = join(scratchFolder(), 'city.backup');
  let isDone = false;
  const write = async () => {
    while (!isDone) await source.line();
  };
  const writers = Promise.all([write(), write()]);
  await run('backup', path, source).finally(() => (isDone = true));
  await writers;

  await restore(target.context, path);
  const { lines, reports } = await contents(target);
  // Each new line has one report; the two from before have three.
  expect(reports).toHaveLength(lines!.length + 1);
});

it('migrates an older backup as it loads it', async () => {
  const later = {
    up: async (db: Kysely<unknown>) =>
      void (await sql`alter table places rename kind to sort; alter table places add kind text; update places set kind = upper(sort)`.execute(
        db,
      )),
  };
  await later.up(target.context.db as Kysely<unknown>);
  await restore(target.context, fileOf(good), { ...MIGRATIONS, '9999-later': later });
  expect((await contents(target)).places).toContainEqual(
    expect.objectContaining({ sort: 'cafe', kind: 'CAFE' }),
  );
});
