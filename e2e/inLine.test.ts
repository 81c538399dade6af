import { MINUTE } from '../core/time/durations';
import { expectAccessible } from './support/accessibility';
import { say } from './support/chat';
import { expect, test } from './support/fixtures';

test('join, count, answer a prompt, get through and review, while another user watches', async ({
  city,
  server,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp({ as: await city.person(), path: `line/${line.id}` });
  const count = async (people: number) => {
    await app.field('People ahead of you').fill(String(people));
    await app.press('Set count');
  };
  await app.button("I'm in this line").dblclick();
  await expect(app.byId('time-left')).toContainText(/About 30 min to go.*15–60 min left/);
  await count(40);

  await server.advance(20 * MINUTE);
  await app.page.reload();
  await expect(app.text('In line for 20 min')).toBeVisible();
  await count(20);
  await expect(app.byId('people-ahead')).toContainText('Moving about 1 a minute');
  await expect(app.byId('time-left')).toContainText(/About 19 min to go.*your own counts/);
  await expect(app.byId('wait-prompt')).toContainText('Still 30 min?');
  await expectAccessible(app.page);

  const other = await openApp();
  await other.openDetails(line);
  await app.press('Yes');
  await expect(app.byId('wait-prompt')).toBeHidden();
  await expect(other.byId('wait-tile')).toContainText('from 2 reports');

  await say(city, await city.person(), line, 'Cash only');
  await expect(app.byId('from-the-line')).toContainText('Cash only');
  await app.press('Line details');
  await expect(app.byId('line-timer')).toContainText('Cash only');
  const header = (await app.page
    .getByRole('heading', { level: 1 })
    .locator('../..')
    .boundingBox())!;
  expect(header.y + header.height).toBeLessThan(app.page.viewportSize()!.height / 4);

  await app.press(/minutes in line/);
  await app.press("I'm through");
  await expect(app.text(/^Through in 2[01] min\. 1 person was told$/)).toBeVisible();
  const gotThrough = /Got through in 2[01] min, just now/;
  await expect(other.byId('from-the-line')).toContainText(gotThrough);
  await expect(other.byId('wait-tile')).toContainText(/About 30 min.*from 2 reports/);

  await expect(app.field('Minutes you waited')).toHaveValue(/^2[01]$/);
  await app.choose('Worth it');
  await app.choose('5 stars, Great');
  await app.press('Post review');
  await expect(app.byId('review-form')).toBeHidden();
  await expect(app.byId(/^(in-line|line-timer)$/)).toBeHidden();
  await expect(other.byId('review')).toContainText(/Worth it · waited 2[01] min/);
  await other.press('Back');
  await expect(other.byId('line-card')).toContainText(gotThrough);
});
