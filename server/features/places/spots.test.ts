import { describe, expect, it } from 'vitest';
import type { Place } from '../../../core/contract/places';
import { distanceMeters, type Point } from '../../../core/rules/geo';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { save, savedItems, target } from '../../testing/actions';
import { type Client, ok } from '../../testing/client';
import { boxAround, northOf, useCity } from '../../testing/testCity';
import { importTask } from './import/importTasks';
import { placesNotice } from './import/wording';
import { scratchFiles } from './testing/files';

const city = useCity();
const file = scratchFiles();

const search = async (q: string): Promise<Place[]> =>
  (await ok(city.guest.get(`/places?q=${encodeURIComponent(q)}`))).places;
const named = async (name: string) => (await search(name)).filter((each) => each.name === name);
const known = async (q: string) => (await search(q))[0]!;
const spotsAt = ({ lat, lon }: Point, more = '') =>
  ok(city.guest.get(`/spots?lat=${lat}&lon=${lon}${more}`));
const pageOf = ({ id }: { id: string }) => city.guest.get(`/places/${id}`);
const lineAt = ({ id, lat, lon }: Place, fields = {}, owner?: Client) =>
  city.line({ place: undefined, placeId: id, lat, lon, ...fields }, owner);
const pinLine = (name: string, { lat, lon }: Point, fields = {}, owner?: Client) =>
  city.line({ place: { name, lat, lon }, lat, lon, ...fields }, owner);
const savePlace = (person: Client, place: { id: string }, fields = {}) =>
  ok(save(person, place, { targetType: 'place', ...fields }));
const moderate = async (action: string, about: object, fields = {}) =>
  (await city.moderator()).post('/moderation', { action, ...about, ...fields });
const importRows = (rows: string) =>
  importTask.run(city.context, { paths: [file(`name,lat,lon\n${rows}`)], columns: {} }, () => {});
const kindsFor = async (person: Client) => (await city.inbox(person)).map(({ kind }) => kind);

describe('GET /spots', () => {
  it('lists the nearest bundled places and restrooms on an empty server, with no wait', async () => {
    const katz = await known('katzs deli');
    const { spots, restrooms } = await spotsAt(katz);
    expect(spots[0]).toEqual({ place: katz, category: 'food', usualMin: null, line: null });
    const places: Place[] = spots.map(({ place }: { place: Place }) => place);
    expect(places.map(({ kind }) => kind)).not.toContain('station');
    expect(restrooms[0].kind).toBe('restroom');
    for (const list of [places, restrooms as Place[]]) {
      const meters = list.map((place) => distanceMeters(katz, place));
      expect(meters).toEqual(meters.toSorted((a, b) => a - b));
    }
    const sales = (await spotsAt(katz, '&category=sample_sale')).spots;
    expect(new Set(sales.map(({ place }: { place: Place }) => place.kind))).toEqual(
      new Set(['sample_sale']),
    );
    expect(await spotsAt({ lat: 90, lon: 0 })).toEqual({ spots: [], restrooms: [] });
  });

  it.each(['', 'lat=40.7', 'lat=&lon=', 'lat=91&lon=0', 'lat=40.7&lon=-74&category=bar'])(
    'refuses ?%s',
    async (query) => {
      expect((await city.guest.get(`/spots?${query}`)).body.code).toBe('VALIDATION');
    },
  );

  it('gives a usual wait only for an hour that has one, and otherwise the last news', async () => {
    const line = await pinLine('Kudu Buns', city.spot(), { waitMin: 25 });
    for (let week = 0; week < 3; week += 1) {
      for (let report = 0; report < 3; report += 1) {
        await ok(city.report(line, { waitMin: 25, restart: true }));
        city.clock.advance(15 * MINUTE);
      }
      if (week === 0) expect((await spotsAt(line)).spots[0].usualMin).toBeNull();
      await city.pass(7 * DAY - 45 * MINUTE);
    }
    await city.restart();
    const lastNews = { place: line.place, line: { id: line.id, status: 'ended' } };
    expect((await spotsAt(line)).spots[0]).toMatchObject({ ...lastNews, usualMin: 25 });
    await city.restart();
    expect(await ok(pageOf(line.place))).toMatchObject({
      ...line.place,
      hours: null,
      lines: [{ id: line.id, headlineMin: null }],
      usual: [{ lineId: line.id, waitMin: 25 }],
    });
    await city.pass(5 * HOUR);
    expect((await spotsAt(line)).spots[0]).toMatchObject({ ...lastNews, usualMin: null });
  });
});

