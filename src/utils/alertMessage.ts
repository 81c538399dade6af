import type { CityEvent } from '../../core/contract/events';
import type { AppNotification, NotificationKind } from '../../core/contract/notifications';
import { isQuietHour } from '../../core/time/newYork';
import type { PushChannel, PushMessage } from '../types/platformPush';
import { formatClock } from './formatTime';

const channels: Record<NotificationKind, PushChannel> = {
  wait_changed: 'saved',
  wait_under: 'saved',
  line_started: 'saved',
  line_ended: 'saved',
  event_live: 'saved',
  event_deleted: 'saved',
  mention: 'replies',
  ask_answered: 'replies',
  event_nearby: 'nearby',
};

/** The address of the screen that a notification opens. */
export function alertPath({ kind, targetId }: Pick<AppNotification, 'kind' | 'targetId'>): string {
  if (kind === 'event_deleted') return 'saved';
  if (kind === 'event_live' || kind === 'event_nearby') return `event/${targetId}`;
  return kind === 'mention' ? `line/${targetId}/chat` : `line/${targetId}`;
}

export const reminderId = (eventId: string): string => `start-${eventId}`;

export function toAlertMessage(notification: AppNotification, now: number): PushMessage {
  const { id, kind, title, text } = notification;
  const channel = channels[kind];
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
    // Android may show it up to an hour late, so it names the time.
    body: `Starts ${formatClock(startAt)} at ${place.name}`,
    path: alertPath({ kind: 'event_live', targetId: id }),
    silent: isQuietHour(Date.parse(startAt)),
  };
}
