import type { Notification } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { NotificationKind, NotificationPage } from '../../../core/contract/notifications';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { say } from '../../../e2e/support/chat';
import type { Person } from '../../../e2e/support/City';
import { createPopUp, save } from '../../../e2e/support/saves';
import { formatClock } from '../../utils/formatTime';
import { device } from '../../utils/testing/nativeModules/device';
import { killApp, launchApp, moveApp, wakeApp } from '../testing/appProcess';
import { setUpApp } from '../testing/renderApp';

const { server, city, spot } = setUpApp();
beforeAll(killApp);
afterEach(killApp);

const android = Platform.OS === 'android';
const TAB = android ? 'tab' : 'button';
const shownBodies = () => device.notifications.map(({ body }) => body);
const hasAlertsToken = () => JSON.parse(device.storage.get('persist:alertPoll')!).token !== 'null';

/** On the server and on the phone alike. */
async function letTimePass(durationMs: number) {
  await server.advance(durationMs);
  const { now } = Date;
  Date.now = () => now() + durationMs;
}
const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

const storedAlert = (person: Person, kind: NotificationKind) =>
  waitFor(async () => {
    const { notifications } = await city.call<NotificationPage>('GET /notifications', person);
    expect(notifications[0]?.kind).toBe(kind);
    return notifications[0]!;
  });

async function launchAwaitingAlerts(person: Person) {
  device.permissions.notifications = 'granted';
  const app = await launchApp(person);
  await waitFor(() => expect(hasAlertsToken()).toBe(true));
  return app;
}

async function savedLine(me: Person, alertUnderMin?: number) {
  const line = await city.createLine(spot, { waitMin: 60 });
  await save(city, me, line, { alertUnderMin });
  return line;
}

describe('a background wake', () => {
  test('shows an alert on a locked phone, and neither the next wake nor the app repeats it', async () => {
    const me = await city.person();
    const line = await savedLine(me, 45);
    await launchAwaitingAlerts(me);
    await killApp();
    await city.report(line, 20);
    await storedAlert(me, 'wait_under');

    device.setOnline(false);
    await wakeApp();
    device.setOnline(true);
    const requests = await wakeApp();
    expect(shownBodies()).toEqual(['The wait is 40 min, under your 45']);
    expect(requests.map(({ url }) => url)).toEqual([`${server.url}/alerts?after=0`]);
    expect([...device.storage.values()].join()).not.toContain(me.token);

    device.notifications = [];
    await wakeApp();
    const app = await launchApp();
    await app.press('Saved', TAB);
    await app.findByRole('button', { name: 'Inbox, 1 unread' });
    await app.press('Profile', TAB);
    await app.findByText(android ? /15 minutes late or more\.$/ : /15 minutes late.*force-quit/);
    expect(shownBodies()).toEqual([]);

    await app.press('Sign out');
    await waitFor(() => expect([device.backgroundFetch, hasAlertsToken()]).toEqual([null, false]));
  });

  test('shares what it has shown with an app that is still in memory', async () => {
    const me = await city.person();
    const line = await savedLine(me, 45);
    const app = await launchAwaitingAlerts(me);
    await wakeApp();
    await city.report(line, 20);
    await storedAlert(me, 'wait_under');
    expect(await wakeApp()).toHaveLength(1);
    expect(device.notifications.splice(0)).toHaveLength(1);

    moveApp('active');
    await app.press('Saved', TAB);
    await app.findByRole('button', { name: 'Inbox, 1 unread' });
    expect(shownBodies()).toEqual([]);
  });

  test('shows a mention that leaves the tray with its message, as does one heard live', async () => {
    const [me, pest] = [await city.person(), await city.person()];
    const line = await savedLine(me);
    await say(city, me, line, 'Is it moving?');
    const mention = (word: string) => say(city, pest, line, `@${me.user.displayName} ${word}`);
    const expectTray = (...words: string[]) =>
      waitFor(() => expect(shownBodies().map((body) => body!.split(' ').at(-1))).toEqual(words));
    await launchAwaitingAlerts(me);
    const first = await mention('first');
    await expectTray('first');

    await wakeApp();
    const second = await mention('second');
    await wakeApp();
    await expectTray('first', 'second');
    await city.call(`DELETE /messages/${second.id}`, pest);
    moveApp('active');
    await expectTray('first');

    await city.call('POST /blocks', me, { targetType: 'message', targetId: first.id });
    await expectTray();
  });

  test('asks nothing once no alert can come, and is not scheduled again', async () => {
    const me = await city.person();
    await save(city, me, await city.createLine(spot), { muted: true });
    await save(city, me, await createPopUp(city, spot, HOUR));
    await launchAwaitingAlerts(me);
    await killApp();
    expect(await wakeApp()).toHaveLength(1);

    await letTimePass(4 * HOUR);
    expect(await wakeApp()).toEqual([]);
    expect(device.backgroundFetch).toBeNull();
  });

  test('stops once the account has been deleted elsewhere', async () => {
    const me = await city.person();
    await savedLine(me);
    await launchAwaitingAlerts(me);
    await killApp();
    await city.call('DELETE /me', me);
    await wakeApp();
    expect([device.backgroundFetch, hasAlertsToken()]).toEqual([null, false]);
  });

  if (!android) {
    test('that iOS will not allow is pointed out in Profile', async () => {
      device.backgroundRefreshAllowed = false;
      const app = await launchApp(await city.person());
      await app.press('Profile', TAB);
      await app.findByText('Background App Refresh is off');
    });
  }
});

