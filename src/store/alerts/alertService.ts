import type { AppNotification } from '../../../core/contract/notifications';
import type { Greeting } from '../../../core/contract/socket';
import { notificationsApi } from '../../api/notifications';
import { onServerEvent } from '../../api/socket';
import { reminderId, toAlertMessage } from '../../utils/alertMessage';
import { push } from '../../utils/platform/push';
import { secureToken } from '../../utils/platform/secureToken';
import { stopAll } from '../../utils/stopAll';
import { alertShown } from './alerts';
import { selectServerNow } from '../connection/clock';
import { yieldToReminder } from '../events/eventReminders';
import type { AppThunk, RootState, Service } from '../store';
import { whileSignedIn } from '../session/whileSignedIn';

const { getLatestNotifications } = notificationsApi.endpoints;

/** Every saved line ends overnight, so a morning could bring dozens. The inbox has the rest. */
const MISSED_SHOWN_MAX = 3;

/** Unread, still true and new to this device. */
function isDue({ id, read, current }: AppNotification, state: RootState): boolean {
  return !read && current && !state.alerts.shownIds.includes(id);
}

function raise(notification: AppNotification): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, kind, targetId } = notification;
    if (!isDue(notification, getState())) return;
    dispatch(alertShown(id));
    if (kind === 'event_live' && (await dispatch(yieldToReminder(targetId)))) return;
    if (kind === 'event_deleted') await push.cancel(reminderId(targetId));
    await push.show(toAlertMessage(notification, selectServerNow(getState())));
  };
}

/** Takes them newest first. */
export function raiseMissed(notifications: AppNotification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const missed = notifications.filter((notification) => isDue(notification, getState()));
    for (const { id } of missed.slice(MISSED_SHOWN_MAX)) dispatch(alertShown(id));
    await Promise.all(missed.reverse().map((notification) => dispatch(raise(notification))));
  };
}

function isInboxOutdated(greeting: Greeting, { alerts }: RootState): boolean {
  const heldIds = alerts.latest?.notifications.map(({ id }) => id) ?? [];
  return (
    greeting.newestNotificationId !== (heldIds[0] ?? null) ||
    greeting.unreadCount !== (alerts.latest?.unreadCount ?? 0) ||
    // A background wake may have shown one that was withdrawn before the inbox ever held it.
    alerts.shownIds.some((id) => !heldIds.includes(id))
  );
}

/**
 * Shows each notification from the socket, and those that arrived while it was disconnected. One
 * that leaves the inbox leaves the system's tray too.
 */
export const raiseAlerts: Service = whileSignedIn(({ dispatch, getState, subscribe }) => {
  const refetch = (): unknown => dispatch(notificationsApi.util.invalidateTags(['Notifications']));
  let seen: AppNotification[] | undefined;

  function raiseFetched(): void {
    const notifications = getState().alerts.latest?.notifications;
    if (!notifications || notifications === seen) return;
    seen = notifications;
    for (const id of getState().alerts.withdrawnIds) void push.withdraw(id);
    void dispatch(raiseMissed(notifications));
  }

  return stopAll([
    dispatch(getLatestNotifications.initiate()).unsubscribe,
    subscribe(raiseFetched),
    onServerEvent('hello', (greeting) => isInboxOutdated(greeting, getState()) && refetch()),
    onServerEvent('changed', (resource) => resource === 'notifications' && refetch()),
    onServerEvent('notification', (notification) => {
      void dispatch(raise(notification));
      refetch();
    }),
  ]);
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
