import { FORMER_USER } from '../../../core/contract/account';
import { LIMITS } from '../../../core/contract/limits';
import type { Report } from '../../../core/contract/reports';
import { MINUTE, toIso } from '../../../core/time/durations';
import { hasBlocked, isAuthor, type Viewer } from '../people/viewer';
import { LOG_WINDOW, type ReportLog } from './reportLog';

const THINNED_SPACING = 5 * MINUTE;

/** Newest first. Past the first page they are thinned, so a busy line's chart still spans six hours. */
export function presentReports(log: ReportLog, viewer: Viewer | null, now: number): Report[] {
  const shown: Report[] = [];
  let lastShownAt = Infinity;
  for (const report of log.toReversed()) {
    if (now - report.createdAt > LOG_WINDOW) break;
    const isCrowdedOut =
      shown.length >= LIMITS.pageSize && lastShownAt - report.createdAt < THINNED_SPACING;
    if (report.hidden || isCrowdedOut) continue;
    lastShownAt = report.createdAt;
    shown.push({
      id: report.id,
      authorName: report.authorName ?? FORMER_USER,
      waitMin: report.ended ? null : report.waitMin,
      peopleCount: report.peopleCount,
      ended: report.ended,
      note: hasBlocked(viewer, report.userId) ? null : report.note,
      createdAt: (report.createdAtIso ??= toIso(report.createdAt)),
      mine: isAuthor(viewer, report.userId),
    });
  }
  return shown;
}
