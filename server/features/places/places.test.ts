import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { Place } from '../../../core/contract/places';
import { DAY, HOUR } from '../../../core/time/durations';
import { parseConfig } from '../../config';
import { transact } from '../../db/transact';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';
import { importTask, syncTask } from './import/importTasks';
import { syncPlacesWeekly } from './import/weeklySync';
import { placesNotice } from './import/wording';
import { PlaceDirectory } from './placeDirectory';
import { storePlaces } from './placeStore';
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

  it.each([
    ['magnolia west village', 'Magnolia Bakery'],
    ['205 e houston st suite 1', "Katz's Delicatessen"],
    ['1048 5 th ave', expect.stringMatching(/Sabarsky|Neue/)],
    ['bedford & north 7th', 'Bedford Av & N 7 St'],
    ['corner of prince and mott', 'Prince St & Mott St'],
    ['prince & broadway', 'Broadway & Prince St'],
    ['chambers and west street', 'Chambers St & West St'],
    ['russ & daughters', 'Russ & Daughters'],
    ['pizza lucali', 'Lucali'],
    ['line at veselka', 'Veselka'],
    ['the met', 'The Metropolitan Museum of Art'],
  ])('takes "%s" to mean %s', async (q, name) => {
    const { places, weak } = await ok(city.guest.get(`/places?q=${encodeURIComponent(q)}`));
    expect([places[0].name, weak]).toEqual([name, false]);
  });

  it('starts a line at a corner', async () => {
    const [corner] = await search('w 42nd st and broadway');
    const { lat, lon, id } = corner!;
    expect((await city.line({ place: undefined, placeId: id, lat, lon })).place).toEqual(corner);
  });

  it('guesses at an unknown corner from the addresses on its streets', async () => {
    const rows = [
      'Far,9 Yak St,,40.61,-74.1',
      'Inn,1 Yak St,,40.6,-74.1',
      'Spa,1 Gnu St,,40.6004,-74.1',
      'Gnu Hall,99 Yak St,,40.62,-74.1',
    ];
    await importFiles(file(HEADER + rows.join('\n')));
    const { places, weak } = await ok(city.guest.get('/places?q=yak+and+gnu'));
    expect([places[0].name, places[1].name, weak]).toEqual(['Inn', 'Spa', true]);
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

  it('lists a line’s dropped pin, near its corner, and not an event’s', async () => {
    const line = await city.line({
      place: { name: 'Xylo Cart', lat: 40.7536, lon: -73.981 },
      lat: 40.7536,
      lon: -73.981,
    });
    expect(line.place.address).toMatch(/^Near .*(42 St|5 Av)/);
    await city.event({ place: { name: 'Xylo Fair', ...city.spot() } });
    expect(await search('xylo')).toEqual([line.place]);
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

describe('a newer export', () => {
  const exportOf = (name: string, numbers: number[], header = HEADER) =>
    file(header + numbers.map((n) => `${name} ${n},,cafe,${40.65 + n / 1000},-73.95`).join('\n'));
  const upTo = (last: number) => Array.from({ length: last }, (_, at) => at + 1);
  const named = async (name: string) =>
    (await search(name)).filter((place) => place.name.startsWith(name));

  it('retires what it no longer lists, keeps its lines, and brings it back under its id', async () => {
    await importFiles(exportOf('Ibex', [1, 2, 3]));
    const [closed] = await search('ibex 3');
    const at = { place: undefined, placeId: closed!.id, lat: closed!.lat, lon: closed!.lon };
    const line = await city.line(at);

    const wider = HEADER.replace('\n', ',phone\n');
    expect(await importFiles(exportOf('Ibex', [1, 2, 4], wider))).toContainEqual(
      expect.stringContaining('1 retired'),
    );
    expect(await named('Ibex')).not.toContainEqual(closed);
    await city.restart();
    expect(await named('Ibex')).toHaveLength(3);
    expect((await city.read(line)).place).toEqual(closed);

    const moved = file(
      `${wider}Ibex 1,,,40.651,-73.95\nIbex 2,,,40.652,-73.95\nIbex 3,,,40.6531,-73.95`,
    );
    expect(await importFiles(moved)).toContain('  1 back in search');
    expect(await named('Ibex')).toContainEqual(closed);
  });

  it('retires nothing if it looks cut short, unless it is said to be complete', async () => {
    await importFiles(exportOf('Tapir', upTo(10)));
    const [short, broken] = [exportOf('Tapir', upTo(5)), exportOf('Tapir', upTo(9))];
    appendFileSync(broken, '\nTapir 10,,ca');
    for (const path of [short, broken])
      expect((await importFiles(path)).join()).toContain('looks cut short');
    expect(await named('Tapir')).toHaveLength(10);

    await importTask.run(city.context, { paths: [short], columns: {}, complete: true }, () => {});
    expect(await named('Tapir')).toHaveLength(5);
  });

  it('leaves alone other lists with its columns, what another source lists, and bundled places', async () => {
    const katz = "\nKatz's Deli,205 E Houston St,,40.7223,-73.9874";
    const first = exportOf('Dingo', upTo(4));
    appendFileSync(first, katz);
    await importFiles(
      first,
      exportOf('Dingo', [4], 'dba,addr,type,y,x\n'),
      exportOf('Emu', upTo(4)),
    );
    await importFiles(exportOf('Dingo', upTo(3)));
    expect([await named('Dingo'), await named('Emu')].map(({ length }) => length)).toEqual([4, 4]);
    expect(await named("Katz's")).toHaveLength(1);
  });

  it('folds a twin that an older release stored apart', async () => {
    const [bundled] = await search('di fara');
    const twin = { ...bundled!, id: randomUUID(), name: 'Di Fara Pizzeria' };
    await transact(city.context, (tx) => storePlaces(tx, [twin]));
    await importFiles(
      file(`${HEADER}DI FARA PIZZERIA,1424 AVENUE J,pizza,${twin.lat},${twin.lon}`),
    );
    expect(await named('Di Fara')).toEqual([bundled]);
  });

  it("keeps a restroom's details as the latest file writes them, also for a bundled one", async () => {
    const [bundled] = await search('bryant park restroom');
    const restrooms = (cells: string) =>
      file(
        `Facility Name,Hours of Operation,Accessibility,Changing Stations,Latitude,Longitude\nBryant Park,${cells},${bundled!.lat},${bundled!.lon}\nVole Lawn,${cells},40.62,-74.1`,
      );
    const found = async () => [
      (await search('bryant park restroom'))[0],
      (await search('vole lawn'))[0],
    ];

    await importFiles(
      restrooms('"Sunday: Closed \nMonday: 10 am - 6 pm",Fully Accessible,"""Yes, in one"""'),
    );
    await city.restart();
    const details = {
      hours: 'Sunday: Closed\nMonday: 10 am - 6 pm',
      accessibility: 'Fully Accessible',
      changingTable: 'Yes, in one',
    };
    expect(await found()).toMatchObject([{ ...bundled, ...details }, details]);

    await importFiles(restrooms('8am-4pm,,'));
    expect((await found())[0]).toEqual({ ...bundled, hours: '8am-4pm' });
  });
});

describe('places sync', () => {
  it('runs weekly if that is set, sooner after a failure, and not again after a restart', async () => {
    let [downloads, status] = [0, 200];
    const portal = await startPortal((_, response) => {
      downloads += 1;
      response.writeHead(status).end('name,lat,lon\nWeekly Wallaby,40.72,-73.99');
    });
    const downloadsAfter = async (duration: number, PLACES_SYNC?: string) => {
      city.clock.advance(duration);
      downloads = 0;
      const config = parseConfig({ PLACES_SYNC, OPEN_DATA_URL: portal.url });
      await syncPlacesWeekly({ ...city.context, config }).catch(() => {});
      return downloads;
    };
    expect([await downloadsAfter(0), await downloadsAfter(0, 'weekly')]).toEqual([0, 3]);
    expect((await search('weekly wallaby'))[0]).toMatchObject({ name: 'Weekly Wallaby' });
    await city.restart();
    expect(await downloadsAfter(6 * DAY, 'weekly')).toBe(0);
    status = 404;
    expect([
      await downloadsAfter(DAY, 'weekly'),
      await downloadsAfter(HOUR, 'weekly'),
      await downloadsAfter(5 * HOUR, 'weekly'),
    ]).toEqual([3, 0, 3]);
  });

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
