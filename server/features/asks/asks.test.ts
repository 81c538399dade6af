import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import type { Ask } from '../../../core/contract/asks';
import { LIMITS } from '../../../core/contract/limits';
import { ASK_LIFETIME } from '../../../core/rules/asks';
import type { Point } from '../../../core/rules/geo';
import { DAY, HOUR, MINUTE } from '../../../core/time/durations';
import { transact } from '../../db/transact';
import { target } from '../../testing/actions';
import { ok, type Client, type Listener } from '../../testing/client';
import { boxAround, northOf, useCity } from '../../testing/testCity';
import { storePlaces } from '../places/placeStore';

const city = useCity();

const ask = async (body: object, by?: Client): Promise<Ask> =>
  ok((by ?? (await city.person())).post('/asks', body));
const asksAround = async (at: Point): Promise<Ask[]> =>
  (await ok(city.guest.get(`/asks?bbox=${boxAround(at).join()}`))).asks;
const addLine = async (at: Point, fields: object = {}, by?: Client) =>
  ok((by ?? (await city.person())).post('/lines', city.newLine(fields, at)));
const moderate = async (action: string, fields: object) =>
  ok((await city.moderator()).post('/moderation', { action, ...fields }));
const heardBy = (listener: Listener): Ask[] =>
  listener.received('asks').flatMap(({ asks }) => asks);

async function addPlace() {
  const place = { id: randomUUID(), name: 'Zebu Tea', address: '', kind: 'cafe', ...city.spot() };
  await transact(city.context, (tx) => storePlaces(tx, [place]));
  return place;
}

describe('"What\'s that line?"', () => {
  it('shows without a name or a pin, through a restart, for 90 minutes', async () => {
    const [spot, ada] = [city.spot(), await city.person('Ada')];
    const asked = await ask({ ...spot, peopleCount: 80 }, ada);
    expect(asked).toMatchObject({ ...spot, peopleCount: 80, lineId: null, askerCount: 1 });
    expect(JSON.stringify(asked)).not.toMatch(new RegExp(`Ada|${ada.id}`));
    expect(await city.pinsAround(spot)).toEqual([]);

    await city.restart();
    city.clock.advance(ASK_LIFETIME - 1);
    expect(await asksAround(spot)).toEqual([asked]);
    city.clock.advance(1);
    expect(await asksAround(spot)).toEqual([]);
    await addLine(spot, { askId: asked.id });
    expect(await city.inbox(ada)).toEqual([]);
  });

  it('joins those within 50 m, even when they come at once, and counts people', async () => {
    const spot = city.spot();
    const twins = [await city.signUp('twin@gmail.com'), await city.signUp('twin+2@gmail.com')];
    const people = [...twins, await city.person(), await city.person()];
    const joined = await Promise.all(people.map((by, step) => ask(northOf(spot, step * 10), by)));
    expect(new Set(joined.map(({ id }) => id)).size).toBe(1);
    await ask(northOf(spot, 90));
    expect((await asksAround(spot)).map(({ askerCount }) => askerCount)).toEqual([1, 3]);
  });

  it('is answered by the line that names it, and every other asker is told once', async () => {
    const spot = city.spot();
    const [ada, bo, cy] = [await city.person(), await city.person(), await city.person()];
    const [asked] = [await ask(spot, ada), await ask(spot, bo), await ask(spot, cy)];
    const [door, fields] = [northOf(spot, 100), { id: randomUUID(), askId: asked.id }];
    const line = await addLine(door, fields, cy);
    await addLine(door, fields, cy);
    await ok(city.report(line, { waitMin: 30 }));

    expect(await asksAround(spot)).toEqual([]);
    expect(await city.inbox(cy)).toEqual([]);
    for (const asker of [ada, bo]) {
      expect(await city.inbox(asker)).toMatchObject([
        {
          kind: 'ask_answered',
          targetId: line.id,
          title: 'Croissant drop at Corner Bakery',
          text: "That's the line you asked about. 30 min as of 11:30 am",
          current: true,
        },
      ]);
    }
    await city.pass(HOUR + MINUTE);
    expect(await city.inbox(ada)).toMatchObject([{ current: false }]);
  });

  it('is answered by a new line at the spot, and not by a far one that names it', async () => {
    const spot = city.spot();
    const asked = await ask(spot);
    await addLine(city.spot(), { askId: asked.id });
    expect(await asksAround(spot)).toEqual([asked]);
    await addLine(northOf(spot, 40));
    expect(await asksAround(spot)).toEqual([]);
  });

  it('is answered by pointing to a live line, from within 300 m', async () => {
    const [spot, ada, bo] = [city.spot(), await city.person(), await city.person()];
    const line = await addLine(northOf(spot, 80));
    const ended = await addLine(northOf(spot, -80), {}, bo);
    await ok(bo.post(`/lines/${ended.id}/end`));
    const { id } = await ask(spot, ada);
    const point = async (lineId: string, from = spot, askId = id) => {
      const { status, body } = await bo.post(`/asks/${askId}/answer`, { lineId, ...from });
      return body.code ?? status;
    };

    expect(await point(line.id, northOf(spot, 301))).toBe('TOO_FAR');
    expect(await point((await city.line()).id)).toBe('VALIDATION');
    expect(await point(ended.id)).toBe('LINE_ALREADY_ENDED');
    expect(await point(line.id, spot, (await ask({ lineId: line.id })).id)).toBe('VALIDATION');
    expect([await point(line.id), await point(line.id)]).toEqual([204, 204]);
    expect(await point(ended.id)).toBe('NOT_FOUND');
    expect(await city.inbox(ada)).toMatchObject([{ kind: 'ask_answered', targetId: line.id }]);
    expect((await city.read(line)).reportCount).toBe(1);
  });
});

