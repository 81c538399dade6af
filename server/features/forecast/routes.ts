import { idParamsSchema } from '../../../core/contract/fields';
import {
  forecastSchema,
  savedUsualQuerySchema,
  savedUsualSchema,
} from '../../../core/contract/forecast';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import type { Api } from '../../http/api';
import { loadForecast } from './loadForecast';
import { rankSavedLines } from './savedLines';

export function forecastRoutes(api: Api, context: AppContext): void {
  api.get(
    '/lines/:id/forecast',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "A line's likely waits over the next day, and its usual waits",
        params: idParamsSchema,
        response: { 200: forecastSchema },
      },
    },
    (request) => loadForecast(context, request.params.id, request.viewer),
  );

  api.get(
    '/saved/usual',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your saved lines, ranked by their usual wait on a weekday at an hour',
        querystring: savedUsualQuerySchema,
        response: { 200: savedUsualSchema },
      },
    },
    (request) => rankSavedLines(context, caller(request), Date.parse(request.query.at)),
  );
}
