import { createHmac, randomBytes } from 'node:crypto';
import normalizeEmail from 'validator/lib/normalizeEmail.js';
import type { Provider } from '../../core/contract/identity';

/** One way of signing in. */
export type SignIn = { email: string } | { provider: Provider; subject: string };

/** The same for every spelling that reaches one mailbox. It is a key, never an address to mail. */
export function mailboxOf(email: string): string {
  const untagged = email.toLowerCase().replace(/(?<=.)\+[^@]*(?=@)/, '');
  // At Yahoo a hyphen marks no tag unless its owner has set one up.
  return normalizeEmail(untagged, { yahoo_remove_subaddress: false }) || untagged;
}

export function newHashKey(): string {
  return randomBytes(32).toString('base64url');
}

/** Recognizes a sign-in that comes again, without keeping the address or the id. */
export function hashSignIn(key: string, signIn: SignIn): string {
  const name =
    'email' in signIn
      ? `mailbox:${mailboxOf(signIn.email)}`
      : `${signIn.provider}:${signIn.subject}`;
  return createHmac('sha256', key).update(name).digest('base64url');
}
