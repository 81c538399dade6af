import { setImmediate as nextTurn } from 'node:timers/promises';
import { KEPT_FOR } from '../../../core/rules/retention';
import type { Db } from '../../db/tables';
import { anyOf } from '../../db/sql';
import { dropFlags } from '../../records/cases/cases';

// An ask's spot is often where its asker stood, so it goes, with its askers and its flags.

const BATCH_SIZE = 50;

export async function eraseOldAsks(db: Db, now: number): Promise<void> {
  const overdue = db
    .selectFrom('asks')
    .select('id')
    .where('createdAt', '<', now - KEPT_FOR.ask)
    .limit(BATCH_SIZE);
  for (let asks; (asks = await overdue.execute()).length > 0; await nextTurn())
    await erase(db, asks);
}

/** For an account that is being deleted: the asks that it opened and that nobody waits on. */
export async function eraseAsksBy(db: Db, userId: string): Promise<void> {
  const abandoned = db
    .selectFrom('asks')
    .select('id')
    .where((eb) => eb.and({ createdBy: userId, askerCount: 0 }));
  await erase(db, await abandoned.execute());
}

async function erase(db: Db, asks: readonly { id: string }[]): Promise<void> {
  await dropFlags(db, asks);
  await db
    .deleteFrom('asks')
    .where('id', '=', anyOf(asks.map(({ id }) => id)))
    .execute();
}
