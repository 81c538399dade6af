import { cursorQuerySchema, idParamsSchema } from '../../../core/contract/fields';
import {
  itineraryInputSchema,
  itineraryPageSchema,
  itinerarySchema,
} from '../../../core/contract/itineraries';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { listItineraries, showItinerary } from './readItineraries';
import { deleteItinerary, putItinerary } from './writeItineraries';

export function itineraryRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;

  api.get(
    '/itineraries',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your itineraries, latest date first',
        querystring: cursorQuerySchema,
        response: { 200: itineraryPageSchema },
      },
    },
    (request) => listItineraries(context.db, caller(request).id, request.query.cursor),
  );

  api.get(
    '/itineraries/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'One itinerary, with live waits',
        params,
        response: { 200: itinerarySchema },
      },
    },
    (request) => showItinerary(context, request.params.id, caller(request).id),
  );

  api.put(
    '/itineraries/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Create or replace an itinerary',
        params,
        body: itineraryInputSchema,
        response: createdResponse(itinerarySchema),
      },
    },
    async (request, reply) =>
      answerCreated(
        reply,
        await putItinerary(context, caller(request).id, request.params.id, request.body),
      ),
  );

  api.delete(
    '/itineraries/:id',
    {
      config: { access: 'contributor' },
      schema: { summary: 'Delete an itinerary', params, response: NO_CONTENT },
    },
    (request, reply) =>
      noContent(reply, deleteItinerary(context, caller(request).id, request.params.id)),
  );
}
