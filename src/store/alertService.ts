import type { AppNotification } from '../../core/contract/notifications';
import { notificationsApi } from '../api/notifications';
import { onServerEvent } from '../api/socket';
import { toAlertMessage } from '../utils/alertMessage';
import { push } from '../utils/platform/push';
import { secureToken } from '../utils/platform/secureToken';
import { alertShown } from './alerts';
import { selectClockOffset } from './clock';
import { yieldToReminder } from './eventReminders';
import type { AppThunk, Service } from './store';
import { whileSignedIn } from './whileSignedIn';

const { getLatestNotifications } = notificationsApi.endpoints;

/** Shows a notification if it is unread, still true and new to this device. */
function raise(notification: AppNotification): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, kind, targetId, read, current } = notification;
    if (read || !current || getState().alerts.shownIds.includes(id)) return;
    dispatch(alertShown(id));
    if (kind === 'event_live' && (await dispatch(yieldToReminder(targetId)))) return;
    await push.show(toAlertMessage(notification, Date.now() + selectClockOffset(getState())));
  };
}

/** Raises what the socket brings, and after each gap in the connection what was missed. */
export const raiseAlerts: Service = whileSignedIn(({ dispatch, getState, subscribe }) => {
  const refetch = (): unknown => dispatch(notificationsApi.util.invalidateTags(['Notifications']));
  let seen: AppNotification[] | undefined;

  function raiseMissed(): void {
    const notifications = getState().alerts.latest?.notifications;
    if (!notifications || notifications === seen) return;
    seen = notifications;
    for (const notification of [...notifications].reverse()) void dispatch(raise(notification));
  }

  const stops = [
    dispatch(getLatestNotifications.initiate()).unsubscribe,
    subscribe(raiseMissed),
    onServerEvent('changed', (resource) => resource === 'notifications' && refetch()),
    onServerEvent('notification', (notification) => {
      void dispatch(raise(notification));
      refetch();
    }),
  ];
  return () => stops.forEach((stop) => stop());
});

/** Sign-out also takes the account's shown and scheduled messages off the device. */
export const registerForPush: Service = ({ getState, subscribe }) => {
  let ownerId: string | null = null;
  function reconcile(): void {
    const previous = ownerId;
    ({ ownerId } = getState().session);
    if (ownerId === previous) return;
    if (ownerId) void secureToken.get().then((token) => void (token && push.register(token)));
    else void push.register(null);
  }
  reconcile();
  return subscribe(reconcile);
};
