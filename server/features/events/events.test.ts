import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { eventDetailSchema } from '../../../core/contract/events';
import { DAY, HOUR, toIso } from '../../../core/time/durations';
import { plan, savedItems, target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { boxAround, northOf, useCity } from '../../testing/testCity';

const city = useCity();
const inHours = (hours: number) => toIso(city.clock.now() + hours * HOUR);
const titlesOn = async (query: string) =>
  (await ok(city.guest.get(`/events?${query}`))).events.map(({ title }) => title);

it('lists an event on each New York day that it overlaps', async () => {
  await city.event({
    title: 'Evening',
    startAt: '2027-02-15T21:00:00-05:00',
    endAt: '2027-02-15T23:00:00-05:00',
  });
  await city.event({
    title: 'To midnight',
    type: 'event',
    startAt: '2027-02-16T13:00:00+09:00',
    endAt: '2027-02-16T05:00:00Z',
  });
  await city.event({
    title: 'Overnight',
    startAt: '2027-02-14T22:00:00-05:00',
    endAt: '2027-02-15T02:00:00-05:00',
  });
  expect(await titlesOn('day=2027-02-14')).toEqual(['Overnight']);
  expect(await titlesOn('day=2027-02-15')).toEqual(['Overnight', 'Evening', 'To midnight']);
  expect(await titlesOn('day=2027-02-16')).toEqual([]);
  expect(await titlesOn('day=2027-02-15&type=event')).toEqual(['To midnight']);
  expect((await city.guest.get('/events?day=2027-02-30')).body.code).toBe('VALIDATION');
});

it.each([
  [2, 1, 'endAt'],
  [2, 2, 'endAt'],
  [-3, -1, 'endAt'],
  [180 * 24 + 1, 180 * 24 + 2, 'startAt'],
  [180 * 24, 180 * 24 + 2, undefined],
  [-3, 1, undefined],
  [1, 1 + 90 * 24, undefined],
  [1, 2 + 90 * 24, 'endAt'],
])('from %i to %i hours ahead has an error on %s', async (start, end, field) => {
  const { status, body } = await (
    await city.person()
  ).post('/events', city.newEvent({ startAt: inHours(start), endAt: inHours(end) }));
  expect([status, Object.keys(body.fields ?? {})[0]]).toEqual([field ? 400 : 201, field]);
});

it('must be in the city, and is limited to five a day, retries aside', async () => {
  const person = await city.person();
  expect(
    (
      await person.post(
        '/events',
        city.newEvent({ place: { name: 'Hoboken', lat: 40.744, lon: -74.032 } }),
      )
    ).body.code,
  ).toBe('OUTSIDE_CITY');
  const bodies = Array.from({ length: 6 }, () => city.newEvent({ id: randomUUID() }));
  const statuses = [];
  for (const body of [...bodies, bodies[0]])
    statuses.push((await person.post('/events', body)).status);
  expect(statuses).toEqual([201, 201, 201, 201, 201, 429, 200]);
});

it('follows the clock, is on the map while a live forecast, and tells its savers once', async () => {
  const event = await city.event({ type: 'forecast', expectedLine: false });
  expect(eventDetailSchema.parse(event)).toMatchObject({ expectedLine: true, isOwner: true });
  const saver = await city.person();
  await ok(saver.put('/saved', { ...target('event', event), saved: true }));

  const after = async (duration: number) => {
    await city.pass(duration);
    const { events } = await ok(city.guest.get(`/events/live?bbox=${boxAround(event.place)}`));
    return [
      (await savedItems(saver))[0].event.status,
      events.length,
      (await city.inbox(saver)).map(({ kind, current }) => `${kind} ${current}`),
    ];
  };
  expect(await after(HOUR - 1)).toEqual(['upcoming', 0, []]);
  expect(await after(1)).toEqual(['live', 1, ['event_live true']]);
  expect(await after(2 * HOUR)).toEqual(['live', 1, ['event_live true']]);
  expect(await after(1)).toEqual(['past', 0, ['event_live false']]);
});

it('notifies those who asked, within 2 km of their home area', async () => {
  await city.pass(DAY);
  const at = city.spot();
  const [near, far, uninterested] = [await city.person(), await city.person(), await city.person()];
  await ok(near.patch('/me', { notifyNearby: true, homeArea: northOf(at, 1990) }));
  await ok(far.patch('/me', { notifyNearby: true, homeArea: northOf(at, 2010) }));
  await ok(uninterested.patch('/me', { homeArea: at }));
  await city.event({
    place: { name: 'The lot', ...at },
    startAt: '2027-03-01T21:00:00-05:00',
    endAt: '2027-03-01T23:00:00-05:00',
  });
  expect(await city.inbox(near)).toMatchObject([
    { kind: 'event_nearby', text: 'New near you: Mon, Mar 1, 9:00 pm at The lot' },
  ]);
  expect([await city.inbox(far), await city.inbox(uninterested)]).toEqual([[], []]);
});

it('is edited and deleted by its owner, live on every screen', async () => {
  const owner = await city.person();
  const event = await city.event({ description: 'Food' }, owner);
  const listener = await city.guest.listen();
  const path = `/events/${event.id}`;
  expect((await owner.patch(path, { endAt: inHours(0.5) })).body.fields).toEqual({
    endAt: 'The end must be after the start',
  });
  expect(await ok(owner.patch(path, { title: 'Day market' }))).toEqual({
    ...event,
    title: 'Day market',
    version: 2,
  });
  await ok(owner.delete(path));

  await listener.caughtUp();
  expect([listener.received('event'), listener.received('removed')]).toMatchObject([
    [{ title: 'Day market' }],
    [target('event', event)],
  ]);
  expect((await owner.get(path)).status).toBe(404);
});

it('refuses an edit made from an old version, and takes one that names none', async () => {
  const owner = await city.person();
  const path = `/events/${(await city.event({}, owner)).id}`;
  await ok(owner.patch(path, { title: 'Day market', version: 1 }));
  expect((await owner.patch(path, { title: 'Old market', version: 1 })).body.code).toBe('CONFLICT');
  expect(await ok(owner.patch(path, { description: 'Food' }))).toMatchObject({
    title: 'Day market',
    version: 3,
  });
});

it('lets an event stored with a length over the limit be edited, but not grow', async () => {
  const owner = await city.person();
  const { id } = await city.event({}, owner);
  const endAt = city.clock.now() + 3650 * DAY;
  await city.context.db.updateTable('events').set({ endAt }).where('id', '=', id).execute();

  const edit = (fields: object) => owner.patch(`/events/${id}`, fields);
  await ok(edit({ title: 'Long market' }));
  await ok(edit({ endAt: toIso(endAt - DAY) }));
  expect((await edit({ endAt: toIso(endAt) })).body.fields).toEqual({
    endAt: 'An event can last at most 90 days',
  });
});

it("leaves its name on saves and stops, but none of a hidden one's words", async () => {
  const [owner, saver, moderator] = [
    await city.person(),
    await city.person(),
    await city.moderator(),
  ];
  const rude = {
    title: 'Rude title',
    place: { name: 'Rude pin', address: 'Rude St', ...city.spot() },
  };
  const events = [await city.event({}, owner), await city.event(rude, owner)];
  const targets = events.map((event) => target('event', event));
  for (const one of targets) await ok(saver.put('/saved', { ...one, saved: true }));
  const itinerary = await ok(plan(saver, targets));
  const names = async () =>
    [...(await savedItems(saver)), ...(await ok(saver.get(`/itineraries/${itinerary.id}`))).stops]
      .flatMap(({ formerName }) => formerName ?? [])
      .sort();
  const whereabouts = expect.stringMatching(/^An event near (?!Rude)/);

  await ok(moderator.post('/moderation', { action: 'hide', ...targets[1] }));
  expect(await names()).toEqual([whereabouts, whereabouts]);
  for (const { id } of events) await ok(owner.delete(`/events/${id}`));
  expect(await names()).toEqual([whereabouts, whereabouts, 'Night market', 'Night market']);
  expect((await city.inbox(saver)).map(({ title }) => title)).toEqual([
    'Night market',
    whereabouts,
  ]);
});

it('tells its savers of its deletion, unless they muted it or it was over', async () => {
  const [owner, saver, muter] = [await city.person(), await city.person(), await city.person()];
  const times = { startAt: '2027-03-01T21:00:00-05:00', endAt: '2027-03-01T23:00:00-05:00' };
  const events = [await city.event(times, owner), await city.event({}, owner)];
  for (const event of events) {
    for (const person of [owner, saver, muter]) {
      const save = { ...target('event', event), saved: true, muted: person === muter };
      await ok(person.put('/saved', save));
    }
  }
  await city.pass(4 * HOUR);
  for (const { id } of events) await ok(owner.delete(`/events/${id}`));

  expect(await city.inbox(saver)).toMatchObject([
    {
      kind: 'event_deleted',
      text: 'Taken off the calendar. It was set for Mon, Mar 1, 9:00 pm',
      current: true,
    },
  ]);
  expect([await city.inbox(owner), await city.inbox(muter)]).toEqual([[], []]);
});

it("takes a hidden one's words out of the alerts about it", async () => {
  const [event, saver] = [await city.event(), await city.person()];
  await ok(saver.put('/saved', { ...target('event', event), saved: true }));
  await city.pass(HOUR);
  const hide = { action: 'hide', ...target('event', event) };
  await ok((await city.moderator()).post('/moderation', hide));
  expect(await city.inbox(saver)).toMatchObject([
    { kind: 'event_live', title: 'No longer available', text: 'This event was removed' },
  ]);
});
