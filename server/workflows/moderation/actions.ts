import { invalidFields } from '../../../core/contract/errors';
import type { ModerationAction } from '../../../core/contract/moderation';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import { transact } from '../../db/transact';
import type { Viewer } from '../../records/people/viewer';
import { endEvent } from '../../features/events/writeEvents';
import { lockAnyLine } from '../../records/lines/lineStore';
import { endLine } from '../../features/lines/ownLines';
import { closeCase } from '../../records/cases/cases';
import { findItem } from '../../records/cases/items';
import { mergeLines } from './mergeLines';
import { actOnPerson } from './personActions';
import { setHidden } from './visibility';

export function moderate(
  context: AppContext,
  moderator: Viewer,
  request: ModerationAction,
): Promise<void> {
  const { action, targetType, targetId, intoId } = request;
  return transact(context, async (tx) => {
    await lockKey(tx.db, targetId);
    const item = await findItem(tx.db, request);
    const now = context.clock.now();

    switch (action) {
      case 'hide':
      case 'restore':
        await setHidden(context, tx, item, action === 'hide');
        return closeCase(tx.db, await findItem(tx.db, request), now);
      case 'end':
        if (targetType === 'line')
          await endLine(context, tx, await lockAnyLine(context, tx, targetId), moderator);
        else if (targetType === 'event') await endEvent(tx, targetId, moderator, now);
        else throw invalidFields({ action: 'Only a line or an event can be ended' });
        return closeCase(tx.db, item, now);
      case 'merge':
        if (targetType !== 'line') throw invalidFields({ action: 'Only lines can be merged' });
        if (!intoId) throw invalidFields({ intoId: 'Choose the line to merge it into' });
        await mergeLines(context, tx, targetId, intoId);
        return closeCase(tx.db, { ...item, hidden: false }, now);
      case 'suspend':
      case 'reinstate':
      case 'undo':
        return actOnPerson(context, tx, item, request);
    }
  });
}
