import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocation } from './createLocation';
import { locationAccess } from './locationAccess';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Blends GPS with Wi-Fi, so it works indoors. Phones without Play Services use plain GPS.
  locationProvider: 'playServices',
});

/** Android's two ways to say that location is switched off. Other such errors pass by themselves. */
const SERVICES_OFF = /No location provider available|FusedLocationProvider\/settings/;

// `getCurrentPosition` is avoided: on iOS it ends a running watch, and with Play Services it
// ignores its timeout and crashes when calls overlap.
export const location = createLocation({
  ...locationAccess,
  stream({ precise, onReading, onFailure }) {
    const id = Geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracy: coords.accuracy,
          // iOS starts with a cached fix of any age. Android honours `maximumAge`, but may stamp
          // a fix with satellite time, which a wrongly set phone would take for old.
          at: Platform.OS === 'ios' ? timestamp : Date.now(),
        }),
      ({ code, message, PERMISSION_DENIED }) => {
        if (code === PERMISSION_DENIED) onFailure('notAllowed');
        else if (SERVICES_OFF.test(message)) onFailure('servicesOff');
      },
      // Plain GPS refuses high accuracy to an app that may only know its approximate location.
      { enableHighAccuracy: precise, distanceFilter: 0, interval: 2000, maximumAge: 10_000 },
    );
    return () => Geolocation.clearWatch(id);
  },
});
