import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import type { Provider } from '../../core/contract/identity';

const addressSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

const appleKeySchema = z.string().transform((pem, context) => {
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Reported below, in words that do not quote the key.
  }
  context.addIssue('must be the text of the .p8 file from Apple');
  return z.NEVER;
});

/** The part of the server's settings that turns on Apple and Google sign-in. */
export const identitySettingsSchema = z.object({
  APPLE_PRIVATE_KEY: appleKeySchema.optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_TOKEN_SECRET: z.string().min(32, 'must be at least 32 random characters').optional(),
  APPLE_BUNDLE_ID: z.string().default('app.nyclinetracker'),
  APPLE_ID_URL: addressSchema.default('https://appleid.apple.com'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: addressSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
});
export type IdentitySettings = z.output<typeof identitySettingsSchema>;

export function offeredProviders(settings: IdentitySettings): Record<Provider, boolean> {
  return { apple: !!settings.APPLE_PRIVATE_KEY, google: !!settings.GOOGLE_WEB_CLIENT_ID };
}
