import { setImmediate as nextTurn } from 'node:timers/promises';
import { KEPT_FOR } from '../../../core/rules/retention';
import type { Db } from '../../db/tables';
import { anyOf } from '../../db/sql';
import { dropFlags } from '../../records/cases/cases';

const BATCH_SIZE = 50;

/** An ask's spot is often where its asker stood, so it goes, with its askers and its flags. */
export async function eraseOldAsks(db: Db, now: number): Promise<void> {
  const overdue = db
    .selectFrom('asks')
    .select('id')
    .where('createdAt', '<', now - KEPT_FOR.ask)
    .limit(BATCH_SIZE);
  for (let asks; (asks = await overdue.execute()).length > 0; await nextTurn()) {
    await dropFlags(db, asks);
    await db
      .deleteFrom('asks')
      .where('id', '=', anyOf(asks.map(({ id }) => id)))
      .execute();
  }
}
