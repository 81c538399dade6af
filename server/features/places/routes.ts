import { placeListSchema, searchQuerySchema } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { sendJsonText, type Api } from '../../http/api';
import { positionOf } from '../search/searchQuery';

export function placeRoutes(api: Api, { board, places }: AppContext): void {
  const hasLiveLine = (placeId: string): boolean => board.hasLiveLineAt(placeId);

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
      const found = places.searchAsJson(query.q, { near: positionOf(query), hasLiveLine });
      sendJsonText(reply, `{"places":${found}}`);
    },
  );
}
