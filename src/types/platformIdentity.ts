import type { Provider } from '../../core/contract/identity';

/** What the server needs to verify a sign-in. */
export interface IdentityCredential {
  provider: Provider;
  identityToken: string;
  /** Apple only. The token carries this value's SHA-256 in hex. */
  nonce?: string;
  /** Apple only. The server exchanges it for the token that it revokes when the account is deleted. */
  authorizationCode?: string;
}

export interface Identity {
  /** Those that this device and build can use. */
  providers(): Provider[];
  /** Opens the provider's sheet. Null when the user cancels it. */
  signIn(provider: Provider): Promise<IdentityCredential | null>;
}

export interface IdentityButtonProps {
  provider: Provider;
  /** Whether the page behind it is dark. */
  dark: boolean;
  onPress(): void;
}
