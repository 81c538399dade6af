import { invalidFields } from '../../../core/contract/errors';
import type { ModerationAction } from '../../../core/contract/moderation';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import { transact } from '../../db/transact';
import type { Viewer } from '../../records/people/viewer';
import { endEvent } from '../../features/events/writeEvents';
import { lockAnyLine } from '../../records/lines/lineStore';
import { endLine } from '../../features/lines/ownLines';
import { mergePlace, movePlace, storeIfBundled } from '../../features/places/placeWrites';
import { closeCase } from '../../records/cases/cases';
import { findItem } from '../../records/cases/items';
import { findPlace } from '../../records/places/findPlace';
import { mergeLines } from './mergeLines';
import { actOnPerson } from './personActions';
import { setHidden } from './visibility';

export function moderate(
  context: AppContext,
  moderator: Viewer,
  request: ModerationAction,
): Promise<void> {
  const { action, targetType, targetId, intoId, to } = request;
  return transact(context, async (tx) => {
    await lockKey(tx.db, targetId);
    await storeIfBundled(tx.db, request);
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
        if (targetType !== 'line' && targetType !== 'place')
          throw invalidFields({ action: 'Only lines and places can be merged' });
        if (!intoId) throw invalidFields({ intoId: `Choose the ${targetType} to merge it into` });
        if (targetType === 'line') await mergeLines(context, tx, targetId, intoId);
        else await mergePlace(context, tx, targetId, findPlace(context, intoId).id);
        return closeCase(tx.db, { ...item, hidden: false }, now);
      case 'move':
        if (targetType !== 'place') throw invalidFields({ action: 'Only a place can be moved' });
        if (!to) throw invalidFields({ to: 'Choose where to move it' });
        await movePlace(context, tx, targetId, to);
        return closeCase(tx.db, item, now);
      case 'suspend':
      case 'reinstate':
      case 'undo':
        return actOnPerson(context, tx, item, request);
    }
  });
}
