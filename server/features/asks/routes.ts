import {
  askAnswerSchema,
  askListSchema,
  askQuerySchema,
  askSchema,
  newAskSchema,
} from '../../../core/contract/asks';
import { idParamsSchema } from '../../../core/contract/fields';
import type { AppContext } from '../../context';
import { GroupCommit } from '../../db/groupCommit';
import { transact } from '../../db/transact';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { fileAsks, toAsking, type Asking } from './fileAsks';
import { pointToLine } from './pointToLine';
import { withdrawAsks } from './reviseAsks';

export function askRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;
  const queue = new GroupCommit((group: Asking[]) => fileAsks(context, group));

  api.get(
    '/asks',
    {
      schema: {
        summary: 'Open asks in a box, newest first',
        querystring: askQuerySchema,
        response: { 200: askListSchema },
      },
    },
    ({ query }) => ({ asks: context.openAsks.within(query.bbox) }),
  );

  api.post(
    '/asks',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Ask what the line at a spot is for, or how long the wait is at a line or a place',
        body: newAskSchema,
        response: createdResponse(askSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await queue.submit(toAsking(caller(request), request.body))),
  );

  api.post(
    '/asks/:id/answer',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Say which line on the map an ask about a spot means',
        params,
        body: askAnswerSchema,
        response: NO_CONTENT,
      },
    },
    (request, reply) =>
      noContent(reply, pointToLine(context, caller(request), request.params.id, request.body)),
  );

  api.delete(
    '/asks/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Stop asking. The ask stays open while others wait on it',
        params,
        response: NO_CONTENT,
      },
    },
    (request, reply) => {
      const whose = { userId: caller(request).id, askId: request.params.id };
      return noContent(
        reply,
        transact(context, (tx) => withdrawAsks(tx, whose)),
      );
    },
  );
}
