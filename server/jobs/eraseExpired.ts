import { setImmediate as nextTurn } from 'node:timers/promises';
import { KEPT_FOR } from '../../core/rules/retention';
import { HOUR } from '../../core/time/durations';
import type { AppContext } from '../context';
import { eraseOldAsks } from '../features/asks/eraseAsks';
import { CODE_MEMORY } from '../features/auth/emailCodes';
import { forgetFormerPeople } from '../records/people/people';
import { SESSION_LIFETIME } from '../records/people/sessions';

const BATCH_SIZE = 50;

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
    .deleteFrom('acceptedWrites')
    .where('createdAt', '<', now - KEPT_FOR.acceptedWrite)
    .execute();
  await forgetFormerPeople(db, now);
  await eraseOldAsks(db, now);

  // One alert to a line's savers can leave thousands that expire in the same minute.
  const expired = db
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<', now - KEPT_FOR.notification)
    .orderBy('createdAt')
    .limit(BATCH_SIZE);
  const deleteBatch = db.deleteFrom('notifications').where('id', 'in', expired);
  while ((await deleteBatch.executeTakeFirstOrThrow()).numDeletedRows > 0) await nextTurn();

  const overdue = db
    .selectFrom('reports')
    .select('id')
    .where('lat', 'is not', null)
    .where('createdAt', '<', now - KEPT_FOR.reportPosition)
    .orderBy('createdAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  const eraseBatch = db
    .updateTable('reports')
    .set({ lat: null, lon: null })
    .where('id', 'in', overdue);
  while ((await eraseBatch.executeTakeFirstOrThrow()).numUpdatedRows > 0) await nextTurn();
}
