import type { IdentityButtonProps } from '../../types/platformIdentity';

/** The browser offers no provider, and must not load their native libraries. */
export function IdentityButton(_props: IdentityButtonProps): null {
  return null;
}
