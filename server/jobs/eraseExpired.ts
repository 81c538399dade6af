import { setImmediate as nextTurn } from 'node:timers/promises';
import { KEPT_FOR } from '../../core/rules/retention';
import { HOUR } from '../../core/time/durations';
import type { AppContext } from '../context';
import { CODE_MEMORY } from '../features/auth/emailCodes';
import { SESSION_LIFETIME } from '../features/auth/sessions';

const BATCH_SIZE = 500;

/** Forgets what is no longer needed, above all where reporters stood. */
export async function eraseExpired({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('signInCodes')
    .where('createdAt', '<', now - CODE_MEMORY)
    .execute();
  await db
    .deleteFrom('codeRequests')
    .where('hourStart', '<=', now - KEPT_FOR.networkAddress)
    .execute();
  // The hour covers instances whose clocks differ.
  await db
    .deleteFrom('spentIdentityTokens')
    .where('expiresAt', '<', now - HOUR)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', now - SESSION_LIFETIME)
    .execute();
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', now - KEPT_FOR.notification)
    .execute();
  await db
    .deleteFrom('receipts')
    .where('createdAt', '<', now - KEPT_FOR.receipt)
    .execute();

  const overdue = db
    .selectFrom('reports')
    .select('id')
    .where('lat', 'is not', null)
    .where('createdAt', '<', now - KEPT_FOR.reportPosition)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  const eraseBatch = db
    .updateTable('reports')
    .set({ lat: null, lon: null })
    .where('id', 'in', overdue);
  while ((await eraseBatch.executeTakeFirstOrThrow()).numUpdatedRows > 0) await nextTurn();
}
