import { expectAccessible } from './support/accessibility';
import { newEmail } from './support/City';
import { expect, test } from './support/fixtures';

// Each journey runs axe eight times or more.
test.slow();

test('the intro, the map, search and a guest profile are accessible', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp({ path: '' });
  await expect(app.button('Skip')).toBeVisible();
  await expectAccessible(app.page);

  await app.press('Skip');
  await app.pin(line).click();
  await expect(app.button('Details')).toBeVisible();
  await expectAccessible(app.page);
  await app.page.reload();
  await app.press(/1 line here/);
  await expectAccessible(app.page);

  await app.press(/^Search/);
  await app.page.getByRole('textbox').fill('croissant');
  await expect(app.button(/^Croissant drop/).last()).toBeVisible();
  await expectAccessible(app.page);

  await app.page.goto('profile');
  await expect(app.text('Browsing as a guest')).toBeVisible();
  await expectAccessible(app.page);
});

test('the forms to add a line, sign in and report a wait are accessible', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp();
  await app.press('New line');
  await app.dropPin('Corner Bakery');
  await app.press('Create line');
  await expectAccessible(app.page);

  await app.page.goto(`line/${line.id}`);
  await app.press('Report wait');
  await app.choose('45 min');
  await expectAccessible(app.page);

  await app.press('Report 45 min');
  await app.field('E-mail').fill(newEmail());
  await expectAccessible(app.page);
  await app.press('Send code');
  await expect(app.field('Code')).toBeVisible();
  await expectAccessible(app.page);
});
