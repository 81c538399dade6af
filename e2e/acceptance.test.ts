import { HOUR, MINUTE } from '../core/time/durations';
import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('check 1: an empty area centres on the user and invites the first line', async ({
  openApp,
}) => {
  const app = await openApp({ path: '' });
  await app.press('Next');
  await app.press('Next');
  await app.press('Show lines near me');

  const offCentre = async () => {
    const dot = await app.byId('user-position').boundingBox();
    const map = await app.byId('map').boundingBox();
    const centre = (box: typeof dot) =>
      [box!.x + box!.width / 2, box!.y + box!.height / 2] as const;
    return Math.hypot(centre(dot)[0] - centre(map)[0], centre(dot)[1] - centre(map)[1]);
  };
  await expect.poll(offCentre).toBeLessThan(60);
  await expect(app.text('Be the first to report a line')).toBeVisible();
  await expect(app.byId(/^pin-/)).toHaveCount(0);
});

test('check 2: a new 30-minute line is amber, from 1 report', async ({ city, openApp }) => {
  const bakery = await city.place('Magnolia Bakery');
  const app = await openApp({ as: await city.person(), at: north(bakery, 20) });
  await app.press('New line');
  await app.choosePlace(bakery.name);
  await app.submitLine({ title: 'Croissant drop', waitMin: 30 });

  await expect(app.byId('wait-tile')).toContainText(/30 min.*from 1 report/);
  const line = await app.openLineId();
  await app.press('Back');
  await app.expectPin(line, 'medium', /^30\s*min$/);
  await expect(app.pin(line).locator('[fill="#FFB81C"]')).toBeVisible();
});

test('check 3: reports of 20, 40 and 90 give 40 min from 3 reports', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot, { waitMin: 20 });
  await city.report(line, 40);
  await city.report(line, 90);

  const app = await openApp();
  await app.openDetails(line);
  await expect(app.byId('wait-tile')).toContainText(/40 min.*from 3 reports/);
});

test('check 4: a line last reported 2 h 5 min ago is grey and labelled stale', async ({
  city,
  server,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp();
  await app.expectPin(line, 'medium', /30/);

  await server.advance(2 * HOUR + 5 * MINUTE);
  await app.page.reload();
  await app.expectPin(line, 'stale', 'stale');
  await expect(app.pin(line).locator('[fill="#D5D7DB"]')).toBeVisible();
});

test('check 5: a report from 1 km away is blocked', async ({ city, spot, openApp }) => {
  const line = await city.createLine(spot);
  const app = await openApp({
    as: await city.person(),
    at: north(spot, 1000),
    path: `line/${line.id}`,
  });
  await app.reportWait(10);

  await expect(app.text('You need to be near this line to report')).toBeVisible();
  await expect(app.button('Report 10 min')).toHaveAttribute('aria-busy', 'false');
  expect((await city.line(line.id)).reportCount).toBe(1);
  await expect(app.button('Stand here')).toBeHidden();

  await app.walkTo(spot);
  await expect(app.text('You need to be near this line to report')).toBeHidden();
  await app.press('Report 10 min');
  await expect(app.byId('wait-tile')).toContainText(/20 min.*from 2 reports/);
});

test('check 11: a place in New Jersey is rejected', async ({ city, openApp }) => {
  const terminal = await city.place('Hoboken Terminal');
  const app = await openApp({ as: await city.person(), at: terminal });
  await app.press('New line');
  await app.choosePlace(terminal.name);
  await app.submitLine({ title: 'Ferry tickets' });

  await expect(app.page.getByRole('alert')).toContainText('The app covers New York City only');
  await expect(app.field('What is it for?')).toHaveValue('Ferry tickets');
  expect(await city.call(`GET /places/${terminal.id}/lines`)).toEqual({ lines: [] });
});

test('check 12: reopened offline, the map shows cached pins and the banner', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp();
  await app.expectPin(line, 'medium', /30/);

  await app.goOffline();
  await app.page.reload();
  await expect(app.text(/^Offline – data from \d{1,2}:\d{2} [ap]m$/)).toBeVisible();
  await app.expectPin(line, 'medium', /30/);

  await city.report(line, 70);
  await app.goOnline();
  await app.expectPin(line, 'long', /50/);
  await expect(app.text(/^Offline/)).toBeHidden();
});
