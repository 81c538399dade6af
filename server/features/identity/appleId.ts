import { hash, type KeyObject } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import type { AppleCredential } from '../../../core/contract/identity';
import { MINUTE } from '../../../core/time/durations';
import {
  createTokenVerifier,
  PROVIDER_PATIENCE,
  type Surroundings,
  type TokenVerifier,
  type VerifiedToken,
} from './tokenVerifier';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME = 5 * MINUTE;

interface AppleSettings {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  tokenSecret: string;
}

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Apple's sign-in service. A refresh token leaves this class only encrypted. */
export class AppleId {
  private readonly verifyToken: TokenVerifier;
  private readonly sealingKey: Uint8Array;

  constructor(
    private readonly settings: AppleSettings,
    private readonly surroundings: Surroundings,
  ) {
    const keysUrl = new URL('/auth/keys', settings.url);
    this.verifyToken = createTokenVerifier(
      { provider: 'apple', issuer: [ISSUER], audience: settings.bundleId, keysUrl },
      surroundings,
    );
    this.sealingKey = hash('sha256', settings.tokenSecret, 'buffer');
  }

  async verify({ identityToken, nonce }: AppleCredential): Promise<VerifiedToken> {
    const verified = await this.verifyToken(identityToken);
    if (verified.nonce !== hash('sha256', nonce, 'hex')) throw new Refusal('BAD_IDENTITY');
    return verified;
  }

  /** Trades a sign-in's code for the sealed token that `revoke` takes. Null if Apple gives none. */
  async exchange(code: string, subject: string): Promise<string | null> {
    try {
      const answer = await this.post('/auth/token', { grant_type: 'authorization_code', code });
      const grant = grantSchema.parse(JSON.parse(answer));
      if (decodeJwt(grant.id_token).sub !== subject) throw new Error("The code is another user's");
      return await new CompactEncrypt(Buffer.from(grant.refresh_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(this.sealingKey);
    } catch (error) {
      this.surroundings.log.warn({ err: error }, 'Apple gave no refresh token');
      return null;
    }
  }

  /** Never rejects. */
  async revoke(sealedRefreshToken: string): Promise<void> {
    try {
      const { plaintext } = await compactDecrypt(sealedRefreshToken, this.sealingKey);
      const token = Buffer.from(plaintext).toString();
      await this.post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    } catch (error) {
      this.surroundings.log.warn({ err: error }, 'An Apple sign-in could not be revoked');
    }
  }

  private async post(path: string, form: Record<string, string>): Promise<string> {
    const { url, bundleId } = this.settings;
    const client = { client_id: bundleId, client_secret: await this.clientSecret() };
    const response = await fetch(new URL(path, url), {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...form }),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_PATIENCE),
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${answer}`);
    return answer;
  }

  private clientSecret(): Promise<string> {
    const { teamId, bundleId, keyId, privateKey } = this.settings;
    const now = this.surroundings.clock.now();
    return new SignJWT({ iss: teamId, sub: bundleId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + CLIENT_SECRET_LIFETIME))
      .sign(privateKey);
  }
}
