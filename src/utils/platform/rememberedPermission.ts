import type { PermissionStatus } from 'react-native-permissions';
import type { Permission } from '../../types/platform';
import { storage } from './storage';

type Subject = 'location' | 'notifications';

const key = (subject: Subject): string => `permission.${subject}`;

/** Records the answer to a prompt. */
export async function answered(subject: Subject, status: PermissionStatus): Promise<Permission> {
  await storage.setItem(key(subject), status);
  return checked(subject, status);
}

/**
 * Interprets a check. Its "denied" only means "may be asked", and on Android it also hides
 * "blocked", so the last answer to a prompt tells the three apart.
 */
export async function checked(subject: Subject, status: PermissionStatus): Promise<Permission> {
  if (status === 'granted' || status === 'limited') {
    await storage.removeItem(key(subject));
    return 'granted';
  }
  if (status !== 'denied') return 'blocked';
  const lastAnswer = await storage.getItem(key(subject));
  return lastAnswer === 'denied' || lastAnswer === 'blocked' ? lastAnswer : 'undetermined';
}
