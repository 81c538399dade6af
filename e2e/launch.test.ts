import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('pins show before MapLibre, and keep their place and a press when it arrives', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(north({ ...spot, lon: spot.lon + 0.004 }, 500));
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const app = await openApp({
    serviceWorkers: 'block',
    prepare: (context) =>
      context.route(/BrowserMap.*\.js/, (route) => released.then(() => route.continue())),
  });
  await app.pin(line).hover();
  const early = (await app.pin(line).boundingBox())!;

  await app.page.mouse.down();
  const arrived = app.page.waitForEvent('requestfinished', (sent) =>
    /BrowserMap.*\.js/.test(sent.url()),
  );
  release();
  await arrived;
  await app.page.mouse.up();
  await expect(app.button('Details')).toBeVisible();

  await app.page.locator('[data-idle]').waitFor();
  await expect(app.pin(line)).toBeFocused();
  const late = (await app.pin(line).boundingBox())!;
  expect(late.x + late.width / 2).toBeCloseTo(early.x + early.width / 2, -0.5);
  expect(late.y + late.height / 2).toBeCloseTo(early.y + early.height / 2, -0.5);
});

test('markers line up with the streets', async ({ openApp }) => {
  const app = await openApp();
  await app.page.locator('[data-idle]').waitFor();

  // MapLibre says which point is under the pointer, and the marker sheet where to draw that point.
  await expect(async () => {
    await app.page.mouse.click(40, 260, { button: 'right' });
    const pin = (await app.page.getByTestId('dropped-pin').boundingBox())!;
    expect(pin.x + pin.width / 2).toBeCloseTo(40, -0.5);
    expect(pin.y + pin.height / 2).toBeCloseTo(260, -0.5);
  }).toPass();
});

test('a screen whose script cannot be fetched says so, and loads on a retry', async ({
  openApp,
}) => {
  const app = await openApp({ serviceWorkers: 'block' });
  await app.page.route(/laterScreens.*\.js/, (route) => route.abort(), { times: 1 });
  await app.openTab('Profile');
  await expect(app.text('This screen could not be loaded')).toBeVisible();
  await app.press('Try again');
  await expect(app.text('Browsing as a guest')).toBeVisible();
});

const forgetfulBrowsers = {
  'answers "prompt" every time': `navigator.permissions.query = async () => ({ state: 'prompt' })`,
  'has no permissions API': 'delete Navigator.prototype.permissions',
};
for (const [flaw, script] of Object.entries(forgetfulBrowsers)) {
  test(`location stays on after a reload in a browser that ${flaw}`, async ({ openApp }) => {
    const app = await openApp({ prepare: (context) => context.addInitScript(script) });
    await expect(app.byId('user-position')).toBeVisible();
    await app.page.reload();
    await expect(app.byId('user-position')).toBeVisible();
    await expect(app.button('Turn on')).toBeHidden();
  });
}

test('a deploy offers a reload and leaves what is being typed', async ({ openApp }) => {
  const app = await openApp();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await app.press('Search places');
  const field = app.page.locator('input');
  // A new worker does not take over while requests are passing through the old one.
  const searches = [/\/places\?.*croissant/, /\/lines\/search\?.*croissant/];
  await Promise.all([
    ...searches.map((url) => app.page.waitForResponse(url)),
    field.fill('croissant'),
  ]);

  // To the browser, a worker at another address is a new version.
  await app.page.evaluate(() => navigator.serviceWorker.register('/app/sw.js?next'));
  await expect(app.text('A new version is ready')).toBeVisible();
  await expect(field).toHaveValue('croissant');
  await Promise.all([app.page.waitForEvent('load'), app.press('Reload')]);
});
