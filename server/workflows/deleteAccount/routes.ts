import { accountDeletionQuerySchema } from '../../../core/contract/account';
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
}
