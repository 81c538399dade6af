import type { Pin } from '../../../core/contract/lines';
import { wordStart } from '../../../core/rules/placeAlerts';
import { stillHolds, wordAlert } from '../../../core/rules/savedAlerts';
import type { AppContext } from '../../context';
import type { Row } from '../../db/tables';

/**
 * The text, with the line's present figure, of each alert that quotes a wait and still holds, by its id.
 * Of several to one person about one line, only the first counts, so give the newest first.
 */
export function restateWaitAlerts(
  { liveMap }: AppContext,
  rows: readonly Row<'notifications'>[],
): Map<string, string> {
  const texts = new Map<string, string>();
  const told = new Set<string>();
  for (const row of rows) {
    const pin = liveMap.pin(row.targetId);
    const text = pin && restate(row, pin);
    if (!text || told.has(row.userId + row.targetId)) continue;
    told.add(row.userId + row.targetId);
    texts.set(row.id, text);
  }
  return texts;
}

function restate({ kind, waitMin, againstMin }: Row<'notifications'>, pin: Pin): string | null {
  if (kind === 'line_started') return pin.status === 'active' ? wordStart(pin) : null;
  const isWaitAlert = kind === 'wait_changed' || kind === 'wait_under';
  if (!isWaitAlert || waitMin === null || againstMin === null) return null;
  const alert = { kind, waitMin, againstMin };
  return stillHolds(alert, pin) ? wordAlert(alert, pin) : null;
}
