import { accountDeletionQuerySchema, accountStandingSchema } from '../../../core/contract/account';
import { idParamsSchema } from '../../../core/contract/fields';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
import { deleteAccount } from './deleteAccount';

export function accountDeletionRoutes(api: Api, context: AppContext): void {
  api.delete(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Delete your account',
        querystring: accountDeletionQuerySchema,
        response: NO_CONTENT,
      },
    },
    (request, reply) =>
      noContent(reply, deleteAccount(context, caller(request), request.query.messages)),
  );

  api.get(
    '/accounts/:id',
    {
      schema: {
        summary: 'Whether an account still exists, so that a signed-out device can erase its data',
        params: idParamsSchema,
        response: { 200: accountStandingSchema },
      },
    },
    async ({ params }) => {
      const found = await context.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', params.id)
        .execute();
      return { exists: found.length > 0 };
    },
  );
}
