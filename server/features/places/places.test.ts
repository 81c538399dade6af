import { describe, expect, it } from 'vitest';
import type { Place } from '../../../core/contract/places';
import { HOUR } from '../../../core/time/durations';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';
import { importTask, syncTask } from './import/importTasks';
import { placesNotice } from './import/wording';
import { PlaceDirectory } from './placeDirectory';
import { scratchFiles } from './testing/files';
import { startPortal } from './testing/portal';

const city = useCity();
const file = scratchFiles();
const HEADER = 'name,address,kind,lat,lon\n';

async function search(q: string, near = ''): Promise<Place[]> {
  return (await ok(city.guest.get(`/places?q=${encodeURIComponent(q)}${near}`))).places;
}

async function importFiles(...paths: string[]): Promise<string[]> {
  const printed: string[] = [];
  await importTask.run(city.context, { paths, columns: {} }, (line) => printed.push(line));
  return printed;
}

describe('GET /places', () => {
  it('finds bundled places, whose ids are the same in every process', async () => {
    const [found] = await search('katzs deli');
    expect(found).toMatchObject({ name: "Katz's Delicatessen" });
    expect(new PlaceDirectory().get(found!.id)).toEqual(found);
  });

  it('offers the nearest restrooms though none has a line', async () => {
    const rows = 'Far Lawn,,restroom,40.601,-74.1\nNear Lawn,,restroom,40.6,-74.1';
    await importFiles(file(HEADER + rows));
    const found = await search('restroom', '&lat=40.59&lon=-74.1');
    expect(found.slice(0, 2)).toMatchObject([{ name: 'Near Lawn' }, { name: 'Far Lawn' }]);
    expect(found.map(({ kind }) => kind)).toEqual(Array(10).fill('restroom'));
  });

  it('puts a branch first for as long as its line is live', async () => {
    await importFiles(
      file(`${HEADER}Zorba Pie,1 A St,,40.72,-73.99\nZorba Pie,2 B St,,40.75,-73.99`),
    );
    const branches = () => search('zorba', '&lat=40.72&lon=-73.99');
    const [near, far] = await branches();
    await city.line({ place: undefined, placeId: far!.id, lat: far!.lat, lon: far!.lon });
    expect(await branches()).toEqual([far, near]);
    await city.restart();
    expect(await branches()).toEqual([far, near]);
    await city.pass(9 * HOUR);
    expect(await branches()).toEqual([near, far]);
  });

  it('keeps dropped pins out, and names them after a nearby corner', async () => {
    const line = await city.line({
      place: { name: 'Xylo Cart', lat: 40.7536, lon: -73.981 },
      lat: 40.7536,
      lon: -73.981,
    });
    expect(line.place.address).toMatch(/^Near .*(42 St|5 Av)/);
    await city.restart();
    expect(await search('xylo cart')).toEqual([]);
  });

  it.each(['', `q=${'a'.repeat(101)}`, 'q=a&lat=north&lon=1'])('refuses ?%s', async (query) => {
    const answer = await city.guest.get(`/places?${query}`);
    expect(answer).toMatchObject({ status: 400, body: { code: 'VALIDATION' } });
  });
});

describe('places import', () => {
  it('accounts for every row, and changes nothing the second time', async () => {
    const rows = 'QUOKKA BAR,,,40.72,-73.99\nQuokka Bar,,,40.72,-73.99\nNull Island,,,0,0';
    const path = file(HEADER + rows, 'bars.csv');
    expect((await importFiles(path)).slice(1, -1)).toEqual([
      'bars.csv: 3 rows, 1 place added',
      '  1 folded into an earlier row',
      '  1 skipped: no position (first in row 4)',
    ]);
    const found = await search('quokka');
    expect(found).toHaveLength(1);
    expect(await importFiles(path)).toContain('  2 already known');
    expect(await search('quokka')).toEqual(found);
    expect(placesNotice(city.context.places)).not.toContain('places sync');
    expect(placesNotice(new PlaceDirectory())).toContain('places sync');
  });

  it('stores and reloads more places than one batch holds', async () => {
    const rows = Array.from({ length: 2100 }, (_, at) => `"Stall ""${at}"" \\",,,40.68,-73.95`);
    const before = city.context.places.size;
    await importFiles(file(HEADER + rows.join('\n')));
    await city.restart();
    expect(city.context.places.size).toBe(before + 2100);
    expect((await search('stall 2099'))[0]).toMatchObject({ name: 'Stall "2099" \\' });
  });

  it('takes nothing from a file that breaks halfway, and goes on to the next', async () => {
    const broken = file(`${HEADER}Wombat Bar,,,40.72,-73.99\n"Open,,,40.72,-73.99`, 'broken.csv');
    const sound = file(`${HEADER}Numbat Bar,,,40.72,-73.99`);
    await expect(importFiles(broken, sound)).rejects.toThrow(
      'Nothing was imported from broken.csv because it is not valid CSV',
    );
    expect(await search('wombat')).toEqual([]);
    expect(await search('numbat')).toHaveLength(1);
  });
});

describe('places sync', () => {
  it('imports each data set that the portal serves, and names the one it lacks', async () => {
    const exports: Record<string, string> = {
      '/api/views/43nn-pn8j/rows.csv?accessType=DOWNLOAD':
        'DBA,BUILDING,STREET,Latitude,Longitude\nYAKKA GRILL,1,A ST,40.72,-73.99',
      '/api/views/t95h-5fsr/rows.csv?accessType=DOWNLOAD':
        'the_geom,FEATURE NAME\nPOINT (-73.95 40.68),YAKKA PARK',
    };
    const portal = await startPortal(({ url = '' }, response) =>
      response.writeHead(exports[url] ? 200 : 404).end(exports[url]),
    );
    await expect(
      syncTask.run(city.context, { baseUrl: `${portal.url}/` }, () => {}),
    ).rejects.toThrow(/^Nothing was imported from Public restrooms because .* 404\.$/);
    const names = (await search('yakka')).map(({ name }) => name);
    expect(names.sort()).toEqual(['Yakka Grill', 'Yakka Park']);
  });
});
