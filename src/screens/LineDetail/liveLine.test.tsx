import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { DAY } from '../../../core/time/durations';
import { say } from '../../../e2e/support/chat';
import { north } from '../../../e2e/support/City';
import { Plans } from '../../../e2e/support/Plans';
import { addReview } from '../../../e2e/support/reviews';
import { save } from '../../../e2e/support/saves';
import { connectedSocket } from '../../api/socket';
import { device } from '../../utils/testing/nativeModules/device';
import { fill, findPin, press, pressPin, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp } = setUpApp();
afterEach(() => jest.restoreAllMocks());

const expectWait = (shown: RegExp) =>
  waitFor(() => expect(screen.getByTestId('wait-tile')).toHaveTextContent(shown));

/** Records the path of each request that the app makes from now on. */
function watchRequests() {
  const spy = jest.spyOn(axios, 'request');
  spy.mockClear();
  return () => spy.mock.calls.map(([{ url }]) => url);
}

async function whileOffline(meanwhile: () => Promise<unknown>) {
  await act(async () => device.setOnline(false));
  await meanwhile();
  await act(async () => device.setOnline(true));
}

test('reports, reviews and chat reach an open line without a request, and so does a reconnection', async () => {
  const me = await city.person();
  const line = await city.createLine(spot, { waitMin: 10 });
  await save(city, me, line);
  await openApp({ as: me });
  await pressPin(line);
  await press('Details');
  await screen.findByText('Last 6 hours');
  await city.report(line, { waitMin: 20, note: 'Joined' });
  await screen.findByText('Joined');

  const requests = watchRequests();
  await city.report(line, { waitMin: 20, note: 'Round the corner' });
  await screen.findByText('Round the corner');
  const author = await city.person();
  const review = await addReview(city, line, { text: 'Flaky', actualWaitMin: 20 }, author);
  await screen.findByText('Flaky');
  await city.call(`PATCH /reviews/${review.id}`, author, { text: 'Buttery' });
  await screen.findByText('Buttery');
  const tip = await say(city, author, line, 'Cards too');
  await whileOffline(async () => {
    await city.report(line, { waitMin: 20, note: 'Missed' });
    await city.call(`PATCH /messages/${tip.id}`, author, { text: 'Cash only' });
  });
  await screen.findByText('Missed');
  await screen.findByText(/^“Cash only”/);
  const rumour = await say(city, author, line, 'Free samples');
  await screen.findByText('Open the chat · 2 new');
  await city.call(`DELETE /messages/${rumour.id}`, author);
  await screen.findByText('Open the chat · 1 new');
  expect(requests()).toEqual([]);

  await whileOffline(() => city.call(`DELETE /reviews/${review.id}`, author));
  await waitForGone(() => screen.queryAllByText('Buttery'));
  await waitFor(() => expect(requests()).toEqual([`/lines/${line.id}/reviews`]));
});

test('Saved, an itinerary, a chat and the timer follow a line without a request', async () => {
  const me = await city.person();
  const line = await city.createLine(spot, { waitMin: 10 }, me);
  await save(city, me, line);
  await new Plans(city).createItinerary(me, [line]);
  const tab = Platform.OS === 'ios' ? 'button' : 'tab';
  await openApp({ as: me });
  await press('Saved', tab);
  await screen.findByTestId(`saved-${line.id}`);
  await press('Itinerary', tab);
  await press(/^Day out/);
  await press(/^Croissant drop, /);
  await press("I'm in this line");
  await press('Open the chat');
  await say(city, me, line, 'First');
  await screen.findByText('First');

  const requests = watchRequests();
  await city.report(line, 20);
  const rows = () =>
    screen.getAllByLabelText(/^Croissant drop, .*15 minutes/, { includeHiddenElements: true });
  await waitFor(() => expect(rows()).toHaveLength(2));
  await say(city, await city.person(), line, 'Second');
  await screen.findByText('Second');
  expect(requests()).toEqual([]);
});

test("a place's page shows a line that is added while it is open", async () => {
  const bakery = await city.place('Magnolia Bakery');
  await openApp({ at: bakery });
  await press('Search places');
  await fill('Search places and lines', bakery.name);
  await userEvent.press((await screen.findAllByRole('button', { name: /^Magnolia Bakery, / }))[0]);
  await screen.findByText('No reports yet');
  await city.createLine(bakery);
  await waitFor(() => expect(screen.getByTestId('place-page')).toHaveTextContent(/Croissant drop/));
  expect(screen.queryByText('No reports yet')).toBeNull();
});

test('after a reconnection the map asks twice, and a map behind waits until it is shown', async () => {
  const line = await city.createLine(spot);
  await openApp({ as: await city.person() });
  await pressPin(line);
  await press('Details');
  await screen.findByText('Last 6 hours');
  let added = line;
  const addLine = async (title: string, meters: number) =>
    void (added = await city.createLine(north(spot, meters), { title }));
  await whileOffline(() => addLine('Bagels', 200).then(() => city.report(line, 50)));
  await expectWait(/40 min/);
  await press('Back');
  await findPin(added);

  await act(async () => device.setOnline(false));
  await addLine('Tacos', -200);
  const requests = watchRequests();
  await act(async () => device.setOnline(true));
  await findPin(added);
  expect(requests().sort()).toEqual(['/events/live', '/lines']);
});

test('many failed attempts to connect cost one request', async () => {
  const line = await city.createLine(spot, { waitMin: 10 });
  await openApp({ link: `nyclinetracker://line/${line.id}` });
  await screen.findByText('Last 6 hours');
  await city.report(line, 20);
  await expectWait(/15 min/);

  const requests = watchRequests();
  for (let attempt = 0; attempt < 20; attempt++) {
    for (const fail of connectedSocket()!.listeners('connect_error')) fail(new Error('refused'));
    await city.line(line.id);
  }
  expect(requests()).toEqual(['/config']);
});

test('a chat opened while its line is hidden comes alive when it is restored, and keeps its draft', async () => {
  const line = await city.createLine(spot);
  const moderator = await city.moderator();
  const moderate = (action: string) =>
    city.call('POST /moderation', moderator, { action, targetType: 'line', targetId: line.id });
  await moderate('hide');
  await openApp({ link: `nyclinetracker://line/${line.id}/chat` });
  await screen.findByText('No longer available');
  // The server answers a socket in order, so by this answer the join has been refused.
  await waitFor(() => connectedSocket()!.emitWithAck('leave line', { lineId: randomUUID() }));

  await moderate('restore');
  await screen.findByLabelText('Message');
  await say(city, moderator, line, 'Back on');
  await screen.findByText('Back on');

  await fill('Message', 'Half a thought');
  await moderate('hide');
  await screen.findByText('No longer available');
  await moderate('restore');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test("a wait stays live when the phone's clock or the server's jumps", async () => {
  const line = await city.createLine(spot, { waitMin: 10 });
  await openApp({ link: `nyclinetracker://line/${line.id}` });
  await city.report(line, 20);
  await expectWait(/15 min.*just now/);

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + DAY);
  await city.report(line, 90);
  await expectWait(/20 min.*just now/);

  await server.advance(DAY / 12);
  await city.report(line, 5);
  await expectWait(/About 5 min.*just now/);
});