describe('a place that a user names', () => {
  it('outlasts its line, and goes while that is hidden or once it is deleted', async () => {
    const owner = await city.person();
    const line = await pinLine('Xylo Cart', city.spot(), {}, owner);
    await savePlace(owner, line.place);
    await city.pass(2 * DAY);
    await city.restart();
    expect(await named('Xylo Cart')).toEqual([line.place]);
    expect(placesNotice(city.context.places)).toContain('places sync');

    await ok(moderate('hide', target('line', line)));
    expect(await named('Xylo Cart')).toEqual([]);
    expect((await pageOf(line.place)).status).toBe(404);
    expect(JSON.stringify([await savedItems(owner), await spotsAt(line)])).not.toContain('Xylo');
    await ok(moderate('restore', target('line', line)));
    expect(await savedItems(owner)).toMatchObject([{ place: line.place }]);
    await ok(owner.delete(`/lines/${line.id}`));
    expect(await named('Xylo Cart')).toEqual([]);
  });

  it('takes its name out of asks, alerts and open lists while its only line is hidden', async () => {
    const [line, ada] = [await pinLine('Yucca Cart', city.spot()), await city.person()];
    await savePlace(ada, line.place);
    await city.pass(9 * HOUR);
    await ok(city.report(line, { waitMin: 20 }));
    expect(await kindsFor(ada)).toEqual(['line_started']);
    await city.pass(9 * HOUR);
    await ok(ada.post('/asks', { placeId: line.place.id }));
    const asks = () => ok(city.guest.get(`/asks?bbox=${boxAround(line).join()}`));
    const listener = await (await ada.listen()).caughtUp();

    for (const gone of [true, false]) {
      const pushed = new Promise((resolve) => listener.socket.once('place', resolve));
      await ok(moderate(gone ? 'hide' : 'restore', target('line', line)));
      expect(await pushed).toMatchObject({ placeId: line.place.id, gone });
      for (const shown of [await asks(), await city.inbox(ada)])
        expect(JSON.stringify(shown).includes('Yucca')).toBe(!gone);
    }
  });

  it.each([
    ['katzs deli', 60, true],
    ["Katz's", 20, true],
    ["Katz's", 60, false],
    ["Katz's Pickle Stand", 5, false],
    ["Katz's Delicatessen", 200, false],
  ])('folds "%s", %i m from the deli, into it: %s', async (name, meters, folds) => {
    const katz = (await named("Katz's Delicatessen")).find(({ kind }) => kind === 'food')!;
    const [at, owner] = [northOf(katz, meters), await city.person()];
    const line = await pinLine(name, at, {}, owner);
    expect(line.place).toMatchObject({ name, ...at });
    expect(line.place.id === katz.id).toBe(folds);
    await ok(owner.delete(`/lines/${line.id}`));
  });

  it('is one place when several name it at once, and gives way to an import', async () => {
    const [at, saver] = [city.spot(), await city.person()];
    const lines = await Promise.all(
      ['Buns', 'Coffee', 'Tickets'].map((title) => pinLine('Oryx Cafe', at, { title })),
    );
    expect(await named('Oryx Cafe')).toHaveLength(1);
    await savePlace(saver, lines[0]!.place, { note: 'Cash only' });

    await importRows(`ORYX CAFE INC,${at.lat + 0.0002},${at.lon}`);
    const [imported, ...others] = (await search('oryx')).filter(({ name }) => /Oryx/.test(name));
    expect([imported!.id === lines[0]!.place.id, others]).toEqual([false, []]);
    expect(await ok(pageOf(lines[0]!.place))).toMatchObject({ ...imported, lines: { length: 3 } });
    expect(await savedItems(saver)).toMatchObject([{ place: imported, note: 'Cash only' }]);
  });
});

