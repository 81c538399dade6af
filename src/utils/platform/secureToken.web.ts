import type { SecureToken } from '../../types/platform';
import { storage } from './storage.web';

const secret = (key: string): SecureToken => ({
  get: () => storage.getItem(key),
  set: (token) => storage.setItem(key, token),
  clear: () => storage.removeItem(key),
});

export const secureToken = secret('sessionToken');
export const retiredTokens = secret('retiredTokens');
