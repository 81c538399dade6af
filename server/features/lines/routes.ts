import { idParamsSchema } from '../../../core/contract/fields';
import {
  lineEditSchema,
  lineSchema,
  newLineSchema,
  pinListSchema,
  type Viewport,
  viewportQuerySchema,
  viewportSchema,
} from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { gzipAside } from '../../http/gzipAside';
import { asJson, gatherRequests } from '../../http/hotPath';
import { createLine } from './createLine';
import { findLinesAtPlace } from './nearbyLines';
import { deleteLine, editLine, endOwnLine } from './ownLines';

export function lineRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;

  api.get(
    '/lines',
    {
      preHandler: gatherRequests,
      onSend: gzipAside,
      schema: {
        summary: 'Active and stale lines in a box, freshest first',
        querystring: viewportQuerySchema,
        response: { 200: viewportSchema },
      },
    },
    ({ query }, reply) =>
      asJson<Viewport>(reply, context.liveMap.viewport(query.bbox, query.category)),
  );

  api.get(
    '/places/:id/lines',
    {
      schema: {
        summary: "A place's lines, ended ones too",
        params,
        response: { 200: pinListSchema },
      },
    },
    async (request) => ({
      lines: await findLinesAtPlace(context.db, request.params.id, context.clock.now()),
    }),
  );

  api.post(
    '/lines',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Create a line with its first report',
        body: newLineSchema,
        response: createdResponse(lineSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await createLine(context, caller(request), request.body)),
  );

  api.patch(
    '/lines/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Edit your line',
        params,
        body: lineEditSchema,
        response: { 200: lineSchema },
      },
    },
    (request) => editLine(context, caller(request), request.params.id, request.body),
  );

  api.post(
    '/lines/:id/end',
    {
      config: { access: 'contributor' },
      schema: { summary: 'End your line', params, response: { 200: lineSchema } },
    },
    (request) => endOwnLine(context, caller(request), request.params.id),
  );

  api.delete(
    '/lines/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Delete your line, if nobody else has reported, written or flagged there',
        params,
        response: NO_CONTENT,
      },
    },
    (request, reply) => noContent(reply, deleteLine(context, caller(request), request.params.id)),
  );
}
