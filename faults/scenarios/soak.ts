import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { median } from '../../core/rules/median';
import { MINUTE } from '../../core/time/durations';
import { clusterIn } from '../../server/db/embedded';
import { ok } from '../../server/testing/client';
import { Crowd } from '../support/crowd';
import { megabytes, type Instance, type Memory } from '../support/instance';
import { withDatabase } from '../support/lab';
import type { Scenario } from '../support/scenario';
import type { LineSpot } from '../support/writes';

/** Twenty minutes are two days to the server, so caches fill and lines and positions expire. */
const CLOCK_SPEED = 144;
const SAMPLES = 20;
const ALLOWED_MB = { heapGrowth: 8, rssGrowth: 64, log: 128, slack: 16 };

/** Steady writes, reads and socket churn on the embedded database, which has to tidy itself. */
export const soak: Scenario = async ({ lab, size }) => {
  const city = await lab.embeddedCity();
  const server = await lab.serve(city.store, { FAULTS_CLOCK_SPEED: `${CLOCK_SPEED}` });
  const crowd = new Crowd(city, [server]);
  await crowd.openLines(size.lines);
  crowd.start({ workers: 3, pause: 100 });

  const samples: Memory[] = [];
  let visits = 0;
  const measure = async (): Promise<void> => {
    while (samples.length < SAMPLES) {
      await sleep(size.soak / SAMPLES);
      samples.push(await server.memory());
    }
  };
  const browse = async (): Promise<void> => {
    while (samples.length < SAMPLES) {
      const line = crowd.lines[visits++ % size.lines];
      await Promise.all([line && visit(server, line), sleep(150)]);
    }
  };
  await Promise.all([measure(), browse(), crowd.until(() => samples.length === SAMPLES)]);
  await crowd.stop();
  const cluster = clusterIn(city.store.DATA_DIR);
  const [tables, log] = await Promise.all([sizeOf(cluster, 'base'), sizeOf(cluster, 'pg_wal')]);
  await server.stop();
  await crowd.verify();
  await withDatabase(city.store, (db) => sql`vacuum full`.execute(db));
  const compacted = await sizeOf(cluster, 'base');

  // The first half is left for caches to fill.
  const typical = (kind: keyof Memory, from: number): number =>
    megabytes(median(samples.slice(from, from + SAMPLES / 4).map((sample) => sample[kind])) ?? NaN);
  const trend = (kind: keyof Memory): [number, number] => [
    typical(kind, SAMPLES / 2),
    typical(kind, (SAMPLES * 3) / 4),
  ];
  const [heap, rss] = [trend('heapUsed'), trend('rss')];
  const heaps = samples.map(({ heapUsed }) => megabytes(heapUsed)).join(' ');
  const summary = `${+(size.soak / MINUTE).toFixed(1)} min, ${crowd.count} writes, ${visits} visits; heap ${heaps} MB; resident ${rss.join(' then ')} MB; tables ${tables} MB (${compacted} compacted), log ${log} MB`;

  assert(heap[1] - heap[0] <= ALLOWED_MB.heapGrowth, `The heap grows: ${summary}`);
  assert(rss[1] - rss[0] <= ALLOWED_MB.rssGrowth, `The process grows: ${summary}`);
  assert(log <= ALLOWED_MB.log, `The log grows: ${summary}`);
  assert(tables <= 1.25 * compacted + ALLOWED_MB.slack, `The tables are bloated: ${summary}`);
  assert.equal(server.process.stderr, '');
  return summary;
};

/** What opening the app and a line does. */
async function visit({ guest }: Instance, { id, lat, lon }: LineSpot): Promise<void> {
  const bbox = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01];
  const listener = await guest.listen();
  await listener.send('watch', { bbox });
  await listener.send('join line', { lineId: id });
  const search = `/places?q=${id.slice(0, 3)}&lat=${lat}&lon=${lon}`;
  for (const path of [`/lines?bbox=${bbox}`, search, `/lines/${id}`, `/lines/${id}/messages`])
    await ok(guest.get(path));
  listener.socket.close();
}

async function sizeOf(cluster: string, part: string): Promise<number> {
  const folder = join(cluster, part);
  let bytes = 0;
  for (const name of await readdir(folder, { recursive: true })) {
    // A checkpoint may rename a log segment between the listing and here.
    bytes += await stat(join(folder, name)).then(
      ({ size }) => size,
      () => 0,
    );
  }
  return megabytes(bytes);
}
