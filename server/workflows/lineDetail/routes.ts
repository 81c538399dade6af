import { idParamsSchema } from '../../../core/contract/fields';
import { lineDetailSchema } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { loadLineDetail } from './lineDetail';

export function lineDetailRoutes(api: Api, context: AppContext): void {
  api.get(
    '/lines/:id',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'One line, or the line it was merged into',
        params: idParamsSchema,
        response: { 200: lineDetailSchema },
      },
    },
    (request) => loadLineDetail(context, request.params.id, request.viewer),
  );
}
