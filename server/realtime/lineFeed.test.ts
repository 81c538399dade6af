import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lineUpdateSchema } from '../../core/contract/lines';
import { HOUR, MINUTE } from '../../core/time/durations';
import { review, target } from '../testing/actions';
import { ok } from '../testing/client';
import { boxAround, northOf, useCity } from '../testing/testCity';
import { CROWD } from './gatherer';

const city = useCity();

async function watch(point: { lat: number; lon: number }) {
  const listener = await city.guest.listen();
  expect(await listener.send('watch', { bbox: boxAround(point) })).toEqual({ ok: true });
  return listener;
}

it('sends a new line and each report to the maps that show its spot, and to no others', async () => {
  const at = city.spot();
  const [near, far] = [await watch(at), await watch(city.spot())];
  const line = await ok((await city.person()).post('/lines', city.newLine({ waitMin: 10 }, at)));
  await city.report(line, { waitMin: 50 });
  await expect
    .poll(() => near.received('line').map(({ estimateMin }) => estimateMin))
    .toEqual([10, 30]);
  expect(near.received('line')[1]).toEqual((await city.pinsAround(at))[0]);
  expect((await far.caughtUp()).received('line')).toEqual([]);
});

it('sends what the clock changes, once, to a socket that both watches and joined', async () => {
  const line = await city.line();
  const listener = await watch(line);
  await listener.send('join line', { lineId: line.id });
  for (const step of [61 * MINUTE, HOUR, MINUTE, 6 * HOUR]) {
    await city.pass(step);
    await listener.caughtUp();
  }
  await expect
    .poll(() => listener.received('line').map(({ status, rough }) => [status, rough]))
    .toEqual([
      ['active', true],
      ['stale', true],
      ['ended', false],
    ]);
});

it('stops at a new box or on leaving', async () => {
  const line = await city.line();
  const [listener, witness] = [await watch(line), await watch(line)];
  await listener.send('join line', { lineId: line.id });
  await listener.send('leave line', { lineId: line.id });
  await listener.send('watch', { bbox: boxAround(city.spot()) });
  await city.report(line, { waitMin: 5 });
  await expect.poll(() => witness.received('line')).toHaveLength(1);
  expect((await listener.caughtUp()).received('line')).toEqual([]);
});

it('tells the old spot of a move, and of a deletion without the content', async () => {
  const owner = await city.person();
  const line = await city.line({}, owner);
  const to = northOf(line, 250);
  const [oldSpot, newSpot] = [await watch(line), await watch(to)];
  await ok(owner.patch(`/lines/${line.id}`, { place: { name: 'Up the block', ...to } }));
  await expect.poll(() => oldSpot.received('line')).toMatchObject([to]);
  await ok(owner.delete(`/lines/${line.id}`));
  await expect
    .poll(() => newSpot.received('removed'))
    .toEqual([{ targetType: 'line', targetId: line.id }]);
});

it('answers bad input with a refusal', async () => {
  const listener = await city.guest.listen();
  expect(await listener.send('watch', { bbox: [1, 2] })).toMatchObject({ code: 'VALIDATION' });
  expect(await listener.send('watch', null)).toMatchObject({ code: 'VALIDATION' });
  expect(await listener.send('join line', { lineId: randomUUID() })).toMatchObject({
    code: 'NOT_FOUND',
  });
});

