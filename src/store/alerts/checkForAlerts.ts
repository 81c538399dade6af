import { pollAlerts, TOKEN_REFUSED } from '../../api/notifications';
import { connectedSocket } from '../../api/socket';
import { backgroundRefresh } from '../../utils/platform/backgroundRefresh';
import { holdStore } from '../holdStore';
import type { AppThunk } from '../store';
import { polled, tokenRefused } from './alertPoll';
import { readPermissions } from './alerts';
import { raiseMissed } from './alertService';
import { selectAwaitsAlerts } from './awaitedAlerts';

const poll = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(readPermissions());
  const { token, after } = getState().alertPoll;
  if (!token || !selectAwaitsAlerts(getState())) return backgroundRefresh?.stop();

  const answer = await pollAlerts(token, after);
  // The user may have opened the app and signed out while the server was asked.
  if (!answer || getState().alertPoll.token !== token) return;
  if (answer === TOKEN_REFUSED) {
    dispatch(tokenRefused());
    return backgroundRefresh?.stop();
  }
  await dispatch(raiseMissed(answer.notifications));
  dispatch(polled(answer.nextAfter));
};

/**
 * All that a background wake does. The phone may be locked, so it starts no service and never
 * reads the session's token.
 */
export async function checkForAlerts(): Promise<void> {
  // Android also wakes an app that is open, and so hears its alerts already.
  if (connectedSocket()) return;
  const { store, loaded, release } = holdStore();
  await loaded.then(() => store.dispatch(poll())).finally(release);
}
