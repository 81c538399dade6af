import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { inNewYork } from '../../../core/time/newYork';
import { target } from '../../testing/actions';
import { ok } from '../../testing/client';
import { useCity } from '../../testing/testCity';

const PAGE = 'web/index.html';
const city = useCity();

beforeAll(() => cpSync(PAGE, join(city.database.settings.DATA_DIR, PAGE)));

const page = async (path: string) => (await fetch(`${city.server.url}/app/${path}`)).text();

async function preview(path: string) {
  const tags = (await page(path)).matchAll(/property="og:(title|description)" content="([^"]*)"/g);
  return Object.fromEntries([...tags].map(([, name, content]) => [name, content]));
}

it('names the line and dates its wait, for as long as that is recent', async () => {
  const { id } = await city.line();
  const reported = inNewYork(city.clock.now()).format('MMM D [at] h:mm a [ET]');
  await city.pass(20 * MINUTE);
  expect(await preview(`line/${id}?from=a.friend`)).toEqual({
    title: 'Croissant drop at Corner Bakery',
    description: `About 30 min, as of ${reported}.`,
  });
  expect((await page(`line/${id}/chat`)).match(/<title>.*|name="description".*/g)).toEqual([
    '<title>Croissant drop at Corner Bakery · NYC Line Tracker</title>',
    expect.stringContaining('About 30 min'),
  ]);

  await city.pass(2 * HOUR);
  expect((await preview(`line/${id}`)).description).toBe(
    `No recent reports. Last report ${reported}.`,
  );
});

it('carries a doubt, and an ending', async () => {
  const line = await city.line({ waitMin: 10 });
  const says = async () => (await preview(`line/${line.id}`)).description;
  await city.report(line, { waitMin: 350 });
  expect(await says()).toMatch(/^About 10 min, .* Reports disagree/);
  await city.report(line, { ended: true, endedReason: 'sold_out' });
  expect(await says()).toMatch(/^One person says this has sold out/);
  await city.report(line, { ended: true, endedReason: 'sold_out' });
  expect(await says()).toMatch(/^Sold out\. Last report/);
});

it("keeps users' words as text", async () => {
  const { id } = await city.line({ title: `"></title><b>$& $' R&B` });
  const html = await page(`line/${id}`);
  expect(html).not.toContain('<b>');
  expect((await preview(`line/${id}`)).title).toBe(
    '&quot;&gt;&lt;&#x2F;title&gt;&lt;b&gt;$&amp; $&#x27; R&amp;B at Corner Bakery',
  );
});

it('follows a merge, and previews an event', async () => {
  const [from, into] = [await city.line(), await city.line({ title: 'Corner bakery' })];
  const moderator = await city.moderator();
  await ok(
    moderator.post('/moderation', { action: 'merge', ...target('line', from), intoId: into.id }),
  );
  expect((await preview(`line/${from.id}`)).title).toBe('Corner Bakery');

  const event = await ok(moderator.post('/events', city.newEvent()));
  expect((await preview(`event/${event.id}`)).title).toBe('Night market at The lot');
});

it('gives the same plain page for what is hidden as for what never was', async () => {
  const moderator = await city.moderator();
  const line = await city.line();
  const event = await ok(moderator.post('/events', city.newEvent()));
  for (const hidden of [target('line', line), target('event', event)])
    await ok(moderator.post('/moderation', { action: 'hide', ...hidden }));

  for (const path of [`line/${line.id}`, `event/${event.id}`, `line/${randomUUID()}`, 'line/12'])
    expect(await page(path)).toBe(readFileSync(PAGE, 'utf8'));
});
