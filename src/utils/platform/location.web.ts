import type { LocationPermission } from '../../types/platformLocation';
import { createLocation } from './createLocation';
import { storage } from './storage.web';

// Safari says "prompt" whatever the user answered, so a yes is remembered across visits.
const ALLOWED_MARK = 'locationAllowed';
let wasRefused = false;

async function remember(isAllowed: boolean): Promise<void> {
  wasRefused = !isAllowed;
  await (isAllowed ? storage.setItem(ALLOWED_MARK, 'yes') : storage.removeItem(ALLOWED_MARK));
}

async function permission(): Promise<LocationPermission> {
  // The browsers inside other apps, where shared links open, have no `permissions`.
  const status = await navigator.permissions?.query({ name: 'geolocation' });
  if (status?.state === 'denied') return 'blocked';
  if (status?.state === 'granted' || (await storage.getItem(ALLOWED_MARK))) return 'granted';
  return wasRefused ? 'denied' : 'undetermined';
}

export const location = createLocation({
  permission,
  async requestPermission() {
    const isAllowed = await new Promise<boolean>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        // Only the answer matters here, not the position.
        { maximumAge: Infinity, timeout: 1000 },
      ),
    );
    await remember(isAllowed);
    return permission();
  },
  openSettings: null,
  stream({ onReading, onFailure }) {
    const id = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        onReading({ lat: latitude, lon: longitude, accuracy, at: Date.now() }),
      (error) => {
        if (error.code !== error.PERMISSION_DENIED) return;
        void remember(false);
        onFailure('notAllowed');
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
});
