import { cursorQuerySchema, idParamsSchema } from '../../../core/contract/fields';
import {
  flagResultSchema,
  itemStandingSchema,
  moderationActionSchema,
  moderationPageSchema,
  moderationQuerySchema,
  newFlagSchema,
  suspensionPageSchema,
} from '../../../core/contract/moderation';
import { doneSchema, type Done } from '../../../core/contract/socket';
import { targetSchema } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { moderate } from './actions';
import { raiseFlag } from './flags';
import { listCases } from './queue';
import { loadStanding } from './standing';
import { listSuspensions, setSuspended } from './suspensions';

export function moderationRoutes(api: Api, context: AppContext): void {
  api.post(
    '/flags',
    {
      config: { access: 'contributor' },
      schema: {
        summary: "Flag someone else's item",
        body: newFlagSchema,
        response: createdResponse(flagResultSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await raiseFlag(context, caller(request), request.body)),
  );

  api.get(
    '/moderation',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Flagged or hidden items',
        querystring: moderationQuerySchema,
        response: { 200: moderationPageSchema },
      },
    },
    ({ query }) => listCases(context.db, query),
  );

  api.get(
    '/moderation/item',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'What can be done about an item',
        querystring: targetSchema,
        response: { 200: itemStandingSchema },
      },
    },
    ({ query }) => loadStanding(context, query),
  );

  api.post(
    '/moderation',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Act on an item, its author or someone who flagged it',
        body: moderationActionSchema,
        response: { 200: doneSchema },
      },
    },
    async (request): Promise<Done> => {
      await moderate(context, caller(request), request.body);
      return { ok: true };
    },
  );

  api.get(
    '/suspensions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'The people who are suspended',
        querystring: cursorQuerySchema,
        response: { 200: suspensionPageSchema },
      },
    },
    ({ query }) => listSuspensions(context.db, query.cursor),
  );

  api.delete(
    '/suspensions/:id',
    {
      config: { access: 'moderator' },
      schema: { summary: 'Reinstate someone', params: idParamsSchema, response: NO_CONTENT },
    },
    ({ params }, reply) =>
      noContent(
        reply,
        transact(context, (tx) => setSuspended(tx, params.id, null)),
      ),
  );
}
