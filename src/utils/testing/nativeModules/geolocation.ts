import type Geolocation from '@react-native-community/geolocation';
import { device } from './device';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const UNKNOWN = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
const watches = new Map<number, () => void>();
let nextId = 0;

export const geolocation: Partial<typeof Geolocation> = {
  setRNConfiguration: () => undefined,
  watchPosition(onPosition, onError) {
    const id = nextId++;
    const report = () => {
      if (!watches.has(id)) return;
      if (!device.locationServicesOn) {
        onError?.({ ...CODES, code: 2, message: 'No location provider available.' });
      } else if (device.position) {
        const { lat, lon, accuracy = 10, ageMs = 0 } = device.position;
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
