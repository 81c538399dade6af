import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { Line } from '../../../core/contract/lines';
import { DAY, MINUTE, toIso } from '../../../core/time/durations';
import { target } from '../../testing/actions';
import { ok, type Client } from '../../testing/client';
import { boxAround, northOf, useCity } from '../../testing/testCity';

const city = useCity();

const finish = (by: Client, { id, lat, lon }: Line, fields: object = {}) =>
  by.post(`/lines/${id}/finishes`, { waitedMin: 47, lat, lon, ...fields });
const lastWait = async (line: Line) => (await city.read(line)).lastThrough?.waitedMin;

it('tells the map and the open line, counts each other person once, and leaves the estimate alone', async () => {
  const line = await city.line();
  expect(line.lastThrough).toBeNull();
  const [ada, bo] = [await city.person(), await city.person()];
  const joined = await Promise.all([ada, bo, bo, city.guest].map((one) => one.listen()));
  for (const listener of joined) await listener.send('join line', { lineId: line.id });
  const map = await city.guest.listen();
  await map.send('watch', { bbox: boxAround(line) });
  await city.pass(5 * MINUTE);
  const [before] = await city.pinsAround(line);

  const lastThrough = { waitedMin: 47, at: toIso(city.clock.now()) };
  expect(await finish(ada, line)).toMatchObject({
    status: 201,
    body: { lastThrough, toldCount: 2 },
  });
  for (const listener of [...joined, map])
    await expect.poll(() => listener.received('line').at(-1)?.lastThrough).toEqual(lastThrough);
  expect(await city.pinsAround(line)).toEqual([
    { ...before, lastThrough, version: before.version + 1 },
  ]);
  await ok(city.report(line, { waitMin: 30 }, ada));
});

it('needs nearness, a possible wait and a line that is not long over', async () => {
  const [line, ada] = [await city.line(), await city.person()];
  expect((await finish(ada, line, northOf(line, 301))).body.code).toBe('TOO_FAR');
  for (const waitedMin of [-1, 1.5, 601, null])
    expect((await finish(ada, line, { waitedMin })).body.fields).toHaveProperty('waitedMin');
  await city.pass(2 * DAY);
  expect((await finish(ada, line)).body.code).toBe('LINE_CLOSED');
});

it('answers a repeat as it did the first time, and takes one finish from a person in ten minutes', async () => {
  const [line, id] = [await city.line(), randomUUID()];
  const [ada, alias] = [
    await city.signUp('ada@example.com'),
    await city.signUp('ada+2@example.com'),
  ];
  const twice = await Promise.all([finish(ada, line, { id }), finish(ada, line, { id })]);
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await finish(ada, line, { id, waitedMin: 5 })).body.code).toBe('CONFLICT');

  await ok(ada.delete('/me'));
  await city.pass(10 * MINUTE - 1);
  expect((await finish(alias, line)).body.code).toBe('RATE_LIMITED');
  await city.pass(1);
  await ok(finish(alias, line));
});

it('shows the finish before a withdrawn one, and lets one replacement through', async () => {
  const [line, ada] = [await city.line(), await city.person()];
  await ok(finish(await city.person(), line, { waitedMin: 20 }));
  for (const waitedMin of [47, 48]) {
    const { finishId } = await ok(finish(ada, line, { waitedMin }));
    expect(await lastWait(line)).toBe(waitedMin);
    await ok(ada.delete(`/finishes/${finishId}`));
    expect(await lastWait(line)).toBe(20);
  }
  expect((await finish(ada, line)).body.code).toBe('RATE_LIMITED');
});

it("keeps a line's owner from moving or deleting it, unless it is withdrawn", async () => {
  const [owner, ada] = [await city.person(), await city.person()];
  const line = await city.line({}, owner);
  const { finishId } = await ok(finish(ada, line));
  expect((await city.read(line, owner)).viewer).toMatchObject({ canMove: false, canDelete: false });
  expect((await owner.delete(`/lines/${line.id}`)).status).toBe(403);
  await ok(ada.delete(`/finishes/${finishId}`));
  await ok(owner.delete(`/lines/${line.id}`));
});

it('is not outranked by one that was stamped while the clock ran ahead', async () => {
  const [line, ada, bo] = [await city.line(), await city.person(), await city.person()];
  city.clock.advance(DAY);
  await ok(finish(ada, line));
  city.clock.advance(-DAY);
  await ok(finish(bo, line, { waitedMin: 12 }));
  expect(await lastWait(line)).toBe(12);
});

it('follows a merge, and goes when a moderator undoes its author', async () => {
  const [twin, line, moderator] = [await city.line(), await city.line(), await city.moderator()];
  const ada = await city.reporter(twin);
  const { reports } = await ok(finish(ada, twin));
  await ok(
    moderator.post('/moderation', { action: 'merge', ...target('line', twin), intoId: line.id }),
  );
  expect(await lastWait(line)).toBe(47);
  expect((await finish(ada, line)).body.code).toBe('RATE_LIMITED');

  await ok(moderator.post('/moderation', { action: 'undo', ...target('report', reports[0]) }));
  expect(await lastWait(line)).toBeUndefined();
});

it('gives a pace once three standing reports have counted heads', async () => {
  const line = await city.line({ waitMin: 30, peopleCount: 60 });
  const pace = async () => (await ok(city.guest.get(`/lines/${line.id}/pace`))).minutesPerPerson;
  await ok(city.report(line, { waitMin: 20, peopleCount: 50 }));
  await ok(city.report(line, { waitMin: 20, peopleCount: 0 }));
  expect(await pace()).toBeNull();

  const ada = await city.person();
  const { reports } = await ok(city.report(line, { waitMin: 30, peopleCount: 40 }, ada));
  expect(await pace()).toBe(0.5);
  await ok(ada.delete(`/reports/${reports[0].id}`));
  expect(await pace()).toBeNull();
});
