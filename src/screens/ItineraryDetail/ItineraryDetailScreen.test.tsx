import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ItineraryPage } from '../../../core/contract/itineraries';
import type { LineDetail } from '../../../core/contract/lines';
import { HOUR, toIso } from '../../../core/time/durations';
import { fromNewYorkClock } from '../../../core/time/newYork';
import { Plans } from '../../../e2e/support/Plans';
import { addDays, formatDay } from '../../utils/days';
import { device } from '../../utils/testing/nativeModules/device';
import { loseAnswers } from '../testing/loseAnswer';
import { choose, fill, press, restartApp, setUpApp } from '../testing/renderApp';

// Metro bundles these from source. In their compiled copies, Babel finds no gesture callbacks.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

beforeAll(() => {
  const { warn } = console;
  const fromDraggableList = /Dependencies should only be used on the web|InteractionManager has/;
  jest.spyOn(console, 'warn').mockImplementation((...said) => {
    if (!fromDraggableList.test(String(said[0]))) warn(...said);
  });
});

const { server, city, spot, openApp, signIn } = setUpApp();
const plans = new Plans(city);
const [A, B, C] = ['Almond buns', 'Bagel window', 'Cheesecake'] as const;

async function openItinerary(titles: string[]) {
  const me = await city.person();
  const lines = await plans.createLines(spot, titles);
  const itinerary = await plans.createItinerary(me, lines);
  await openApp({ as: me, link: `nyclinetracker://itinerary/${itinerary.id}` });
  await expectStops(titles);
  const expectSaved = (saved: string[]) =>
    waitFor(async () => expect(await plans.stopTitles(me, itinerary)).toEqual(saved));
  return { me, itinerary, expectSaved };
}

const expectStops = (patterns: string[]) =>
  waitFor(() => {
    const stops = screen.getAllByTestId('stop');
    expect(stops.length).toBe(patterns.length);
    patterns.forEach((words, index) => expect(stops[index]).toHaveTextContent(new RegExp(words)));
  });

const stored = () => [...device.storage.values()].join();
const openTab = async (name: string) => fireEvent.press(await screen.findByLabelText(name));

/** Jest has no gestures, so this is the library's report of one. The browser tests really drag. */
const drag = (from: number, to: number) =>
  fireEvent(screen.getByTestId('stops'), 'dragEnd', { from, to });

test('check 9: stop 3 dragged to the top is still there after reopening', async () => {
  const { expectSaved } = await openItinerary([A, B, C]);
  drag(2, 0);
  await expectStops([C, A, B]);
  await expectSaved([C, A, B]);
  await restartApp();
  await expectStops([C, A, B]);
});

