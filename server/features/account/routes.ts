import {
  accountDeletionQuerySchema,
  userEditSchema,
  userSchema,
} from '../../../core/contract/account';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
import { deleteAccount } from './deleteAccount';
import { editAccount } from './editAccount';
import { loadUser } from './users';

export function accountRoutes(api: Api, context: AppContext): void {
  api.get(
    '/me',
    {
      config: { access: 'member' },
      schema: { summary: 'Your account', response: { 200: userSchema } },
    },
    (request) => loadUser(context.db, caller(request).id),
  );

  api.patch(
    '/me',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Change your name or settings',
        body: userEditSchema,
        response: { 200: userSchema },
      },
    },
    (request) => editAccount(context, caller(request), request.body),
  );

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