/** The screen that each kind opens, and how to await one. That gives back what then causes it. */
const ALERTS: Record<NotificationKind, [string, (me: Person) => Promise<() => Promise<unknown>>]> =
  {
    wait_changed: [
      'line-detail',
      (me) => savedLine(me).then((line) => () => city.report(line, 10)),
    ],
    wait_under: [
      'line-detail',
      (me) => savedLine(me, 45).then((line) => () => city.report(line, 20)),
    ],
    line_ended: ['line-detail', (me) => savedLine(me).then(() => () => server.advance(9 * HOUR))],
    line_started: [
      'line-detail',
      async (me) => {
        const place = await city.place('Bryant Park');
        await city.call('PUT /saved', me, { targetType: 'place', targetId: place.id, saved: true });
        return () => city.createLine(place);
      },
    ],
    ask_answered: [
      'line-detail',
      async (me) => {
        await city.call('POST /asks', me, spot);
        return () => city.createLine(spot);
      },
    ],
    mention: [
      'chat',
      async (me) => {
        const line = await savedLine(me);
        await say(city, me, line, 'Is it moving?');
        return async () => say(city, await city.person(), line, `Yes, @${me.user.displayName}`);
      },
    ],
    event_live: [
      'event-detail',
      async (me) => {
        await save(city, me, await createPopUp(city, spot, HOUR));
        return () => server.advance(HOUR);
      },
    ],
    event_deleted: [
      'saved-board',
      async (me) => {
        const host = await city.person();
        const event = await createPopUp(city, spot, HOUR, {}, host);
        await save(city, me, event);
        return () => city.call(`DELETE /events/${event.id}`, host);
      },
    ],
    event_nearby: [
      'event-detail',
      async (me) => {
        await city.call('PATCH /me', me, { notifyNearby: true, homeArea: spot });
        return () => createPopUp(city, spot, HOUR);
      },
    ],
  };

test.each(Object.keys(ALERTS) as NotificationKind[])(
  '%s reaches the closed app, and a tap starts it on the right screen',
  async (kind) => {
    const [screenId, awaitAlert] = ALERTS[kind];
    const me = await city.person();
    const cause = await awaitAlert(me);
    await launchAwaitingAlerts(me);
    await killApp();
    await cause();
    const { id, title } = await storedAlert(me, kind);
    await wakeApp();
    expect([device.notifications, device.scheduled]).toMatchObject([[{ id }], []]);

    device.tapNotification(device.notifications[0]!);
    const app = await launchApp();
    await waitFor(() =>
      expect(app.getByTestId(screenId)).toHaveTextContent(title.replace(/ at .*/, ''), {
        exact: false,
      }),
    );
  },
);

