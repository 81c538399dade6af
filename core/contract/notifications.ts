import * as z from 'zod';
import { idSchema, timeSchema } from './fields';

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'wait_changed',
    'wait_under',
    'line_started',
    'line_ended',
    'event_live',
    'event_deleted',
    'mention',
    'event_nearby',
    'ask_answered',
  ]),
  targetId: idSchema.describe('The line or event that it opens'),
  title: z.string().describe('The name of that line or event'),
  text: z.string().describe('A wait alert that is current quotes the present wait'),
  createdAt: timeSchema,
  read: z.boolean(),
  current: z.boolean().describe('What it says is still true, so it may be shown as an alert'),
});
export type AppNotification = z.infer<typeof notificationSchema>;
export type NotificationKind = AppNotification['kind'];

/** `GET /notifications`, newest first. */
export const notificationPageSchema = z.object({
  notifications: z.array(notificationSchema),
  unreadCount: z.int(),
  nextCursor: z.string().nullable(),
  now: timeSchema.describe('Tells a device whether it is night, whatever its own clock says'),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** `POST /notifications/read` marks this one and all before it. */
export const notificationsReadSchema = z.object({ upToId: idSchema });

/** `POST /alerts/token`. The token opens `GET /alerts` and nothing else. */
export const alertsTokenSchema = z.object({ token: z.string() });
export type AlertsToken = z.infer<typeof alertsTokenSchema>;

export const alertPollQuerySchema = z.object({
  after: z.coerce.number().int().min(0).default(0).describe("The last answer's `nextAfter`"),
});

/** `GET /alerts`. */
export const alertPollSchema = z.object({
  notifications: z
    .array(notificationSchema)
    .describe('Unread and still true, newest first. One may come twice, with the same `id`'),
  nextAfter: z.int(),
});
export type AlertPoll = z.infer<typeof alertPollSchema>;
