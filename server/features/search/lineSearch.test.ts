import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR } from '../../../core/time/durations';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const city = useCity();

async function idsFor(q: string, near = ''): Promise<string[]> {
  const { lines } = await ok(city.guest.get(`/lines/search?q=${encodeURIComponent(q)}${near}`));
  return lines.map(({ id }: { id: string }) => id);
}

it('finds live lines by title, place and category, nearest first, also after a restart', async () => {
  const first = await city.line({ title: 'Cronut drop' });
  const second = await city.line({ title: 'Cronut drop' });
  for (const query of ['cron', 'crnout', 'corner bakery', 'cronut corner', 'food']) {
    expect(await idsFor(query, `&lat=${second.lat}&lon=${second.lon}`)).toEqual([
      second.id,
      first.id,
    ]);
  }
  await city.restart();
  expect(await idsFor('cronut', `&lat=${first.lat}&lon=${first.lon}`)).toEqual([
    first.id,
    second.id,
  ]);
});

it('follows edits, endings and the clock', async () => {
  const owner = await city.person();
  const line = await city.line({ title: 'Sneaker raffle' }, owner);
  await ok(owner.patch(`/lines/${line.id}`, { title: 'Hoodie raffle' }));
  expect(await idsFor('sneaker')).toEqual([]);
  expect(await idsFor('raffle')).toEqual([line.id]);

  await ok(owner.post(`/lines/${line.id}/end`));
  expect(await idsFor('raffle')).toEqual([]);
  await ok(city.report(line, { waitMin: 10 }));
  expect(await idsFor('raffle')).toEqual([line.id]);

  city.clock.advance(9 * HOUR);
  expect(await idsFor('raffle')).toEqual([]);
});

it('keeps every live line when it clears out old titles', async () => {
  const kept = await city.line({ title: 'Ferry tickets' });
  const row = { ...city.context.liveMap.line(kept.id)!, id: randomUUID() };
  for (let version = 1; version <= 1100; version++) {
    city.context.liveMap.put({ ...row, version, title: `Ferry number ${version}` });
  }
  expect(await idsFor('ferry')).toEqual([kept.id, row.id]);
});
