import { cursorQuerySchema } from '../../../core/contract/fields';
import {
  alertPollQuerySchema,
  alertPollSchema,
  alertsTokenSchema,
  notificationPageSchema,
  notificationsReadSchema,
} from '../../../core/contract/notifications';
import type { AppContext } from '../../context';
import { bearerToken, caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
import { issueAlertsToken, pollAlerts } from './alertPoll';
import { listNotifications, markRead } from './inbox';

export function notificationRoutes(api: Api, context: AppContext): void {
  api.get(
    '/notifications',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your notifications, newest first',
        querystring: cursorQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(context, caller(request).id, request.query.cursor),
  );

  api.post(
    '/notifications/read',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Mark one, and all before it, as read',
        body: notificationsReadSchema,
        response: NO_CONTENT,
      },
    },
    (request, reply) =>
      noContent(reply, markRead(context, caller(request).id, request.body.upToId)),
  );

  api.post(
    '/alerts/token',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get a token that can only read alerts, and that ends with this session',
        response: { 200: alertsTokenSchema },
      },
    },
    (request) => issueAlertsToken(context, caller(request)),
  );

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'Your new alerts, for a phone that wakes in the background',
        description: 'Needs the token from `POST /alerts/token`.',
        security: [{ alerts: [] }],
        querystring: alertPollQuerySchema,
        response: { 200: alertPollSchema },
      },
    },
    (request) => pollAlerts(context, bearerToken(request), request.query.after),
  );
}
