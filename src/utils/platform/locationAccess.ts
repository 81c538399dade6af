import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationAccess } from '../../types/platformLocation';
import { answered, checked } from './rememberedPermission';

const WHEN_IN_USE = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
const FINE = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const COARSE = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
/** Names an entry of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_PURPOSE = 'ReportWait';

const ios: LocationAccess = {
  async permission() {
    const permission = await checked('location', await check(WHEN_IN_USE));
    if (permission !== 'granted') return permission;
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  },
  async requestPermission() {
    if ((await ios.permission()) === 'approximate') {
      // Rejects when iOS declines to show the prompt, which leaves the state as it was.
      await requestLocationAccuracy({ purposeKey: PRECISE_PURPOSE }).catch(() => undefined);
    } else {
      await request(WHEN_IN_USE);
    }
    return ios.permission();
  },
  openSettings: () => openSettings(),
};

const android: LocationAccess = {
  async permission() {
    const status = await checkMultiple([FINE, COARSE]);
    const permission = await checked('location', status[COARSE]);
    return permission === 'granted' && status[FINE] !== 'granted' ? 'approximate' : permission;
  },
  async requestPermission() {
    // Android 12 ignores a request for fine location that comes without coarse.
    await answered('location', (await requestMultiple([FINE, COARSE]))[COARSE]);
    return android.permission();
  },
  openSettings: () => openSettings(),
};

export const locationAccess = Platform.OS === 'ios' ? ios : android;
