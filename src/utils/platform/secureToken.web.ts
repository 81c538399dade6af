import type { SecureToken } from '../../types/platform';
import { storage } from './storage.web';

const KEY = 'sessionToken';

export const secureToken: SecureToken = {
  get: () => storage.getItem(KEY),
  set: (token) => storage.setItem(KEY, token),
  clear: () => storage.removeItem(KEY),
};
