import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import type { FlagResult, NewFlag } from '../../../core/contract/moderation';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { storeIfBundled } from '../../features/places/placeWrites';
import type { Created } from '../../http/api';
import { lockUser } from '../../records/people/lockUser';
import { spendQuota } from '../../records/people/writeLedger';
import type { Viewer } from '../../records/people/viewer';
import { openCase, settleCases } from '../../records/cases/cases';
import { findItem } from '../../records/cases/items';
import { isHiddenByFlags, setHidden } from './visibility';

export function raiseFlag(
  context: AppContext,
  viewer: Viewer,
  flag: NewFlag,
): Promise<Created<FlagResult>> {
  const { targetType, targetId } = flag;
  return transact(context, async (tx) => {
    await lockUser(tx.db, viewer.id);
    await lockKey(tx.db, targetId);
    await storeIfBundled(tx.db, flag);
    const item = await findItem(tx.db, flag);
    if (item.personId === viewer.personId)
      throw new Refusal('FORBIDDEN', { message: `You cannot flag your own ${targetType}` });

    const now = context.clock.now();
    const raised = await tx.db
      .insertInto('flags')
      .values({ ...flag, personId: viewer.personId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('targetId')
      .executeTakeFirst();
    if (raised) {
      if (item.hidden) throw new Refusal('NOT_FOUND');
      await spendQuota(tx.db, context.clock, viewer.id, 'flag');
    } else if (await wasDecided(tx.db, viewer, flag)) {
      return { value: { ok: true, alreadyDecided: true }, isNew: false };
    }

    // A repeat adds no flag, but the wording may have changed since the first.
    await openCase(tx.db, item, now);
    const [counted] = await settleCases(tx.db, [targetId]);
    if (isHiddenByFlags(targetType) && counted && counted.flagCount >= LIMITS.flagsToHideLine) {
      await setHidden(context, tx, item, true);
      await openCase(tx.db, { ...item, hidden: true }, now);
    }
    return { value: { ok: true }, isNew: raised !== undefined };
  });
}

async function wasDecided(db: Db, viewer: Viewer, flag: NewFlag): Promise<boolean> {
  const { targetType, targetId } = flag;
  const earlier = await db
    .selectFrom('flags')
    .select('resolvedAt')
    .where((eb) => eb.and({ targetType, targetId, personId: viewer.personId }))
    .executeTakeFirst();
  return earlier?.resolvedAt !== null;
}
