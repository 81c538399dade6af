import * as z from 'zod';

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

const secretSchema = z.string('Send what the sign-in sheet returned').min(1).max(8192);

export const googleCredentialSchema = z.object({ identityToken: secretSchema });

export const appleCredentialSchema = googleCredentialSchema.extend({
  nonce: secretSchema.describe('The original, whose SHA-256 is in the token'),
  authorizationCode: secretSchema
    .optional()
    .describe('Without it, the sign-in cannot be revoked when the account is deleted'),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;
