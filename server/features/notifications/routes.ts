import { cursorQuerySchema } from '../../../core/contract/fields';
import {
  notificationPageSchema,
  notificationsReadSchema,
} from '../../../core/contract/notifications';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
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
}
