import { HOUR, MINUTE } from '../core/time/durations';
import { expectAccessible } from './support/accessibility';
import type { AppPage } from './support/AppPage';
import { newEmail, north } from './support/City';
import { expect, test } from './support/fixtures';
import { createPopUp, liveThroughTwoSaturdays, save, savedLines, savesOf } from './support/saves';

const row = (app: AppPage, { id }: { id: string }) => app.byId(`saved-${id}`);
const board = (app: AppPage) => app.byId('saved-board');
const removeButton = (app: AppPage, title: string) => app.button(`Remove ${title} from Saved`);

test('check 7: a guest who taps Save signs in and finds the line saved, also on the map', async ({
  openApp,
  city,
  spot,
}) => {
  const line = await city.createLine(spot);
  const other = await city.createLine(north(spot, 400), { title: 'Restroom' });
  const expected = await createPopUp(city, north(spot, -400), -MINUTE, { type: 'forecast' });
  const app = await openApp();
  await app.pin(expected).click();
  await expect(app.byId('event-card')).toContainText('Sneaker release');
  await app.openTab('Saved');
  await expect(app.text('Save lines to see them here')).toBeVisible();

  await app.openTab('Map');
  await app.pin(line).click();
  await app.press('Save Croissant drop');
  await app.signIn(newEmail());
  await expect(removeButton(app, 'Croissant drop')).toBeVisible();

  await expect(app.pin(other)).toBeVisible();
  await app.choose('Saved');
  await expect(app.byId(/^pin-/)).toHaveCount(1);
  await expect(app.pin(line)).toBeVisible();

  await app.openTab('Saved');
  await app.page.reload();
  await expect(app.byId(/^saved-[\da-f-]{36}$/)).toHaveText([/Croissant drop/]);
});

test('rows change in place, and follow a merge, a deletion and a second device', async ({
  openApp,
  city,
  spot,
}) => {
  const me = await city.person();
  const [bagels, pizza] = await savedLines(city, me, spot, { Bagels: 10, Pizza: 20 });
  await save(city, me, await createPopUp(city, spot, 5 * HOUR));
  const app = await openApp({ as: me });
  await app.openTab('Saved');
  await expect(board(app)).toContainText(/Live now.*Bagels.*Pizza.*Coming up.*Sneaker release/);
  await expect(app.text('2 live now · shortest 10 min')).toBeVisible();
  await expectAccessible(app.page);

  const before = await row(app, pizza).boundingBox();
  for (const waitMin of [50, 50]) await city.report(bagels, waitMin);
  await expect(row(app, bagels).getByTestId('bullet-long')).toHaveText('50min');
  expect(await row(app, pizza).boundingBox()).toEqual(before);
  await app.press('Update the order');
  await expect(board(app)).toContainText(/Pizza.*Bagels/);
  await app.press('Sort: Shortest wait');
  await app.choose('Nearest');
  await expect(board(app)).toContainText(/Bagels.*Pizza/);

  const owner = await city.person();
  const mistake = await city.createLine(north(spot, 300), { title: 'Tacos' }, owner);
  await save(city, me, mistake);
  await expect(row(app, mistake)).toContainText('Tacos');
  await city.call(`DELETE /lines/${mistake.id}`, owner);
  await expect(row(app, mistake)).toContainText('No longer available');
  await removeButton(app, 'Tacos').click();
  const formerNames = async () => (await savesOf(city, me)).map(({ formerName }) => formerName);
  await expect.poll(formerNames).not.toContain('Tacos');
  await row(app, mistake).getByRole('button', { name: 'Save Tacos' }).click();
  await expect.poll(formerNames).toContain('Tacos');

  const slices = await city.createLine(north(spot, 200), { title: 'Slices' });
  await save(city, me, pizza, { note: 'Cash only' });
  const merge = { action: 'merge', targetType: 'line', targetId: pizza.id, intoId: slices.id };
  await city.call('POST /moderation', await city.moderator(), merge);
  await expect(row(app, slices)).toContainText(/Slices.*Cash only/);
  await expect(row(app, pizza)).toBeHidden();
});

