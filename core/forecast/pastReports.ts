import type { PastReport } from '../rules/lineState';
import type { EndedReport } from './sellOut';
import type { WaitReport } from './voices';
import { toWallMinute } from './wallClock';

/** Sorts visible reports into the two kinds that the forecast reads. */
export function splitReports(reports: readonly PastReport[]): {
  waits: WaitReport[];
  endings: EndedReport[];
} {
  const waits: WaitReport[] = [];
  const endings: EndedReport[] = [];
  for (const { createdAt, personId: reporter, waitMin, ended, endedReason } of reports) {
    const minute = toWallMinute(createdAt);
    if (ended) endings.push({ minute, reporter, soldOut: endedReason === 'sold_out' });
    else if (waitMin !== null) waits.push({ minute, reporter, waitMin });
  }
  return { waits, endings };
}
