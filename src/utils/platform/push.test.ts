import { AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushMessage, PushService } from '../../types/platformPush';
import { device } from '../testing/nativeModules/device';

const android = Platform.OS === 'android';
const message: PushMessage = {
  id: 'n1',
  channel: 'saved',
  title: 'Croissant drop',
  body: 'Down to 10 min',
  path: 'line/abc',
};
const settle = () => new Promise((resolve) => setTimeout(resolve));
let push: PushService;

function startApp() {
  device.quitApp();
  ({ push } = require('./push'));
}

beforeEach(() => {
  device.permissions.notifications = 'granted';
  startApp();
});

test('a message is shown once, on its channel, with sound', async () => {
  await push.show(message);
  await push.show(message);
  expect(device.notifications).toMatchObject([
    android
      ? { title: 'Croissant drop', android: { channelId: 'saved', pressAction: { id: 'default' } } }
      : { title: 'Croissant drop', ios: { sound: 'default' } },
  ]);
});

test('a silent message makes no sound', async () => {
  await push.show({ ...message, silent: true });
  const [shown] = device.notifications;
  if (android) expect(shown!.android!.channelId).toBe('quiet');
  else expect(shown!.ios).not.toHaveProperty('sound');
});

test("users' text is not read as markup", async () => {
  await push.show({ ...message, body: '<b>Russ & Daughters' });
  expect(device.notifications[0]!.body).toBe(
    android ? '&lt;b>Russ &amp; Daughters' : '<b>Russ & Daughters',
  );
});

test('Android can expand a message to its whole text', async () => {
  await push.show({ ...message, body: 'Under your 15 at Russ & Daughters. Reports disagree' });
  expect(device.notifications[0]!.android?.style).toEqual(
    android
      ? {
          type: AndroidStyle.BIGTEXT,
          text: 'Under your 15 at Russ &amp; Daughters. Reports disagree',
        }
      : undefined,
  );
});

test('without permission the app hears a message but nothing is displayed', async () => {
  device.permissions.notifications = 'blocked';
  const heard = jest.fn();
  push.onMessage(heard);
  await push.showTest();
  expect(heard).toHaveBeenCalledWith(expect.objectContaining({ title: 'Notifications are on' }));
  expect(device.notifications).toEqual([]);
});

test('a refusal is still known after a restart, until Settings lifts it', async () => {
  device.permissions.notifications = 'undetermined';
  device.answers.notifications = 'blocked';
  expect(await push.permission()).toBe('undetermined');
  expect(await push.requestPermission()).toBe('blocked');
  startApp();
  expect(await push.permission()).toBe('blocked');
  device.permissions.notifications = 'granted';
  expect(await push.permission()).toBe('granted');
});

if (android) {
  test('a channel switched off in Settings stays off overnight too', async () => {
    device.blockedChannels.add('saved');
    await push.show({ ...message, silent: true });
    expect(device.notifications).toEqual([]);
    expect(await push.permission('saved')).toBe('blocked');
    expect(await push.permission('replies')).toBe('granted');
  });
}

test('a tap opens its path, even if it comes before anything listens', async () => {
  await push.show(message);
  const opened = jest.fn();
  device.tapNotification(device.notifications[0]!);
  push.onOpen(opened);
  await settle();
  expect(opened.mock.calls).toEqual([['line/abc']]);
  device.tapNotification(device.notifications[0]!);
  expect(opened).toHaveBeenCalledTimes(2);
});

test('the tap that starts the app opens its path once', async () => {
  await push.show(message);
  device.quitApp();
  device.tapNotification(device.notifications[0]!);
  startApp();
  const opened = jest.fn();
  const stop = push.onOpen(opened);
  await settle();
  stop();
  push.onOpen(opened);
  await settle();
  expect(opened.mock.calls).toEqual([['line/abc']]);
});

test('a scheduled message can be moved and cancelled', async () => {
  const at = Date.now() + 3_600_000;
  await push.schedule(message, at);
  await push.schedule(message, at + 1);
  expect(device.scheduled).toMatchObject([{ at: at + 1 }]);
  expect(await push.scheduledIds()).toEqual(['n1']);
  await push.cancel('n1');
  expect(device.scheduled).toEqual([]);
});

test('moving a scheduled message into the past withdraws it', async () => {
  await push.schedule(message, Date.now() + 3_600_000);
  await push.schedule(message, Date.now() - 1);
  expect([device.scheduled, device.notifications]).toEqual([[], []]);
});

test("signing out removes the account's messages", async () => {
  await push.register('token');
  await push.show(message);
  await push.schedule({ ...message, id: 'n2' }, Date.now() + 3_600_000);
  await push.register(null);
  expect([device.scheduled, device.notifications]).toEqual([[], []]);
});
