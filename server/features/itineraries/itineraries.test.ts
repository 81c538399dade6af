import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { itinerarySchema } from '../../../core/contract/itineraries';
import { LIMITS } from '../../../core/contract/limits';
import { plan, target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

it('keeps stops in the order given, each with its live state', async () => {
  const [person, line, event] = [await city.person(), await city.line(), await city.event()];
  const stops = [
    target('line', line),
    { ...target('event', event), plannedAt: '2027-01-15T11:30:00-05:00' },
  ];
  const created = await plan(person, stops, { version: 0 });
  expect([created.status, itinerarySchema.parse(created.body)]).toEqual([201, created.body]);

  const { id } = created.body;
  expect((await plan(person, stops.toReversed(), { version: 1 }, id)).status).toBe(200);
  await city.report(line, { waitMin: 50 });
  expect(await ok(person.get(`/itineraries/${id}`))).toMatchObject({
    version: 2,
    stops: [
      { order: 0, plannedAt: '2027-01-15T16:30:00.000Z', event: { status: 'upcoming' } },
      { order: 1, checkedIn: false, line: { estimateMin: 40 } },
    ],
  });
  expect((await ok(person.get('/itineraries'))).itineraries).toEqual([
    { id, name: 'Saturday', date: '2027-01-15', stopCount: 2, version: 2 },
  ]);
});

it('refuses an edit made from an old version, with the current copy, but not a retry', async () => {
  const person = await city.person();
  const { id } = await ok(plan(person, []));
  const current = await ok(plan(person, [], { name: 'Sunday', version: 1 }, id));
  expect(await ok(plan(person, [], { name: 'Sunday', version: 1 }, id))).toEqual(current);
  expect(await plan(person, [], { name: 'Monday', version: 1 }, id)).toMatchObject({
    status: 409,
    body: { code: 'CONFLICT', current },
  });

  await ok(person.delete(`/itineraries/${id}`));
  expect((await plan(person, [], { version: 2 }, id)).status).toBe(404);
});

it('keeps a stop that has gone, but takes no unknown, repeated or early one', async () => {
  const [person, owner] = [await city.person(), await city.person()];
  const line = await city.line({}, owner);
  const stop = target('line', line);
  expect((await plan(person, [stop, stop])).body.code).toBe('VALIDATION');
  expect((await plan(person, [target('event', line)])).status).toBe(404);
  expect(
    (await plan(person, [{ ...stop, checkedIn: true }], { date: '2027-01-16' })).body.message,
  ).toBe("You can check in from the itinerary's date on");
  expect(
    (
      await plan(
        person,
        Array.from({ length: 51 }, () => target('line', { id: randomUUID() })),
      )
    ).body.message,
  ).toBe('An itinerary holds at most 50 stops');
  expect((await ok(person.get('/itineraries'))).itineraries).toEqual([]);

  const { id } = await ok(plan(person, [stop]));
  await ok(owner.delete(`/lines/${line.id}`));
  expect((await ok(plan(person, [stop], { name: 'Renamed', version: 1 }, id))).stops).toEqual([
    { ...stop, order: 0, plannedAt: null, checkedIn: false, formerName: 'Croissant drop' },
  ]);
});

it('creates or repeats with no version, and never overwrites', async () => {
  const [person, id] = [await city.person(), randomUUID()];
  const stops = [target('line', await city.line())];
  const created = await plan(person, stops, {}, id);
  expect([created.status, (await plan(person, stops, {}, id)).status]).toEqual([201, 200]);
  expect(await plan(person, [], {}, id)).toMatchObject({
    status: 409,
    body: { code: 'CONFLICT', current: created.body },
  });
});

it('takes a removed stop back as it was, after the date has moved or its event has gone', async () => {
  const [person, host] = [await city.person(), await city.person()];
  const [line, event] = [await city.line(), await city.event({}, host)];
  const stops = [{ ...target('line', line), checkedIn: true }, target('event', event)];
  const { id } = await ok(plan(person, stops));
  await ok(host.delete(`/events/${event.id}`));
  const replace = (kept: object[], version: number) =>
    ok(plan(person, kept, { date: '2027-01-20', version }, id));

  const moved = await replace(stops, 1);
  expect(moved.stops).toMatchObject([{ checkedIn: true }, { formerName: 'Night market' }]);
  await replace(stops.slice(1), 2);
  await replace([], 3);
  expect((await replace(stops, 4)).stops).toEqual(moved.stops);
});

it('lets a person keep 200, and still change those', async () => {
  const person = await city.person();
  const row = {
    userId: person.id,
    name: 'Old',
    date: '2027-01-01',
    version: 1,
    removedStops: '[]',
  };
  await city.context.db
    .insertInto('itineraries')
    .values(Array.from({ length: LIMITS.itineraries - 1 }, () => ({ ...row, id: randomUUID() })))
    .execute();
  const { id } = await ok(plan(person, []));
  expect((await plan(person, [])).body).toEqual({
    code: 'LIMIT_REACHED',
    message: 'You can keep 200 itineraries. Delete one first',
  });
  await ok(plan(person, [], { name: 'Sunday', version: 1 }, id));
});
