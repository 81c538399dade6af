import { act, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { MINUTE } from '../../../../core/time/durations';
import { newEmail } from '../../../../e2e/support/City';
import { Plans } from '../../../../e2e/support/Plans';
import { storedTexts } from '../../../../e2e/support/chat';
import { addReview, storedReviews } from '../../../../e2e/support/reviews';
import { save } from '../../../../e2e/support/saves';
import { secureToken } from '../../../utils/platform/secureToken';
import { device } from '../../../utils/testing/nativeModules/device';
import { choose, fill, press, pressPin, restartApp, setUpApp } from '../../testing/renderApp';
import { loseAnswers } from '../../testing/loseAnswer';
import { waitForGone } from '../../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();
afterEach(() => jest.restoreAllMocks());
const TEXT = 'Anything to add? (optional)';
const stored = () => [...device.storage.values()].join();

test("a start with another account's token leaves nothing of the account before", async () => {
  const [ana, ben] = [await city.person(), await city.person()];
  const line = await city.createLine(spot, {}, ana);
  await openApp({ as: ana, link: `nyclinetracker://line/${line.id}` });
  await screen.findByText('You added this line');
  await press('Review');
  await fill(TEXT, 'A private draft');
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

test('a write whose answer is lost is found to be stored, and its form takes no text meanwhile', async () => {
  const ana = await city.person();
  const line = await city.createLine(spot, {}, ana);
  await openApp({ as: ana, link: `nyclinetracker://line/${line.id}` });
  await screen.findByText('You added this line');
  await press('Review');
  await choose('Worth it');
  await choose('5 stars, Great');
  await choose('45 min');
  let letGo = () => {};
  loseAnswers(1, new Promise<void>((resolve) => (letGo = resolve)));
  await press('Post review');
  await waitFor(() => expect(screen.getByLabelText(TEXT).props.editable).toBe(false));
  letGo();
  await screen.findByText('Thanks. Your review is in');
  expect(await storedReviews(city, line)).toHaveLength(1);

  await press('Reviewed');
  await press('Delete review');
  loseAnswers(1);
  await press('Delete');
  await screen.findByText('Review deleted');
  expect(await storedReviews(city, line)).toEqual([]);
});

test('what one account typed is never sent as the next, nor shown to it', async () => {
  const ana = await city.person();
  const line = await city.createLine(spot);
  await addReview(city, line, {}, ana);
  await openApp({ as: ana, link: `nyclinetracker://line/${line.id}` });
  await press('Reviewed');
  await fill(TEXT, 'A private draft');
  await press('Back');
  await press('Chat');
  await fill('Message', 'From Ana');
  await city.call('POST /auth/logout', ana);
  await waitFor(async () => expect(await secureToken.get()).toBeNull());

  await press('Send');
  await signIn();
  await screen.findByText('This is another account, so nothing was sent');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(await storedTexts(city, line)).toEqual([]);
  await waitFor(() => expect(stored()).not.toContain('A private draft'));
});

test('an account deleted on another device leaves nothing on this one', async () => {
  const ana = await city.person();
  await save(city, ana, await city.createLine(spot), { note: 'A private note' });
  await openApp({ as: ana });
  await waitFor(() => expect(stored()).toContain('A private note'));
  await city.call('DELETE /me', ana);
  await waitFor(() => expect(stored()).not.toMatch(new RegExp(`A private note|${ana.user.id}`)));
});

test('a sign-out made offline ends the session once the phone is back online', async () => {
  const ana = await city.person();
  await openApp({ as: ana, link: 'nyclinetracker://profile' });
  await press('Skip');
  await screen.findAllByText(ana.user.displayName);
  await act(async () => device.setOnline(false));
  await press('Sign out');
  await screen.findByText('Browsing as a guest');
  await restartApp();
  await city.call('GET /me', ana);
  expect(stored()).not.toContain(ana.token);

  await act(async () => device.setOnline(true));
  await waitFor(() => expect(city.call('GET /me', ana)).rejects.toThrow('401'));
  await waitFor(() => expect(device.keychain.size).toBe(0));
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