test('an edit made offline is taken back, and its retry keeps what another device changed', async () => {
  const { me, itinerary, expectSaved } = await openItinerary([A, B, C]);
  await act(async () => device.setOnline(false));
  await press(`Move or remove ${C}`);
  await press(/Move up/);
  await screen.findByText('Not saved. No connection');
  await expectStops([A, B, C]);

  const [a, b, c] = itinerary.stops;
  const elsewhere = { ...itinerary, name: 'Renamed', stops: [b, a, c] };
  await city.call(`PUT /itineraries/${itinerary.id}`, me, elsewhere);
  // Pressed before the app has caught up, so the save names an old version.
  device.setOnline(true);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await expectSaved([B, C, A]);
  await expectStops([B, C, A]);
  expect(await screen.findByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
});

test('stops follow a merge, an ending, a removal and the clock', async () => {
  const me = await city.person();
  const [duplicate, original, ending, hidden] = await plans.createLines(spot, [A, B, C, 'Spam']);
  const event = await plans.createEvent(spot);
  const { id } = await plans.createItinerary(me, [duplicate!, ending!, hidden!, event]);
  await openApp({ as: me, link: `nyclinetracker://itinerary/${id}` });
  await press(`Check in at ${A}`, 'checkbox');
  await screen.findByRole('button', { name: `Review ${A}` });

  const moderator = await city.moderator();
  const moderate = (action: string, targetId: string, intoId?: string) =>
    city.call('POST /moderation', moderator, { action, targetType: 'line', targetId, intoId });
  await moderate('merge', duplicate!.id, original!.id);
  await moderate('end', ending!.id);
  await moderate('hide', hidden!.id);
  const settled = [
    `${B}.*Checked in.*Review`,
    `${C}.*This line has ended`,
    'A line near .*No longer available',
  ];
  await expectStops([...settled, 'Night market.*Happening now']);
  const { viewer } = await city.call<LineDetail>(`GET /lines/${original!.id}`, me);
  expect(viewer?.canReview).toBe(true);

  await server.advance(HOUR);
  await press(/^Move or remove A line near /);
  await press(/Remove stop/);
  await expectStops([...settled.slice(0, 2), 'Night market.*This event is past']);
});

test('an itinerary is created once despite a lost answer, given an event once, renamed and deleted', async () => {
  const me = await city.person();
  await plans.createEvent(spot);
  await openApp({ as: me });
  await openTab('Itinerary');
  await press('Create itinerary');
  await press('Create');
  await screen.findByText('Write something first');
  await fill('Name', 'Dya out');
  loseAnswers();
  await press('Create');
  await screen.findByText('No connection');
  await fill('Name', 'Day out');
  await press('Create');
  await press('Browse the map');

  await openTab('Calendar');
  await press(/^Night market/);
  for (const answer of ['Added to Day out', 'Already on Day out']) {
    await press('Add to itinerary');
    await press(/^Day out, Today/);
    await screen.findByText(answer);
  }
  await press('View');
  await expectStops(['Night market']);

  await press('Rename or change date');
  await fill('Name', 'Night out');
  await press('Save changes');
  const listed = async () => (await city.call<ItineraryPage>('GET /itineraries', me)).itineraries;
  await waitFor(async () => expect(await listed()).toMatchObject([{ name: 'Night out' }]));

  await press('Delete itinerary');
  await press('Delete');
  await screen.findByText('Itinerary deleted');
  expect(await listed()).toEqual([]);
});

test('a check-in unlocks the review form that was left open for it', async () => {
  const me = await city.person();
  await plans.createItinerary(me, []);
  const line = await city.createLine(spot, { title: A });
  await openApp({ as: me, link: `nyclinetracker://line/${line.id}` });
  await press('Review');
  await screen.findByText(/^Report a wait here, or check in/);
  await press('Add to itinerary');
  await press(/^Day out, Today/);
  await press('View');
  await press(`Check in at ${A}`, 'checkbox');
  await screen.findByRole('button', { name: `Review ${A}` });
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Post review' })).toBeOnTheScreen();
});

test("a stop on another day does not show today's wait, and Undo returns its check-in", async () => {
  const { me, itinerary, expectSaved } = await openItinerary([A]);
  await press(`Check in at ${A}`, 'checkbox');
  await screen.findByRole('button', { name: `Review ${A}` });
  const date = addDays(itinerary.date, 3);
  const moved = { ...(await plans.itinerary(me, itinerary)), date };
  await city.call(`PUT /itineraries/${itinerary.id}`, me, moved);
  await expectStops([`${A}.*Too few reports for a usual wait.*${formatDay(date, 'dddd')}s`]);
  expect(screen.getByTestId('stop')).not.toHaveTextContent(/30/);

  await press(`Move or remove ${A}`);
  await press(/Remove stop/);
  await expectSaved([]);
  await press('Undo');
  await expectSaved([A]);
  await expectStops([`${A}.*Checked in`]);
});

test('1 am at a 10 pm party is after midnight, and a time outside its hours is warned of', async () => {
  const me = await city.person();
  const [day, nextDay] = [addDays(plans.today(), 1), addDays(plans.today(), 2)];
  const at = (date: string, clock: string) => toIso(fromNewYorkClock(date, clock)!);
  const party = await plans.createEvent(spot, {
    startAt: at(day, '22:00'),
    endAt: at(nextDay, '02:00'),
  });
  const itinerary = await plans.createItinerary(me, [party]);
  await city.call(`PUT /itineraries/${itinerary.id}`, me, { ...itinerary, date: day });
  await openApp({ as: me, link: `nyclinetracker://itinerary/${itinerary.id}` });

  await press('Set time for Night market');
  await choose("1 o'clock");
  await press('Set 1:00 pm');
  await screen.findByText('Planned before the event starts');
  await press(/^1:00 pm.* for Night market/);
  await choose('am');
  await press('Set 1:00 am');
  await expectStops([`${formatDay(nextDay, 'ddd')} 1:00 am`]);
  expect(screen.queryByText(/^Planned /)).toBeNull();
  await waitFor(async () =>
    expect((await plans.itinerary(me, itinerary)).stops[0]?.plannedAt).toBe(at(nextDay, '01:00')),
  );
});

test('an itinerary that was only listed can be read offline after a restart', async () => {
  const me = await city.person();
  await plans.createItinerary(me, await plans.createLines(spot, [A, B]));
  await openApp({ as: me, link: 'nyclinetracker://itineraries' });
  await press('Skip');
  await waitFor(() => expect(stored()).toContain(B));

  act(() => device.setOnline(false));
  await restartApp();
  await press('Day out, Today, 2 stops');
  await expectStops([A, B]);
  expect(screen.getByText('Offline – this may be out of date')).toBeOnTheScreen();
});

test('an ended session asks for a sign-in, and another account finds nothing of the itinerary', async () => {
  const ana = await city.person();
  const { id } = await plans.createItinerary(ana, await plans.createLines(spot, [A]));
  await openApp({ as: ana, link: `nyclinetracker://itinerary/${id}` });
  await expectStops([A]);
  await waitFor(() => expect(stored()).toContain('Day out'));

  await city.call('POST /auth/logout', ana);
  await screen.findByText('Sign in to see this itinerary');
  expect(screen.queryByTestId('stop')).toBeNull();
  await press('Sign in');
  await signIn();
  await screen.findByText('No longer available');
  await waitFor(() => expect(stored()).not.toContain('Day out'));
});
