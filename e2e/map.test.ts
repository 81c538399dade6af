import { MIDTOWN } from '../core/rules/geo';
import { expectAccessible } from './support/accessibility';
import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('punctuation and accents do not break search', async ({ city, openApp }) => {
  const line = await city.createLine(await city.place("Joe's Pizza Carmine"), { title: 'Slices' });
  const app = await openApp();
  await app.press('Search places');

  const searches = { 'joe’s': /^Joe's Pizza, /, caffe: /^Caffè Panna, /, joes: /^Joe's Pizza, / };
  for (const [typed, place] of Object.entries(searches)) {
    await app.field('Search places and lines').fill(typed);
    await expect(app.button(place).first()).toBeVisible();
  }
  await app
    .button(/^Joe's Pizza, /)
    .first()
    .click();
  await expect(app.byId('place-page')).toContainText('Slices');
  await app.press('Show on map');
  await expect(app.byId('place-card')).toContainText('Slices');
  await expect(app.pin(line)).toBeInViewport();
});

test('a link opens its line on a first visit, and Back leads into the app', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp({ path: `line/${line.id}` });
  await expect(app.byId('wait-tile')).toContainText('30 min');
  await app.press('Back');
  await app.press('Skip');
  await app.expectPin(line, 'medium', /30/);
});

test("the browser's Back and reload keep to real addresses", async ({
  city,
  server,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp();
  await app.openDetails(line);
  await app.press('Report wait');
  await expect(app.button('Report 30 min')).toBeVisible();
  await expect(app.page).toHaveURL(`${server.url}/app/line/${line.id}`);

  await app.page.goBack();
  await expect(app.button('Report 30 min')).toBeHidden();
  await app.page.goBack();
  await expect(app.page).toHaveURL(`${server.url}/app/`);
  await app.openTab('Profile');
  await expect(app.page).toHaveURL(`${server.url}/app/profile`);
  await app.page.reload();
  await expect(app.page.getByRole('tab', { name: 'Profile' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test("the browser's Back closes a sheet, and only the sheet", async ({ city, spot, openApp }) => {
  const line = await city.createLine(spot);
  const app = await openApp();
  await app.openDetails(line);
  await app.press('Flag');
  await expect(app.page.getByRole('dialog')).toBeVisible();

  // Playwright's own goBack would wait for a navigation that never happens.
  const browser = await app.page.context().newCDPSession(app.page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.byId('line-detail')).toBeVisible();
});

test('with location denied the map shows Midtown and says so', async ({ city, openApp }) => {
  const line = await city.createLine(MIDTOWN, { notDuplicate: true });
  const app = await openApp({ at: null });
  await expect(app.text('Location off')).toBeVisible();
  await expect(app.pin(line)).toBeInViewport();
});

test('without WebGL the lines are listed, nearest first', async ({ city, spot, openApp }) => {
  await city.createLine(north(spot, 900), { title: 'Far bagels' });
  await city.createLine(north(spot, 100), { title: 'Near pizza' });
  const app = await openApp({
    prepare: (context) =>
      context.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
  });
  await expect(app.text("The map can't be drawn on this device")).toBeVisible();
  await expect(app.byId('line-list')).toContainText(/Near pizza.*Far bagels/);
  await app.press(/^Near pizza/);
  await expect(app.byId('wait-tile')).toBeVisible();
});

test('a wide browser lists the lines, and opens each, beside the map', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(north(spot, 100));
  const other = await city.createLine(north(spot, 400), { title: 'Slices' });
  const app = await openApp({ viewport: { width: 1280, height: 800 } });
  await app
    .byId('line-list')
    .getByRole('button', { name: /^Croissant drop/ })
    .click();
  await expect(app.byId('line-detail')).toContainText('Croissant drop');
  await expect(app.pin(line)).toBeInViewport();

  await app.pin(other).click();
  await expect(app.byId('line-detail')).toContainText('Slices');
  await app.press('Back');
  await expect(app.byId('line-list')).toBeVisible();
});

test('the sheet follows a drag, which presses nothing under it', async ({
  city,
  spot,
  openApp,
}) => {
  await city.createLine(spot);
  const app = await openApp();
  const title = app.button('1 line here');
  for (const [from, y, expanded] of [
    [app.byId('line-list'), 200, 'true'],
    [title, 700, 'false'],
  ] as const) {
    await from.hover();
    await app.page.mouse.down();
    await app.page.mouse.move(195, y, { steps: 40 });
    await app.page.mouse.up();
    await expect(title).toHaveAttribute('aria-expanded', expanded);
  }
});

test('an empty map lists known places under the user’s position, and a chip draws them', async ({
  city,
  openApp,
}) => {
  const lucali = await city.place('Lucali');
  const app = await openApp({ at: north(lucali, -150) });
  await expect(app.button(/^Lucali, No reports yet/)).toBeInViewport();
  await expect(app.text('Nearest known restroom')).toBeInViewport();
  const topOf = async (testId: string) => (await app.byId(testId).boundingBox())!.y;
  await expect
    .poll(async () => (await topOf('nearby')) - (await topOf('user-position')))
    .toBeGreaterThan(140);
  await expect(app.byId(/^(pin|dot)-/)).toHaveCount(0);

  await app.choose('Food');
  await app.byId(`dot-${lucali.id}`).click();
  await app.press('Details');
  await app.page.waitForURL(`place/${lucali.id}`);
  await app.page.reload();
  await expect(app.text('Save this place to hear when a line starts.')).toBeVisible();
  await expectAccessible(app.page);
});

test('a double tap on a card gives one answer, and whoever has reported can join from it', async ({
  city,
  spot,
  openApp,
}) => {
  const [near, far] = [
    await city.createLine(north(spot, 100)),
    await city.createLine(north(spot, 500)),
  ];
  const app = await openApp({ as: await city.person() });
  await app.pin(far).click();
  await app.button("Tell me when it's shorter").dblclick();
  await expect(app.text('Alert set: under 15 min')).toBeVisible();

  await app.pin(near).click();
  await app.button('Yes').dblclick();
  await app.press("I'm in this line");
  await expect(app.byId('time-left')).toContainText('About 30 min to go');
});
