import type { Point } from '../../../core/rules/geo';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableLocation, locateUser, selectLocationOff } from '../../store/device/position';
import { showToast } from '../../store/device/toasts';
import type { LocationFailure } from '../../types/platformLocation';
import { location } from '../../utils/platform/location';
import { useLatestCallback } from '../../utils/useLatestCallback';

const advice: Record<LocationFailure, string> = {
  notAllowed: location.openSettings
    ? 'Allow location in Settings to see where you are'
    : "Allow location for this site, in the browser's address bar",
  servicesOff: "Turn on your device's location to see where you are",
  noSignal: "Couldn't find where you are. Try again in the open",
};

/** Finds the user, asking for permission if it has to, or says what stands in the way. */
export function useLocateMe(onFound: (point: Point) => void): () => Promise<void> {
  const dispatch = useAppDispatch();
  const locationOff = useAppSelector(selectLocationOff);
  return useLatestCallback(async () => {
    if (locationOff) await dispatch(enableLocation());
    const result = await dispatch(locateUser());
    if (result.ok) onFound(result.fix);
    else showToast(advice[result.cause]);
  });
}