describe('standing in line', () => {
  const isPrompt = ({ title }: Notification) => title!.startsWith('Still');

  /** Joining asks for the permission, and schedules the first prompt. */
  async function join() {
    const me = await city.person();
    const line = await city.createLine(spot, {}, me);
    device.permissions.location = 'granted';
    device.setPosition(spot);
    const app = await launchApp(me, `nyclinetracker://line/${line.id}`);
    await app.press("I'm in this line");
    await waitFor(() => expect(device.scheduled).toHaveLength(1));
    return line;
  }

  /** With the app closed, the cooldown passes and the system shows the prompt. */
  async function nextPrompt() {
    await waitFor(() => expect(device.scheduled).toHaveLength(1));
    await killApp();
    const [{ notification, at }] = device.scheduled.splice(0);
    expect(Math.round((at - Date.now()) / MINUTE)).toBe(10);
    await letTimePass(11 * MINUTE);
    device.notifications.push(notification);
    return notification;
  }

  test('a prompt dates its figure, is not shown again after its tap, and returns when someone asks', async () => {
    const line = await join();
    const prompt = await nextPrompt();
    expect(prompt.title).toBe('Still 30 min?');
    expect(prompt.body).toContain(`30 min at ${formatClock(line.estimateAt!)}`);

    device.notifications = [];
    device.tapNotification(prompt);
    await (await launchApp()).findByTestId('wait-prompt');
    expect([device.notifications.filter(isPrompt), device.scheduled]).toEqual([[], []]);
    expect([device.backgroundFetch, hasAlertsToken()]).toEqual([null, false]);

    await letTimePass(10 * MINUTE);
    await city.call('POST /asks', await city.person(), { lineId: line.id });
    await waitFor(() => expect(device.notifications.filter(isPrompt)).toHaveLength(1));
  });

  test('a scheduled prompt follows the line, and quotes no wait that is in doubt', async () => {
    const line = await join();
    const scheduled = () => device.scheduled.map(({ notification }) => notification.title);
    await city.report(line, 35);
    await waitFor(() => expect(scheduled()).toEqual(['Still 35 min?']));
    await city.report(line, { ended: true });
    await waitFor(() => expect(scheduled()).toEqual(['Croissant drop']));
    await city.report(line, { ended: true });
    await waitFor(() => expect(scheduled()).toEqual([]));
  });

  test('each button starts the app on the filled-in sheet, and the third prompt is the last', async () => {
    await join();
    for (const [button, waitMin] of Object.entries({ Yes: 30, Shorter: 20, Longer: 40 })) {
      device.tapNotification(await nextPrompt(), button);
      const app = await launchApp();
      await app.press(`Report ${waitMin} min`);
      await app.findByText(/^Thanks/);
      await waitFor(() => expect(device.notifications.filter(isPrompt)).toEqual([]));
    }
    expect(device.scheduled).toEqual([]);
  });

  test('the timer outlives the app, in the tray on Android, and leaving takes everything away', async () => {
    await join();
    const joinedAt = Date.now();
    await killApp();
    await letTimePass(5 * MINUTE);
    if (android) {
      const [timer] = device.notifications;
      expect(timer).toMatchObject({
        title: 'In line: Croissant drop',
        android: { ongoing: true, autoCancel: false, showChronometer: true },
      });
      expect((timer.android!.timestamp! - joinedAt) / MINUTE).toBeCloseTo(0, 0);
      expect(timer.android!.timeoutAfter! / MINUTE).toBeCloseTo(150, 0);
      device.tapNotification(timer);
    }
    const app = await launchApp(undefined, android ? undefined : 'nyclinetracker://in-line');
    await app.findByText('In line for 5 min');
    expect([device.notifications.length, device.scheduled.length]).toEqual([android ? 1 : 0, 1]);

    await app.press('I left');
    await waitFor(() => expect([device.notifications, device.scheduled]).toEqual([[], []]));
  });
});
