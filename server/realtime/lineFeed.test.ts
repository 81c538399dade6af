import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../core/time/durations';
import { ok } from '../testing/client';
import { boxAround, northOf, useCity } from '../testing/testCity';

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
