import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import type { Created } from '../../http/api';
import { lineNotFound, lockLines } from '../../records/lines/lineStore';
import { toLine } from '../../records/lines/presentLine';
import { lockUser, recordWrite, reusedId } from '../../records/people/acceptedWrites';
import { type Draft, openDrafts, type Submission, withNewReports, withReport } from './draft';
import { readReports, toReportRow, type ReportRow } from '../../records/lines/reportRows';
import { publishDrafts, storeDrafts } from './storeDrafts';

/** The work of one transaction. */
interface Group {
  db: Db;
  now: number;
  drafts: Map<string, Draft>;
  /** Stored reports whose ids the group repeats, and those it has accepted so far. */
  known: Map<string, ReportRow>;
}

type Answer = Created<Line> | Refusal;

/** Locks a group's lines, judges its reports in order and stores the accepted ones. */
export async function fileUnderLock(
  context: AppContext,
  submissions: Submission[],
): Promise<Answer[]> {
  const { answers, stored } = await transact(context, async (tx) => {
    const lineIds = submissions.map(({ lineId }) => lineId);
    const lines = await lockLines(context, tx, lineIds);
    const now = context.clock.now();
    const drafts = await openDrafts(context, tx.db, lines.values(), now);
    const group: Group = { db: tx.db, now, drafts, known: await findRepeated(tx.db, submissions) };

    const answers: Answer[] = [];
    for (const submission of submissions) {
      const draft = drafts.get(lines.get(submission.lineId)?.id ?? '');
      answers.push(draft ? await file(group, draft, submission).catch(asRefusal) : lineNotFound());
    }
    const changed = withNewReports(drafts);
    const stored = await storeDrafts(context, tx.db, changed);
    assert.equal(stored.length, changed.length, 'A locked line was outdated');
    return { answers, stored };
  });
  await publishDrafts(context, stored);
  return answers;
}

async function file(group: Group, before: Draft, submission: Submission): Promise<Created<Line>> {
  const isNew = !isRepeat(group, before, submission);
  const { line, log } = isNew ? await accept(group, before, submission) : before;
  return { isNew, value: toLine(line, log, submission.viewer, group.now) };
}

async function accept(group: Group, before: Draft, submission: Submission): Promise<Draft> {
  const { draft, row, restarts } = withReport(before, submission, group.now);
  if (restarts) {
    const userId = submission.viewer.id;
    await lockUser(group.db, userId);
    const write = { id: randomUUID(), userId, kind: 'line', content: row.lineId } as const;
    await recordWrite(group.db, write, row.createdAt);
  }
  group.drafts.set(row.lineId, draft);
  group.known.set(row.id, row);
  return draft;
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

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}
