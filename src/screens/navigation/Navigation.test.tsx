import { randomUUID } from 'node:crypto';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { App } from '../../../App';
import { pinSchema } from '../../../core/contract/lines';
import { north } from '../../../e2e/support/City';
import { Plans } from '../../../e2e/support/Plans';
import manifest from '../../../package.json';
import { connectedSocket } from '../../api/socket';
import { device } from '../../utils/testing/nativeModules/device';
import { moveApp } from '../testing/moveApp';
import { choose, findPin, press, restartApp, setUpApp } from '../testing/renderApp';

const { server, city, spot, openApp } = setUpApp({
  MIN_APP_VERSION: manifest.version,
  APP_STORE_URL: 'https://apps.example.com/nyclinetracker',
});

test.each(['nyclinetracker://line/', 'https://lines.example.com/app/line/'])(
  '%sID opens the line on a first visit',
  async (lead) => {
    const line = await city.createLine(spot);
    await openApp({ link: lead + line.id });
    expect(await screen.findByTestId('wait-tile')).toHaveTextContent(/30 min/);
    await press('Back');
    await press('Skip');
    await findPin(line);
  },
);

test('the link that an iOS scene passes in opens its line', async () => {
  const line = await city.createLine(spot);
  render(<App launchUrl={`${server.url}/app/line/${line.id}`} />);
  expect(await screen.findByTestId('wait-tile')).toHaveTextContent(/30 min/);
});

test('the status bar is dark over the light map, and light over a black band', async () => {
  const barStyle = () => screen.UNSAFE_getByType(ScreenStackItem).props.statusBarStyle;
  await openApp();
  await screen.findByTestId('map');
  expect(barStyle()).toBe('dark');
  await userEvent.press(await screen.findByText('Profile'));
  expect(barStyle()).toBe('light');
});

test('check 5: a report from 1 km away is blocked', async () => {
  const line = await city.createLine(spot);
  const link = `${server.url}/app/line/${line.id}`;
  await openApp({ as: await city.person(), at: north(spot, 1000), link });
  await press('Report wait');
  await choose('10 min');
  await press('Report 10 min');
  await screen.findByText('You need to be near this line to report');
  expect(screen.queryByText('Stand here')).toBeNull();
  expect((await city.line(line.id)).reportCount).toBe(1);
});

test("a store's reviewer in California can report a wait", async () => {
  const reviewer = await city.person('reviewer@example.com');
  process.env.REVIEWER_EMAIL = 'Reviewer@example.com';
  const line = await city.createLine(spot);
  await openApp({
    as: reviewer,
    at: { lat: 37.33, lon: -122.01 },
    link: `nyclinetracker://line/${line.id}`,
  });
  await press('Report wait');
  await choose('10 min');
  await press('Report 10 min');
  await press('Stand here');
  await press('Report 10 min');
  await screen.findByText(/^from 2 reports/);
});

test('an open line follows reports, and says so when it is deleted', async () => {
  const owner = await city.person();
  const line = await city.createLine(spot, {}, owner);
  await openApp({ link: `nyclinetracker://line/${line.id}` });
  await screen.findByText('from 1 report');
  await server.advance(600_000);
  await city.report(line, 50, owner);
  await screen.findByText('from 2 reports, 1 person');

  await city.call(`DELETE /lines/${line.id}`, owner);
  await screen.findAllByText(/no longer available/i);
  expect(screen.queryByTestId('wait-tile')).toBeNull();
});

test('the app hears nothing in the background and catches up on return', async () => {
  await openApp();
  await findPin(await city.createLine(spot));

  moveApp('background');
  const missed = await city.createLine(north(spot, 500));
  await city.line(missed.id);
  expect(screen.queryByTestId(`pin-${missed.id}`)).toBeNull();
  moveApp('active');
  await findPin(missed);
});

test.each([
  ['not JSON', '{"cache":'],
  ['the wrong shape', '{"cache":"7","user":"[]","offsetMs":"null","_persist":"{\\"version\\":1}"}'],
])('stored state that is %s does not stop the start', async (_kind, stored) => {
  const line = await city.createLine(spot);
  await openApp();
  await findPin(line);
  await act(async () => screen.unmount());
  const keys = [...device.storage.keys()].filter((key) => /pins|session$|clock/.test(key));
  expect(keys).toHaveLength(3);
  keys.forEach((key) => device.storage.set(key, stored));

  jest.spyOn(console, 'log').mockImplementation();
  await restartApp();
  await findPin(line);
});

describe('against a newer server', () => {
  /** Has the server use a word that this app does not know, wherever it would have used `known`. */
  function rename(known: string) {
    axios.interceptors.response.use((response) => {
      response.data = JSON.parse(JSON.stringify(response.data).replaceAll(`"${known}"`, '"new"'));
      return response;
    });
  }
  afterEach(() => axios.interceptors.response.clear());

  test('a line of an unknown kind is skipped, fetched or pushed, and the rest show', async () => {
    const known = await city.createLine(spot);
    const unknown = await city.createLine(north(spot, 300), { category: 'restroom' });
    rename('restroom');
    await openApp();
    await findPin(known);

    await waitFor(() => expect(connectedSocket()).toBeDefined());
    const [receive] = connectedSocket()!.listenersAny();
    const pushed = { ...pinSchema.parse(unknown), id: randomUUID(), ...north(spot, -300) };
    act(() => {
      receive!('a new event', {});
      receive!('line', { ...pinSchema.parse(unknown), category: 'new' });
      receive!('line', { ...pushed, trend: 'new' });
    });
    await findPin(pushed);
    expect(screen.queryByTestId(`pin-${unknown.id}`)).toBeNull();

    await act(async () => screen.unmount());
    await openApp({ link: `nyclinetracker://line/${unknown.id}` });
    expect(await screen.findByText('Update the app to use this')).toBeOnTheScreen();
  });

  test('an itinerary with an unknown stop shows the others, and is not saved without it', async () => {
    const [plans, me] = [new Plans(city), await city.person()];
    const stops = [await city.createLine(spot), await plans.createEvent(spot)];
    const itinerary = await plans.createItinerary(me, stops);
    rename('event');
    await openApp({ as: me, link: `nyclinetracker://itinerary/${itinerary.id}` });
    expect(await screen.findByText('Croissant drop')).toBeOnTheScreen();
    expect(screen.queryByText('Night market')).toBeNull();

    await press('Check in at Croissant drop', 'checkbox');
    expect(await screen.findByText(/Update the app to use this/)).toBeOnTheScreen();
    expect(await plans.stopTitles(me, itinerary)).toEqual(['Croissant drop', 'Night market']);
  });

  test('an app older than the oldest supported asks to be updated', async () => {
    const version = jest.replaceProperty(manifest, 'version', '0.0.9');
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openApp({ link: 'nyclinetracker://terms' });
    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
    await press('Get the update');
    const store = Platform.OS === 'ios' ? 'apps.example.com' : 'play.google.com';
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(store));

    version.restore();
    await restartApp();
    expect(await screen.findByText('Objectionable content')).toBeOnTheScreen();
  });
});
