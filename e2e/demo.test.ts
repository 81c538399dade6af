import { expect, test } from './support/fixtures';

test.use({ command: 'demo' });

test('a visitor in Chicago can report in the labelled sample city', async ({ openApp }) => {
  const app = await openApp({ at: { lat: 41.88, lon: -87.63 } });
  await expect(app.text('Sample data')).toBeVisible();
  await app.press(/^\d+ lines here$/);
  await app.byId('line-list').getByRole('button').first().click();

  await app.press('Report wait');
  await app.press('Stand here');
  await app.choose('20 min');
  await app.press('Report 20 min');
  await app.field('E-mail').fill('visitor@example.com');
  await app.press('Send code');
  await app.press('Use it');
  await expect(app.text('Thanks. Your report is in')).toBeVisible();
});
