import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { User } from '../../../core/contract/account';
import { MINUTE } from '../../../core/time/durations';
import { newEmail, type Person } from '../../../e2e/support/City';
import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, setUpApp } from '../testing/renderApp';

const { city, spot, openApp, signIn } = setUpApp({
  OPERATOR_NAME: 'Lines LLC',
  SUPPORT_EMAIL: 'help@example.com',
});
const me = (person: Person) => city.call<User>('GET /me', person);
afterEach(() => jest.restoreAllMocks());

async function openProfile(as: Person) {
  await openApp({ as, link: 'nyclinetracker://profile' });
  await press('Skip');
}

test('a name is saved only once it is valid', async () => {
  const ana = await city.person();
  await openProfile(ana);
  await press(/Display name/);
  await fill('Display name', 'A');
  await press('Save name');
  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();

  await fill('Display name', 'Ana from Astoria');
  await press('Save name');
  expect(await screen.findByRole('button', { name: /Ana from Astoria/ })).toBeOnTheScreen();
  expect((await me(ana)).displayName).toBe('Ana from Astoria');
});

test('shows what the user has posted, and forgets them at sign-out', async () => {
  const ana = await city.person();
  await city.createLine(spot, {}, ana);
  await openProfile(ana);
  expect(await screen.findByTestId('count-line')).toHaveTextContent('1line');
  expect(screen.queryByText('Moderation queue')).toBeNull();
  await press('Lines you waited in');
  expect(await screen.findByText('Croissant drop')).toBeOnTheScreen();
  await press('Back');

  await press('Sign out');
  expect(await screen.findByText('Browsing as a guest')).toBeOnTheScreen();
  expect(await secureToken.get()).toBeNull();
});

test('nearby events ask for a home area, which is kept only roughly', async () => {
  const ana = await city.person();
  await openProfile(ana);
  device.setPosition({ lat: 40.72516, lon: -74.00298 });
  await press(/New events nearby/, 'switch');
  await press('Choose');
  await press(/Use where I am now/);
  expect(await screen.findByText(/^Around Spring St/)).toBeOnTheScreen();
  expect(await me(ana)).toMatchObject({
    notifyNearby: true,
    homeArea: { lat: 40.725, lon: -74.003 },
  });

  await press(/Send a test notification/);
  await waitFor(() => expect(device.notifications).toHaveLength(1));
});

test('refused notifications are shown as off, can be silenced in the app, and have a way to Settings', async () => {
  device.answers.notifications = 'blocked';
  const ana = await city.person();
  await openProfile(ana);
  await press(/New events nearby/, 'switch');
  expect(await screen.findAllByText('Off in system settings')).toHaveLength(3);
  await press(/Saved lines/, 'switch');
  await waitFor(async () => expect(await me(ana)).toMatchObject({ notifySaved: false }));
  await press('Turn on');
  await waitFor(() => expect(device.settingsOpened).toBe(1));
});

test('a guest reads what is kept, finds support, and can sign in there to delete an account', async () => {
  const email = newEmail();
  const ana = await city.person(email);
  await city.server.advance(MINUTE);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  // This build could offer Google, but the server does not.
  const build = { GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_IOS_CLIENT_ID: 'ios' };
  jest.replaceProperty(process, 'env', { ...process.env, ...build });
  await openApp({ link: 'nyclinetracker://privacy' });
  expect(await screen.findByText(/at the line\. Erased after 24 hours/)).toBeOnTheScreen();
  expect(await screen.findByText(/is run by Lines LLC/)).toBeOnTheScreen();
  await press(/Contact support/);
  expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');

  await press('Sign in to delete your account');
  await screen.findByLabelText('E-mail');
  expect(screen.queryByRole('button', { name: /Sign in with/ })).toBeNull();
  await signIn(email);
  await press('Delete account');
  act(() => device.setOnline(false));
  await press('Delete for good');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect((await me(ana)).email).toBe(email);

  act(() => device.setOnline(true));
  await press('Delete for good');
  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(await secureToken.get()).toBeNull();
  await expect(me(ana)).rejects.toThrow('401');
});
