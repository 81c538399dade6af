import type { LocationPermission } from '../../types/platformLocation';
import { createLocation } from './createLocation';

// Safari keeps saying "prompt" after the user has answered.
let lastAnswer: LocationPermission = 'undetermined';

async function permission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return ({ granted: 'granted', denied: 'blocked', prompt: lastAnswer } as const)[state];
}

export const location = createLocation({
  permission,
  async requestPermission() {
    lastAnswer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // Only the answer matters here, not the position.
        { maximumAge: Infinity, timeout: 1000 },
      ),
    );
    return permission();
  },
  openSettings: null,
  stream({ onReading, onFailure }) {
    const id = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        onReading({ lat: latitude, lon: longitude, accuracy, at: Date.now() }),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) onFailure('notAllowed');
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
});
