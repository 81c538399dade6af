import { userEditSchema, userSchema } from '../../../core/contract/account';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import type { Api } from '../../http/api';
import { editAccount } from './editAccount';
import { loadUser } from '../../records/people/users';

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
}
