import { placeListSchema, searchQuerySchema, type PlaceList } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { asJson, gatherRequests } from '../../http/hotPath';
import { positionOf } from '../search/searchQuery';

export function placeRoutes(api: Api, { places }: AppContext): void {
  api.get(
    '/places',
    {
      // Ten places are two packets at most, and gzipping them would cost more than finding them.
      compress: false,
      preHandler: gatherRequests,
      schema: {
        summary: 'Places by name, address or kind, best first; the nearest when q is blank',
        querystring: searchQuerySchema,
        response: { 200: placeListSchema },
      },
    },
    ({ query }, reply) => {
      const found = places.searchAsJson(query.q, { near: positionOf(query) });
      return asJson<PlaceList>(reply, `{"places":${found}}`);
    },
  );
}
