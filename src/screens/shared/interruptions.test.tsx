import { screen, waitFor } from '@testing-library/react-native';
import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, press, restartApp, setUpApp } from '../testing/renderApp';

const { city, spot, openApp } = setUpApp();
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
