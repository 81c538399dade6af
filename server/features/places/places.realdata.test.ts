import { beforeAll, expect, it } from 'vitest';
import { MIDTOWN } from '../../../core/rules/geo';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';
import { importTask } from './import/importTasks';
import { cityFiles } from './testing/cityFiles';
import { isMeant, phrasedQueries } from './testing/phrasings';
import { isIntended, slipQueries } from './testing/slips';

const city = useCity();

async function importCity(): Promise<string> {
  const printed: string[] = [];
  await importTask.run(city.context, { paths: cityFiles(), columns: {} }, (line) =>
    printed.push(line),
  );
  return printed.join('\n');
}

let summary: string;
beforeAll(async () => {
  summary = await importCity();
});

it('skips what the files are known to hold', () => {
  expect(summary).toContain('dohmh-restaurants-2019.csv.gz: 22,482 rows');
  expect(summary).toContain('409 skipped: no position');
  expect(summary).toContain('116 skipped: closed');
  expect(summary).toContain('1,282 skipped: no position');
  expect(city.context.places.size).toBeGreaterThan(50_000);
});

it('leaves no padding, placeholder or shouting', () => {
  const untidy = city.context.places
    .all()
    .filter(
      ({ name, address }) =>
        /\s\s|[\p{Cc}\u00a0]/u.test(`${name} ${address}`) ||
        /^(0+|NKA|NKN|N\/A|nan)\b|#$|#,|\b(STREET|AVENUE)\b/.test(address) ||
        /^[A-Z]{5,} [A-Z]{5,}$/.test(name),
    );
  expect(untidy).toEqual([]);
});

it("folds the city's row for Katz's into the bundled one", () => {
  const found = city.context.places.search('katzs delicatessen houston', { near: MIDTOWN });
  expect(found.filter(({ name }) => /^katz/i.test(name))).toHaveLength(1);
});

it('finds "dominique ansel", whose line outlasts a second import that adds nothing', async () => {
  const [place] = (await ok(city.guest.get('/places?q=dominique+ansel'))).places;
  expect(place.name).toMatch(/^Dominique Ansel/);
  const line = await city.line({
    place: undefined,
    placeId: place.id,
    lat: place.lat,
    lon: place.lon,
  });

  expect((await importCity()).match(/ 0 places added/g)).toHaveLength(cityFiles().length);
  expect((await city.read(line)).place).toEqual(place);
});

it('puts the intended place first for 95% of 200 queries with slips', () => {
  const { places } = city.context;
  const sorted = places.all().sort((a, b) => (a.id < b.id ? -1 : 1));
  const hits = slipQueries(sorted, 200, 7).filter((slip) =>
    isIntended(slip, places.search(slip.query, { near: slip.near })[0]),
  );
  expect(hits.length).toBeGreaterThanOrEqual(190);
});

it('puts the place first for 95% of 300 queries with other words beside the name', () => {
  const { places } = city.context;
  const sorted = places.all().sort((a, b) => (a.id < b.id ? -1 : 1));
  const hits = phrasedQueries(sorted, 300, 2027).filter((phrased) =>
    isMeant(phrased, places.search(phrased.query, { near: phrased.near })[0]),
  );
  expect(hits.length).toBeGreaterThanOrEqual(285);
});

it('lists Di Fara once, and keeps the hours of restrooms', () => {
  const all = city.context.places.all();
  expect(all.filter(({ name }) => /^Di Fara Pizz/.test(name))).toHaveLength(1);
  expect(all.filter(({ kind, hours }) => kind === 'restroom' && hours).length).toBeGreaterThan(700);
});