describe('a socket that joined a line', () => {
  async function join(line: { id: string }, as = city.guest) {
    const listener = await as.listen();
    await listener.send('join line', { lineId: line.id });
    return listener;
  }

  it('is sent all that Line detail shows, with only the reports that changed', async () => {
    const [line, person, id] = [await city.line(), await city.person(), randomUUID()];
    const listener = await join(line);
    const latest = async (count: number) => {
      await expect.poll(() => listener.received('line')).toHaveLength(count);
      return listener.received('line').at(-1);
    };

    await ok(city.report(line, { id, waitMin: 50 }, person));
    expect(await latest(1)).toMatchObject({ since: line.version, reports: [{ id, mine: false }] });
    await ok(review(person, line));
    const { viewer, nextReportAt, ...detail } = await city.read(line);
    const update = await latest(2);
    expect(lineUpdateSchema.parse(update)).toEqual(update);
    expect(update).toEqual({
      ...detail,
      reports: [],
      removedReportIds: [],
      since: line.version + 1,
    });
    await ok(person.patch('/me', { displayName: 'Renamed Bagel' }));
    expect((await latest(3)).reports).toMatchObject([{ id, authorName: 'Renamed Bagel' }]);
    await ok(person.delete(`/reports/${id}`));
    expect(await latest(4)).toMatchObject({ estimateMin: 30, reports: [], removedReportIds: [id] });
  });

  it('is sent its own report as its own, and no words from someone it blocked', async () => {
    const [author, blocker] = [await city.person(), await city.person()];
    const [earlier] = (await city.line({}, author)).reports;
    await ok(blocker.post('/blocks', target('report', earlier)));
    const line = await city.line();
    const [own, blocking, guest] = [
      await join(line, author),
      await join(line, blocker),
      await join(line),
    ];
    await ok(city.report(line, { waitMin: 5, note: 'Quick' }, author));
    const posted = await ok(review(author, line));
    await ok(author.patch(`/reviews/${posted.id}`, { text: 'Edited' }));

    await expect
      .poll(() => guest.received('review'))
      .toMatchObject([{ text: null }, { text: 'Edited' }]);
    expect((await own.caughtUp()).received('review')[0].mine).toBe(true);
    expect((await blocking.caughtUp()).received('review')).toEqual([]);
    const [toOwn, toBlocking, toGuest] = [own, blocking, guest].map(
      (each) => each.received('line')[0],
    );
    expect(toOwn).toMatchObject({ nextReportAt: expect.any(String), reports: [{ mine: true }] });
    expect(toBlocking.reports).toMatchObject([{ waitMin: 5, note: null }]);
    expect(toGuest.reports).toMatchObject([{ note: 'Quick', mine: false }]);
  });

  it('catches up in the answer to joining, after a restart too', async () => {
    const [line, person, id] = [await city.line(), await city.person(), randomUUID()];
    const held = await ok(city.report(line, { id, waitMin: 300 }, person));
    await ok(person.patch(`/reports/${id}`, { waitMin: 40 }));
    await ok(city.report(line, { waitMin: 50 }));
    await city.restart();
    const listener = await city.guest.listen();
    const rejoin = async (since: number) =>
      (await listener.send('join line', { lineId: line.id, since })).update;
    expect(await rejoin(held.version)).toMatchObject({
      estimateMin: 40,
      since: held.version,
      reports: [{ waitMin: 50 }, { id, waitMin: 40 }],
    });
    expect((await rejoin(0)).reports).toHaveLength(3);
    expect(listener.received('hello')).toMatchObject([{ newestNotificationId: null }]);
  });

  it('in a crowd, is sent the first report at once and the rest with none missed', async () => {
    const line = await city.line();
    const crowd = await Promise.all(Array.from({ length: CROWD }, () => join(line)));
    const people = await Promise.all(Array.from({ length: 12 }, () => city.person()));
    for (const person of people) await ok(city.report(line, { waitMin: 10 }, person));

    const updates = () => crowd.at(-1)!.received('line');
    await expect.poll(() => updates().at(-1)?.reportCount).toBe(13);
    expect(updates()[0].reportCount).toBe(2);
    expect(updates().flatMap(({ reports }) => reports)).toHaveLength(12);
    const versions = [line, ...updates()].map(({ version }) => version);
    expect(updates().map(({ since }) => since)).toEqual(versions.slice(0, -1));
  });

  it('hears when a line that it was refused is restored', async () => {
    const [line, moderator] = [await city.line(), await city.moderator()];
    await ok(moderator.post('/moderation', { action: 'hide', ...target('line', line) }));
    const listener = await city.guest.listen();
    expect((await listener.send('join line', { lineId: line.id })).code).toBe('NOT_FOUND');
    await ok(moderator.post('/moderation', { action: 'restore', ...target('line', line) }));
    await expect.poll(() => listener.received('line')).toMatchObject([{ id: line.id }]);
  });
});
