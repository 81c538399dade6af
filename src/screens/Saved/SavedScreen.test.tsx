import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { newEmail } from '../../../e2e/support/City';
import {
  advanceToHour,
  createPopUp,
  liveThroughTwoSaturdays,
  save,
  savedLines,
  savesOf,
} from '../../../e2e/support/saves';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, press, pressPin, restartApp, setUpApp } from '../testing/renderApp';

const { server, city, spot, openApp, signIn } = setUpApp();

const openTab = (name: string) => press(name, Platform.OS === 'ios' ? 'button' : 'tab');
const expectBoard = (shown: RegExp) =>
  waitFor(() =>
    expect(screen.getByTestId('saved-board')).toHaveTextContent(shown, { exact: false }),
  );
const shownBodies = () => device.notifications.map(({ body }) => body);
const isSilent = ({ android, ios }: (typeof device.notifications)[number]) =>
  Platform.OS === 'ios' ? !ios?.sound : android?.channelId === 'quiet';

test('check 7: a guest who taps Save signs in, finds the line saved and is asked about alerts', async () => {
  const line = await city.createLine(spot);
  await openApp();
  await pressPin(line);
  await press('Save Croissant drop');
  expect(device.permissions.notifications).toBe('undetermined');
  await signIn(newEmail());
  await waitFor(() => expect(device.permissions.notifications).toBe('granted'));
  await openTab('Saved');
  await expectBoard(/Live now.*Croissant drop/);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await press('Options for Croissant drop');
  await press('Share');
  await waitFor(() =>
    expect(JSON.stringify(share.mock.calls)).toContain(`${server.url}/app/line/${line.id}`),
  );
});

test('a row follows reports in place, Undo restores it and a failed removal rolls back', async () => {
  const me = await city.person();
  const [bagels] = await savedLines(city, me, spot, { Bagels: 10, Pizza: 20 });
  await save(city, me, bagels, { muted: true });
  await openApp({ as: me });
  await openTab('Saved');
  await expectBoard(/Bagels.*Muted.*Pizza/);
  await press('Options for Bagels');
  await fill('Private note', 'Sésame');
  await press('Save changes');
  await expectBoard(/Sésame/);

  await city.report(bagels, 50, me);
  await screen.findByRole('button', { name: /^Bagels, medium wait, 30 minutes/ });
  await expectBoard(/Bagels.*Pizza/);
  await press('Update the order');
  await expectBoard(/Pizza.*Bagels.*Was it worth it\?/);

  await press('Remove Bagels from Saved');
  await waitFor(async () => expect(await savesOf(city, me)).toHaveLength(1));
  await press('Undo');
  await waitFor(async () =>
    expect((await savesOf(city, me))[1]).toMatchObject({ note: 'Sésame', muted: true }),
  );

  await act(async () => device.setOnline(false));
  await press('Remove Bagels from Saved');
  await screen.findByText('Not removed. No connection');
  await restartApp();
  await openTab('Saved');
  await screen.findByText(/^Offline – data from /);
  await press('Search your saves');
  await fill('Search your saves', 'sesame');
  await expectBoard(/^(?!.*Pizza).*Bagels/);
});

test('removed rows hold still and come back with their notes, and headings follow their rows', async () => {
  const me = await city.person();
  const [bagels, pizza] = await savedLines(city, me, spot, { Bagels: 10, Pizza: 20, Tacos: 30 });
  await save(city, me, bagels, { note: 'Sesame' });
  await save(city, me, pizza, { note: 'Margherita' });
  await openApp({ as: me });
  await openTab('Saved');

  await press('Remove Bagels from Saved');
  await press('Remove Pizza from Saved');
  await screen.findByText('Removed “Pizza” from Saved');
  await waitFor(async () => expect(await savesOf(city, me)).toHaveLength(1));
  await expectBoard(/Bagels.*Pizza.*Tacos/);
  await press('Undo');
  await press('Save Bagels');
  const notes = async () => (await savesOf(city, me)).map(({ note }) => note).sort();
  await waitFor(async () => expect(await notes()).toEqual(['Margherita', 'Sesame', null]));

  for (let votes = 0; votes < 2; votes++) await city.report(bagels, { ended: true });
  await expectBoard(/Live now.*Pizza.*Tacos.*Ended.*Bagels/);

  await press('Sort: Shortest wait');
  await choose('Recently saved');
  await restartApp();
  await openTab('Saved');
  await expectBoard(/Recently saved.*Tacos.*Pizza/);
});

