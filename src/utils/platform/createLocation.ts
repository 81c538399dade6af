import type {
  DeviceLocation,
  LocateResult,
  LocationPermission,
  LocationSource,
} from '../../types/platformLocation';
import { createLocationFeed } from './locationFeed';

const GIVE_UP_MS = 15_000;
/** How long a weak first fix is given to improve. */
const SETTLE_MS = 3000;

export function createLocation(source: LocationSource): DeviceLocation {
  const { permission, requestPermission, openSettings } = source;
  const feed = createLocationFeed(source);

  async function enable(): Promise<LocationPermission> {
    const before = await permission();
    const after = await requestPermission();
    if (after === before && (after === 'blocked' || after === 'approximate')) {
      await openSettings?.();
    }
    return after;
  }

  function locate(): Promise<LocateResult> {
    return new Promise((resolve) => {
      const finish = (result: LocateResult): void => {
        clearTimeout(deadline);
        clearTimeout(settling);
        unsubscribe();
        resolve(result);
      };
      const finishWithBest = (): void => {
        const fix = feed.best();
        finish(fix ? { ok: true, fix } : { ok: false, cause: 'noSignal' });
      };
      let settling: ReturnType<typeof setTimeout> | undefined;
      const deadline = setTimeout(finishWithBest, GIVE_UP_MS);
      const unsubscribe = feed.subscribe({
        onFix() {
          if (feed.best()?.quality === 'weak') settling ??= setTimeout(finishWithBest, SETTLE_MS);
          else finishWithBest();
        },
        onFailure: (cause) => finish({ ok: false, cause }),
      });
    });
  }

  return {
    permission,
    requestPermission,
    openSettings,
    enable,
    locate,
    watch: (onFix, onFailure) => feed.subscribe({ onFix, onFailure }),
  };
}
