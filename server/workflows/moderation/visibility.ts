import type { TargetType } from '../../../core/contract/targets';
import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';
import { rename } from '../../features/account/editAccount';
import { setAskHidden } from '../../features/asks/reviseAsks';
import { setMessageHidden } from '../../features/chat/writeMessages';
import { updateEvent } from '../../features/events/writeEvents';
import { updatePlace } from '../../features/places/placeWrites';
import { updateLine } from '../../records/lines/lineWrites';
import { setReportHidden } from '../../features/reports/reviseReports';
import { setReviewHidden } from '../../features/reviews/writeReviews';
import type { Item } from '../../records/cases/items';
import { generateDisplayName } from '../../records/people/users';

/** What stands on everyone's map does not wait for a moderator. */
export const isHiddenByFlags = (type: TargetType): boolean => type === 'line' || type === 'ask';

/** Hides or restores an item, with all that is computed from it. */
export async function setHidden(
  context: AppContext,
  tx: Tx,
  item: Item,
  hidden: boolean,
): Promise<void> {
  if (item.hidden === hidden) return;
  const { targetType, targetId, lineId } = item;
  // Everyone needs a name, so one that is hidden gives way to a generated one.
  if (targetType === 'name') return rename(context, tx, targetId, generateDisplayName());
  if (targetType === 'ask') return setAskHidden(tx, targetId, hidden);
  const apply = {
    line: () => updateLine(context, tx, targetId, { hidden }),
    event: () => updateEvent(tx, targetId, { hidden }),
    place: () => updatePlace(tx, targetId, { hidden }),
    message: () => setMessageHidden(tx, targetId, hidden),
    review: () => setReviewHidden(context, tx, targetId, hidden),
    report: () => setReportHidden(context, tx, targetId, hidden),
  };
  await apply[targetType]();
  // A line's removal goes out with its pin, to everyone who could see that.
  if (hidden && targetType !== 'line')
    tx.announce({ kind: 'removed', targetType, targetId, lineId });
}
