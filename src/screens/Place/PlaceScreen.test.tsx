import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PlacePage } from '../../../core/contract/spots';
import { DAY } from '../../../core/time/durations';
import { north } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, findPin, press, restartApp, setUpApp } from '../testing/renderApp';

const { server, city, spot, openApp, signIn } = setUpApp();

const expectText = (testID: string, text: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

const openSaved = () => press('Saved', Platform.OS === 'ios' ? 'button' : 'tab');

async function search(text: string) {
  await press('Search places');
  await fill('Search places and lines', text);
}

test('a place saved from an empty map is the live row for as long as a line runs there', async () => {
  const [katz, owner] = [await city.place("Katz's Delicatessen"), await city.person()];
  await openApp({ at: north(katz, 20) });
  await expectText('nearby', /Be the first.*Katz's Delicatessen.*No reports yet.*restroom/);
  expect(screen.queryByTestId(/^(pin|dot)-/)).toBeNull();

  await choose('Food');
  fireEvent.press(await screen.findByTestId(`dot-${katz.id}`));
  await press('Details');
  await press('Save');
  await signIn();
  await screen.findByText('When a line starts here, it shows up in Saved.');
  await press('Back');
  await openSaved();
  await expectText(`saved-${katz.id}`, /No recent reports/);

  const line = await city.createLine(katz, { title: 'Pastrami' }, owner);
  await city.report(line, 50);
  await expectText(`saved-${katz.id}`, /40min.*Pastrami/);
  await city.call(`POST /lines/${line.id}/end`, owner);
  await expectText(`saved-${katz.id}`, /No recent reports/);
});

test("an alert on a saved place's line is kept on the place, and no line shows twice", async () => {
  const [lucali, ada] = [await city.place('Lucali'), await city.person()];
  const line = await city.createLine(lucali, { title: 'Dinner list' });
  const save = (targetType: string, targetId: string) =>
    city.call('PUT /saved', ada, { targetType, targetId, saved: true });
  await save('place', lucali.id);
  await openApp({ as: ada });
  await openSaved();
  await press(/^Dinner list, /);
  await press("Tell me when it's shorter");
  await press('Back');
  await expectText(`saved-${lucali.id}`, /Alert under 15 min/);
  expect(screen.queryByTestId(`saved-${line.id}`)).toBeNull();

  await save('line', line.id);
  await expectText(`saved-${lucali.id}`, /You also saved its line/);
  await screen.findByText('1 live now · 30 min');
});

test('a place added from search outlasts its line, which starts again from its page', async () => {
  await openApp({ as: await city.person() });
  await search('Qwxz Vbnm');
  await press('Add this place');
  await fill('What is it for?', 'Dumplings');
  await choose('Food');
  await choose('30 min');
  await press('Create line');
  await screen.findByText('Last 6 hours');
  await press('Place page');
  await expectText('place-page', /Qwxz Vbnm.*Dumplings/);

  await server.advance(3 * DAY);
  await restartApp();
  await press(/^Qwxz Vbnm, Last report 3 days ago/);
  await expectText('place-page', /Dumplings/);
  await press('Report a line here');
  await userEvent.press(within(screen.getByTestId('which-line')).getByRole('button'));
  await choose('20 min');
  await press('Start this line again');
  await screen.findByTestId('line-detail');
  const { id } = await city.place('Qwxz Vbnm');
  const { lines } = await city.call<PlacePage>(`GET /places/${id}`);
  expect(lines).toMatchObject([{ title: 'Dumplings', status: 'active', headlineMin: 20 }]);
});

test('a line that its reviewers turn down has a thumb down on the page', async () => {
  const person = await city.person();
  const line = await city.createLine(spot, {}, person);
  await city.call('POST /reviews', person, {
    lineId: line.id,
    worthIt: false,
    stars: 1,
    actualWaitMin: 30,
  });
  await openApp({ link: `nyclinetracker://app/place/${line.place.id}` });
  await expectText('place-page', /1 person says it's not worth it/);
  const page = within(screen.getByTestId('place-page'));
  expect(page.UNSAFE_queryByProps({ icon: 'thumbs-down-outline' })).not.toBeNull();
});

test('search finds an ended line, and offline the lines that were loaded', async () => {
  await city.createLine(north(spot, 6000), { title: 'Vinyl swap' });
  await server.advance(DAY);
  const line = await city.createLine(spot, { title: 'Crème brûlée' });
  await openApp();
  await findPin(line);
  await search('vinyl');
  await screen.findByRole('button', { name: /^Vinyl swap, ended/ });

  act(() => device.setOnline(false));
  await fill('Search places and lines', 'creme corner');
  await screen.findByText('Searching only what you loaded earlier.');
  await screen.findByRole('button', { name: /^Crème brûlée, medium wait/ });
  expect(screen.queryByRole('button', { name: /^Vinyl swap/ })).toBeNull();
});

test('a moderator settles a duplicate flag by merging the place', async () => {
  const lucali = await city.place('Lucali');
  const at = north(lucali, 10);
  const { place } = await city.createLine(at, { place: { name: 'That pie place', ...at } });
  await openApp({ as: await city.moderator(), link: `nyclinetracker://app/place/${place.id}` });
  await press('Flag');
  await choose('Duplicate');
  await press('Send flag');
  await screen.findByText('Flagged. A moderator will take a look');

  await press('Flag');
  await screen.findByText('Dismiss flags');
  await press('Merge into another place');
  await press(/^Lucali/);
  await press('Merge');
  await expectText('place-page', /Lucali.*Croissant drop/);
});
