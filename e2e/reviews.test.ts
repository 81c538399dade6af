import { LIMITS } from '../core/contract/limits';
import { DAY, MINUTE } from '../core/time/durations';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addReview, storedReviews } from './support/reviews';

// These are long journeys, and axe runs twice on each screen they pass.
test.slow();

const WAIT = 'Minutes you waited';
const TEXT = 'Anything to add? (optional)';

test('check 10: the form is disabled, with the explanation, until a wait is reported', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const app = await openApp({ as: await city.person(), path: `line/${line.id}` });
  await app.press('Review');

  await expect(
    app.text('Report a wait here, or check in on an itinerary, to review this line'),
  ).toBeVisible();
  const worthIt = app.page.getByRole('radio', { name: 'Worth it', exact: true });
  await expect(worthIt).toBeDisabled();
  await expect(app.field(WAIT)).not.toBeEditable();
  await expect(app.button('Post review')).toBeHidden();
  await expectAccessible(app.page);

  await app.reportWait(30);
  await expect(worthIt).toBeEnabled();
  await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(app.field(WAIT)).toBeEmpty();
});

test('report, time the wait, review, edit and delete', async ({ city, server, spot, openApp }) => {
  const line = await city.createLine(spot);
  const app = await openApp({ as: await city.person(), viewport: { width: 375, height: 667 } });
  await app.openDetails(line);
  await app.byId('report').scrollIntoViewIfNeeded();
  await app.reportWait(30);
  await expect(app.byId('wait-tile')).toBeInViewport({ ratio: 1 });
  await app.press("I'm in this line");

  await server.advance(37 * MINUTE);
  await app.page.goto('');
  await expect(app.byId('line-timer')).toContainText(/37:\d\d in line/);
  await expect(app.byId('line-timer')).toContainText('Still 30 min?');
  // The timer covers nothing: the map's own header moves down for it.
  await app.button('Search places').click({ trial: true });
  await expectAccessible(app.page);

  await app.press("I'm through");
  await expect(app.byId('line-timer')).toBeHidden();
  await expect(app.field(WAIT)).toHaveValue(/^3[78]$/);
  await app.choose('Worth it');
  await app.choose('5 stars, Great');
  await app.field(TEXT).fill('<b>Warm</b> and flaky');
  await app.press('Post review');
  await app.pin(line).click();
  await expect(app.byId('line-card')).toContainText("1 person says it's worth it");

  await app.press('Details');
  await expect(app.byId('review')).toContainText(
    /Worth it · waited 3[78] min.*Reported from the line.*<b>Warm<\/b> and flaky/,
  );
  await app.press('Edit your review');
  await app.choose('Not worth it');
  await app.choose('2 stars, Poor');
  await app.press('Save changes');
  await expect(app.byId('verdict-tile')).toContainText(
    /1 person says it's not worth it.*2\.0 stars/,
  );
  await expect(app.byId('review')).toContainText('edited');

  await app.press('Reviewed');
  await app.press('Delete review');
  await app.press('Delete');
  await expect(app.byId('verdict-tile')).toContainText('No reviews yet');
  expect(await storedReviews(city, line)).toEqual([]);
});

test('a double tap on "I\'m through" does not land on the review that it opens', async ({
  city,
  spot,
  openApp,
}) => {
  const me = await city.person();
  const line = await city.createLine(spot);
  await addReview(city, line, {}, me);
  const app = await openApp({ as: me, path: `line/${line.id}` });
  // Once its code has loaded, the form opens within the first tap.
  await app.press('Reviewed');
  const remove = (await app.button('Delete review').boundingBox())!;
  await app.press('Back');
  await app.press("I'm in this line");
  await app.press('Line details');

  const through = app.button("I'm through");
  const { x, y, height } = (await through.boundingBox())!;
  expect(y + height - 1).toBeGreaterThan(remove.y);
  await through.dblclick({ position: { x: remove.x + remove.width / 2 - x, y: height - 1 } });
  await app.choose('3 stars, Okay');
  await expect(app.text('Delete your review?')).toBeHidden();
});

test('a guest reads, sorts, filters and pages through the reviews', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot, { waitMin: 40 });
  await addReview(city, line, { worthIt: false, stars: 1, actualWaitMin: 90, text: 'Sold out' });
  await Promise.all(Array.from({ length: LIMITS.pageSize }, () => addReview(city, line)));
  await addReview(city, line, { stars: 5, actualWaitMin: 45, text: 'Every minute' });
  const app = await openApp({ path: `line/${line.id}` });

  await expect(app.byId('verdict-tile')).toContainText(
    /Worth it up to about 45 min.*51 of 52 say yes · 4\.0 stars/,
  );
  await expect(app.byId('worth-split')).toContainText(/Waited longer.*1 person says no/);
  await expectAccessible(app.page);
  await app.byId('verdict-tile').click();
  const rows = app.byId('reviews').getByTestId('review');
  await expect(rows.first()).toContainText('Every minute');
  await expectAccessible(app.page);

  await app.choose('Lowest');
  await expect(rows.first()).toContainText('Sold out');
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().textContent()).toContain('Every minute');
  }).toPass();

  await app.choose('Not worth it');
  await expect(rows).toHaveCount(1);
  await app.press(/^Flag review by/);
  await expect(app.page.getByRole('dialog')).toContainText('Sold out');
});

test('two days on, the form is three taps from the map', async ({
  city,
  server,
  spot,
  openApp,
}) => {
  const me = await city.person();
  const line = await city.createLine(spot, {}, me);
  await server.advance(2 * DAY);
  const app = await openApp({ as: me });

  await app.openTab('Profile');
  await app.press(/Lines you waited in/);
  await expect(app.byId('waited-line')).toContainText('Was it worth it?');
  await expectAccessible(app.page);
  await app.byId('waited-line').click();
  await app.choose('Worth it');
  await app.choose('4 stars, Good');
  await app.choose('45 min');
  await expectAccessible(app.page);
  await app.press('Post review');
  await expect(app.text('Reviewed')).toBeVisible();

  await app.press('Back');
  await app.press(/My reviews/);
  await expect(app.byId('review')).toContainText(new RegExp(`${line.title}.*waited 45 min`));
  await expectAccessible(app.page);
});
