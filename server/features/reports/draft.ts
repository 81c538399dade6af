import type { NewReport } from '../../../core/contract/reports';
import { pruneWaits } from '../../../core/rules/estimate';
import { judgeReport } from '../../../core/rules/reporting';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import type { Viewer } from '../../records/people/viewer';
import { isListed, type LineRow } from '../../records/lines/pin';
import { LOG_WINDOW, toLoggedReport, type ReportLog } from '../../records/lines/reportLog';
import { toReportRow, type ReportRow } from '../../records/lines/reportRows';

export interface Submission {
  viewer: Viewer;
  lineId: string;
  report: NewReport;
}

/** A line as a group's reports have left it so far. Nothing of it is stored yet. */
export interface Draft {
  line: LineRow;
  log: ReportLog;
  /** The committed version that the reports were judged by. */
  basedOn: number;
  reports: readonly ReportRow[];
}

/** An empty draft of each line that takes reports, by the line's id. */
export async function openDrafts(
  { reportLogs }: AppContext,
  db: Db,
  lines: Iterable<LineRow>,
  now: number,
): Promise<Map<string, Draft>> {
  const listed = [...lines].filter(isListed);
  const logs = await reportLogs.load(db, listed, now);
  return new Map(
    listed.map((line) => [
      line.id,
      { line, log: logs.get(line.id) ?? [], basedOn: line.version, reports: [] },
    ]),
  );
}

export function withNewReports(drafts: Map<string, Draft>): Draft[] {
  return [...drafts.values()].filter(({ reports }) => reports.length > 0);
}

/** The draft with one more report, unless the rules refuse it. */
export function withReport(
  { line, log, basedOn, reports }: Draft,
  { viewer, report }: Submission,
  now: number,
): { draft: Draft; row: ReportRow; restarts: boolean } {
  // Instances' clocks differ slightly, and a line's reports must stay in order.
  const createdAt = Math.max(now, line.lastReportAt);
  const { lat, lon, ended = false, restart = false } = report;
  const { place, lastReportAt, endedAt } = line;
  const effect = judgeReport(
    { lat: place.lat, lon: place.lon, lastReportAt, endedAt },
    log,
    { userId: viewer.id, lat, lon, ended, restart },
    createdAt,
  );

  const restarts = effect === 'restarts';
  const reopened = restarts || effect === 'reopens';
  const row = toReportRow(report, { lineId: line.id, userId: viewer.id, createdAt, reopened });
  const draft: Draft = {
    line: {
      ...line,
      lastReportAt: createdAt,
      endedAt: effect === 'ends' ? createdAt : null,
      recentWaits:
        ended || row.waitMin === null
          ? line.recentWaits
          : pruneWaits([...line.recentWaits, [createdAt, row.waitMin]], createdAt),
      changedBy: viewer.id,
      version: line.version + 1,
    },
    log: [
      ...log.filter((earlier) => createdAt - earlier.createdAt <= LOG_WINDOW),
      toLoggedReport(row, viewer.displayName),
    ],
    basedOn,
    reports: [...reports, row],
  };
  return { draft, row, restarts };
}
