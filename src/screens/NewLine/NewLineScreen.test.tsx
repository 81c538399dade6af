import { act, screen, waitFor } from '@testing-library/react-native';
import type { Viewport } from '../../../core/contract/lines';
import { CITY_BBOX } from '../../../core/rules/cityLimit';
import { DAY } from '../../../core/time/durations';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { loseAnswers } from '../testing/loseAnswer';
import { choose, fill, findPin, press, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();

const liveLines = async () => (await city.call<Viewport>(`GET /lines?bbox=${CITY_BBOX}`)).lines;

async function fillForm(place?: string) {
  await press('New line');
  if (place) {
    await fill('Where is it?', place);
    await press(new RegExp(`^${place}, `));
  } else {
    await screen.findByText('Starts where you stand');
    await press('Drop a pin');
    await fill('Name of the place', 'Corner Bakery');
  }
  await fill('What is it for?', 'Croissant drop');
  await choose('Food');
  await choose('30 min');
}

const expectDetail = async (words: RegExp) =>
  expect(await screen.findByTestId('wait-tile')).toHaveTextContent(words);

test('check 2: a line created at a bakery shows 30 min from 1 report', async () => {
  const bakery = await city.place('Magnolia Bakery');
  await openApp({ as: await city.person(), at: bakery });
  await fillForm(bakery.name);
  await press('Create line');
  await expectDetail(/30 min.*Medium wait.*from 1 report/);
  expect(device.haptics).toContain('notificationSuccess');
});

test('a line at the nearest place takes four taps and no typing', async () => {
  const bakery = await city.place('Levain Bakery');
  await openApp({ as: await city.person(), at: bakery });
  await press('New line');
  await press(new RegExp(`^${bakery.name}, `));
  await choose('20 min');
  await press('Create line');
  await expectDetail(/20 min/);
  expect(await liveLines()).toMatchObject([{ title: bakery.name, category: 'food' }]);
});

test('check 11: a place in New Jersey is rejected before anyone signs in', async () => {
  await openApp();
  await fillForm('Hoboken Terminal');
  await press('Create line');
  expect(screen.getByText('The app covers New York City only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('an empty form names each missing field, and mending one leaves the others', async () => {
  await openApp();
  await press('New line');
  await press('Create line');
  await screen.findByText('Use at least 3 characters');
  await fill('What is it for?', 'Bagels');
  expect(screen.queryByText('Use at least 3 characters')).toBeNull();
  expect(screen.getByText('Choose a place, or drop a pin')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
});

test('closing Sign-in drops the action and keeps the form; signing in finishes it once', async () => {
  await openApp();
  await fillForm();
  await press('Create line');
  await screen.findByText('Sign in to add your line');
  await press('Close');
  expect(await screen.findByDisplayValue('Croissant drop')).toBeOnTheScreen();
  expect(await liveLines()).toEqual([]);

  await press('Create line');
  await signIn();
  await expectDetail(/from 1 report/);
  expect(await liveLines()).toHaveLength(1);
});

test('an expired session leads through Sign-in and back to the action', async () => {
  await openApp({ as: await city.person('returner@example.com') });
  await fillForm();
  await server.advance(91 * DAY);
  await press('Create line');
  await signIn('returner@example.com');
  await expectDetail(/from 1 report/);
});

test('offline it says "No connection", keeps the draft and queues nothing', async () => {
  await openApp({ as: await city.person() });
  await fillForm();
  act(() => device.setOnline(false));
  await press('Create line');
  await screen.findByText('No connection');

  act(() => device.setOnline(true));
  expect(await liveLines()).toEqual([]);
  await press('Create line');
  await expectDetail(/30 min/);
});

test('"No, create mine" makes a second line beside a similar one', async () => {
  await city.createLine(north(spot, 20));
  await openApp({ as: await city.person() });
  await fillForm();
  await press('Create line');
  await press('No, create mine');
  await expectDetail(/from 1 report/);
  expect(await liveLines()).toHaveLength(2);
});

test.each([
  ['a note', 'Two each', () => Promise.resolve()],
  ['a chat message', 'Two each. '.repeat(20).trim(), () => press('Chat')],
])('"Yes, add my wait" keeps the description as %s', async (_kept, description, show) => {
  await city.createLine(north(spot, 20));
  await openApp({ as: await city.person() });
  await fillForm();
  await fill('Description (optional)', description);
  await press('Create line');
  await press('Yes, add my wait');
  await expectDetail(/from 2 reports/);
  await show();
  expect(await screen.findByText(description)).toBeOnTheScreen();
});

test('a new line lifts a filter that would hide it', async () => {
  await openApp({ as: await city.person() });
  await choose('Restroom');
  await fillForm();
  await press('Create line');
  await expectDetail(/from 1 report/);
  await press('Back');
  expect(await findPin((await liveLines())[0])).toBeOnTheScreen();
});

test('a line that ended long ago is started again, not duplicated', async () => {
  const old = await city.createLine(spot, { waitMin: 90 });
  await server.advance(7 * DAY);
  await openApp({ as: await city.person() });
  await fillForm();
  await press('Create line');
  await press('Yes, start this line again');
  await expectDetail(/30 min/);
  expect(await liveLines()).toMatchObject([{ id: old.id }]);
});

test('leaving asks before typed text is lost', async () => {
  await openApp();
  await press('New line');
  await fill('What is it for?', 'Bagels');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Bagels')).toBeOnTheScreen();
  await press('Close');
  await press('Discard');
  expect(await screen.findByRole('button', { name: 'Search places' })).toBeOnTheScreen();
});

test('a guest too far from the place is told before Sign-in, until they come near', async () => {
  const bakery = await city.place('Magnolia Bakery');
  await openApp({ at: north(bakery, 1000) });
  await fillForm(bakery.name);
  await press('Create line');
  await waitFor(() => expect(device.haptics).toContain('notificationWarning'));
  expect(screen.getByText(/^You need to be near/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();

  act(() => device.setPosition({ lat: bakery.lat, lon: bakery.lon }));
  await waitForGone(() => screen.queryAllByText(/^You need to be near/));
});

test('a form mended after a lost answer mends its line, and makes no second one', async () => {
  await openApp({ as: await city.person() });
  await fillForm();
  loseAnswers();
  await press('Create line');
  await screen.findByText('No connection');
  await fill('What is it for?', 'Bagel window');
  await fill('Name of the place', 'Corner Deli');
  await choose('10 min');
  await press('Create line');
  await expectDetail(/10 min.*from 1 report/);
  expect(await liveLines()).toMatchObject([{ title: 'Bagel window', placeName: 'Corner Deli' }]);
});
