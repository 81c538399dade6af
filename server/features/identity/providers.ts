import { OperatorError } from '../../operatorError';
import { AppleId } from './appleId';
import type { IdentitySettings } from '../../adapters/identitySettings';
import { createTokenVerifier, type Surroundings, type TokenVerifier } from './tokenVerifier';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Each is null unless it is configured. */
export interface Providers {
  apple: AppleId | null;
  google: TokenVerifier | null;
}

/** Calls nobody: a provider's keys are fetched at its first sign-in. */
export function createProviders(settings: IdentitySettings, surroundings: Surroundings): Providers {
  return {
    apple: createApple(settings, surroundings),
    google: createGoogle(settings, surroundings),
  };
}

function createApple(settings: IdentitySettings, surroundings: Surroundings): AppleId | null {
  const { APPLE_ID_URL: url, APPLE_BUNDLE_ID: bundleId, APPLE_PRIVATE_KEY: privateKey } = settings;
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_TOKEN_SECRET: tokenSecret } = settings;
  if (!privateKey) return null;
  if (!teamId || !keyId || !tokenSecret) {
    throw new OperatorError(
      'APPLE_PRIVATE_KEY also needs APPLE_KEY_ID, APPLE_TEAM_ID and APPLE_TOKEN_SECRET.',
    );
  }
  return new AppleId({ url, bundleId, teamId, keyId, privateKey, tokenSecret }, surroundings);
}

function createGoogle(
  { GOOGLE_WEB_CLIENT_ID: audience, GOOGLE_KEYS_URL }: IdentitySettings,
  surroundings: Surroundings,
): TokenVerifier | null {
  if (!audience) return null;
  return createTokenVerifier(
    { provider: 'google', issuer: GOOGLE_ISSUERS, audience, keysUrl: new URL(GOOGLE_KEYS_URL) },
    surroundings,
  );
}
