import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { eventDetailSchema } from '../../../core/contract/events';
import { DAY, HOUR, toIso } from '../../../core/time/durations';
import { savedItems, target } from '../../testing/actions';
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
  });
  await ok(owner.delete(path));

  await listener.caughtUp();
  expect([listener.received('event'), listener.received('removed')]).toMatchObject([
    [{ title: 'Day market' }],
    [target('event', event)],
  ]);
  expect((await owner.get(path)).status).toBe(404);
});