test('Undo keeps the note, a failure rolls back, and quick taps end as last asked', async ({
  openApp,
  city,
  spot,
}) => {
  const me = await city.person();
  const [line] = await savedLines(city, me, spot, { Bagels: 30 });
  const app = await openApp({ as: me, serviceWorkers: 'block' });
  await app.openTab('Saved');
  await app.press('Options for Bagels');
  await app.choose('15 min');
  await app.field('Private note').fill('x'.repeat(141));
  await app.press('Save changes');
  await expect(app.page.getByRole('alert')).toContainText('140');
  await expectAccessible(app.page);
  await app.field('Private note').fill('<b>Sesame</b>');
  await app.press('Save changes');
  await expect(row(app, line)).toContainText(/Alert under 15 min.*<b>Sesame<\/b>/);

  const [kept] = await savesOf(city, me);
  await removeButton(app, 'Bagels').click();
  await expect.poll(() => savesOf(city, me)).toEqual([]);
  await app.press('Undo');
  await expect.poll(() => savesOf(city, me)).toEqual([kept]);

  // Each write waits here until the test lets it fail or pass.
  const held: ((passes: boolean) => void)[] = [];
  await app.page.route('**/saved', async (route) => {
    const passes =
      route.request().method() !== 'PUT' || (await new Promise((settle) => held.push(settle)));
    await (passes ? route.continue() : route.abort());
  });
  const release = async (passes: boolean) => {
    await expect.poll(() => held.length).toBe(1);
    held.pop()!(passes);
  };
  await removeButton(app, 'Bagels').click();
  await expect(app.button('Save Bagels')).toBeVisible();
  await release(false);
  await release(false);
  await expect(app.text('Not removed. No connection')).toBeVisible();
  await expect(row(app, line)).toContainText('Sesame');

  await row(app, line)
    .getByRole('button', { name: /^Bagels,/ })
    .click();
  for (const label of ['Saved', 'Save', 'Saved', 'Save']) await app.press(label);
  await release(true);
  await expect.poll(() => savesOf(city, me)).toEqual([]);
  await expect(app.button('Saved')).toBeVisible();
  await release(true);
  await expect.poll(() => savesOf(city, me)).toEqual([kept]);
});

test('offline, saves are readable and an old wait is never shown as live', async ({
  openApp,
  city,
  spot,
}) => {
  const me = await city.person();
  const [line] = await savedLines(city, me, spot, { Bagels: 5 });
  const app = await openApp({ as: me });
  await app.openTab('Saved');
  await expect(row(app, line).getByTestId('bullet-short')).toHaveText('5min');
  const stored = () => app.page.evaluate(() => localStorage.getItem('persist:saved'));
  await expect.poll(stored).toContain(line.id);

  await app.goOffline();
  for (const [age, shown] of [
    [61 * MINUTE, /Live now.*5min.*Rough · 1 h ago/],
    [2 * HOUR + 5 * MINUTE, /Quiet.*stale/],
    [8 * HOUR + MINUTE, /Ended.*ended/],
  ] as const) {
    await app.page.clock.setSystemTime(Date.now() + age);
    await app.page.reload();
    await expect(board(app)).toContainText(shown);
  }
  await expect(app.text(/^Offline – data from /)).toBeVisible();

  await app.openTab('Profile');
  await app.press('Sign out');
  await expect.poll(stored).not.toContain(line.id);
});

test('an alert arrives, waits in the inbox and opens its line', async ({ openApp, city, spot }) => {
  const me = await city.person();
  const [line] = await savedLines(city, me, spot, { Bagels: 60 });
  const app = await openApp({ as: me, permissions: ['geolocation', 'notifications'] });
  await app.openTab('Saved');
  await expect(row(app, line)).toBeVisible();

  await city.report(line, 20);
  await expect(app.button('Inbox, 1 unread')).toBeVisible();
  await expect
    .poll(() =>
      app.page.evaluate(async () => {
        const workers = await navigator.serviceWorker.getRegistrations();
        const shown = await Promise.all(workers.map((worker) => worker.getNotifications()));
        return shown.flat().map(({ title, body, data }) => [title, body, data.path]);
      }),
    )
    .toEqual([['Bagels', 'The wait is down to 40 min, from 60', `line/${line.id}`]]);

  await app.press('Inbox, 1 unread');
  await expectAccessible(app.page);
  await app.press(/^New, Bagels, The wait is down to 40 min/);
  expect(await app.openLineId()).toEqual({ id: line.id });
  await app.press('Back');
  await app.press('Back');
  await expect(app.button('Inbox')).toBeVisible();
});

test('on Friday night, five ended lines are ranked for Saturday morning', async ({
  openApp,
  city,
  spot,
}) => {
  const me = await city.person();
  const lines = await savedLines(city, me, spot, {
    Bagels: 5,
    Pizza: 5,
    Tacos: 5,
    Ramen: 5,
    Cookies: 5,
  });
  await liveThroughTwoSaturdays(city, lines, [60, 10, 120, 30, 90]);
  const app = await openApp({ as: me });
  await app.openTab('Saved');
  await expect(board(app).getByTestId('bullet-ended')).toHaveCount(5);

  await app.page.getByRole('checkbox', { name: 'Plan ahead' }).click();
  await expectAccessible(app.page);
  await app.press('Rank for Saturday at 10 am');
  await expect(board(app)).toContainText(/Saturday at 10 am.*Pizza.*Ramen.*Bagels.*Cookies.*Tacos/);
  await expect(row(app, lines[1])).toContainText('Usually about 10 min');
  await expect(row(app, lines[1]).getByLabel('From 4 past reports')).toBeVisible();
  await expect(board(app).getByTestId('bullet-usual')).toHaveCount(5);
  await expectAccessible(app.page);
});
