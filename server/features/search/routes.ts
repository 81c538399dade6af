import { positionOf, searchQuerySchema } from '../../../core/contract/places';
import { foundLinesSchema } from '../../../core/contract/search';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { LineSearch } from './lineSearch';

export function searchRoutes(api: Api, context: AppContext): void {
  const lines = new LineSearch(context);

  api.get(
    '/lines/search',
    {
      schema: {
        summary: 'Lines by title, category or place name, best first; ended ones too',
        querystring: searchQuerySchema,
        response: { 200: foundLinesSchema },
      },
    },
    ({ query }) => lines.search(query.q, positionOf(query)),
  );
}
