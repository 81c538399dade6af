import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { MINUTE } from '../../../core/time/durations';
import { named, say, storedTexts } from '../../../e2e/support/chat';
import { north, type Person } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { choose, fill, press, restartApp, setUpApp } from '../testing/renderApp';
import { waitForGone } from '../testing/waitForGone';

const { server, city, spot, openApp, signIn } = setUpApp();

const FAILED = 'Failed, tap to retry';

const open = (path: string, as?: Person) => openApp({ as, link: `nyclinetracker://${path}` });
const openChat = ({ id }: { id: string }, as?: Person) => open(`line/${id}/chat`, as);
const see = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
// A count, because each failed try would otherwise spend seconds printing the element.
const seeNo = (text: string | RegExp) => waitForGone(() => screen.queryAllByText(text));

async function send(text: string) {
  await fill('Message', text);
  await press('Send');
}

afterEach(() => jest.mocked(Date.now).mockRestore?.());

test('check 6: a guest reads live, and signs in to send one message', async () => {
  const line = await city.createLine(spot);
  const ana = await named(city, 'Ana');
  await openChat(line);
  await see('No messages yet');
  await say(city, ana, line, 'Moving fast now');
  await see('Moving fast now');

  await send('x'.repeat(501));
  await see('Use at most 500 characters');
  await send('On my way');
  await signIn();
  await see('On my way');
  await seeNo('Sending…');
  expect(await storedTexts(city, line)).toEqual(['Moving fast now', 'On my way']);

  await userEvent.longPress(screen.getByText('On my way'));
  await press('Delete');
  await see('Delete this message?');
  await press('Delete');
  await seeNo('On my way');

  await city.call('DELETE /me?messages=keep', ana);
  await see('Former user');
});

test('an unsent message outlasts a restart, fails after a minute and is sent once', async () => {
  const line = await city.createLine(spot);
  await openChat(line, await city.person());
  await see('No messages yet');
  act(() => device.setOnline(false));
  await send('Sent offline');
  await see('Sending…');
  await restartApp();
  await see('Sending…');

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + MINUTE);
  await press(new RegExp(FAILED));
  await see('Sending…');
  act(() => device.setOnline(true));
  await seeNo('Sending…');
  await waitFor(() => expect(screen.getAllByTestId('message').length).toBe(1));
  expect(await storedTexts(city, line)).toEqual(['Sent offline']);
});

test('a refused message keeps its text and reason, until the user signs out', async () => {
  const line = await city.createLine(spot);
  const me = await city.person();
  await openChat(line, me);
  await see('No messages yet');
  await say(city, me, line, ...Array.from({ length: 10 }, (_, n) => `Update ${n}`));
  await send('One too many');
  await see('You can send 10 messages a minute. Wait a moment');

  await server.advance(MINUTE);
  await press(new RegExp(FAILED));
  await seeNo(/Sending…|Failed/);
  expect((await storedTexts(city, line)).slice(9)).toEqual(['Update 9', 'One too many']);

  act(() => device.setOnline(false));
  await send('Private');
  await see('Sending…');
  await press('Back');
  await press('Skip');
  await userEvent.press(await screen.findByText('Profile'));
  await press('Sign out');
  await see('Browsing as a guest');
  await act(async () => screen.unmount());
  await openChat(line);
  await see('No connection');
  expect(screen.queryByText('Private')).toBeNull();
});

test('a message that the word filter refuses waits to be reworded', async () => {
  const line = await city.createLine(spot);
  await openChat(line, await city.person());
  await send('Move it, f4ggot');
  await see('“f4ggot” is not allowed here');
  await press(/Not sent, tap to edit/);
  await press('Edit');
  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Move it, f4ggot');
  await fill('Your message', 'Move it, please');
  await press('Send again');
  await seeNo(/Sending…|Not sent/);
  expect(await storedTexts(city, line)).toEqual(['Move it, please']);
});

