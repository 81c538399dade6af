import { notificationsApi } from '../../api/notifications';
import { onServerEvent } from '../../api/socket';
import { oneAtATime } from '../../utils/oneAtATime';
import { backgroundRefresh } from '../../utils/platform/backgroundRefresh';
import { stopAll } from '../../utils/stopAll';
import type { AppThunk, Service } from '../store';
import { tokenIssued } from './alertPoll';
import { selectAwaitsAlerts } from './awaitedAlerts';

const obtainToken = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { session, alertPoll } = getState();
  if (!session.user || alertPoll.token) return;
  const { initiate } = notificationsApi.endpoints.issueAlertsToken;
  const { token } = await dispatch(initiate(undefined, { track: false })).unwrap();
  if (getState().session.user?.id === session.user.id) dispatch(tokenIssued(token));
};

/** Has the phone wake the closed app for as long as the user awaits an alert, and no longer. */
export const scheduleWakes: Service = ({ dispatch, getState, subscribe }) => {
  const wakes = backgroundRefresh;
  if (!wakes) return () => undefined;
  const inTurn = oneAtATime();
  let wasWanted: boolean | undefined;

  const reconcile = (): void => {
    if (!getState().alerts.permissions) return;
    wasWanted = selectAwaitsAlerts(getState());
    if (!wasWanted) return wakes.stop();
    wakes.start();
    void inTurn(() => dispatch(obtainToken()));
  };

  return stopAll([
    subscribe(() => selectAwaitsAlerts(getState()) !== wasWanted && reconcile()),
    // Whatever failed is tried again at each connection.
    onServerEvent('hello', reconcile),
  ]);
};