describe('"How long is it now?"', () => {
  it("gives its place's kind, and its answer names the place once", async () => {
    const [place, ada] = [await addPlace(), await city.person()];
    await ask({ placeId: place.id }, ada);
    expect(await asksAround(place)).toMatchObject([{ placeKind: 'cafe' }]);

    await addLine(place, { place: undefined, placeId: place.id, title: place.name });
    expect(await city.inbox(ada)).toMatchObject([{ title: 'Zebu Tea' }]);
  });

  it('leaves the line as it was, and is answered by the next report', async () => {
    const [line, ada] = [await city.line(), await city.person()];
    await city.pass(2 * HOUR + MINUTE);
    const before = await city.read(line);
    expect(await ask({ lineId: line.id }, ada)).toMatchObject({ placeName: 'Corner Bakery' });
    expect(await ask({ placeId: line.place.id })).toMatchObject({ lineId: line.id, askerCount: 2 });
    expect(await city.read(line)).toEqual(before);

    await Promise.all([1, 2].map(() => ok(city.report(line, { waitMin: 15 }))));
    expect(await asksAround(line)).toEqual([]);
    expect(await city.inbox(ada)).toMatchObject([
      { text: expect.stringContaining('You asked how long it is. 15 min as of'), current: true },
    ]);
  });

  it('passes on that the line may have sold out', async () => {
    const [line, ada] = [await city.line(), await city.person()];
    await ask({ lineId: line.id }, ada);
    await ok(city.report(line, { ended: true, endedReason: 'sold_out' }));
    expect((await city.inbox(ada))[0]?.text).toContain('One person says this has sold out');
  });

  it('at a place, is answered by the first line there', async () => {
    const [place, ada] = [await addPlace(), await city.person()];
    expect(await ask({ placeId: place.id }, ada)).toMatchObject({ lineId: null, lat: place.lat });
    const { lat, lon } = place;
    const line = await addLine({ lat, lon }, { place: undefined, placeId: place.id });
    expect(await city.inbox(ada)).toMatchObject([{ kind: 'ask_answered', targetId: line.id }]);
  });

  it('at a place, is hidden and merged with it', async () => {
    const [twin, place] = [await addPlace(), await addPlace()];
    const { id } = await ask({ placeId: twin.id });
    await moderate('hide', target('place', twin));
    expect(await asksAround(twin)).toEqual([]);
    await moderate('restore', target('place', twin));
    await moderate('merge', { ...target('place', twin), intoId: place.id });
    expect(await asksAround(place)).toMatchObject([{ id, placeId: place.id }]);
  });

  it('is not answered by another line at the place, unless its own has ended', async () => {
    const [owner, ada] = [await city.person(), await city.person()];
    const line = await city.line({}, owner);
    await ask({ lineId: line.id }, ada);
    const fields = { title: 'Merch table', place: undefined, placeId: line.place.id };
    const other = await addLine(northOf(line, 0), fields);
    expect(await city.inbox(ada)).toEqual([]);
    await ok(owner.post(`/lines/${line.id}/end`));
    await ok(city.report(other, { waitMin: 5 }));
    expect(await city.inbox(ada)).toMatchObject([{ targetId: other.id }]);
  });

  it('follows a merge, and joins the ask on the other line', async () => {
    const [twin, line] = [await city.line(), await city.line()];
    const [ada, bo] = [await city.person(), await city.person()];
    for (const by of [ada, bo]) await ask({ lineId: twin.id }, by);
    await ask({ lineId: line.id }, ada);
    await moderate('merge', { ...target('line', twin), intoId: line.id });

    expect(await asksAround(twin)).toEqual([]);
    expect(await asksAround(line)).toMatchObject([{ lineId: line.id, askerCount: 2 }]);
    expect(await ask({ lineId: twin.id })).toMatchObject({ lineId: line.id, askerCount: 3 });
    await ok(city.report(line, { waitMin: 30 }));
    for (const asker of [ada, bo]) expect(await city.inbox(asker)).toHaveLength(1);
  });

  it('is hidden, restored, moved and deleted with its line', async () => {
    const [owner, elsewhere] = [await city.person(), city.spot()];
    const line = await city.line({}, owner);
    const { id } = await ask({ lineId: line.id });

    await moderate('hide', target('line', line));
    expect(await asksAround(line)).toEqual([]);
    expect((await owner.post('/asks', { lineId: line.id })).status).toBe(404);
    await moderate('restore', target('line', line));
    expect(await asksAround(line)).toMatchObject([{ id }]);

    const move = { place: { name: 'Next door', ...elsewhere }, ...elsewhere };
    await ok(owner.patch(`/lines/${line.id}`, move));
    expect(await asksAround(elsewhere)).toMatchObject([{ id, placeName: 'Next door' }]);
    await ok(owner.delete(`/lines/${line.id}`));
    expect(await asksAround(elsewhere)).toEqual([]);
  });
});

