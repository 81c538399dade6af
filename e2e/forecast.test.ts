import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { saturdayLine } from './support/saturdayLine';

test('a guest learns when to come back, and the live wait stays the headline', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await saturdayLine(city, spot);
  const app = await openApp({ path: `line/${line.id}`, timezoneId: 'America/Chicago' });

  await expect(app.byId('forecast-note')).toContainText(
    /Usually shorter after 12(:30)? pm\d+ to \d+ min · Forecast · New York time/,
  );
  await expect(app.byId('forecast-band')).toBeVisible();
  await expect(app.byId('wait-tile')).toContainText('60 min');
  await expect(app.byId('trend-dot')).toHaveCount(3);

  await expect(app.byId('usual-reading')).toContainText('Usually about 60 minSaturdays at 10 am');
  await app.byId('usual-bar').last().click();
  await expect(app.byId('usual-reading')).toContainText('Usually about 10 minSaturdays at 2 pm');
  await expect(app.button('Later')).toBeDisabled();
  await expectAccessible(app.page);
  await app.choose('Monday');
  await expect(app.text('Not enough reports on Mondays yet')).toBeVisible();

  await app.goOffline();
  await expect(app.byId('forecast-note')).toBeHidden();
  await expect(app.byId('forecast-band')).toBeHidden();
});
