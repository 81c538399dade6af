import { idParamsSchema } from '../../../core/contract/fields';
import {
  placeListSchema,
  positionOf,
  searchQuerySchema,
  type PlaceList,
} from '../../../core/contract/places';
import { placePageSchema, spotListSchema, spotsQuerySchema } from '../../../core/contract/spots';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { asJson, gatherRequests } from '../../http/hotPath';
import { Spots } from './spots';

export function placeRoutes(api: Api, context: AppContext): void {
  const { places } = context;
  const spots = new Spots(context);

  api.get(
    '/places',
    {
      // Ten places are two packets at most, and gzipping them would cost more than finding them.
      compress: false,
      schema: {
        summary: 'Places by name, address or kind, best first; the nearest when q is blank',
        querystring: searchQuerySchema,
        response: { 200: placeListSchema },
      },
    },
    async ({ query }, reply) => {
      // Not as a hook: an async handler lets all the searches run before the first answer is sent.
      await gatherRequests();
      const found = places.searchAsJson(query.q, { near: positionOf(query) });
      return asJson<PlaceList>(reply, found);
    },
  );

  api.get(
    '/places/:id',
    {
      schema: {
        summary: 'A place with its lines, ended ones too, and their usual waits at this hour',
        params: idParamsSchema,
        response: { 200: placePageSchema },
      },
    },
    ({ params }) => spots.page(params.id),
  );

  api.get(
    '/spots',
    {
      schema: {
        summary: 'The nearest places that are known for lines, and the nearest restrooms',
        querystring: spotsQuerySchema,
        response: { 200: spotListSchema },
      },
    },
    ({ query }) => spots.near(query),
  );
}
