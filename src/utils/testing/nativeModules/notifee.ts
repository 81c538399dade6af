import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { device } from './device';

const EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const channels = new Set<string>();

const reportTap = (notification: Notification) =>
  DeviceEventEmitter.emit(EVENT, { type: PRESS, detail: { notification } });

function requireChannel({ android }: Notification) {
  if (Platform.OS === 'android' && !channels.has(android!.channelId!)) {
    throw new Error('Android drops a notification whose channel does not exist');
  }
}

function takeLaunchNotification() {
  const notification = device.launchNotification;
  device.launchNotification = null;
  return notification;
}

function unschedule(id?: string) {
  device.scheduled = device.scheduled.filter(({ notification }) => notification.id !== id);
}

/** Stands in for notifee's native half only, so its own validators judge what we send. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {
    device.deliverTap = reportTap;
    // iOS holds back the tap that started the app until something listens.
    const launch = Platform.OS === 'ios' && takeLaunchNotification();
    if (launch) void Promise.resolve(launch).then(reportTap);
  },
  removeListeners: () => undefined,
  createChannels: async (list: AndroidChannel[]) => list.forEach(({ id }) => channels.add(id)),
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
  cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach(unschedule),
  async cancelAllNotifications() {
    device.notifications = [];
    device.scheduled = [];
  },
  async getInitialNotification() {
    const notification = takeLaunchNotification();
    return notification && { notification, pressAction: { id: 'default' } };
  },
};
