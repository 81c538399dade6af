import { Platform } from 'react-native';
import { device } from './device';

type Subject = keyof typeof device.permissions;

const { PERMISSIONS } = require('react-native-permissions/mock');

/** As the library does, reports "denied" for never asked, and on Android hides "blocked" from checks. */
function status(subject: Subject, { prompted = false, fine = false } = {}) {
  const state = device.permissions[subject];
  if (state === 'granted') return 'granted';
  if (state === 'approximate') return fine ? 'denied' : 'granted';
  if (state === 'undetermined') return 'denied';
  if (Platform.OS === 'ios') return 'blocked';
  return prompted ? state : 'denied';
}

function prompt(subject: Subject) {
  const state = device.permissions[subject];
  const asksAgain = Platform.OS === 'android' && (state === 'denied' || state === 'approximate');
  if (state === 'undetermined' || asksAgain) {
    Object.assign(device.permissions, { [subject]: device.answers[subject] });
  }
}

const statuses = (names: string[], prompted: boolean) =>
  Object.fromEntries(
    names.map((name) => [name, status('location', { prompted, fine: name.includes('FINE') })]),
  );

async function checkLocationAccuracy() {
  if (status('location') !== 'granted') throw new Error('cannot_check_location_accuracy');
  return device.permissions.location === 'granted' ? 'full' : 'reduced';
}

export const permissions = {
  PERMISSIONS,
  check: async () => status('location'),
  async request() {
    prompt('location');
    return status('location', { prompted: true });
  },
  checkMultiple: async (names: string[]) => statuses(names, false),
  async requestMultiple(names: string[]) {
    prompt('location');
    return statuses(names, true);
  },
  checkLocationAccuracy,
  async requestLocationAccuracy() {
    if (device.answers.location === 'granted') device.permissions.location = 'granted';
    return checkLocationAccuracy();
  },
  checkNotifications: async () => ({ status: status('notifications'), settings: {} }),
  async requestNotifications() {
    prompt('notifications');
    return { status: status('notifications', { prompted: true }), settings: {} };
  },
  async openSettings() {
    device.settingsOpened += 1;
  },
};
