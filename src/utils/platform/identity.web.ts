import type { Identity } from '../../types/platformIdentity';

export const identity: Identity = {
  providers: () => [],
  signIn: (provider) => Promise.reject(new Error(`Sign-in with ${provider} needs the phone app`)),
};
