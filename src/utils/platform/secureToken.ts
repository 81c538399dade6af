import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureToken } from '../../types/platform';
import { isForeground, nextForeground } from '../foreground';
import { storage } from './storage';

const KEY = 'sessionToken';
// The library's default would ask for a face or fingerprint on every read.
const OPTIONS = { service: 'app.nyclinetracker', accessControl: 'none' } as const;
// The iOS keychain outlives an uninstall. This mark does not, so a new install starts signed out.
const SIGNED_IN_MARK = 'hasSessionToken';

let token: Promise<string | null> | undefined;

async function read(): Promise<string | null> {
  try {
    if (!(await storage.getItem(SIGNED_IN_MARK))) return null;
    return (await getItem(KEY, OPTIONS))?.value ?? null;
  } catch {
    // The phone may be locked, and answering "no token" would end the session.
    if (!isForeground()) return nextForeground().then(read);
    // A broken keystore must not stop the app. Go on as a guest and try again next time.
    token = undefined;
    return null;
  }
}

export const secureToken: SecureToken = {
  get: () => (token ??= read()),
  async set(value) {
    await setItem(KEY, value, OPTIONS);
    await storage.setItem(SIGNED_IN_MARK, 'yes');
    token = Promise.resolve(value);
  },
  async clear() {
    token = Promise.resolve(null);
    await storage.removeItem(SIGNED_IN_MARK);
    // Without the mark the token is never read, so a locked keystore must not stop a sign-out.
    await deleteItem(KEY, OPTIONS).catch(() => undefined);
  },
};
