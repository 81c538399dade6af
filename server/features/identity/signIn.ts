import type { Session } from '../../../core/contract/account';
import { Refusal } from '../../../core/contract/errors';
import {
  PROVIDER_NAMES,
  type AppleCredential,
  type Provider,
} from '../../../core/contract/identity';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { findOrCreatePerson } from '../../records/people/people';
import { createUser, loadUser } from '../../records/people/users';
import { startSession } from '../../records/people/sessions';
import { joinPeople } from './joinPeople';
import type { VerifiedToken } from './tokenVerifier';

export async function signInWithGoogle(context: AppContext, token: string): Promise<Session> {
  const verify = context.providers.google ?? refuseUnconfigured('google');
  return admit(context, await verify(token));
}

export async function signInWithApple(
  context: AppContext,
  credential: AppleCredential,
): Promise<Session> {
  const apple = context.providers.apple ?? refuseUnconfigured('apple');
  const verified = await apple.verify(credential);
  const session = await admit(context, verified);

  const code = credential.authorizationCode;
  const sealedRefreshToken = code && (await apple.exchange(code, verified.subject));
  if (sealedRefreshToken) {
    await context.db
      .updateTable('identities')
      .set({ sealedRefreshToken })
      .where((eb) => eb.and({ provider: 'apple', subject: verified.subject }))
      .execute();
  }
  return session;
}

function refuseUnconfigured(provider: Provider): never {
  const message = `Sign in with ${PROVIDER_NAMES[provider]} is not set up here`;
  throw new Refusal('NOT_FOUND', { message });
}

/** Spends the token, so that a copy of it is worth nothing. */
function admit(context: AppContext, token: VerifiedToken): Promise<Session> {
  const now = context.clock.now();
  return transact(context, async (tx) => {
    const { db } = tx;
    await db
      .insertInto('spentIdentityTokens')
      .values({ tokenHash: token.tokenHash, expiresAt: token.expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('tokenHash')
      .executeTakeFirstOrThrow(() => new Refusal('BAD_IDENTITY'));
    const { provider, subject, email } = token;
    const personId = await findOrCreatePerson(db, { provider, subject });
    const userId = await accountFor(db, token, personId, now);
    const mailboxOwnerId = email ? await findOrCreatePerson(db, { email }) : personId;
    if (mailboxOwnerId !== personId) await joinPeople(context, tx, personId, mailboxOwnerId);
    return { token: await startSession(db, userId, now), user: await loadUser(db, userId) };
  });
}

/** A token's address never opens an account: it may since have passed to someone else. */
async function accountFor(
  db: Db,
  token: VerifiedToken,
  personId: string,
  now: number,
): Promise<string> {
  const { provider, subject } = token;
  const known = await db
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and({ provider, subject }))
    .executeTakeFirst();
  if (known) return known.userId;

  const userId = await createUser(db, null, personId, now);
  await db.insertInto('identities').values({ provider, subject, userId }).execute();
  return userId;
}
