import {
  placeListSchema,
  positionOf,
  searchQuerySchema,
  type PlaceList,
} from '../../../core/contract/places';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { asJson, gatherRequests } from '../../http/hotPath';

export function placeRoutes(api: Api, { places }: AppContext): void {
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
}
