import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lineDetailSchema, viewportSchema } from '../../../core/contract/lines';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { plan, review, say, target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { northOf, useCity } from '../../testing/testCity';

const city = useCity();
const placeNamed = async (q: string) => (await ok(city.guest.get(`/places?q=${q}`))).places[0];

describe('a new line', () => {
  it('starts active, with its first wait as a report, at a place from search', async () => {
    const { id: placeId, lat, lon } = await placeNamed('katz');
    const answer = await (
      await city.person()
    ).post('/lines', { placeId, lat, lon, title: 'Pastrami', category: 'food', waitMin: 30 });
    expect(answer).toMatchObject({
      status: 201,
      body: {
        status: 'active',
        estimateMin: 30,
        reportCount: 1,
        place: { name: "Katz's Delicatessen" },
      },
    });

    const detail = await city.read(answer.body);
    expect(lineDetailSchema.parse(detail)).toEqual(detail);
    expect(await city.pinsAround({ lat, lon })).toMatchObject([
      { id: answer.body.id, placeName: "Katz's Delicatessen" },
    ]);
  });

  it('gives a dropped pin a nearby address, and a place that can take another line', async () => {
    const line = await city.line();
    expect(line.place.address).toMatch(/^Near /);
    const second = await city.line({
      place: undefined,
      placeId: line.place.id,
      lat: line.lat,
      lon: line.lon,
      title: 'Restroom',
    });
    const { lines } = await ok(city.guest.get(`/places/${line.place.id}/lines`));
    expect(lines.map(({ id }) => id).sort()).toEqual([line.id, second.id].sort());
  });

  it('is refused outside the city before distance is considered, and from too far away', async () => {
    const person = await city.person();
    const hoboken = await placeNamed('hoboken terminal');
    expect(
      await person.post('/lines', city.newLine({ place: undefined, placeId: hoboken.id })),
    ).toMatchObject({
      status: 422,
      body: { code: 'OUTSIDE_CITY', message: 'The app covers New York City only' },
    });
    const at = city.spot();
    expect((await person.post('/lines', city.newLine(northOf(at, 301), at))).body.code).toBe(
      'TOO_FAR',
    );
    expect(
      await city.context.db
        .selectFrom('places')
        .select('id')
        .where('lat', '=', at.lat)
        .where('lon', '=', at.lon)
        .execute(),
    ).toEqual([]);
  });

  it.each([
    [{ title: 'ab' }, 'title'],
    [{ title: 'x'.repeat(81) }, 'title'],
    [{ category: 'bar' }, 'category'],
    [{ waitMin: 12 }, 'waitMin'],
    [{ description: 'x'.repeat(501) }, 'description'],
    [{ place: undefined }, 'place'],
    [{ place: { name: ' ', lat: 40.7, lon: -73.9 } }, 'place.name'],
    [{ place: undefined, placeId: randomUUID() }, 'placeId'],
  ])('refuses %j beside its field', async (fields, field) => {
    const { status, body } = await (await city.person()).post('/lines', city.newLine(fields));
    expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'VALIDATION', [field]]);
  });

  it('asks "Is it this one?" only of a similar title within 50 m, ended or not', async () => {
    const existing = await city.line();
    await city.pass(3 * DAY);
    const person = await city.person();
    const add = (title: string, meters: number, fields = {}) =>
      person.post('/lines', city.newLine({ title, ...fields }, northOf(existing, meters)));

    expect(await add('croissant drop!', 30)).toMatchObject({
      status: 409,
      body: { code: 'DUPLICATE_LINE', candidates: [{ id: existing.id, status: 'ended' }] },
    });
    expect((await add('Restroom', 30)).status).toBe(201);
    expect((await add('Croissant drop', -51)).status).toBe(201);
    expect((await add('croissant drop!', 30, { notDuplicate: true })).status).toBe(201);
  });

  it('is made once when two people add it at the same moment', async () => {
    const body = city.newLine();
    const people = [await city.person(), await city.person()];
    const answers = await Promise.all(people.map((person) => person.post('/lines', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('is limited to five a New York day, with no refund for deleting and no charge for a retry', async () => {
    const person = await city.person();
    const bodies = Array.from({ length: 7 }, () => city.newLine({ id: randomUUID() }));
    const answers = await Promise.all(bodies.map((body) => person.post('/lines', body)));
    const accepted = bodies.filter((_, index) => answers[index]!.status === 201);
    expect(accepted).toHaveLength(5);

    expect(
      (await person.post('/lines', { ...accepted[0], ...northOf(accepted[0]!, 5) })).status,
    ).toBe(200);
    expect(
      (await person.post('/lines', { ...accepted[0], title: 'Something else' })).body.code,
    ).toBe('CONFLICT');
    await ok(person.delete(`/lines/${accepted[1]!.id}`));
    const refused = await person.post('/lines', city.newLine());
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, `${14 * 3600}`]);
    await city.pass(14 * HOUR);
    expect((await person.post('/lines', city.newLine())).status).toBe(201);
  });
});

describe('the map', () => {
  it('never shows an old wait as live, with no write and no sweep', async () => {
    const start = city.clock.now();
    const line = await city.line({ waitMin: 5 });
    const readAt = async (age: number) => {
      city.clock.set(start + age);
      const [[pin], detail] = [await city.pinsAround(line), await city.read(line)];
      if (pin) expect(detail).toMatchObject(pin);
      return [pin !== undefined, detail.status, detail.estimateMin, detail.rough];
    };
    expect(await readAt(HOUR)).toEqual([true, 'active', 5, false]);
    expect(await readAt(61 * MINUTE)).toEqual([true, 'active', 5, true]);
    expect(await readAt(125 * MINUTE)).toEqual([true, 'stale', 5, true]);
    expect(await readAt(181 * MINUTE)).toEqual([true, 'stale', null, false]);
    expect(await readAt(8 * HOUR)).toEqual([false, 'ended', null, false]);
  });

  it('lists the freshest first, filters by category and is the same after a restart', async () => {
    const older = await city.line({ waitMin: 0, title: '«Crêpes» 🥞 "to go"' });
    city.clock.advance(MINUTE);
    const newer = await city.line({ category: 'restroom' });
    const everywhere = '/lines?bbox=-200,-90,200,90';

    const viewport = await ok(city.guest.get(everywhere));
    expect(viewportSchema.parse(viewport)).toEqual(viewport);
    expect(viewport).toMatchObject({
      truncated: false,
      lines: [{ id: newer.id }, { title: older.title, estimateMin: 0 }],
    });
    expect((await ok(city.guest.get(`${everywhere}&category=restroom`))).lines).toMatchObject([
      { id: newer.id },
    ]);
    await city.restart();
    expect(await ok(city.guest.get(everywhere))).toEqual(viewport);
  });

  it('gives the freshest 500 of a crowded box, and says so', async () => {
    const line = await city.line();
    const row = city.context.liveMap.line(line.id)!;
    const copies = Array.from({ length: 520 }, (_, age) => ({
      ...row,
      id: randomUUID(),
      lastReportAt: row.lastReportAt - 1 - age,
      place: JSON.stringify(row.place),
      recentReports: '[]',
    }));
    await city.context.db.insertInto('lines').values(copies.toReversed()).execute();
    await city.restart();
    const { lines, truncated } = await ok(
      city.guest.get(`/lines?bbox=${[line.lon, line.lat, line.lon, line.lat]}`),
    );
    expect([truncated, lines.map(({ id }) => id)]).toEqual([
      true,
      [line, ...copies.slice(0, 499)].map(({ id }) => id),
    ]);
  });

  it.each([
    '',
    '?bbox=',
    '?bbox=1,2,3',
    '?bbox=,,,',
    '?bbox=a,b,c,d',
    '?bbox=-73,40,-74,41',
    '?bbox=0,0,1,1&bbox=0,0,1,1',
  ])('refuses /lines%s', async (query) => {
    expect((await city.guest.get(`/lines${query}`)).body).toMatchObject({
      code: 'VALIDATION',
      fields: { bbox: 'Give the box as west,south,east,north' },
    });
  });
});

describe('an owner', () => {
  it('moves or deletes a line only until someone else reports, then can still edit and end it', async () => {
    const owner = await city.person();
    const created = await city.line({ description: 'Old' }, owner);
    const path = `/lines/${created.id}`;
    const line = await ok(
      owner.patch(path, { place: { name: 'Next door', ...northOf(created, 200) } }),
    );
    expect([await city.pinsAround(created), await city.pinsAround(line)]).toMatchObject([
      [],
      [{ id: line.id }],
    ]);

    await ok(city.report(line, { waitMin: 10 }));
    expect((await city.read(line, owner)).viewer).toMatchObject({
      isOwner: true,
      canDelete: false,
    });
    expect((await owner.patch(path, { place: { name: 'Elsewhere', ...city.spot() } })).status).toBe(
      403,
    );
    expect((await owner.delete(path)).status).toBe(403);
    expect(await ok(owner.patch(path, { title: 'Cronuts', description: '' }))).toMatchObject({
      title: 'Cronuts',
      description: null,
      category: 'food',
    });
    expect(await ok(owner.post(`${path}/end`))).toMatchObject({
      status: 'ended',
      estimateMin: null,
    });
    expect((await owner.post(`${path}/end`)).body.code).toBe('LINE_ALREADY_ENDED');
  });

  it('moves a line only to where they stand, and not onto its twin without saying so', async () => {
    const owner = await city.person();
    const [line, twin] = [await city.line({}, owner), await city.line()];
    const there = northOf(twin, 20);
    const move = (fields: object) =>
      owner.patch(`/lines/${line.id}`, { place: { name: 'Across town', ...there }, ...fields });
    expect((await move(northOf(there, 400))).body.code).toBe('TOO_FAR');
    expect((await move({})).body.code).toBe('TOO_FAR');
    expect((await move(there)).body.candidates).toMatchObject([{ id: twin.id }]);
    expect(await ok(move({ ...there, notDuplicate: true }))).toMatchObject(there);
  });

  it.each([
    ['a message', async (line) => say(await city.person(), line, 'On my way')],
    [
      'a review',
      async (line) => {
        const visitor = await city.person();
        await ok(plan(visitor, [{ ...target('line', line), checkedIn: true }]));
        await ok(review(visitor, line));
      },
    ],
    [
      'an open case',
      async (line) =>
        ok((await city.person()).post('/flags', { ...target('line', line), reason: 'spam' })),
    ],
  ])('cannot delete a line that holds %s from someone else', async (_, leave) => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    await leave(line);
    expect((await city.read(line, owner)).viewer).toMatchObject({
      canMove: true,
      canDelete: false,
    });
    expect((await owner.delete(`/lines/${line.id}`)).status).toBe(403);
  });

  it('deletes a line that nobody else has reported on', async () => {
    const owner = await city.person();
    const line = await city.line({}, owner);
    expect((await owner.delete(`/lines/${line.id}`)).status).toBe(204);
    expect([
      (await owner.get(`/lines/${line.id}`)).status,
      (await city.report(line, { waitMin: 5 })).status,
    ]).toEqual([404, 404]);
    expect(await city.pinsAround(line)).toEqual([]);
  });
});

describe('the headline', () => {
  it('counts each person once, and holds until the moment that the pin names', async () => {
    const line = await city.line({ waitMin: 20 });
    await ok(city.report(line, { waitMin: 20 }));
    const pest = await city.person();
    for (let repeat = 0; repeat < 3; repeat += 1) {
      city.clock.advance(10 * MINUTE);
      await ok(city.report(line, { waitMin: 600 }, pest));
    }
    const [pin] = await city.pinsAround(line);
    expect(pin).toMatchObject({
      estimateMin: 600,
      headlineMin: 20,
      doubt: 'one_person',
      trend: null,
    });
    city.clock.set(Date.parse(pin.validUntil) - 1);
    expect(await city.pinsAround(line)).toEqual([pin]);
    city.clock.advance(1);
    expect(await city.pinsAround(line)).toMatchObject([{ headlineMin: 600, doubt: null }]);
  });

  it('asks rather than shows a wait when one person says that a stale line has sold out', async () => {
    const line = await city.line({ waitMin: 5 });
    city.clock.advance(125 * MINUTE);
    const soldOut = { ended: true, endedReason: 'sold_out' };
    expect(await ok(city.report(line, soldOut))).toMatchObject({
      status: 'active',
      estimateMin: 5,
      headlineMin: null,
      doubt: 'maybe_ended',
      endedReason: 'sold_out',
    });
    expect(await ok(city.report(line, soldOut))).toMatchObject({
      status: 'ended',
      doubt: null,
      endedReason: 'sold_out',
    });
    expect(await ok(city.report(line, { waitMin: 10 }))).toMatchObject({
      headlineMin: 10,
      endedReason: null,
    });
  });
});
