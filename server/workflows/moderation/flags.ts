import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import type { NewFlag } from '../../../core/contract/moderation';
import type { Done } from '../../../core/contract/socket';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import { isAuthor, type Viewer } from '../../records/people/viewer';
import { countFlag } from '../../records/cases/cases';
import { findItem } from '../../records/cases/items';
import { setHidden } from './visibility';

export function raiseFlag(
  context: AppContext,
  viewer: Viewer,
  flag: NewFlag,
): Promise<Created<Done>> {
  const { targetType, targetId } = flag;
  return transact(context, async (tx) => {
    await lockKey(tx.db, targetId);
    const item = await findItem(tx.db, flag);
    if (isAuthor(viewer, item.authorId))
      throw new Refusal('FORBIDDEN', { message: `You cannot flag your own ${targetType}` });

    const now = context.clock.now();
    const raised = await tx.db
      .insertInto('flags')
      .values({ ...flag, userId: viewer.id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('targetId')
      .executeTakeFirst();
    if (raised) {
      if (item.hidden) throw new Refusal('NOT_FOUND');
      const pending = await countFlag(tx.db, flag, now);
      if (targetType === 'line' && pending >= LIMITS.flagsToHideLine)
        await setHidden(context, tx, item, true);
    }
    return { value: { ok: true }, isNew: raised !== undefined };
  });
}
