import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureToken } from '../../types/platform';
import { isForeground, nextForeground } from '../foreground';
import { storage } from './storage';

// The library's default would ask for a face or fingerprint on every read.
const OPTIONS = { service: 'app.nyclinetracker', accessControl: 'none' } as const;

/** The iOS keychain outlives an uninstall. The `mark` does not, so a new install starts empty. */
function secret(key: string, mark: string): SecureToken {
  let value: Promise<string | null> | undefined;

  async function read(): Promise<string | null> {
    try {
      if (!(await storage.getItem(mark))) return null;
      return (await getItem(key, OPTIONS))?.value ?? null;
    } catch {
      // The phone may be locked, and answering "no token" would end the session.
      if (!isForeground()) return nextForeground().then(read);
      // A broken keystore must not stop the app. Go on as a guest and try again next time.
      value = undefined;
      return null;
    }
  }

  return {
    get: () => (value ??= read()),
    async set(next) {
      await setItem(key, next, OPTIONS);
      await storage.setItem(mark, 'yes');
      value = Promise.resolve(next);
    },
    async clear() {
      value = Promise.resolve(null);
      await storage.removeItem(mark);
      // Without the mark the value is never read, so a locked keystore must not stop a sign-out.
      await deleteItem(key, OPTIONS).catch(() => undefined);
    },
  };
}

export const secureToken = secret('sessionToken', 'hasSessionToken');
/** The tokens of sessions that were left while the server could not be told, with spaces between. */
export const retiredTokens = secret('retiredTokens', 'hasRetiredTokens');
