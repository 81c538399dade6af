import { pinListSchema } from '../../../core/contract/lines';
import { searchQuerySchema } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { LineSearch } from './lineSearch';
import { positionOf } from '../../search/searchQuery';

export function searchRoutes(api: Api, { liveMap }: AppContext): void {
  const lines = new LineSearch(liveMap);

  api.get(
    '/lines/search',
    {
      schema: {
        summary: 'Active and stale lines by title, category or place name, best first',
        querystring: searchQuerySchema,
        response: { 200: pinListSchema },
      },
    },
    ({ query }) => ({ lines: lines.search(query.q, positionOf(query)) }),
  );
}
