import type Geolocation from '@react-native-community/geolocation';
import { distanceMeters } from '../../../../core/rules/geo';
import { device, type Position } from './device';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const UNKNOWN = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
/** What both systems give unless asked for high accuracy, and the library's default filter. */
const COARSE_M = 100;
const watches = new Map<number, () => void>();
let nextId = 0;

export const geolocation: Partial<typeof Geolocation> = {
  setRNConfiguration: () => undefined,
  watchPosition(onPosition, onError, { enableHighAccuracy, distanceFilter = COARSE_M } = {}) {
    const id = nextId++;
    let reported: Position | undefined;
    const report = () => {
      if (!watches.has(id)) return;
      if (!device.locationServicesOn) {
        onError?.({ ...CODES, code: 2, message: 'No location provider available.' });
      } else if (device.position) {
        if (reported && distanceMeters(reported, device.position) < distanceFilter) return;
        reported = device.position;
        const { lat, lon, accuracy: best = 10, ageMs = 0 } = reported;
        const accuracy = enableHighAccuracy ? best : Math.max(best, COARSE_M);
        const coords = { ...UNKNOWN, latitude: lat, longitude: lon, accuracy };
        onPosition({ coords, timestamp: Date.now() - ageMs });
      }
    };
    watches.set(id, report);
    device.events.on('position', report);
    void Promise.resolve().then(report);
    return id;
  },
  clearWatch(id) {
    device.events.off('position', watches.get(id)!);
    watches.delete(id);
  },
};
