import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MIDTOWN } from '../../../core/rules/geo';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, findPin, press, pressPin, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp } = setUpApp();

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

const findBullet = (line: { id: string }, band: string) =>
  waitFor(() =>
    within(screen.getByTestId(`pin-${line.id}`)).getByTestId(`bullet-${band}`, {
      includeHiddenElements: true,
    }),
  );

test('check 1: an empty area invites the first line, which then appears by itself', async () => {
  await openApp();
  await screen.findByTestId('user-position');
  await screen.findByText('Be the first to report a line');

  await findPin(await city.createLine(spot));
  expect(screen.queryByText('Be the first to report a line')).toBeNull();
});

test('a pin goes green, amber and red with the map open, and leaves when the line ends', async () => {
  const line = await city.createLine(spot, { waitMin: 10 });
  await openApp();
  await findBullet(line, 'short');
  await city.report(line, 20);
  await findBullet(line, 'medium');
  await city.report(line, 80);
  await city.report(line, 80);
  await findBullet(line, 'long');

  await city.report(line, { ended: true });
  await city.report(line, { ended: true });
  await waitForGone(() => screen.queryAllByTestId(`pin-${line.id}`));
});

test("check 3: a pin's card leads to the median of its reports", async () => {
  const line = await city.createLine(spot, { waitMin: 20 });
  await city.report(line, 40);
  await city.report(line, 90);
  await openApp();
  await pressPin(line);
  expect(await screen.findByTestId('line-card')).toHaveTextContent(/3 reports · just now/);
  await press('Details');
  expect(await screen.findByTestId('wait-tile')).toHaveTextContent(/40 min.*from 3 reports/);
});

test('the card confirms a wait in one tap, and again after the cooldown', async () => {
  const line = await city.createLine(spot);
  await openApp({ as: await city.person() });
  await pressPin(line);
  await screen.findByText('Still 30 min?');
  await press('Yes');
  await screen.findByText(/^2 reports/);
  await waitForGone(() => screen.queryAllByText('Still 30 min?'));

  act(() => device.setOnline(false));
  await server.advance(11 * MINUTE);
  act(() => device.setOnline(true));
  await press('Yes');
  await screen.findByText(/^3 reports/);
});

test('check 4: a line last reported 2 h 5 min ago is stale', async () => {
  const line = await city.createLine(spot);
  await server.advance(2 * HOUR + 5 * MINUTE);
  await openApp();
  await findBullet(line, 'stale');
});

test('check 12: cached pins show offline, keep ageing, and catch up afterwards', async () => {
  const line = await city.createLine(spot);
  await openApp();
  await findBullet(line, 'medium');

  act(() => device.setOnline(false));
  await restartApp();
  await screen.findByText(/^Offline – data from \d+:\d\d/);
  await findBullet(line, 'medium');

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 2.5 * HOUR);
  await restartApp();
  await findBullet(line, 'stale');

  await city.report(line, 70);
  act(() => device.setOnline(true));
  await findBullet(line, 'long');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('chips filter the pins, and the list is nearest first', async () => {
  const sale = await city.createLine(north(spot, 500), { title: 'Shoes', category: 'sample_sale' });
  const food = await city.createLine(north(spot, 100));
  await openApp();
  await findPin(sale);

  await choose('Food');
  expect(screen.queryByTestId(`pin-${sale.id}`)).toBeNull();
  await findPin(food);
  await choose('Pop-up');
  await screen.findByText('No pop-up lines here');
  await press('Show all');
  await press('2 lines here');
  expect(screen.getByTestId('line-list')).toHaveTextContent(/Croissant drop.*Shoes/);
});

test('with no restroom line in view, the chip offers the nearest restrooms', async () => {
  await city.createLine(await city.place('Bryant Park restroom'), { category: 'restroom' });
  await openApp({ at: await city.place("Katz's Delicatessen") });
  await choose('Restroom');
  await screen.findByText('Nearest known restrooms');
  expect(screen.queryByText('Bryant Park restroom')).toBeNull();
  await press(/^Seward Park/);
  expect(await screen.findByTestId('place-page')).toHaveTextContent(/Report a line here/);
});

test('search finds a line by its title and shows it on the map', async () => {
  const line = await city.createLine(north(spot, 6000), { title: 'Vinyl swap', category: 'other' });
  await openApp();
  await choose('Food');
  await press('Search places');
  await fill('Search places and lines', 'vinyl');
  await press(/^Vinyl swap/);
  expect(await screen.findByTestId('line-card')).toHaveTextContent(/Vinyl swap/);
  await findPin(line);
});

test('with location denied the map shows Midtown, and "Turn on" opens Settings', async () => {
  const line = await city.createLine(MIDTOWN);
  await openApp({ at: null });
  await findPin(line);
  await screen.findByText('Location off');
  await press('Turn on');
  await waitFor(() => expect(device.settingsOpened).toBe(1));
});

test('a build with no Maps key lists the lines on Android, and iOS needs none', async () => {
  delete process.env.GOOGLE_MAPS_API_KEY;
  await city.createLine(spot);
  await openApp();
  await within(await screen.findByTestId('line-list')).findByRole('button', {
    name: /^Croissant drop, medium wait/,
  });
  const isExplained = screen.queryByText('This build has no Google Maps key') !== null;
  expect(isExplained).toBe(Platform.OS === 'android');
});

test('outside the city the map offers the way to New York', async () => {
  const line = await city.createLine(MIDTOWN, { notDuplicate: true });
  await openApp({ at: { lat: 41.88, lon: -87.63 } });
  await press('Go to New York');
  await findPin(line);
});

test('search says when it only guesses, and shows no guesses beside a good match', async () => {
  await city.createLine(spot, { title: 'Veselka pierogi pop-up' });
  await openApp();
  await press('Search places');

  await fill('Search places and lines', 'veselka blintzes');
  await screen.findByText(/^No exact match/);
  await screen.findByRole('heading', { name: 'Lines' });

  await fill('Search places and lines', 'veselka 2nd ave');
  await waitForGone(() => screen.queryAllByText(/^No exact match/));
  await screen.findByRole('button', { name: /^Veselka, / });
  await waitForGone(() => screen.queryAllByRole('heading', { name: 'Lines' }));
});
