import type {
  AndroidChannel,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { device, type Tap } from './device';

const EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS] = [1, 2];
const ONLY_SCHEDULED = 2;
const channels = new Set<string>();

/** The id of a button that the system would show, and that opens the app. */
function buttonId({ android, ios }: Notification, title: string) {
  const onAndroid = android?.actions?.find((action) => action.title === title)?.pressAction;
  if (onAndroid?.launchActivity) return onAndroid.id;
  const category = device.categories.find(({ id }) => id === ios?.categoryId);
  const onIos = category?.actions?.find((action) => action.title === title);
  if (onIos?.foreground) return onIos.id;
  throw new Error(`No "${title}" button opens the app`);
}

function reportTap({ notification, button }: Tap) {
  const pressAction = { id: button ? buttonId(notification, button) : 'default' };
  const type = button ? ACTION_PRESS : PRESS;
  DeviceEventEmitter.emit(EVENT, { type, detail: { notification, pressAction } });
}

function requireChannel({ android }: Notification) {
  if (Platform.OS === 'android' && !channels.has(android!.channelId!)) {
    throw new Error('Android drops a notification whose channel does not exist');
  }
}

function takeLaunchTap() {
  const tap = device.launchTap;
  device.launchTap = null;
  return tap;
}

function unschedule(id?: string) {
  device.scheduled = device.scheduled.filter(({ notification }) => notification.id !== id);
}

function remove(id: string) {
  unschedule(id);
  device.notifications = device.notifications.filter((shown) => shown.id !== id);
}

/** Stands in for notifee's native half only, so its own validators judge what we send. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {
    device.deliverTap = reportTap;
    // The tap that started the app comes as an event on iOS. On Android, a button is named only there.
    const launch =
      Platform.OS === 'ios' ? takeLaunchTap() : device.launchTap?.button && device.launchTap;
    if (launch) void Promise.resolve(launch).then(reportTap);
  },
  removeListeners: () => undefined,
  createChannels: async (list: AndroidChannel[]) => list.forEach(({ id }) => channels.add(id)),
  async setNotificationCategories(categories: IOSNotificationCategory[]) {
    device.categories = categories;
  },
  isChannelBlocked: async (id: string) => device.blockedChannels.has(id),
  async displayNotification(notification: Notification) {
    requireChannel(notification);
    const others = device.notifications.filter(({ id }) => id !== notification.id);
    device.notifications = [...others, notification];
  },
  async createTriggerNotification(notification: Notification, { timestamp }: TimestampTrigger) {
    requireChannel(notification);
    unschedule(notification.id);
    device.scheduled.push({ notification, at: timestamp });
  },
  getTriggerNotificationIds: async () =>
    device.scheduled.map(({ notification }) => notification.id),
  cancelTriggerNotification: async (id: string) => unschedule(id),
  cancelNotification: async (id: string) => remove(id),
  cancelAllNotificationsWithIds: async (ids: string[], which: number) =>
    ids.forEach(which === ONLY_SCHEDULED ? unschedule : remove),
  async cancelAllNotifications() {
    device.notifications = [];
    device.scheduled = [];
  },
  async getInitialNotification() {
    const tap = takeLaunchTap();
    return tap && { notification: tap.notification };
  },
};
