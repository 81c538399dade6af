import { act, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { MINUTE } from '../../../../core/time/durations';
import { newEmail } from '../../../../e2e/support/City';
import { Plans } from '../../../../e2e/support/Plans';
import { secureToken } from '../../../utils/platform/secureToken';
import { device } from '../../../utils/testing/nativeModules/device';
import { fill, press, pressPin, restartApp, setUpApp } from '../../testing/renderApp';
import { waitForGone } from '../../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();
afterEach(() => jest.restoreAllMocks());
const stored = () => [...device.storage.values()].join();

test("a start with another account's token leaves nothing of the account before", async () => {
  const [ana, ben] = [await city.person(), await city.person()];
  const line = await city.createLine(spot, {}, ana);
  await openApp({ as: ana, link: `nyclinetracker://line/${line.id}` });
  await screen.findByText('You added this line');
  await press('Review');
  await fill('Anything to add? (optional)', 'A private draft');
  await waitFor(() => expect(stored()).toContain('A private draft'));

  // As when the app is killed after a sign-in, before its state is written.
  await secureToken.set(ben.token);
  await restartApp();
  await waitFor(() => expect(stored()).toContain(ben.user.id));
  await waitFor(() => expect(stored()).not.toContain('A private draft'));
  expect(stored()).not.toContain(ana.user.id);
});

/** Requests get no answer, while the phone keeps its network and its socket. */
const dropRequests = () => jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError());

test('a request lost while the socket stays up is made again', async () => {
  const line = await city.createLine(spot, { description: 'Two each' });
  await openApp();
  await pressPin(line);

  const outage = dropRequests();
  await press('Details');
  await screen.findByText('No connection');
  outage.mockRestore();
  expect(await screen.findByText('Two each')).toBeOnTheScreen();
});

test('a list whose session has ended offers Sign-in, and is back afterwards', async () => {
  const email = newEmail();
  const ana = await city.person(email);
  await city.createLine(spot, {}, ana);
  await server.advance(MINUTE);
  await openApp({ as: ana, link: 'nyclinetracker://profile' });
  await press('Skip');
  await press('Lines you waited in');
  await screen.findByText('Croissant drop');

  await city.call('POST /auth/logout', ana);
  await screen.findByText('Sign in to see this');
  expect(screen.queryAllByText('Croissant drop').length).toBe(0);
  await press('Sign in');
  await signIn(email);
  expect(await screen.findByText('Croissant drop')).toBeOnTheScreen();
});

test('a list that is kept offline says that it may be out of date', async () => {
  await new Plans(city).createEvent(spot);
  await openApp({ link: 'nyclinetracker://calendar' });
  await press('Skip');
  await screen.findByText('Night market');

  act(() => device.setOnline(false));
  await screen.findByText('Offline – this may be out of date');
  expect(screen.getByText('Night market')).toBeOnTheScreen();
  act(() => device.setOnline(true));
  await waitForGone(() => screen.queryAllByText(/this may be out of date$/));
});
