import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR } from '../../../core/time/durations';
import { target } from '../../testing/actions';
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

it('follows edits, and puts a line that has ended behind live ones', async () => {
  const owner = await city.person();
  const line = await city.line({ title: 'Sneaker raffle' }, owner);
  await ok(owner.patch(`/lines/${line.id}`, { title: 'Hoodie raffle' }));
  expect(await idsFor('sneaker')).toEqual([]);
  expect(await idsFor('raffle')).toEqual([line.id]);

  const live = await city.line({ title: 'Jersey raffle' });
  const near = `&lat=${line.lat}&lon=${line.lon}`;
  await ok(owner.post(`/lines/${line.id}/end`));
  expect(await idsFor('raffle', near)).toEqual([live.id, line.id]);
  expect(await idsFor('', near)).not.toContain(line.id);
  await ok(city.report(line, { waitMin: 10 }));
  expect(await idsFor('raffle', near)).toEqual([line.id, live.id]);
});

it('finds lines that ended long ago, also after a restart, but none that is hidden or deleted', async () => {
  const owner = await city.person();
  const [kept, hidden, deleted] = await Promise.all(
    [1, 2, 3].map(() => city.line({ title: 'Tamale cart' }, owner)),
  );
  await city.pass(72 * HOUR);
  await city.pass(HOUR);
  await ok(owner.delete(`/lines/${deleted!.id}`));
  const moderator = await city.moderator();
  await ok(moderator.post('/moderation', { action: 'hide', ...target('line', hidden!) }));

  const found = { lines: [{ id: kept!.id, status: 'ended', estimateMin: null }], weak: false };
  expect(await ok(city.guest.get('/lines/search?q=tamale'))).toMatchObject(found);
  await city.restart();
  expect(await ok(city.guest.get('/lines/search?q=tamale'))).toMatchObject(found);
  await ok(moderator.post('/moderation', { action: 'restore', ...target('line', hidden!) }));
  expect(await idsFor('tamale')).toHaveLength(2);
});

it('keeps every live line when it clears out old titles', async () => {
  const kept = await city.line({ title: 'Ferry tickets' });
  const row = { ...city.context.liveMap.line(kept.id)!, id: randomUUID() };
  for (let version = 1; version <= 1100; version++) {
    city.context.liveMap.put({ ...row, version, title: `Ferry number ${version}` });
  }
  expect(await idsFor('ferry')).toEqual([kept.id, row.id]);
});
