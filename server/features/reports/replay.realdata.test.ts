import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import type { Line } from '../../../core/contract/lines';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

// A real day of waits at New York's COVID-19 test sites, published by NYC Health + Hospitals.
const DAY = '2020-12-21';
const MINUTE = 60_000;

type Reading = { place: string; at: number; waitMin: number };

const city = useCity();

/** The rules written out again, sharing no code with the product. */
function expected(history: Reading[], now: number) {
  const within = (minutes: number) => history.filter(({ at }) => now - at <= minutes * MINUTE);
  const silence = (now - history.at(-1)!.at) / MINUTE;
  const status = silence >= 480 ? 'ended' : silence > 120 ? 'stale' : 'active';
  const isFresh = within(60).length > 0;
  const waits = (isFresh ? within(60) : within(180).slice(-3))
    .map(({ waitMin }) => waitMin)
    .sort((a, b) => a - b);
  const half = waits.length / 2;
  const middle = Number.isInteger(half)
    ? Math.ceil((waits[half - 1]! + waits[half]!) / 2)
    : waits[half - 0.5];
  return {
    status,
    estimateMin: waits.length > 0 ? middle : null,
    rough: !isFresh && waits.length > 0,
    reportCount: waits.length,
  };
}

it('agrees with an independent reckoning all through a real day and the night after', async () => {
  const rows: Record<string, string>[] = parse(readFileSync('../shared/waits/nyc-test-sites.csv'), {
    columns: true,
  });
  const readings: Reading[] = rows
    .filter(({ time }) => time!.startsWith(DAY))
    .map(({ place, time, waitMin }) => ({
      place: place!,
      at: Date.parse(time!),
      waitMin: Number(waitMin),
    }));
  const start = Math.min(...readings.map(({ at }) => at));
  const checks = Array.from({ length: 60 }, (_, index) => start + index * 25 * MINUTE);
  const moments = [...new Set([...readings.map(({ at }) => at), ...checks])].sort((a, b) => a - b);

  const sites = new Map<string, { line: Line; history: Reading[] }>();
  const seen = new Set<string>();
  for (const now of moments) {
    city.clock.set(now);
    for (const reading of readings.filter(({ at }) => at === now)) {
      const { place, waitMin } = reading;
      const site = sites.get(place);
      const line = site
        ? await ok(city.report(site.line, { waitMin }))
        : await city.line({ title: place, waitMin });
      const history = [...(site?.history ?? []), reading];
      sites.set(place, { line, history });
      expect(line).toMatchObject(expected(history, now));
    }

    const { lines: pins } = await ok(city.guest.get('/lines?bbox=-75,40,-73,41'));
    for (const { line, history } of sites.values()) {
      const wanted = expected(history, now);
      const pin = pins.find(({ id }) => id === line.id);
      expect(await city.read(line)).toMatchObject(wanted);
      expect(pin).toEqual(wanted.status === 'ended' ? undefined : expect.objectContaining(wanted));
      seen.add(`${wanted.status}${wanted.rough ? ', rough' : ''}`);
    }
  }
  expect(readings.length).toBeGreaterThan(150);
  expect([...seen].sort()).toEqual(['active', 'active, rough', 'ended', 'stale', 'stale, rough']);
});
