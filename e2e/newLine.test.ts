import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('a guest signs in to create a line, and a second browser sees it and its changes', async ({
  city,
  openApp,
}) => {
  const neighbour = await openApp({ as: await city.person() });
  await expect(neighbour.text('Be the first to report a line')).toBeVisible();

  const newcomer = await openApp();
  await newcomer.press('New line');
  await newcomer.dropPin('Corner Bakery');
  await newcomer.submitLine({ title: 'Croissant drop', waitMin: 10 });
  await newcomer.signIn();
  const line = await newcomer.openLineId();
  await neighbour.expectPin(line, 'short', /^10/);

  await newcomer.press('Back');
  await neighbour.pin(line).click();
  await neighbour.reportWait(30);
  await newcomer.expectPin(line, 'medium', /^20/);
});

const attempts = [
  { title: 'croissant drop!', meters: 30, asked: true },
  { title: 'Restroom', meters: 30, asked: false },
  { title: 'Croissant drop', meters: 80, asked: false },
];

for (const { title, meters, asked } of attempts) {
  const outcome = asked ? 'joins the line that is there' : 'gets a pin of its own';
  test(`one shop, two pins: "${title}" at ${meters} m ${outcome}`, async ({
    city,
    spot,
    openApp,
  }) => {
    const existing = await city.createLine(spot);
    const app = await openApp({ as: await city.person(), at: north(spot, meters) });
    await app.press('New line');
    await app.dropPin('Corner Bakery');
    await app.submitLine({ title });

    if (asked) {
      await expect(app.text('Is it this one?')).toBeVisible();
      await app.press('Yes, add my wait');
    }
    expect((await app.openLineId()).id === existing.id).toBe(asked);
    await expect(app.byId('wait-tile')).toContainText(asked ? 'from 2 reports' : 'from 1 report');
  });
}

test('a retry after a lost answer creates one line', async ({ city, spot, openApp }) => {
  const app = await openApp({ as: await city.person(), serviceWorkers: 'block' });
  await app.press('New line');
  await app.dropPin('Corner Bakery');
  await app.page.route('**/lines', (route) => route.fetch().then(() => route.abort()), {
    times: 2,
  });
  await app.submitLine({ title: 'Croissant drop' });
  await expect(app.text('No connection')).toBeVisible();

  await app.walkTo(north(spot, 5));
  await app.press('Create line');
  await expect(app.byId('wait-tile')).toContainText('from 1 report');
  await app.press('Back');
  await expect(app.button('1 line here')).toBeVisible();
});