test('a flagged author can be blocked and unblocked', async () => {
  const line = await city.createLine(spot);
  const { id } = await say(city, await named(city, 'Pest'), line, 'Hey you');
  const me = await city.person();
  await openChat(line, me);
  await userEvent.longPress(await screen.findByText('Hey you'));
  await press('Send flag');
  await see('Choose a reason');
  await choose('Offensive');
  await press('Send flag');
  await see(/^Flagged/);

  const target = { targetType: 'message', targetId: id };
  await city.call('POST /moderation', await city.moderator(), { action: 'restore', ...target });
  await press("Options for Pest's message");
  await choose('Spam');
  await press('Send flag');
  await see('A moderator has already looked at your earlier flag');

  await press("Options for Pest's message");
  await press('Block Pest');
  await press('Block');
  await see('No messages yet');

  await act(async () => screen.unmount());
  await open('blocked', me);
  await press('Unblock Pest');
  await see('Nobody is blocked');
});

test('a suspended user is told why, in place of the composer and other forms', async () => {
  const NOTICE = 'A moderator has suspended this account';
  const [line, me] = [await city.createLine(spot), await city.person()];
  const { id: targetId } = await say(city, me, line, 'Cheap watches');
  await openChat(line, me);
  await fill('Message', 'More watches');
  await city.call('POST /moderation', await city.moderator(), {
    action: 'suspend',
    targetType: 'message',
    targetId,
  });
  await see(NOTICE);
  expect(screen.queryByLabelText('Message')).toBeNull();

  await act(async () => screen.unmount());
  await open(`line/${line.id}`, me);
  await press('Report wait');
  await see(NOTICE);
  await press('Close');
  await seeNo(NOTICE);
  await press('Review');
  await see(NOTICE);
});

test('a moderator reads a message as it was flagged, and undoes a flagger', async () => {
  const [line, author, pest] = [
    await city.createLine(spot),
    await city.person(),
    await city.person(),
  ];
  const { id } = await say(city, author, line, 'First wording');
  for (const [targetType, targetId] of [
    ['message', id],
    ['line', line.id],
  ]) {
    await city.call('POST /flags', pest, { targetType, targetId, reason: 'duplicate' });
  }
  await city.call(`PATCH /messages/${id}`, author, { text: 'Second wording' });
  await open('moderation', await city.moderator());
  await press(/First wording/);
  await see('Second wording');
  await press(/1 more flag pending/);
  await press('Undo all flags and reports by this person');
  await press('Undo all');
  await seeNo(/First wording|Duplicate \(1\)/);
});

test('a moderator suspends, reinstates, ends and merges from the queue', async () => {
  const owner = await named(city, 'Ben');
  const over = await city.createLine(spot, { title: 'Sample sale' }, owner);
  const copy = await city.createLine(north(spot, 100), { title: 'Bagel window' });
  const original = await city.createLine(north(spot, 2000), { title: 'Sunday bagels' });
  for (const [{ id }, reason] of [
    [over, 'wrong'],
    [over, 'wrong'],
    [over, 'spam'],
    [copy, 'duplicate'],
  ] as const) {
    await city.call('POST /flags', await city.person(), {
      targetType: 'line',
      targetId: id,
      reason,
    });
  }
  await open('moderation', await city.moderator());
  await see('Wrong (2) · Spam (1)');

  await press(/Sample sale/);
  await press('Suspend Ben');
  await press('Suspend');
  await see('Line by Ben · Suspended');
  await expect(say(city, owner, over, 'Hello')).rejects.toThrow('This account is suspended');
  await choose('Suspended');
  await press('Reinstate Ben');
  await seeNo('Ben');
  await choose('Pending');
  await see('Line by Ben');

  await press(/Sample sale/);
  await press('End line');
  await press('End');
  await seeNo(/Sample sale/);
  expect(await city.line(over.id)).toMatchObject({ status: 'ended' });

  await press(/Bagel window/);
  await press('Merge into another line');
  await see('No other line is nearby');
  await fill('Search lines', 'bagels');
  await press(/^Sunday bagels/);
  await see('These lines are 1.2 mi apart. Merge them?');
  await press('Merge anyway');
  await seeNo(/Bagel window/);
  expect(await city.line(copy.id)).toMatchObject({ id: original.id });
});
