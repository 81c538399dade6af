import type { Report } from '../../../core/contract/reports';
import { pickShown } from '../../../core/rules/shownReports';
import { toIso } from '../../../core/time/durations';
import { toByline } from '../people/byline';
import { hasBlocked, isAuthor, type Viewer } from '../people/viewer';
import type { LoggedReport } from './reportLog';

/** Takes reports oldest first, and gives those to show newest first. */
export function presentReports(
  reports: readonly LoggedReport[],
  viewer: Viewer | null,
  now: number,
): Report[] {
  const visible = reports.filter(({ hidden }) => !hidden).reverse();
  return pickShown(visible, ({ createdAt }) => createdAt, now).map((report) => ({
    id: report.id,
    ...toByline(report),
    waitMin: report.ended ? null : report.waitMin,
    peopleCount: report.peopleCount,
    ended: report.ended,
    endedReason: report.endedReason,
    note: hasBlocked(viewer, report.userId) ? null : report.note,
    createdAt: (report.createdAtIso ??= toIso(report.createdAt)),
    mine: isAuthor(viewer, report.userId),
  }));
}
