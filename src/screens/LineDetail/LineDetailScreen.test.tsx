import { act, screen, waitFor } from '@testing-library/react-native';
import type { Line } from '../../../core/contract/lines';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { north, type Person } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, press, setUpApp } from '../testing/renderApp';

const { server, city, spot, openApp } = setUpApp();

const open = ({ id }: Pick<Line, 'id'>, as?: Person) =>
  openApp({ as, link: `nyclinetracker://line/${id}` });
const tile = () => screen.findByTestId('wait-tile');

async function openOwnLine() {
  const owner = await city.person();
  const line = await city.createLine(spot, {}, owner);
  await open(line, owner);
  return line;
}

test('shows the median with every report behind it, and follows new ones', async () => {
  const line = await city.createLine(spot, { waitMin: 20, description: 'Two each' });
  await city.report(line, { waitMin: 40, peopleCount: 25, note: '<b>Cash</b> only' });
  await city.report(line, 90);
  await open(line);

  expect(await tile()).toHaveTextContent(/40 minMedium wait · risingfrom 3 reports · just now/);
  for (const text of ['Two each', '40 min · 25 people', '<b>Cash</b> only']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByTestId('trend-dot', { includeHiddenElements: true })).toHaveLength(3);
  expect(screen.queryByText('Edit line')).toBeNull();

  await city.report(line, { ended: true });
  expect(await screen.findByText(/^One person says this has ended/)).toBeOnTheScreen();

  act(() => device.setOnline(false));
  expect(await screen.findByText(/^Offline – data from \d/)).toBeOnTheScreen();
});

test.each([
  [HOUR + MINUTE, /5 minShort wait · rough/, 'Report wait'],
  [2 * HOUR + 5 * MINUTE, /5 minStale · rough/, 'Report wait'],
  [3 * HOUR + MINUTE, /No recent reportsLast report 3 h ago/, 'Report wait'],
  [8 * HOUR + MINUTE, /Ended/, "Line's back? Report wait"],
])('a report %i ms old is not shown as live', async (age, wait, action) => {
  const line = await city.createLine(spot, { waitMin: 5 });
  await server.advance(age);
  await open(line);
  await screen.findByText('Last 6 hours');
  expect(await tile()).toHaveTextContent(wait);
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('someone at the line confirms the wait in one tap', async () => {
  const line = await city.createLine(spot);
  await open(line, await city.person());
  await screen.findByText('Still 30 min?');
  await press('Yes');
  await screen.findByText('You reported 30 min');
  expect(await city.line(line.id)).toMatchObject({ estimateMin: 30, reportCount: 2 });
});

test('a doubt stands beside the estimate, and one tap settles it', async () => {
  const line = await city.createLine(spot, { waitMin: 10 });
  await city.report(line, 350);
  await open(line, await city.person());
  expect(await tile()).toHaveTextContent(/Reports disagree.*Estimate 3 h from 2 reports/);
  await press('10 min');
  await screen.findByText('You reported 10 min');
  expect(await city.line(line.id)).toMatchObject({ headlineMin: 10, doubt: null });
});

test('someone far away asks to be told when it is shorter', async () => {
  const [ana, line] = [await city.person(), await city.createLine(spot)];
  await openApp({ as: ana, at: north(spot, 1000), link: `nyclinetracker://line/${line.id}` });
  await press("Tell me when it's shorter");
  await screen.findByText('Alert set: under 15 min');
  await waitFor(async () =>
    expect(await city.call('GET /saved', ana)).toMatchObject({ items: [{ alertUnderMin: 15 }] }),
  );
});

test('a broken link says so and offers no report', async () => {
  await open({ id: 'cut-short' });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report wait' })).toBeNull();
});

test('a corrected report stays one report', async () => {
  const line = await openOwnLine();
  await press('Change');
  await choose('10 min');
  await press('Change to 10 min');
  await screen.findByText('You reported 10 min');
  expect(await city.line(line.id)).toMatchObject({ estimateMin: 10, reportCount: 1 });
});

test('the owner edits the line, and a faulty title changes nothing', async () => {
  const line = await openOwnLine();
  await press('Edit line');
  await fill('What is it for?', 'ab');
  await choose('Pop-up');
  await press('Save changes');
  expect(await screen.findByText('Use at least 3 characters')).toBeOnTheScreen();

  await fill('What is it for?', 'Cronut drop');
  await press('Save changes');
  expect(await screen.findByText(/^Pop-up · Active/)).toBeOnTheScreen();
  expect(await city.line(line.id)).toMatchObject({ title: 'Cronut drop', place: line.place });
});

test('the owner deletes a line that nobody else has reported on', async () => {
  const line = await openOwnLine();
  await press('Delete line');
  await press('Delete');
  await screen.findByText('Line deleted');
  await expect(city.line(line.id)).rejects.toThrow('404');
});

test('once others have reported, the owner can only end it', async () => {
  const owner = await city.person();
  const line = await city.createLine(spot, {}, owner);
  await city.report(line, 20);
  await open(line, owner);
  await press(/End line/);
  expect(screen.queryByText('Delete line')).toBeNull();
  await press('End it');
  expect(await screen.findByText(/^Food · Ended/)).toBeOnTheScreen();
});

test('an edit keeps what was changed elsewhere, and a move onto a like line asks first', async () => {
  const owner = await city.person();
  const line = await city.createLine(spot, {}, owner);
  const there = north(spot, 1000);
  await city.createLine(there);
  await openApp({ as: owner, at: there, link: `nyclinetracker://line/${line.id}` });
  await press('Edit line');
  await city.call(`PATCH /lines/${line.id}`, owner, { description: 'Cash only' });
  await screen.findByText('Cash only');

  await press('Change place');
  await screen.findByText('Starts where you stand');
  await press('Drop a pin');
  await fill('Name of the place', 'Other Bakery');
  await press('Save changes');
  await screen.findByText('"Croissant drop" is already there');
  await press('Move it anyway');
  await screen.findByText('Changes saved');
  expect(await city.line(line.id)).toMatchObject({ ...there, description: 'Cash only' });
});
