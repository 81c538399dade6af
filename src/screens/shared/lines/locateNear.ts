import { Refusal } from '../../../../core/contract/errors';
import { isNearEnoughToReport, type Point } from '../../../../core/rules/geo';
import { locateUser } from '../../../store/device/position';
import type { AppThunk } from '../../../store/store';
import { isSignedIn } from '../account/signInGate';

/** The position to report from, or a TOO_FAR refusal. A position too far away never leaves the phone. */
export function locateNear(target: Point): AppThunk<Promise<Point>> {
  return async (dispatch) => {
    const here = await dispatch(locateUser());
    if (!here.ok || !isNearEnoughToReport(here.fix, target)) throw new Refusal('TOO_FAR');
    return { lat: here.fix.lat, lon: here.fix.lon };
  };
}

/** For `useWrite`'s check: spares a guest from signing in for a report that would be refused. */
export function checkGuestIsNear(target: Point): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!dispatch(isSignedIn())) await dispatch(locateNear(target));
  };
}
