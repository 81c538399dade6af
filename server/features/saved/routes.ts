import { savedListSchema, saveResultSchema, saveSchema } from '../../../core/contract/saved';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import type { Api } from '../../http/api';
import { listSaved, setSaved } from './saves';

export function savedRoutes(api: Api, context: AppContext): void {
  api.get(
    '/saved',
    {
      config: { access: 'member' },
      // Streamed, a full list is gzipped over several turns, and other work may hold any of them.
      compress: { syncThreshold: 1024 * 1024 },
      schema: {
        summary: 'Your saved lines, places and events, latest first',
        response: { 200: savedListSchema },
      },
    },
    (request) => listSaved(context, caller(request).id),
  );

  api.put(
    '/saved',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Save, change a save or remove it',
        body: saveSchema,
        response: { 200: saveResultSchema },
      },
    },
    (request) => setSaved(context, caller(request).id, request.body),
  );
}