describe('asking', () => {
  it('refuses what is outside the city, unknown, or not one question', async () => {
    const [ada, line] = [await city.person(), await city.line()];
    const refusals: [object, string][] = [
      [{ lat: 40.7357, lon: -74.1724 }, 'OUTSIDE_CITY'],
      [{}, 'VALIDATION'],
      [{ lat: line.lat }, 'VALIDATION'],
      [{ lineId: line.id, placeId: line.place.id }, 'VALIDATION'],
      [{ ...city.spot(), peopleCount: 2001 }, 'VALIDATION'],
      [{ placeId: randomUUID() }, 'NOT_FOUND'],
      [{ lineId: randomUUID() }, 'NOT_FOUND'],
    ];
    for (const [body, code] of refusals)
      expect((await ada.post('/asks', body)).body.code, JSON.stringify(body)).toBe(code);
  });

  it('allows a person ten a day. A repeat is free, and taking one back refunds nothing', async () => {
    const [ada, alias] = [await city.signUp('ten@gmail.com'), await city.signUp('t.en@gmail.com')];
    for (let count = 0; count < LIMITS.asksPerDay; count += 1) {
      const spot = city.spot();
      const { id } = await ask(spot, ada);
      expect((await ada.post('/asks', spot)).status).toBe(200);
      await ok(ada.delete(`/asks/${id}`));
      expect(await asksAround(spot)).toEqual([]);
    }
    expect((await alias.post('/asks', city.spot())).body.code).toBe('RATE_LIMITED');
    await city.pass(DAY);
    await ask(city.spot(), alias);
  });

  it('gives each of a crowd that shares a commit their own answer', async () => {
    const [line, ada, spent] = [await city.line(), await city.person(), await city.person()];
    const spending = Array.from({ length: 11 }, () => spent.post('/asks', city.spot()));
    expect((await Promise.all(spending)).filter(({ status }) => status === 429)).toHaveLength(1);
    const others = await Promise.all([1, 2, 3].map(() => city.person()));
    const retried = { id: randomUUID(), lineId: line.id };
    const answers = await Promise.all([
      ...[spent, ada, ...others].map((by) => by.post('/asks', { lineId: line.id })),
      ...[1, 2].map(() => ada.post('/asks', retried)),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201, 201, 201, 201, 429]);
    expect(await asksAround(line)).toMatchObject([{ askerCount: 4 }]);
  });

  it('does not ask again when a retry comes after the answer', async () => {
    const [line, ada] = [await city.line(), await city.person()];
    const body = { id: randomUUID(), lineId: line.id };
    const { id, createdAt } = await ask(body, ada);
    await ok(city.report(line, { waitMin: 30 }));
    expect(await ask(body, ada)).toMatchObject({ id, closesAt: createdAt });
    expect(await asksAround(line)).toEqual([]);
  });

  it('goes on without a deleted account, and closes with the last', async () => {
    const [spot, ada, bo] = [city.spot(), await city.person(), await city.person()];
    for (const by of [ada, bo]) await ask(spot, by);
    await ok(ada.delete('/me'));
    expect(await asksAround(spot)).toMatchObject([{ askerCount: 1 }]);
    await ok(bo.delete('/me'));
    expect(await asksAround(spot)).toEqual([]);
  });

  it("leaves nothing of where a deleted account's own ask was made", async () => {
    const ada = await city.person();
    const { id } = await ask(city.spot(), ada);
    await ok(ada.delete('/me'));
    const stored = city.context.db.selectFrom('asks').selectAll().where('id', '=', id);
    expect(await stored.execute()).toEqual([]);
  });

  it('goes when a moderator undoes its asker, unless others wait on it', async () => {
    const [alone, shared, prankster] = [city.spot(), city.spot(), await city.person()];
    const asked = await ask(alone, prankster);
    for (const by of [prankster, await city.person()]) await ask(shared, by);
    await moderate('undo', target('ask', asked));
    expect(await asksAround(alone)).toEqual([]);
    expect(await asksAround(shared)).toMatchObject([{ askerCount: 1 }]);
  });

  it('is hidden by five flags, can be restored, and is erased with its case after a day', async () => {
    const [spot, moderator] = [city.spot(), await city.moderator()];
    const asked = await ask({ ...spot, peopleCount: 30 });
    for (let count = 0; count < LIMITS.flagsToHideLine; count += 1) {
      expect(await asksAround(spot)).toEqual([asked]);
      await ok((await city.person()).post('/flags', { ...target('ask', asked), reason: 'spam' }));
    }
    expect(await asksAround(spot)).toEqual([]);
    expect((await ok(moderator.get('/moderation'))).items).toMatchObject([
      { ...target('ask', asked), hidden: true, excerpt: expect.stringContaining('30 people') },
    ]);
    await moderate('restore', target('ask', asked));
    expect(await asksAround(spot)).toEqual([asked]);

    await moderate('hide', target('ask', asked));
    await city.pass(DAY + MINUTE);
    for (const table of ['asks', 'askers', 'flags', 'moderationCases'] as const)
      expect(await city.context.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  });
});

describe('over the socket', () => {
  it('every app hears of an ask and of its answer, without saying where it is', async () => {
    const [listener, spot] = [await city.guest.listen(), city.spot()];
    const asked = await ask(spot);
    await vi.waitFor(() => expect(heardBy(listener)).toContainEqual(asked));
    await addLine(spot);
    await vi.waitFor(() =>
      expect(listener.received('asks').at(-1)).toEqual({ asks: [], closedIds: [asked.id] }),
    );
  });

  it("a connection is told of the newest, the user's own, and those where it looks", async () => {
    const [line, spot, ada] = [await city.line(), city.spot(), await city.person()];
    const [onLine, onMap] = [await ask({ lineId: line.id }), await ask(spot)];
    const own = await ask(city.spot(), ada);
    const newest: Ask[] = [];
    while (newest.length < LIMITS.asksInGreeting) newest.unshift(await ask(city.spot()));

    const listener = await (await ada.listen()).caughtUp();
    expect(listener.received('hello')).toMatchObject([{ ownAskIds: [own.id] }]);
    await listener.send('watch', { bbox: boxAround(spot) });
    await listener.send('join line', { lineId: line.id });
    expect(heardBy(listener)).toEqual([own, ...newest, onMap, onLine]);
  });
});

it('tells someone once who both saved a place and asked there', async () => {
  const [place, asker, saver] = [await addPlace(), await city.person(), await city.person()];
  for (const person of [asker, saver])
    await ok(person.put('/saved', { ...target('place', place), saved: true }));
  await ask({ placeId: place.id }, asker);
  await addLine({ lat: place.lat, lon: place.lon }, { place: undefined, placeId: place.id });
  expect(await city.inbox(asker)).toMatchObject([{ kind: 'ask_answered' }]);
  expect(await city.inbox(saver)).toMatchObject([{ kind: 'line_started' }]);
});
