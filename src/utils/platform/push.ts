import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type EventDetail,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';
import type { MessageChannel, PushButton, PushMessage } from '../../types/platformPush';
import { createPush } from './createPush';
import { answered, checked } from './rememberedPermission';

// Android fixes a channel's sound once it exists, so silent messages need a channel of their own.
const CHANNELS: (AndroidChannel & { id: MessageChannel | 'quiet' })[] = [
  { id: 'saved', name: 'Saved lines', importance: AndroidImportance.HIGH, sound: 'default' },
  {
    id: 'replies',
    name: 'Chat replies and answers',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  { id: 'nearby', name: 'New events nearby', sound: 'default' },
  { id: 'prompts', name: 'Questions while in line', sound: 'default' },
  { id: 'timer', name: 'Line timer', importance: AndroidImportance.LOW, vibration: false },
  { id: 'quiet', name: 'Overnight', importance: AndroidImportance.LOW, vibration: false },
];

const BUTTON_TITLES: Record<PushButton, string> = {
  shorter: 'Shorter',
  yes: 'Yes',
  longer: 'Longer',
};
/** iOS must be told beforehand of each row of buttons that a message may have. */
const BUTTON_ROWS: PushButton[][] = [
  ['shorter', 'yes', 'longer'],
  ['yes', 'longer'],
];

async function prepare(): Promise<void> {
  await notifee.createChannels(CHANNELS);
  await notifee.setNotificationCategories(
    BUTTON_ROWS.map((ids) => ({
      id: ids.join(),
      actions: ids.map((id) => ({ id, title: BUTTON_TITLES[id], foreground: true })),
    })),
  );
}

function toNotification(message: PushMessage, android?: NotificationAndroid): Notification {
  const { id, channel, title, body, path, silent, buttons = [], lastsMs } = message;
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: {
      ...(path && { path }),
      ...Object.fromEntries(buttons.map((button) => [button.id, button.path])),
    },
    android: {
      channelId: silent ? 'quiet' : channel,
      smallIcon: 'ic_notification',
      // Android would otherwise cut a long text short, and an alert gives its doubt last.
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      // A wait that has lain in the tray for an hour must not read as the present one.
      showTimestamp: true,
      timeoutAfter: lastsMs,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      actions: buttons.map((button) => ({
        title: BUTTON_TITLES[button.id],
        pressAction: { id: button.id, launchActivity: 'default' },
      })),
      ...android,
    },
    ios: {
      threadId: channel,
      // The open app asks on its own screen, so a banner would ask twice.
      ...(channel === 'prompts' && { foregroundPresentationOptions: { banner: false } }),
      ...(!silent && { sound: 'default' }),
      ...(buttons.length > 0 && { categoryId: buttons.map((button) => button.id).join() }),
    },
  };
}

/** On Android, notifee reads titles and bodies as HTML, and these hold users' text. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function pathOf({ notification, pressAction }: EventDetail): string | undefined {
  const paths = notification?.data ?? {};
  const path = (pressAction && paths[pressAction.id]) ?? paths.path;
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
  withdraw: (id) => notifee.cancelNotification(id),
  async showOngoing({ since, until, ...message }) {
    if (Platform.OS !== 'android') return;
    const lastsMs = until - Date.now();
    if (lastsMs <= 0) return notifee.cancelNotification(message.id);
    await prepare();
    // The system runs the clock, so it needs no foreground service and outlives the app's process.
    const ongoing = {
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
      showChronometer: true,
      timestamp: since,
    };
    await notifee.displayNotification(toNotification({ ...message, lastsMs }, ongoing));
  },
  clear: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    const handle = async ({ type, detail }: Event): Promise<void> => {
      const path = pathOf(detail);
      if (path && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) listener(path);
    };
    notifee.onForegroundEvent(handle);
    notifee.onBackgroundEvent(handle);
  },
  async launchPath() {
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS === 'ios') return undefined;
    return pathOf((await notifee.getInitialNotification()) ?? {});
  },
});
