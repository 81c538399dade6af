import { idParamsSchema } from '../../../core/contract/fields';
import { blockListSchema, blockSchema, newBlockSchema } from '../../../core/contract/moderation';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { blockAuthor, listBlocks, unblock } from './blocks';

export function blockRoutes(api: Api, context: AppContext): void {
  api.get(
    '/blocks',
    {
      config: { access: 'member' },
      schema: { summary: 'The people you have blocked', response: { 200: blockListSchema } },
    },
    (request) => listBlocks(context.db, caller(request).id),
  );

  api.post(
    '/blocks',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Block the author of a message, review or report',
        body: newBlockSchema,
        response: createdResponse(blockSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await blockAuthor(context, caller(request), request.body)),
  );

  api.delete(
    '/blocks/:id',
    {
      config: { access: 'contributor' },
      schema: { summary: 'Unblock someone', params: idParamsSchema, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, unblock(context, caller(request), request.params.id)),
  );
}
