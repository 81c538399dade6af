import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import type { NewReport } from '../../../core/contract/reports';
import { pruneWaits } from '../../../core/rules/estimate';
import { judgeReport } from '../../../core/rules/reporting';
import type { AppContext } from '../../context';
import type { GroupCommit } from '../../db/groupCommit';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import type { Viewer } from '../auth/viewer';
import { lineNotFound, lockLines, storeReportedLines } from '../lines/lineStore';
import { isListed, type LineRow } from '../lines/pin';
import { toLine } from '../lines/presentLine';
import { lockUser, recordWrite, reusedId } from '../receipts/receipts';
import { LOG_WINDOW, toLoggedReport, type ReportLog } from './reportLog';
import { insertionOf, readReports, toReportRow, type ReportRow } from './reportRows';

export interface Submission {
  viewer: Viewer;
  lineId: string;
  report: NewReport;
}

export type ReportQueue = GroupCommit<Submission, Created<Line>>;

/** A locked line, as the group's earlier reports have left it. */
interface Draft {
  line: LineRow;
  log: ReportLog;
}

/** The work of one transaction. */
interface Group {
  db: Db;
  now: number;
  /** Stored reports whose ids the group repeats, and those it has accepted so far. */
  known: Map<string, ReportRow>;
  accepted: ReportRow[];
  changed: Set<Draft>;
}

/** Judges a group of reports in order and stores the accepted ones, in one transaction. */
export function fileReports(
  context: AppContext,
  submissions: Submission[],
): Promise<(Created<Line> | Refusal)[]> {
  return transact(context, async (tx) => {
    const lines = await lockLines(
      context,
      tx,
      submissions.map(({ lineId }) => lineId),
    );
    const now = context.clock.now();
    const listed = [...lines.values()].filter(isListed);
    const logs = await context.reportLogs.load(tx.db, listed, now);
    const drafts = new Map(listed.map((line) => [line.id, { line, log: logs.get(line.id) ?? [] }]));
    const group: Group = {
      db: tx.db,
      now,
      known: await findRepeated(tx.db, submissions),
      accepted: [],
      changed: new Set(),
    };

    const answers: (Created<Line> | Refusal)[] = [];
    for (const submission of submissions) {
      try {
        const draft = drafts.get(lines.get(submission.lineId)?.id ?? '');
        if (!draft) throw lineNotFound();
        const isNew = !isRepeat(group, draft, submission);
        if (isNew) await accept(group, draft, submission);
        answers.push({ isNew, value: toLine(draft.line, draft.log, submission.viewer, now) });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        answers.push(error);
      }
    }

    if (group.accepted.length > 0) {
      const changed = [...group.changed];
      tx.writeLast(insertionOf(group.accepted));
      storeReportedLines(
        context,
        tx,
        changed.map(({ line }) => line),
      );
      tx.afterCommit(() =>
        changed.forEach(({ line, log }) => context.reportLogs.remember(line, log)),
      );
    }
    return answers;
  });
}

async function accept(group: Group, draft: Draft, { viewer, report }: Submission): Promise<void> {
  const { line, log } = draft;
  // Instances' clocks differ slightly, and a line's reports must stay in order.
  const createdAt = Math.max(group.now, line.lastReportAt);
  const { lat, lon, ended = false, restart = false } = report;
  const effect = judgeReport(
    {
      lat: line.place.lat,
      lon: line.place.lon,
      lastReportAt: line.lastReportAt,
      endedAt: line.endedAt,
    },
    log,
    { userId: viewer.id, lat, lon, ended, restart },
    createdAt,
  );
  if (effect === 'restarts') {
    await lockUser(group.db, viewer.id);
    await recordWrite(
      group.db,
      { id: randomUUID(), userId: viewer.id, kind: 'line', content: line.id },
      createdAt,
    );
  }

  const reopened = effect === 'reopens' || effect === 'restarts';
  const row = toReportRow(report, { lineId: line.id, userId: viewer.id, createdAt, reopened });
  draft.line = {
    ...line,
    lastReportAt: createdAt,
    endedAt: effect === 'ends' ? createdAt : null,
    recentWaits:
      ended || row.waitMin === null
        ? line.recentWaits
        : pruneWaits([...line.recentWaits, [createdAt, row.waitMin]], createdAt),
    changedBy: viewer.id,
    version: line.version + 1,
  };
  draft.log = [
    ...log.filter((earlier) => createdAt - earlier.createdAt <= LOG_WINDOW),
    toLoggedReport(row, viewer.displayName),
  ];
  group.known.set(row.id, row);
  group.accepted.push(row);
  group.changed.add(draft);
}

/** The position is left out of the comparison: a retry may come from a few steps away. */
function isRepeat({ known }: Group, { line }: Draft, { viewer, report }: Submission): boolean {
  const first = known.get(report.id ?? '');
  if (!first) return false;
  const again = toReportRow(report, {
    lineId: line.id,
    userId: viewer.id,
    createdAt: first.createdAt,
    reopened: first.reopened,
  });
  const fields = ['lineId', 'userId', 'waitMin', 'peopleCount', 'ended', 'note'] as const;
  if (fields.some((field) => first[field] !== again[field])) throw reusedId();
  return true;
}

async function findRepeated(db: Db, submissions: Submission[]): Promise<Map<string, ReportRow>> {
  const ids = submissions.flatMap(({ report }) => report.id ?? []);
  return new Map((await readReports(db, ids)).map((report) => [report.id, report]));
}
