import { expectAccessible } from './support/accessibility';
import { north } from './support/City';
import { expect, test } from './support/fixtures';

test('from an empty map to a saved place, both kinds of ask, their answers and the notifications', async ({
  city,
  spot,
  openApp,
}) => {
  const place = await city.place('Rubirosa');
  const asker = await openApp();
  const local = await openApp({ as: await city.person(), at: place });
  await expect(asker.text('Be the first to report a line')).toBeVisible();

  await asker.page.goto(`place/${place.id}`);
  await asker.press('Ask');
  await asker.signIn();
  await expect(asker.text('You asked how long it is')).toBeVisible();
  await asker.press('Save');
  await expect(asker.text('Saved')).toBeVisible();

  await local.press(`Someone is asking: How long is it now? ${place.name}`);
  await local.press('Answer');
  await expect(local.page.getByRole('radio', { name: 'Food' })).toBeChecked();
  await local.submitLine({ title: 'Dinner list', waitMin: 45 });
  await expect(asker.button('Stop asking')).toBeHidden();

  await asker.page.goto('');
  await asker.press("What's that line?");
  await expectAccessible(asker.page);
  await asker.press(/^About 80 people/);
  await expect(asker.byId('ask-card')).toContainText('You asked');

  await local.walkTo(north(spot, 100));
  await local.page.goto('');
  await local.press("What's that line? About 80 people");
  await expectAccessible(local.page);
  await local.press('Add the line');
  await local.field('Name of the place').fill('Corner Bakery');
  await local.submitLine({ title: 'Croissant drop' });
  const line = await city.line((await local.openLineId()).id);
  expect(line.reports).toMatchObject([{ peopleCount: 80 }]);
  expect(line.lat).toBeCloseTo(spot.lat, 4);

  await asker.expectPin(line, 'medium', /30/);
  await expect(asker.byId('bullet-ask')).toBeHidden();
  await asker.page.goto('inbox');
  await expect(asker.text(/^You asked how long it is\. 45 min as of/)).toBeVisible();
  await asker.press(/That's the line you asked about\. 30 min/);
  expect(await asker.openLineId()).toEqual({ id: line.id });
});
