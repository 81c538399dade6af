import { hash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import { PROVIDER_NAMES, type Provider } from '../../../core/contract/identity';
import { SECOND } from '../../../core/time/durations';
import type { AppContext } from '../../context';

/** A sign-in may call its provider twice, and the app waits ten seconds for the answer. */
export const PROVIDER_PATIENCE = 4 * SECOND;

export type Surroundings = Pick<AppContext, 'clock' | 'log'>;

interface Issuer {
  provider: Provider;
  issuer: string[];
  audience: string;
  keysUrl: URL;
}

export interface VerifiedToken {
  provider: Provider;
  subject: string;
  /** Only if the provider has verified it. */
  email?: string;
  nonce?: string;
  /** The same for every spelling of one token. */
  tokenHash: string;
  expiresAt: number;
}

/** Refuses a token unless its signature, issuer, audience and expiry all hold. */
export type TokenVerifier = (token: string) => Promise<VerifiedToken>;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.int(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  // Apple may send it as text.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createTokenVerifier(
  { provider, issuer, audience, keysUrl }: Issuer,
  { clock, log }: Surroundings,
): TokenVerifier {
  const publishedKey = createRemoteJWKSet(keysUrl, { timeoutDuration: PROVIDER_PATIENCE });

  const findKey: JWTVerifyGetKey = (header, token) =>
    publishedKey(header, token).catch((error: unknown) => {
      const namesNoOneKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (namesNoOneKey) throw error;
      log.error({ err: error, provider }, 'The keys of a sign-in provider could not be fetched');
      const message = `We could not reach ${PROVIDER_NAMES[provider]}. Try again shortly`;
      throw new Refusal('UNAVAILABLE', { message });
    });

  return async (token) => {
    try {
      const currentDate = new Date(clock.now());
      const checks = { algorithms: ['RS256'], issuer, audience, currentDate };
      const { sub, exp, nonce, ...address } = claimsSchema.parse(
        (await jwtVerify(token, findKey, checks)).payload,
      );
      // The signature is left out, since base64 can spell the same bytes in several ways.
      const tokenHash = hash('sha256', token.slice(0, token.lastIndexOf('.')), 'base64url');
      const email = address.email_verified ? address.email : undefined;
      return { provider, subject: sub, email, nonce, tokenHash, expiresAt: exp * SECOND };
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // With this, an operator can tell a wrong client id from a forgery.
      log.info({ provider, reason: String(error) }, 'An identity token was refused');
      throw new Refusal('BAD_IDENTITY');
    }
  };
}
