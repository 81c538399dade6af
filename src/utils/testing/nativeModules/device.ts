import { EventEmitter } from 'node:events';
import type { IOSNotificationCategory, Notification } from '@notifee/react-native';
import type { BackgroundFetchConfig } from 'react-native-background-fetch';
import type { Permission } from '../../../types/platform';
import type { LocationPermission } from '../../../types/platformLocation';

export interface Position {
  lat: number;
  lon: number;
  accuracy?: number;
  ageMs?: number;
}

export interface Tap {
  notification: Notification;
  /** The title of the button, unless the tap is on the notification itself. */
  button?: string;
}

const factoryState = () => ({
  online: true,
  /** Null is a phone with no signal. */
  position: { lat: 40.758, lon: -73.9855 } as Position | null,
  locationServicesOn: true,
  permissions: {
    location: 'undetermined' as LocationPermission,
    notifications: 'undetermined' as Permission,
  },
  /** What the user picks when the system prompts. */
  answers: {
    location: 'granted' as LocationPermission,
    notifications: 'granted' as Permission,
  },
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  keychainLocked: false,
  settingsOpened: 0,
  haptics: [] as string[],
  notifications: [] as Notification[],
  scheduled: [] as { notification: Notification; at: number }[],
  blockedChannels: new Set<string>(),
  /** The rows of buttons that iOS has been told of. */
  categories: [] as IOSNotificationCategory[],
  /** The tap that started the app. */
  launchTap: null as Tap | null,
  backgroundRefreshAllowed: true,
  /** How the app has asked to be woken, if it has. */
  backgroundFetch: null as BackgroundFetchConfig | null,
  /** What Apple's or Google's sheet does. */
  signInSheet: 'accept' as 'accept' | 'cancel' | 'fail',
  identityToken: 'identity-token',
});

function createDevice() {
  const events = new EventEmitter();
  const device = {
    ...factoryState(),
    events,
    reset() {
      events.removeAllListeners('position').removeAllListeners('online');
      Object.assign(device, factoryState());
    },
    /** Ends the app's process: the next `require` starts from nothing but what was stored. */
    quitApp() {
      jest.resetModules();
      device.deliverTap = undefined;
    },
    setPosition(position: Position | null) {
      device.position = position;
      events.emit('position');
    },
    /** Drags the map that is showing. */
    panMap(center: Position) {
      events.emit('pan', center);
    },
    /** Going offline also fails HTTP requests and drops sockets, as airplane mode does. */
    setOnline(online: boolean) {
      device.online = online;
      events.emit('online');
    },
    /** Set by the notifee stand-in of the running app. */
    deliverTap: undefined as ((tap: Tap) => void) | undefined,
    /** With no app running, the tap is the one that starts it. */
    tapNotification(notification: Notification, button?: string) {
      if (device.deliverTap) device.deliverTap({ notification, button });
      else device.launchTap = { notification, button };
    },
  };
  return device;
}

// Kept on the global object so that it outlives `jest.resetModules()`, as a phone outlives an app.
const host = globalThis as { testDevice?: ReturnType<typeof createDevice> };

/** The phone that the native stand-ins belong to. It is reset before each test. */
export const device = (host.testDevice ??= createDevice());
