import type { BrowserContext } from '@playwright/test';
import { MINUTE, SECOND } from '../core/time/durations';
import { expectAccessible } from './support/accessibility';
import type { AppPage } from './support/AppPage';
import { named, say, storedTexts } from './support/chat';
import { expect, test } from './support/fixtures';

const FAILED = 'Failed, tap to retry';

const chatOf = ({ id }: { id: string }) => `line/${id}/chat`;
const message = (app: AppPage, text: string) => app.byId('message').filter({ hasText: text });

async function send(app: AppPage, text: string) {
  await app.field('Message').fill(text);
  await app.press('Send');
}

test('check 6: a message, its edit and its author leaving reach another browser', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const ana = await named(city, 'Ana');
  const a = await openApp({ as: ana, path: chatOf(line) });
  const b = await openApp({ path: chatOf(line) });
  await expect(b.text('No messages yet')).toBeVisible();
  await send(a, 'Anyone here?');
  await expect(message(b, 'Anyone here?')).toContainText('Ana');

  await a.field('Message').fill('Moving fast now');
  await a.field('Message').press('Enter');
  await expect(message(b, 'Moving fast now')).toBeVisible({ timeout: 2 * SECOND });
  const top = async (text: string) => (await message(b, text).boundingBox())!.y;
  expect(await top('Moving fast now')).toBeGreaterThan(await top('Anyone here?'));

  await message(a, 'Moving fast now').getByText('Moving fast now').click({ delay: 700 });
  await a.press('Edit');
  await a.field('Your message').fill('Moving <b>slowly</b>');
  await a.press('Save changes');
  await expect(message(b, 'Moving <b>slowly</b>')).toContainText('edited');

  await send(b, 'Thanks');
  await b.signIn();
  await expect(message(a, 'Thanks')).toHaveCount(1);
  await expect(b.field('Message')).toHaveValue('');
  await expectAccessible(b.page);

  await city.call('DELETE /me?messages=keep', ana);
  await expect(message(b, 'Former user')).toHaveCount(2);
  await expect(message(b, 'Ana')).toHaveCount(0);
  expect(await storedTexts(city, line)).toEqual(['Anyone here?', 'Moving <b>slowly</b>', 'Thanks']);
});

test('a retry leaves one copy, when sent offline and when the acknowledgement is lost', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const link = { losesAnswers: false, deliveries: [] as string[] };
  async function prepare(context: BrowserContext) {
    await context.clock.install();
    await context.routeWebSocket(/socket\.io/, (client) => {
      const server = client.connectToServer();
      client.onMessage((frame) => {
        if (String(frame).includes('Answer lost')) link.deliveries.push(String(frame));
        server.send(frame);
      });
      server.onMessage((frame) => link.losesAnswers || client.send(frame));
    });
    await context.route('**/messages', (route) =>
      link.losesAnswers ? route.abort() : route.continue(),
    );
  }
  const as = await city.person();
  const a = await openApp({ as, path: chatOf(line), prepare, serviceWorkers: 'block' });
  const b = await openApp({ path: chatOf(line) });
  await expect(a.text('No messages yet')).toBeVisible();

  async function failAndRetry(text: string) {
    await expect(message(a, text)).toContainText('Sending…');
    await a.page.clock.fastForward(MINUTE + SECOND);
    await a.text(FAILED).click();
    await expect(message(a, text)).toContainText('Sending…');
  }
  async function expectOneCopy(text: string) {
    for (const app of [a, b]) await expect(message(app, text)).toHaveText([/\d [ap]m/]);
  }

  await a.page.context().setOffline(true);
  await send(a, 'Sent offline');
  await failAndRetry('Sent offline');
  await a.goOnline();
  await expectOneCopy('Sent offline');

  link.losesAnswers = true;
  await send(a, 'Answer lost');
  await expect(message(b, 'Answer lost')).toBeVisible();
  await a.page.context().setOffline(true);
  await failAndRetry('Answer lost');
  const delivered = link.deliveries.length;
  // The history stays out of reach, so only sending it again can settle the message.
  await a.page.route('**/messages', (route) => route.abort());
  link.losesAnswers = false;
  await a.goOnline();
  await expectOneCopy('Answer lost');
  expect(link.deliveries.length).toBeGreaterThan(delivered);
  expect(await storedTexts(city, line)).toEqual(['Sent offline', 'Answer lost']);
});

test('pages back through history, and catches up on all of it after a disconnect', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const ben = await city.person();
  const first = await say(city, ben, line, 'First');
  const second = await say(city, ben, line, 'Second');
  for (let round = 0; round < 6; round++) {
    await city.server.advance(MINUTE);
    await say(city, ben, line, ...Array.from({ length: 9 }, (_, n) => `Update ${round}.${n}`));
  }
  const app = await openApp({ path: chatOf(line), serviceWorkers: 'block' });
  await expect(message(app, 'Update 5.8')).toBeInViewport();
  const scrollTo = (text: string, wheel: number) =>
    expect(async () => {
      await app.page.mouse.move(200, 400);
      await app.page.mouse.wheel(0, wheel);
      await expect(message(app, text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
  await scrollTo('First', -2000);

  await app.page.context().setOffline(true);
  await expect(app.text(/^Offline/)).toBeVisible();
  await city.call(`PATCH /messages/${first.id}`, ben, { text: 'First, corrected' });
  await city.call(`DELETE /messages/${second.id}`, ben);
  await say(city, ben, line, 'While you were away');
  await app.goOnline();
  await scrollTo('First, corrected', -2000);
  await expect(message(app, 'Second')).toHaveCount(0);
  await scrollTo('While you were away', 2000);

  // News that overtakes a catch-up must survive its older answer.
  await app.page.context().setOffline(true);
  await expect(app.text(/^Offline/)).toBeVisible();
  await city.server.advance(MINUTE);
  await say(city, ben, line, 'Missed');
  await app.page.route(
    '**/messages',
    async (route) => {
      const response = await route.fetch();
      await say(city, ben, line, 'Overtook');
      await expect(message(app, 'Overtook')).toBeVisible();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await app.goOnline();
  await expect(message(app, 'Missed')).toBeVisible();
  await expect(message(app, 'Overtook')).toBeVisible();
});
