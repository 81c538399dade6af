import type { NewReport } from '../../../core/contract/reports';
import { stampAfter } from '../../../core/rules/clockSkew';
import { deriveLineState } from '../../../core/rules/lineState';
import { judgeReport } from '../../../core/rules/reporting';
import { SHOWN_WINDOW } from '../../../core/rules/shownReports';
import { nextVersion, type AddedReports } from '../../records/lines/lineWrites';
import type { LineRow } from '../../records/lines/pin';
import { amendLog, toLoggedReport, type ReportLog } from '../../records/lines/reportLog';
import { toReportRow } from '../../records/lines/reportRows';
import type { Viewer } from '../../records/people/viewer';

export interface Submission {
  viewer: Viewer;
  lineId: string;
  report: NewReport;
}

/** A locked line, and the reports accepted for it so far. None of them is stored yet. */
export interface PendingLine extends AddedReports {
  stored: LineRow;
}

export function toPendingLine(stored: LineRow, log: ReportLog): PendingLine {
  return { lineId: stored.id, stored, state: stored, log, reports: [] };
}

/** The line with one more report, unless the rules refuse it. */
export function acceptReport(
  { lineId, stored, state, log, reports }: PendingLine,
  { viewer, report }: Submission,
  now: number,
): PendingLine {
  const { lastReportAt, endedAt } = state;
  const line = { lastReportAt, endedAt, place: stored.place };
  judgeReport(line, log.reports, { ...report, personId: viewer.personId }, now);

  // Only a report that is later than an ending by hand brings the line back.
  const createdAt = stampAfter([lastReportAt, (stored.endedByHandAt ?? 0) + 1], now);
  const version = nextVersion(stored);
  const row = toReportRow(report, viewer, { lineId, createdAt, version });
  const logged = toLoggedReport({
    authorName: viewer.displayName,
    authorIsModerator: viewer.isModerator,
    ...row,
  });
  const amended = amendLog(log, [logged], { version, from: now - SHOWN_WINDOW });
  return {
    lineId,
    stored,
    state: deriveLineState(stored, amended.reports, now),
    log: amended,
    reports: [...reports, row],
  };
}
