import type { Locator } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { Plans } from './support/Plans';

const [A, B, C] = ['Almond buns', 'Bagel window', 'Cheesecake'] as const;
const STEPS = 12;

const stop = (app: AppPage, title: string) => app.byId('stop').filter({ hasText: title });

const expectOrder = (app: AppPage, titles: string[]) =>
  expect(app.byId('stop')).toHaveText(titles.map((title) => new RegExp(title)));

async function centerOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the middle of `from`, moves by `by` and lets go, with a finger or the mouse. */
async function slide(from: Locator, by: { x?: number; y?: number }, pointer: 'finger' | 'mouse') {
  const page = from.page();
  await from.hover();
  const start = await centerOf(from);
  const input = await page.context().newCDPSession(page);
  const send = async (phase: 0 | 1 | 2, share: number) => {
    const at = { x: start.x + (by.x ?? 0) * share, y: start.y + (by.y ?? 0) * share };
    if (pointer === 'finger') {
      const type = (['touchStart', 'touchMove', 'touchEnd'] as const)[phase];
      await input.send('Input.dispatchTouchEvent', { type, touchPoints: phase < 2 ? [at] : [] });
    } else if (phase === 1) await page.mouse.move(at.x, at.y);
    else await (phase === 0 ? page.mouse.down() : page.mouse.up());
    // The list follows the pointer frame by frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
  await send(0, 0);
  for (let step = 1; step <= STEPS + 2; step++) await send(1, Math.min(1, step / STEPS));
  await send(2, 1);
}

async function dragOnto(app: AppPage, title: string, other: string, pointer: 'finger' | 'mouse') {
  const grip = stop(app, title).getByTestId('grip');
  const [from, to] = [await centerOf(grip), await centerOf(stop(app, other).getByTestId('grip'))];
  await slide(grip, { y: to.y - from.y }, pointer);
}

test('check 9: stop 3 dragged to the top is still there after reopening', async ({
  openApp,
  city,
  spot,
}) => {
  const plans = new Plans(city);
  const me = await city.person();
  const itinerary = await plans.createItinerary(me, await plans.createLines(spot, [A, B, C]));
  const app = await openApp({ as: me, hasTouch: true });
  await app.openTab('Itinerary');
  await expect(app.button('Day out, Today, 3 stops')).toBeVisible();
  await expectAccessible(app.page);
  await app.press(/^Day out/);
  await expectOrder(app, [A, B, C]);

  await dragOnto(app, C, A, 'finger');
  await expectOrder(app, [C, A, B]);
  await app.page.reload();
  await expectOrder(app, [C, A, B]);
  await expect.poll(() => plans.stopTitles(me, itinerary)).toEqual([C, A, B]);
  await expectAccessible(app.page);

  await slide(stop(app, A), { x: -170 }, 'finger');
  await expectOrder(app, [C, B]);
  await app.press('Undo');
  await expectOrder(app, [C, A, B]);
});

test('a dragged row never jumps back while saves are slow', async ({ openApp, city, spot }) => {
  const plans = new Plans(city);
  const me = await city.person();
  const itinerary = await plans.createItinerary(me, await plans.createLines(spot, [A, B, C]));
  const app = await openApp({ as: me, path: `itinerary/${itinerary.id}`, serviceWorkers: 'block' });
  const held: (() => Promise<void>)[] = [];
  await app.page.route('**/itineraries/*', (route) =>
    route.request().method() === 'PUT' ? void held.push(() => route.continue()) : route.continue(),
  );
  await expectOrder(app, [A, B, C]);
  await dragOnto(app, C, A, 'mouse');
  await expectOrder(app, [C, A, B]);
  await dragOnto(app, B, C, 'mouse');
  await expectOrder(app, [B, C, A]);

  const rowMoves = await app.byId('stops').evaluateHandle((list) => {
    const moves: MutationRecord[] = [];
    const content = list.firstElementChild!;
    new MutationObserver((seen) => moves.push(...seen)).observe(content, { childList: true });
    return moves;
  });
  expect(held).toHaveLength(1);
  const refetched = app.page.waitForResponse((response) => response.request().method() === 'GET');
  await held[0]!();
  await refetched;
  await expect.poll(() => held.length).toBe(2);
  expect(await plans.stopTitles(me, itinerary)).toEqual([C, A, B]);
  await expectOrder(app, [B, C, A]);
  expect(await rowMoves.evaluate((moves) => moves.length)).toBe(0);

  // The app closes with the second save still on its way.
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.page.reload();
  await expectOrder(app, [B, C, A]);
  await expect.poll(() => plans.stopTitles(me, itinerary)).toEqual([B, C, A]);
});

test('rows land under the mouse in a scrolled list, and half a swipe does nothing', async ({
  openApp,
  city,
  spot,
}) => {
  const plans = new Plans(city);
  const me = await city.person();
  const earlier = ['Dumplings', 'Eclairs', 'Falafel', 'Gelato'];
  const lines = await plans.createLines(spot, [...earlier, A, B, C]);
  const { id } = await plans.createItinerary(me, lines);
  const app = await openApp({ as: me, path: `itinerary/${id}` });
  await app.text(/^Drag a handle/).scrollIntoViewIfNeeded();
  await dragOnto(app, B, A, 'mouse');
  await expectOrder(app, [...earlier, B, A, C]);
  await slide(stop(app, A).getByText(A), { x: -40 }, 'mouse');
  await dragOnto(app, A, B, 'mouse');
  await expectOrder(app, [...earlier, A, B, C]);
});

test('a guest plans a line, checks in and reviews it', async ({ openApp, city, spot }) => {
  const line = await city.createLine(spot);
  const app = await openApp({ path: `line/${line.id}` });
  await app.press('Add to itinerary');
  await app.signIn();
  await app.field('Name').fill('Pastry crawl');
  await expectAccessible(app.page);
  await app.press('Create and add');
  await app.press('View');

  await app.press('Set time for Croissant drop');
  await app.choose('30 minutes past');
  await app.press('Set 12:30 pm');
  await expect(app.button('Review Croissant drop')).toBeHidden();
  await app.page.getByRole('checkbox', { name: 'Check in at Croissant drop' }).click();
  await city.report(line, 60);
  await expect(app.byId('stop')).toHaveText(/45min.*just now.*12:30 pm.*Checked in/);

  await app.press('Review Croissant drop');
  await expect(app.button('Post review')).toBeEnabled();
});
