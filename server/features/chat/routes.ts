import {
  messageEditSchema,
  type MessagePage,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
} from '../../../core/contract/chat';
import { idParamsSchema } from '../../../core/contract/fields';
import type { AppContext } from '../../context';
import { SharedReads } from '../../db/sharedReads';
import { caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
import { findLine } from '../../records/lines/lineStore';
import { listMessages } from './readMessages';
import { deleteMessage, editMessage } from './writeMessages';

/** Messages are sent over the socket: see realtime/chatFeed.ts. */
export function chatRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;
  const pages = new SharedReads<MessagePage>();

  api.get(
    '/lines/:id/messages',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "A page of a line's chat, oldest first",
        params,
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ url, params: { id }, query, viewer }) =>
      pages.get(`${viewer?.id} ${url}`, async () =>
        listMessages(context.db, (await findLine(context, id, viewer)).id, viewer, query),
      ),
  );

  api.patch(
    '/messages/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Edit your message',
        params,
        body: messageEditSchema,
        response: { 200: messageSchema },
      },
    },
    (request) => editMessage(context, caller(request), request.params.id, request.body.text),
  );

  api.delete(
    '/messages/:id',
    {
      config: { access: 'contributor' },
      schema: { summary: 'Delete your message', params, response: NO_CONTENT },
    },
    (request, reply) =>
      noContent(reply, deleteMessage(context, caller(request), request.params.id)),
  );
}
