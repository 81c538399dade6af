import { tmpdir } from 'node:os';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DOUBTS } from '../../core/rules/headline';
import { pinBand } from '../../core/rules/waitBand';
import type { RunningServer } from '../server';
import { Client, ok } from '../testing/client';
import { DEMO_MODERATOR } from './seedCommunity';
import { startDemo } from './startDemo';

let demo: RunningServer;
const guest = new Client(() => demo.url);
const CITY = 'bbox=-75,40,-73,41';

beforeAll(async () => {
  demo = await startDemo('0', `${tmpdir()}/no-web-app`);
});
afterAll(() => demo.close());

it('shows every kind of pin, on loopback, and says that it is a demo', async () => {
  const { lines } = await ok(guest.get(`/lines?${CITY}`));
  expect(new Set(lines.map(pinBand))).toEqual(
    new Set(['short', 'medium', 'long', 'stale', 'maybe_ended']),
  );
  expect(lines).toContainEqual(expect.objectContaining({ status: 'active', rough: true }));
  expect(lines).toContainEqual(expect.objectContaining({ estimateMin: null }));
  expect((await ok(guest.get(`/events/live?${CITY}`))).events).toHaveLength(1);
  expect([new URL(demo.url).hostname, (await ok(guest.get('/config'))).demo]).toEqual([
    '127.0.0.1',
    true,
  ]);
});

it('shows every doubt, and a line that has sold out as it usually does', async () => {
  const doubts = async () =>
    new Set((await ok(guest.get(`/lines?${CITY}`))).lines.map(({ doubt }) => doubt));
  const find = async (title: string) =>
    (await ok(guest.get(`/lines/search?q=${title}`))).lines.find((line) => line.title === title);
  await ok(guest.get(`/lines/${(await find('Soup dumplings')).id}`));
  expect(await doubts()).toEqual(new Set([null, ...DOUBTS]));

  const { id, status, endedReason } = await find('Croissant cereal');
  expect([status, endedReason]).toEqual(['ended', 'sold_out']);
  expect((await ok(guest.get(`/lines/${id}/forecast`))).sellOut.text).toMatch(/^Usually sells out/);
});

it('has reviews that are labelled as samples, and history enough for a forecast', async () => {
  const [{ id }] = (await ok(guest.get('/lines/search?q=broadway+tickets'))).lines;
  const { reviews } = await ok(guest.get(`/lines/${id}/reviews`));
  expect(new Set(reviews.map(({ authorName }) => authorName.split(' ')[0]))).toEqual(
    new Set(['Sample']),
  );
  const { points, usual } = await ok(guest.get(`/lines/${id}/forecast`));
  expect([points.length > 8, usual.length > 50]).toEqual([true, true]);
});

it('shows the sign-in code, and has a moderator with something to do', async () => {
  await ok(guest.post('/auth/code', { email: DEMO_MODERATOR }));
  const { code } = await ok(guest.get(`/demo/code?email=${DEMO_MODERATOR}`));
  const { token } = await ok(guest.post('/auth/verify', { email: DEMO_MODERATOR, code }));
  expect((await ok(new Client(() => demo.url, token).get('/moderation'))).items).toMatchObject([
    { reasons: ['spam'] },
    { targetType: 'place', reasons: ['misplaced'] },
  ]);
});
