import {
  eventDetailSchema,
  eventEditSchema,
  eventListSchema,
  eventPageSchema,
  eventQuerySchema,
  liveEventQuerySchema,
  newEventSchema,
} from '../../../core/contract/events';
import { idParamsSchema } from '../../../core/contract/fields';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import {
  findEvent,
  listEvents,
  listLiveForecasts,
  toEventDetail,
} from '../../records/events/readEvents';
import { createEvent, deleteEvent, editEvent } from './writeEvents';

export function eventRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;

  api.get(
    '/events',
    {
      schema: {
        summary: 'Events on a New York day, earliest first',
        querystring: eventQuerySchema,
        response: { 200: eventPageSchema },
      },
    },
    ({ query }) => listEvents(context, query),
  );

  api.get(
    '/events/live',
    {
      schema: {
        summary: 'Forecast events under way in a box',
        querystring: liveEventQuerySchema,
        response: { 200: eventListSchema },
      },
    },
    ({ query }) => listLiveForecasts(context, query.bbox),
  );

  api.get(
    '/events/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'One event', params, response: { 200: eventDetailSchema } },
    },
    async ({ params: { id }, viewer }) =>
      toEventDetail(await findEvent(context.db, id, viewer), viewer, context.clock.now()),
  );

  api.post(
    '/events',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Create an event',
        body: newEventSchema,
        response: createdResponse(eventDetailSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await createEvent(context, caller(request), request.body)),
  );

  api.patch(
    '/events/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Edit your event',
        params,
        body: eventEditSchema,
        response: { 200: eventDetailSchema },
      },
    },
    (request) => editEvent(context, caller(request), request.params.id, request.body),
  );

  api.delete(
    '/events/:id',
    {
      config: { access: 'contributor' },
      schema: { summary: 'Delete your event', params, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, deleteEvent(context, caller(request), request.params.id)),
  );
}
