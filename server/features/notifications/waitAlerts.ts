import { stillHolds, wordAlert } from '../../../core/rules/savedAlerts';
import type { AppContext } from '../../context';
import type { Row } from '../../db/tables';

/**
 * The text, with the line's present figure, of each wait alert whose point still holds, by its id.
 * Of several to one person about one line, only the first counts, so give the newest first.
 */
export function restateWaitAlerts(
  { liveMap }: AppContext,
  rows: readonly Row<'notifications'>[],
): Map<string, string> {
  const texts = new Map<string, string>();
  const told = new Set<string>();
  for (const { id, userId, targetId, kind, waitMin, againstMin } of rows) {
    const isWaitAlert = kind === 'wait_changed' || kind === 'wait_under';
    if (!isWaitAlert || waitMin === null || againstMin === null) continue;
    const alert = { kind, waitMin, againstMin };
    const pin = liveMap.pin(targetId);
    if (!pin || !stillHolds(alert, pin) || told.has(userId + targetId)) continue;
    told.add(userId + targetId);
    texts.set(id, wordAlert(alert, pin));
  }
  return texts;
}
