import { Refusal } from '../../../core/contract/errors';
import { isNearEnoughToReport, type Point } from '../../../core/rules/geo';
import { locateUser } from '../../store/position';
import type { AppThunk } from '../../store/store';

/** The position to report from, or a TOO_FAR refusal. A position too far away never leaves the phone. */
export function locateNear(target: Point): AppThunk<Promise<Point>> {
  return async (dispatch) => {
    const here = await dispatch(locateUser());
    if (!here.ok || !isNearEnoughToReport(here.fix, target)) throw new Refusal('TOO_FAR');
    return { lat: here.fix.lat, lon: here.fix.lon };
  };
}
