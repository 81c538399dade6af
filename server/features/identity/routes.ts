import { sessionSchema } from '../../../core/contract/account';
import { appleCredentialSchema, googleCredentialSchema } from '../../../core/contract/identity';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';
import { signInWithApple, signInWithGoogle } from './signIn';

export function identityRoutes(api: Api, context: AppContext): void {
  api.post(
    '/auth/apple',
    {
      schema: {
        summary: 'Exchange an Apple identity token for a session',
        body: appleCredentialSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithApple(context, body),
  );

  api.post(
    '/auth/google',
    {
      schema: {
        summary: 'Exchange a Google identity token for a session',
        body: googleCredentialSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithGoogle(context, body.identityToken),
  );
}
