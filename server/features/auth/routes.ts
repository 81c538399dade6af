import { codeCheckSchema, codeRequestSchema, sessionSchema } from '../../../core/contract/account';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { NO_CONTENT, noContent, type Api } from '../../http/api';
import { sendCode, signInWithCode } from './emailCodes';
import { endSession } from '../../records/people/sessions';

export function authRoutes(api: Api, context: AppContext): void {
  api.post(
    '/auth/code',
    { schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: NO_CONTENT } },
    ({ body }, reply) => noContent(reply, sendCode(context, body.email)),
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a session',
        body: codeCheckSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithCode(context, body.email, body.code),
  );

  api.post(
    '/auth/logout',
    { config: { access: 'member' }, schema: { summary: 'End this session', response: NO_CONTENT } },
    (request, reply) => noContent(reply, endSession(context, caller(request))),
  );
}
