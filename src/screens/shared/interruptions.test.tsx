import { screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { city, spot, openApp } = setUpApp();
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
  const line = await city.createLine(spot);
  await openApp({ link: `nyclinetracker://line/${line.id}` });
  await city.report(line, 40);
  await screen.findByText('40 min');

  const outage = dropRequests();
  await city.report(line, 90);
  await screen.findByText(/^Offline – data from /);
  outage.mockRestore();
  await screen.findByText('90 min');
  await waitForGone(() => screen.queryAllByText(/^Offline/));
});