test('a note being typed outlasts the end of the session', async () => {
  const email = newEmail();
  const me = await city.person(email);
  await savedLines(city, me, spot, { Bagels: 10 });
  await server.advance(MINUTE);
  await openApp({ as: me });
  await openTab('Saved');
  await press('Options for Bagels');
  await fill('Private note', 'Sesame');
  await city.call('POST /auth/logout', me);
  await waitFor(() => expect(screen.queryAllByTestId('saved-board').length).toBe(0));
  await press('Save changes');
  await signIn(email);
  await expectBoard(/Sesame/);
});

test('Undo brings back the whole of a note that a merge has lengthened', async () => {
  const me = await city.person();
  const [bagels, pizza] = await savedLines(city, me, spot, { Bagels: 10, Pizza: 20 });
  const notes = ['a'.repeat(140), 'b'.repeat(140)];
  await save(city, me, bagels, { note: notes[0] });
  await save(city, me, pizza, { note: notes[1] });
  const merge = { action: 'merge', targetType: 'line', targetId: pizza.id, intoId: bagels.id };
  await city.call('POST /moderation', await city.moderator(), merge);
  await openApp({ as: me });
  await openTab('Saved');

  await press('Remove Bagels from Saved');
  await waitFor(async () => expect(await savesOf(city, me)).toEqual([]));
  await press('Undo');
  await waitFor(async () =>
    expect(await savesOf(city, me)).toMatchObject([{ note: notes.join(' · ') }]),
  );
});

test('an old wait is never shown as live, and ended lines can be ranked for Saturday', async () => {
  const me = await city.person();
  const lines = await savedLines(city, me, spot, { Bagels: 5, Pizza: 5 });
  await openApp({ as: me });
  let elapsed = 0;
  for (const [age, section, spoken] of [
    [61 * MINUTE, /Live now/, /^Bagels, short wait, roughly 5 minutes/],
    [2 * HOUR + 5 * MINUTE, /Quiet/, /^Bagels, stale, last report 2 hours ago/],
    [3 * HOUR + 2 * MINUTE, /Quiet/, /^Bagels, stale, last report 3 hours ago/],
    [8 * HOUR + MINUTE, /Ended/, /^Bagels, ended/],
  ] as const) {
    await server.advance(age - elapsed);
    elapsed = age;
    await openTab('Saved');
    await screen.findByRole('button', { name: spoken });
    await expectBoard(section);
    await openTab('Map');
  }

  await liveThroughTwoSaturdays(city, lines, [60, 10]);
  await openTab('Saved');
  await press('Plan ahead', 'checkbox');
  await choose('Saturday');
  await press('Rank for Saturday at 10 am');
  await expectBoard(/Pizza.*Usually.*Bagels.*Usually/);
});

test('an alert is shown once, opens its line, and is not shown when it is no longer true', async () => {
  await advanceToHour(city, 12);
  const me = await city.person();
  const [bagels, pizza] = await savedLines(city, me, spot, { Bagels: 60, Pizza: 60 });
  await save(city, me, bagels, { alertUnderMin: 45 });
  const stored = (count: number) =>
    waitFor(async () =>
      expect(await city.call('GET /notifications', me)).toMatchObject({ unreadCount: count }),
    );
  await city.report(pizza, 20);
  await stored(1);
  await city.report(pizza, 45);

  device.permissions.notifications = 'granted';
  await openApp({ as: me });
  await openTab('Saved');
  await screen.findByRole('button', { name: 'Inbox, 1 unread' });
  await city.report(bagels, 20);
  await waitFor(() => expect(shownBodies()).toEqual(['The wait is 40 min, under your 45']));
  const [alert] = device.notifications.splice(0);
  expect(isSilent(alert)).toBe(false);

  await act(async () => screen.unmount());
  device.tapNotification(alert);
  await restartApp();
  expect(await screen.findByTestId('wait-tile')).toHaveTextContent(/40 min/);
  await press('Back');
  await openTab('Saved');
  await press('Inbox, 2 unread');
  await screen.findByRole('button', { name: /^New, Pizza, .*down to 40 min.*No longer current/ });
  await stored(0);
  expect(shownBodies()).toEqual([]);
});

