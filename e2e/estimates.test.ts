import { HOUR, MINUTE } from '../core/time/durations';
import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('an old wait is never shown as live', async ({ city, server, spot, openApp }) => {
  const line = await city.createLine(spot, { waitMin: 5 });
  const reportedAt = server.now();
  const app = await openApp();
  const reopenAfter = async (age: number) => {
    await server.advance(reportedAt + age - server.now());
    await app.page.goto('');
  };

  await reopenAfter(61 * MINUTE);
  await expect(app.byId(`label-${line.id}`)).toContainText('Rough · 1 h ago');
  await app.openDetails(line);
  await expect(app.byId('wait-tile')).toContainText(/5 min.*rough/);

  await reopenAfter(2 * HOUR + 5 * MINUTE);
  await app.expectPin(line, 'stale', 'stale');
  await app.openDetails(line);
  await expect(app.byId('wait-tile')).toContainText('Stale');

  await reopenAfter(3 * HOUR + MINUTE);
  await app.openDetails(line);
  await expect(app.byId('wait-tile')).toContainText('No recent reports');

  await reopenAfter(8 * HOUR + MINUTE);
  await expect(app.text('Be the first to report a line')).toBeVisible();
  await expect(app.pin(line)).toBeHidden();
  await app.page.goto(`line/${line.id}`);
  await expect(app.byId('wait-tile')).toContainText('Ended');
});

test('no wait is not confused with no data', async ({ city, server, spot, openApp }) => {
  const silent = await city.createLine(north(spot, 300), { title: 'Bagel window' });
  await server.advance(4 * HOUR);
  const walkIn = await city.createLine(spot, { waitMin: 0 });

  const app = await openApp();
  await app.expectPin(walkIn, 'short', /^0\s*min$/);
  await app.expectPin(silent, 'stale', 'stale');
  await app.openDetails(silent);
  await expect(app.byId('wait-tile')).toContainText('No recent reports');
});

test('one report does not wipe out the rest', async ({ city, server, spot, openApp }) => {
  const line = await city.createLine(spot, { waitMin: 40 });
  await server.advance(10 * MINUTE);
  await city.report(line, 45);
  await server.advance(9 * MINUTE);

  const app = await openApp({ as: await city.person(), path: `line/${line.id}` });
  await app.reportWait(0);
  await expect(app.byId('wait-tile')).toContainText(/40 min.*from 3 reports/);
  await expect(app.byId('trend-dot')).toHaveCount(3);
});

test('a pin changes colour while the map stays open', async ({ city, spot, openApp }) => {
  const line = await city.createLine(spot, { waitMin: 10 });
  const app = await openApp();
  await app.expectPin(line, 'short', /^10/);

  await city.report(line, 20);
  await app.expectPin(line, 'medium', /^15/);
  await city.report(line, 45);
  await city.report(line, 50);
  await city.report(line, 55);
  await app.expectPin(line, 'medium', /^45/);
  await city.report(line, 55);
  await city.report(line, 60);
  await app.expectPin(line, 'long', /^50/);
});
