import type { User } from '../core/contract/account';
import { MINUTE } from '../core/time/durations';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a home area is chosen by name, refused outside the city, and removed', async ({
  city,
  openApp,
}) => {
  const ana = await city.person();
  const homeArea = async () => (await city.call<User>('GET /me', ana)).homeArea;
  const app = await openApp({ as: ana, at: null });
  const search = async (name: string) => {
    await app.field('Neighborhood or place').fill(name);
    await app
      .button(new RegExp(`^${name}`))
      .first()
      .click();
  };
  await app.openTab('Profile');
  await expect(app.button(/^Home area/)).toContainText('Not set');
  await expectAccessible(app.page);

  await app.press(/^Home area/);
  await app.press(/^Use where I am now/);
  await expect(app.text(/We can't tell where you are/)).toBeVisible();
  await search('Hoboken');
  await expect(app.text('The app covers New York City only')).toBeVisible();
  await expectAccessible(app.page);
  await search('Astoria');
  await expect(app.button(/^Home area/)).toContainText('Around Astoria');
  const { lat, lon } = await city.place('Astoria');
  expect(await homeArea()).toEqual({ lat, lon });

  await app.press(/^Home area/);
  await app.press('Remove home area');
  await expect(app.button(/^Home area/)).toContainText('Not set');
  expect(await homeArea()).toBeNull();
});

test('an account is deleted from the web page, and others see a former user', async ({
  city,
  server,
  spot,
  openApp,
}) => {
  const ana = await city.person();
  const line = await city.createLine(spot, {}, ana);
  const watcher = await openApp({ path: `line/${line.id}` });
  await expect(watcher.text(new RegExp(ana.user.displayName))).toBeVisible();

  await server.advance(MINUTE);
  const app = await openApp({ path: 'privacy' });
  await expect(app.text('When you delete your account')).toBeVisible();
  await expectAccessible(app.page);
  await app.press('Sign in to delete your account');
  await app.signIn(ana.user.email!);
  await app.press('Delete account');
  await app.page.getByRole('switch', { name: 'Also delete my messages' }).click();
  await expectAccessible(app.page);
  const request = app.page.waitForRequest((sent) => sent.method() === 'DELETE');
  await app.press('Delete for good');

  expect((await request).url()).toMatch(/\/me\?messages=delete$/);
  await expect(app.text('Account deleted')).toBeVisible();
  await expect(app.button('Sign in to delete your account')).toBeVisible();
  await expect(watcher.text(/Former user/)).toBeVisible();
  await expect(city.call('GET /me', ana)).rejects.toThrow('401');
});

test('a session that has ended deletes nobody, whoever signs in next', async ({
  city,
  openApp,
}) => {
  const ana = await city.person();
  const app = await openApp({ as: ana, path: 'privacy', serviceWorkers: 'block' });
  await app.page.route('**/me?messages=keep', async (route) => {
    await city.call('POST /auth/logout', ana);
    await route.continue();
  });
  await app.press('Delete account');
  await app.press('Delete for good');
  await expect(app.text('Sign in again to delete your account')).toBeVisible();

  await app.press('Sign in to delete your account');
  await app.signIn();
  await app.press('Delete account');
  await expect(app.text('Delete your account?')).toBeVisible();
});

test('a moderator finds the queue, and a suspended user is told at once', async ({
  city,
  spot,
  openApp,
}) => {
  const [ana, moderator] = [await city.person(), await city.moderator()];
  const line = await city.createLine(spot, {}, ana);
  const suspended = await openApp({ as: ana });
  await suspended.openTab('Profile');
  await expect(suspended.button('My reviews')).toBeVisible();

  const app = await openApp({ as: moderator });
  await app.openTab('Profile');
  await app.press('Moderation queue');
  await expect(app.page).toHaveURL(/\/app\/moderation$/);
  const action = { action: 'suspend', targetType: 'line', targetId: line.id };
  await city.call('POST /moderation', moderator, action);

  await expect(suspended.text('A moderator has suspended this account')).toBeVisible();
  await suspended.press('Delete account');
  await suspended.press('Delete for good');
  await expect(suspended.text('Browsing as a guest')).toBeVisible();
});
