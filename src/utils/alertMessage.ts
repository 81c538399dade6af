import type { CityEvent } from '../../core/contract/events';
import type { AppNotification, NotificationKind } from '../../core/contract/notifications';
import { isQuietHour } from '../../core/time/newYork';
import type { PushChannel, PushMessage } from '../types/platformPush';

const routes: Record<NotificationKind, { channel: PushChannel; screen: 'line' | 'event' }> = {
  wait_changed: { channel: 'saved', screen: 'line' },
  wait_under: { channel: 'saved', screen: 'line' },
  line_ended: { channel: 'saved', screen: 'line' },
  event_live: { channel: 'saved', screen: 'event' },
  mention: { channel: 'replies', screen: 'line' },
  event_nearby: { channel: 'nearby', screen: 'event' },
};

/** The address of the line or event that a notification opens. */
export function alertPath({ kind, targetId }: Pick<AppNotification, 'kind' | 'targetId'>): string {
  return `${routes[kind].screen}/${targetId}`;
}

export const reminderId = (eventId: string): string => `start-${eventId}`;

export function toAlertMessage(notification: AppNotification, now: number): PushMessage {
  const { id, kind, title, text } = notification;
  const { channel } = routes[kind];
  return {
    id,
    channel,
    title,
    body: text,
    path: alertPath(notification),
    silent: isQuietHour(now),
  };
}

export function toReminderMessage({ id, title, place, startAt }: CityEvent): PushMessage {
  return {
    id: reminderId(id),
    channel: 'saved',
    title,
    body: `Starting now at ${place.name}`,
    path: alertPath({ kind: 'event_live', targetId: id }),
    silent: isQuietHour(Date.parse(startAt)),
  };
}
