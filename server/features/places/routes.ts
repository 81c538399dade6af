import { placeListSchema, searchQuerySchema } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { sendJsonText, type Api } from '../../http/api';
import { positionOf } from '../search/searchQuery';

export function placeRoutes(api: Api, { places }: AppContext): void {
  api.get(
    '/places',
    {
      schema: {
        summary: 'Places by name, address or kind, best first; the nearest when q is blank',
        querystring: searchQuerySchema,
        response: { 200: placeListSchema },
      },
    },
    ({ query }, reply) => {
      const found = places.searchAsJson(query.q, { near: positionOf(query) });
      sendJsonText(reply, `{"places":${found}}`);
    },
  );
}
