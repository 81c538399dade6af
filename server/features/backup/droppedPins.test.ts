import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';
import { restore } from './restore';

const city = useCity();

/** The first release's backup, with one more line at each of these dropped pins. */
function backupWith(pins: object[]): string {
  const [header, ...rows] = gunzipSync(
    readFileSync(join(__dirname, 'testing/release1/city.backup')),
  )
    .toString()
    .trim()
    .split('\n')
    .map((row) => JSON.parse(row));
  const addAfter = (model: object, table: string, changes: object) => {
    rows.splice(rows.indexOf(model) + 1, 0, { ...model, ...changes });
    header.tables.find(({ name }: { name: string }) => name === table).rows += 1;
  };
  const line = rows.find((row) => row.place?.name === 'Okapi Bakery');
  const pinRow = rows.find(({ id }) => id === line.place.id);
  for (const pin of pins) {
    const place = { ...line.place, address: '', ...pin, id: randomUUID() };
    addAfter(pinRow, 'places', place);
    addAfter(line, 'lines', { id: randomUUID(), place, createdAt: line.createdAt + 1 });
  }
  const path = join(city.database.settings.DATA_DIR, 'pins.backup');
  writeFileSync(
    path,
    gzipSync([header, ...rows].map((row) => `${JSON.stringify(row)}\n`).join('')),
  );
  return path;
}

it("makes places of the first release's dropped pins, one for each business", async () => {
  const path = backupWith([
    { name: 'okapi bakery', lat: 40.7082 },
    { name: 'Katzs Deli', lat: 40.7224, lon: -73.9874 },
  ]);
  await restore(city.context, path);
  await city.restart();

  const linesAtEach = async (word: string) => {
    const { places } = await ok(city.guest.get(`/places?q=${word}`));
    const counts: Record<string, number> = {};
    for (const { id, name } of places) {
      if (name.toLowerCase().includes(word))
        counts[name] = (await ok(city.guest.get(`/places/${id}`))).lines.length;
    }
    return counts;
  };
  expect(await linesAtEach('okapi')).toEqual({ 'Okapi Bakery': 2 });
  expect(await linesAtEach('katz')).toEqual({ "Katz's Delicatessen": 1 });
  expect(await linesAtEach('quokka')).toEqual({ 'Quokka Outlet': 1 });
  // These had a merged, a hidden and a deleted line, and an event.
  for (const word of ['narwhal', 'ibex', 'tapir', 'dingo'])
    expect(await linesAtEach(word)).toEqual({});
});