test('of many missed alerts three are shown, silently at night, and sign-out removes them', async () => {
  await advanceToHour(city, 15);
  const me = await city.person();
  await savedLines(city, me, spot, { Bagels: 5, Pizza: 5, Tacos: 5, Ramen: 5 });
  await server.advance(8 * HOUR + MINUTE);
  await waitFor(async () =>
    expect(await city.call('GET /notifications', me)).toMatchObject({ unreadCount: 4 }),
  );

  device.permissions.notifications = 'granted';
  await openApp({ as: me });
  await waitFor(() => expect(shownBodies()).toEqual(Array(3).fill('This line has ended')));
  expect(device.notifications.map(isSilent)).toEqual([true, true, true]);

  const storage = () => [...device.storage.values()].join();
  await waitFor(() => expect(device.storage.get('persist:saved')).toContain('alertUnderMin'));
  await openTab('Profile');
  await press('Sign out');
  await screen.findByText('Browsing as a guest');
  expect(storage()).not.toContain('alertUnderMin');
  await waitFor(() => expect(device.notifications).toEqual([]));
});

test("a saved event's start is scheduled on the phone and announced once", async () => {
  const me = await city.person();
  const [first, second, muted] = [
    await createPopUp(city, spot, HOUR),
    await createPopUp(city, spot, HOUR, { title: 'Book signing' }),
    await createPopUp(city, spot, HOUR, { title: 'Tasting' }),
  ];
  for (const event of [first, second, muted]) await save(city, me, event);
  device.permissions.notifications = 'granted';
  await openApp({ as: me });
  await openTab('Saved');
  await expectBoard(/Coming up.*Book signing/);
  await waitFor(() => expect(device.scheduled).toHaveLength(3));
  expect(Math.abs(device.scheduled[0].at - (Date.now() + HOUR))).toBeLessThan(MINUTE);

  // The phone fires the first on time, and a change to another save must not bring it back.
  const scheduledTitles = () => device.scheduled.map(({ notification }) => notification.title);
  device.scheduled = device.scheduled.filter(
    ({ notification }) => notification.title !== first.title,
  );
  await save(city, me, muted, { muted: true });
  await waitFor(() => expect(scheduledTitles()).toEqual([second.title]));

  // The second is still waiting when the server speaks.
  await server.advance(HOUR + MINUTE);
  await screen.findByRole('button', { name: 'Inbox, 2 unread' });
  await waitFor(() =>
    expect(device.notifications.map(({ title }) => title)).toEqual([second.title]),
  );
  expect(device.scheduled).toEqual([]);

  await act(async () => device.tapNotification(device.notifications[0]));
  await screen.findByRole('heading', { name: second.title });
});

test('setting an alert says that notifications are off, and that the wait is under it already', async () => {
  const line = await city.createLine(spot, { waitMin: 20 });
  const me = await city.person();
  await city.call('PUT /saved', me, { targetType: 'line', targetId: line.id, saved: true });
  device.answers.notifications = 'blocked';
  await openApp({ as: me });
  await openTab('Saved');
  await press(`Options for ${line.title}`);
  await press('45 min', 'radio');
  await screen.findByText(/^It is 20 min now, so you hear the next time it drops/);
  await press('Save changes');
  await screen.findByText('Alert under 45 min');

  await press(`Options for ${line.title}`);
  expect(await screen.findByText('Notifications are off on this device')).toBeOnTheScreen();
});
