import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';
import type { PushChannel, PushMessage } from '../../types/platformPush';
import { createPush } from './createPush';
import { answered, checked } from './rememberedPermission';

// Android fixes a channel's sound once it exists, so silent messages need a channel of their own.
const CHANNELS: (AndroidChannel & { id: PushChannel | 'quiet' })[] = [
  { id: 'saved', name: 'Saved lines', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'replies', name: 'Chat replies', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'nearby', name: 'New events nearby', sound: 'default' },
  { id: 'quiet', name: 'Overnight', importance: AndroidImportance.LOW, vibration: false },
];

const prepare = (): Promise<void> => notifee.createChannels(CHANNELS);

function toNotification({ id, channel, title, body, path, silent }: PushMessage): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: path ? { path } : {},
    android: {
      channelId: silent ? 'quiet' : channel,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { threadId: channel, ...(silent ? {} : { sound: 'default' }) },
  };
}

/** On Android, notifee reads titles and bodies as HTML, and these hold users' text. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function pathOf(notification?: Notification): string | undefined {
  const path = notification?.data?.path;
  return typeof path === 'string' ? path : undefined;
}

export const push = createPush({
  async permission(channel) {
    const permission = await checked('notifications', (await checkNotifications()).status);
    if (permission !== 'granted' || !channel) return permission;
    return (await notifee.isChannelBlocked(channel)) ? 'blocked' : 'granted';
  },
  async requestPermission() {
    return answered('notifications', (await requestNotifications(['alert', 'sound'])).status);
  },
  openSettings: () => openSettings('notifications'),
  prepare,
  async display(message) {
    await prepare();
    await notifee.displayNotification(toNotification(message));
  },
  async displayAt(message, timestamp) {
    await prepare();
    await notifee.createTriggerNotification(toNotification(message), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Wakes a dozing phone, without the special permission that exact alarms need.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancel: (id) => notifee.cancelTriggerNotification(id),
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  clear: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    const handle = async ({ type, detail }: Event): Promise<void> => {
      const path = pathOf(detail.notification);
      if (type === EventType.PRESS && path) listener(path);
    };
    notifee.onForegroundEvent(handle);
    notifee.onBackgroundEvent(handle);
  },
  async launchPath() {
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS === 'ios') return undefined;
    return pathOf((await notifee.getInitialNotification())?.notification);
  },
});
