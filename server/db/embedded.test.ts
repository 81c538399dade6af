import {
  existsSync,
  fsyncSync,
  mkdirSync,
  readdirSync,
  writeFileSync,
  type StatsFs,
} from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { tidyEmbedded } from '../jobs/tidyEmbedded';
import { scratchFolder } from '../testing/scratchFolder';
import { useCity } from '../testing/testCity';
import { POSTGRES_URL } from '../testing/testDatabase';
import { clusterIn, openEmbedded } from './embedded';

vi.mock(import('node:fs'), async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});
vi.mock(import('node:fs/promises'), async (original) => {
  const fs = await original();
  return { ...fs, statfs: vi.fn(fs.statfs) as typeof fs.statfs };
});

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  const city = useCity({ LOG_LEVEL: 'silent' });
  const run = async (text: string) =>
    (await sql.raw<Record<string, number>>(text).execute(city.context.db)).rows[0]!;

  it('syncs to disk before it acknowledges each write', async () => {
    const line = await city.line();
    for (let report = 0; report < 10; report += 1) {
      const person = await city.person();
      vi.mocked(fsyncSync).mockClear();
      expect((await city.report(line, { waitMin: 5 }, person)).status).toBe(201);
      expect(fsyncSync).toHaveBeenCalled();
    }
  });

  it('keeps a table that is only updated from growing', async () => {
    await run(
      `create table churn as select n, repeat('x', 500) as pad from generate_series(1, 2000) n`,
    );
    const sizes = [];
    for (let round = 0; round < 8; round += 1) {
      await run('update churn set n = n + 1');
      await tidyEmbedded(city.context);
      sizes.push((await run(`select pg_table_size('churn') as size`)).size!);
    }
    expect(Math.max(...sizes)).toBeLessThan(sizes[0]! * 1.5);
  });

  it('leaves a large table for the night', async () => {
    await run('create table large as select generate_series(1, 1000) n');
    await run(`update pg_class set relpages = 10000, reltuples = 2000 where relname = 'large'`);
    const vacuumsAt = async (time: string) => {
      city.clock.set(Date.parse(time));
      await tidyEmbedded(city.context);
      return (await run(`select pg_stat_get_vacuum_count('large'::regclass) as count`)).count;
    };
    expect(await vacuumsAt('2027-01-20T12:00-05:00')).toBe(0);
    expect(await vacuumsAt('2027-01-21T04:00-05:00')).toBe(1);
  });

  it('reuses its log', async () => {
    const segments = () =>
      readdirSync(join(clusterIn(city.context.config.DATA_DIR), 'pg_wal')).filter((name) =>
        /^\w{24}$/.test(name),
      );
    for (let round = 0; round < 8; round += 1) {
      await run(`select pg_logical_emit_message(true, 'filler', '')`);
      await run('select pg_switch_wal()');
      await tidyEmbedded(city.context);
    }
    expect(segments().length).toBeLessThanOrEqual(4);
  });

  it('refuses writes while the disk is nearly full, and serves reads', async () => {
    const [line, person] = [await city.line(), await city.person()];
    await person.get('/me');
    vi.mocked(statfs).mockResolvedValue({ bavail: 100, bsize: 4096 } as StatsFs);
    await city.pass(0).catch(() => {});
    expect((await city.report(line, { waitMin: 5 }, person)).body.code).toBe('UNAVAILABLE');
    expect((await city.read(line)).reportCount).toBe(1);
    expect((await city.guest.get('/health')).status).toBe(503);
    await expect(openEmbedded(scratchFolder())).rejects.toThrow('has under 32 MB free');

    vi.mocked(statfs).mockReset();
    await city.pass(0);
    expect((await city.guest.get('/health')).status).toBe(200);
    expect((await city.report(line, { waitMin: 5 }, person)).status).toBe(201);
  });

  it("refuses another engine version's folder, and leaves it as it was", async () => {
    const folder = scratchFolder();
    mkdirSync(clusterIn(folder));
    writeFileSync(join(clusterIn(folder), 'PG_VERSION'), '17\n');
    await expect(openEmbedded(folder)).rejects.toThrow(/engine 17, not 19: run "backup"/);
    expect(readdirSync(folder, { recursive: true })).toEqual(['database', 'database/PG_VERSION']);
  });

  it('starts afresh after a first start that was interrupted', async () => {
    const folder = scratchFolder();
    const draft = `${clusterIn(folder)}.new`;
    mkdirSync(draft);
    writeFileSync(join(draft, 'PG_VERSION'), '19\n');
    await (await openEmbedded(folder)).close();
    expect([existsSync(draft), existsSync(join(clusterIn(folder), 'base'))]).toEqual([false, true]);
  });
});
