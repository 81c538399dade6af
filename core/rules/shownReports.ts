import { LIMITS } from '../contract/limits';
import type { Report } from '../contract/reports';
import { HOUR, MINUTE } from '../time/durations';
import { isAhead } from './clockSkew';

export const SHOWN_WINDOW = 6 * HOUR;
const THINNED_SPACING = 5 * MINUTE;

/**
 * The reports that Line detail lists. Past the first page they are thinned, so that a busy line's
 * chart still spans six hours.
 */
export function pickShown<Item>(
  newestFirst: readonly Item[],
  timeOf: (report: Item) => number,
  now: number,
): Item[] {
  const shown: Item[] = [];
  let lastShownAt = Infinity;
  for (const report of newestFirst) {
    const at = timeOf(report);
    if (now - at > SHOWN_WINDOW) break;
    const isCrowdedOut = shown.length >= LIMITS.pageSize && lastShownAt - at < THINNED_SPACING;
    if (isCrowdedOut || isAhead(at, now)) continue;
    lastShownAt = at;
    shown.push(report);
  }
  return shown;
}

/** The same choice among reports in any order. Those of one moment keep their order. */
export function shownReports(reports: readonly Report[], now: number): Report[] {
  const timeOf = ({ createdAt }: Report): number => Date.parse(createdAt);
  const newestFirst = [...reports].sort((a, b) => timeOf(b) - timeOf(a));
  return pickShown(newestFirst, timeOf, now);
}