describe('a saved place', () => {
  it('tells once of each start, and is the live row meanwhile', async () => {
    const place = await known('lucali');
    const [ada, muted, owner] = [await city.person(), await city.person(), await city.person()];
    await savePlace(ada, place, { note: 'BYOB' });
    await savePlace(muted, place, { muted: true });
    await savePlace(owner, place);
    const listener = await (await ada.listen()).caughtUp();
    const pushed = new Promise((resolve) => listener.socket.once('place', resolve));

    const line = await lineAt(place, {}, owner);
    expect(await pushed).toMatchObject({ placeId: place.id, line: { id: line.id } });
    listener.socket.close();
    expect(await city.inbox(ada)).toMatchObject([
      {
        targetId: line.id,
        text: 'A line has started at Lucali. The wait is 30 min',
        current: true,
      },
    ]);
    for (const waitMin of [90, 90]) await ok(city.report(line, { waitMin }));
    await city.restart();
    expect(await kindsFor(ada)).toEqual(['line_started']);
    expect([await kindsFor(muted), await kindsFor(owner)]).toEqual([[], []]);
    expect(await savedItems(ada)).toMatchObject([
      { place, note: 'BYOB', line: { headlineMin: 90 } },
    ]);

    await city.pass(2 * DAY);
    expect((await savedItems(ada))[0].line).toBeUndefined();
    await ok(city.report(line, { waitMin: 20, restart: true }));
    expect(await city.inbox(ada)).toMatchObject([
      { kind: 'line_started', current: false },
      { kind: 'line_started', current: true },
    ]);
  });

  it('holds its alert against a line that was there before, and tells nobody twice', async () => {
    const [place, ada, bo] = [await known('veselka'), await city.person(), await city.person()];
    const line = await lineAt(place, { waitMin: 20 });
    for (const person of [ada, bo]) await savePlace(person, place, { alertUnderMin: 15 });
    await ok(save(bo, line, { alertUnderMin: 15 }));
    for (const waitMin of [10, 10, 10]) await ok(city.report(line, { waitMin }));
    expect([await kindsFor(ada), await kindsFor(bo)]).toEqual([['wait_under'], ['wait_under']]);

    // No sweep sees the line end before it is back.
    city.clock.advance(9 * HOUR);
    await ok(city.report(line, { waitMin: 5 }));
    await ok(city.report(line, { waitMin: 5 }));
    expect(await kindsFor(ada)).toEqual(['wait_under', 'line_started']);
  });

  it('stays when an import retires it', async () => {
    const rows = [1, 2, 3].map((n) => `Ibis ${n},${40.65 + n / 1000},-73.95`);
    await importRows(rows.join('\n'));
    const [place, ada] = [await known('ibis 3'), await city.person()];
    await savePlace(ada, place);
    await importRows(rows.slice(0, 2).join('\n'));
    expect(await savedItems(ada)).toMatchObject([{ place }]);
    expect((await ok(pageOf(place))).retired).toBe(true);
  });
});

describe('a flagged place', () => {
  const flag = async (about: object, reason: string) =>
    (await city.person()).post('/flags', { ...about, reason });
  const queue = async () => (await ok((await city.moderator()).get('/moderation'))).items;

  it('is hidden as closed, also if bundled, until it is restored', async () => {
    const place = await known('di fara');
    const about = target('place', place);
    await ok(flag(about, 'closed'));
    expect(await queue()).toMatchObject([{ ...about, count: 1, reasons: ['closed'] }]);
    await ok(moderate('hide', about));
    await city.restart();
    expect([await named(place.name), await queue()]).toEqual([[], []]);
    expect((await pageOf(place)).status).toBe(404);
    await expect(lineAt(place)).rejects.toThrow();
    await ok(moderate('restore', about));
    expect(await named(place.name)).toEqual([place]);
  });

  it('is moved with its lines, but not out of the city', async () => {
    const line = await pinLine('Newt Noodles', city.spot());
    const [about, to] = [target('place', line.place), northOf(line, 350)];
    await ok(flag(about, 'misplaced'));
    expect((await flag(target('line', line), 'misplaced')).status).toBe(400);
    expect((await moderate('move', about)).status).toBe(400);
    expect((await moderate('move', about, { to: { lat: 41.5, lon: -74 } })).status).toBe(422);
    await ok(moderate('move', about, { to }));
    expect(await ok(pageOf(line.place))).toMatchObject({ ...to, lines: [to] });
    await ok(city.report({ ...line, ...to }, { waitMin: 10 }));
    expect(await queue()).toEqual([]);
  });

  it('is merged with its lines and saves, whose owners hear of the other’s lines', async () => {
    const [kept, ada] = [await known('dominique ansel bakery'), await city.person()];
    const old = await lineAt(kept);
    await city.pass(9 * HOUR);
    const { place: duplicate } = await pinLine('The Cronut Place', kept, { title: 'Cookies' });
    const about = target('place', duplicate);
    await savePlace(ada, duplicate, { note: 'Early' });
    expect((await moderate('merge', about, { intoId: duplicate.id })).status).toBe(400);
    const listener = await (await ada.listen()).caughtUp();
    await ok(moderate('merge', about, { intoId: kept.id }));

    expect(await named('The Cronut Place')).toEqual([]);
    expect(await ok(pageOf(duplicate))).toMatchObject({ id: kept.id, lines: { length: 2 } });
    expect(await savedItems(ada)).toMatchObject([{ targetId: kept.id, note: 'Early' }]);
    expect((await moderate('merge', target('place', kept), { intoId: duplicate.id })).status).toBe(
      400,
    );
    const pushed = new Promise((resolve) => listener.socket.once('place', resolve));
    await ok(city.report(old, { waitMin: 10 }));
    expect(await pushed).toMatchObject({ placeId: kept.id });
    expect(await city.inbox(ada)).toMatchObject([{ kind: 'line_started', targetId: old.id }]);
    await savePlace(ada, duplicate, { saved: false });
    expect(await savedItems(ada)).toEqual([]);
  });
});
