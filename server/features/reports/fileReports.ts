import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../../core/contract/errors';
import { needsRestart } from '../../../core/rules/lineStatus';
import { SHOWN_WINDOW } from '../../../core/rules/shownReports';
import type { Clock } from '../../adapters/clock';
import type { AppContext } from '../../context';
import { asRefusal } from '../../db/groupCommit';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import { answerAsks, asksAnsweredByReport } from '../../records/asks/answerAsks';
import { askForReview } from '../../records/cases/screenWords';
import { lineNotFound, lockLines } from '../../records/lines/lineStore';
import { addReports } from '../../records/lines/lineWrites';
import { isListed, type LineRow } from '../../records/lines/pin';
import type { ReportLog } from '../../records/lines/reportLog';
import { contentOf, readReports, type ReportRow } from '../../records/lines/reportRows';
import { reusedId, spendQuota } from '../../records/people/writeLedger';
import { recheckReviewers } from '../../records/reviews/tallies';
import { filterWords } from '../../text/wordFilter';
import { acceptReport, toPendingLine, type PendingLine, type Submission } from './acceptReport';

/** The work of one transaction. */
interface Group {
  db: Db;
  clock: Clock;
  now: number;
  /** By id. A report that names a merged line goes to its target. */
  lines: Map<string, PendingLine>;
  /** Stored reports whose ids the group repeats, and those that it has accepted so far. */
  known: Map<string, ReportRow>;
  /** The accepted reports whose notes a moderator should read. */
  doubtfulIds: string[];
}

type Outcome = Created<LineRow> | Refusal;

/** Locks a group's lines, judges its reports in order and stores those accepted. */
export function fileReports(context: AppContext, submissions: Submission[]): Promise<Outcome[]> {
  return transact(context, async (tx) => {
    const namedIds = submissions.map(({ lineId }) => lineId);
    const locked = await lockLines(context, tx, namedIds);
    const group = await openGroup(context, tx.db, [...locked.values()], submissions);

    const outcomes: Outcome[] = [];
    for (const submission of submissions) {
      const line = group.lines.get(locked.get(submission.lineId)?.id ?? '');
      outcomes.push(line ? await file(group, line, submission).catch(asRefusal) : lineNotFound());
    }

    const changed = [...group.lines.values()].filter(({ reports }) => reports.length > 0);
    const stored = new Map<string, LineRow>();
    for (const line of await addReports(context, tx, changed)) {
      stored.set(line.id, line);
      if (line.leftOutReviewCount === 0) continue;
      const reporterIds = group.lines.get(line.id)?.reports.map(({ userId }) => userId) ?? [];
      stored.set(line.id, await recheckReviewers(context, tx, line, reporterIds));
    }
    for (const { lineId, reports } of changed) {
      const line = stored.get(lineId) as LineRow;
      const reporterIds = reports.map(({ userId }) => userId);
      await answerAsks(context, tx, asksAnsweredByReport(context, line), line, reporterIds);
    }
    for (const targetId of group.doubtfulIds)
      await askForReview(tx.db, { targetType: 'report', targetId }, group.now);
    return outcomes.map((outcome) =>
      outcome instanceof Refusal
        ? outcome
        : { ...outcome, value: stored.get(outcome.value.id) ?? outcome.value },
    );
  });
}

async function openGroup(
  { clock, reportLogs }: AppContext,
  db: Db,
  locked: LineRow[],
  submissions: Submission[],
): Promise<Group> {
  const now = clock.now();
  const listed = locked.filter(isListed);
  const logs = await reportLogs.read(db, listed, now - SHOWN_WINDOW);
  const reportIds = submissions.flatMap(({ report }) => report.id ?? []);
  const repeated = await readReports(db, reportIds);
  return {
    db,
    clock,
    now,
    lines: new Map(
      listed.map((line, index) => [line.id, toPendingLine(line, logs[index] as ReportLog)]),
    ),
    known: new Map(repeated.map((report) => [report.id, report])),
    doubtfulIds: [],
  };
}

async function file(group: Group, line: PendingLine, submission: Submission): Promise<Outcome> {
  if (isRepeat(group, line, submission)) return { isNew: false, value: line.stored };

  const isDoubtful = filterWords(submission.report) === 'review';
  const accepted = acceptReport(line, submission, group.now);
  // Bringing a line back counts as adding one.
  if (needsRestart(line.state, group.now))
    await spendQuota(group.db, group.clock, submission.viewer.id, 'line');
  group.lines.set(line.lineId, accepted);
  const report = accepted.reports.at(-1) as ReportRow;
  group.known.set(report.id, report);
  if (isDoubtful) group.doubtfulIds.push(report.id);
  return { isNew: true, value: line.stored };
}

/** The position is left out of the comparison: a retry may come from a few steps away. */
function isRepeat(
  { known }: Group,
  { lineId }: PendingLine,
  { viewer, report }: Submission,
): boolean {
  const first = known.get(report.id ?? '');
  if (!first) return false;
  const isSame =
    first.lineId === lineId &&
    first.userId === viewer.id &&
    isDeepStrictEqual(contentOf(first), contentOf(report));
  if (!isSame) throw reusedId();
  return true;
}
