import { act, screen, waitFor } from '@testing-library/react-native';
import type { Line } from '../../../core/contract/lines';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, press, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();

const NOT_NEAR = 'You need to be near this line to report';

async function openSheet(
  line: Line,
  launch: Parameters<typeof openApp>[0],
  button = 'Report wait',
) {
  await openApp({ ...launch, link: `nyclinetracker://line/${line.id}` });
  await press(button);
}

test('starts at the estimate, rounded to five, and confirms it with one tap', async () => {
  const line = await city.createLine(spot, { waitMin: 20 });
  await city.report(line, 25);
  await openSheet(line, { as: await city.person() });
  await press('Report 25 min');
  await screen.findByText('You reported 25 min');
  expect(screen.getByTestId('wait-tile')).toHaveTextContent(/25 min.*from 3 reports/);
  expect(device.haptics).toEqual(['notificationSuccess']);
});

test("a guest's draft is checked first, survives sign-in and is sent once", async () => {
  const line = await city.createLine(spot);
  await openSheet(line, {});
  await choose('60 min');
  await press('Add a note or head count');
  await fill('People in line', '2001');
  await fill('Note', 'Cash only');
  await press('Report 60 min');
  expect(await screen.findByText('Enter a whole number from 0 to 2000')).toBeOnTheScreen();

  await fill('People in line', '40');
  await press('Report 60 min');
  await signIn();
  await screen.findByText('You reported 60 min');
  expect(screen.getByText('45 min is the middle of 2 reports.')).toBeOnTheScreen();
  expect((await city.line(line.id)).reports).toMatchObject([
    { waitMin: 60, peopleCount: 40, note: 'Cash only' },
    { waitMin: 30 },
  ]);
});

test.each([
  ['from a kilometre away', () => north(spot, 1000), /You're 0.6 mi away/],
  ['without location', () => null, /Location is off/],
])('a report %s is blocked, with the cause', async (_where, at, cause) => {
  const line = await city.createLine(spot);
  await openSheet(line, { as: await city.person(), at: at() });
  expect(await screen.findByText(cause)).toBeOnTheScreen();
  await press('Report 30 min');
  expect(screen.getByText(NOT_NEAR)).toBeOnTheScreen();
  expect(device.haptics).toEqual(['notificationWarning']);
  expect((await city.line(line.id)).reports).toHaveLength(1);
});

test('a guest who is too far away is not asked to sign in', async () => {
  await openSheet(await city.createLine(spot), { at: north(spot, 1000) });
  await screen.findByText(NOT_NEAR);
  await press('Report 30 min');
  await waitFor(() => expect(device.haptics).toEqual(['notificationWarning']));
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('says how long the cooldown has left', async () => {
  const ana = await city.person();
  const line = await city.createLine(spot, {}, ana);
  await server.advance(4 * MINUTE);
  await openSheet(line, { as: ana });
  expect(await screen.findByText('You can report again in 6 min')).toBeOnTheScreen();
});

test('during the cooldown, a fresh report can be changed from the sheet', async () => {
  const ana = await city.person();
  const line = await city.createLine(spot, {}, ana);
  await openSheet(line, { as: ana });
  await screen.findByText('Your last report was 30 min.');
  await press('Add a note or head count');
  await fill('Note', 'Round the block');
  await press('Change it');
  await choose('60 min');
  await press('Change to 60 min');
  await screen.findByText('You reported 60 min');
  expect((await city.line(line.id)).reports).toMatchObject([
    { waitMin: 60, note: 'Round the block' },
  ]);
});

test('offline, the draft is kept and can be sent afterwards', async () => {
  const line = await city.createLine(spot);
  await openSheet(line, { as: await city.person() });
  await press('Line ended', 'switch');
  act(() => device.setOnline(false));
  await press('Report line ended');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  act(() => device.setOnline(true));
  await waitForGone(() => screen.queryAllByText('No connection'));
  await press('Report line ended');
  expect(await screen.findByText(/^One person says this has ended/)).toBeOnTheScreen();
});

test('a line that ended long ago needs a chosen wait, and starts again as the same line', async () => {
  const line = await city.createLine(spot);
  await server.advance(33 * HOUR);
  await openSheet(line, { as: await city.person() }, 'Start this line again');
  await screen.findByText('This line ended more than a day ago');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Not chosen' });

  await choose('20 min');
  await press('Start this line again');
  await screen.findByText('You reported 20 min');
  expect(await city.line(line.id)).toMatchObject({ status: 'active', estimateMin: 20 });
});

test('"Sold out" shows as a question, and can be withdrawn', async () => {
  const line = await city.createLine(spot);
  await openSheet(line, { as: await city.person() });
  await choose('Sold out');
  await press('Report sold out');
  await screen.findByText('One person says this has sold out; the wait was 30');
  await press('Withdraw');
  await press('Withdraw it');
  await screen.findByText('About 30 min');
  expect(await city.line(line.id)).toMatchObject({ doubt: null, endedReason: null });
});

test('a typed note is not thrown away without a question', async () => {
  await openSheet(await city.createLine(spot), {});
  await press('Add a note or head count');
  await fill('Note', 'Cash only');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cash only');

  await press('Close');
  await press('Discard');
  expect(screen.queryByLabelText('Note')).toBeNull();
});
