import { Refusal } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { errorCode } from '../../operatorError';
import { toLine } from '../../records/lines/presentLine';
import { type Draft, openDrafts, type Submission, withNewReports, withReport } from './draft';
import { publishDrafts, storeDrafts } from './storeDrafts';

/** PostgreSQL's classes for bad values, constraints, read-only mode, deadlocks and a full disk. */
const ROLLED_BACK = /^(22|23|25|40|53)/;

/**
 * Judges a group of reports by the lines in memory, and commits the accepted ones in one round trip.
 * The rest get null: memory cannot be trusted to refuse a report, nor tell that it is a repeat.
 */
export async function fileFromMemory(
  context: AppContext,
  submissions: Submission[],
): Promise<(Line | null)[]> {
  const now = context.clock.now();
  const lines = submissions.flatMap(({ lineId }) => context.liveMap.line(lineId) ?? []);
  const drafts = await openDrafts(context, context.db, lines, now);

  const answers = submissions.map((submission) => {
    const draft = accepted(drafts.get(submission.lineId), submission, now);
    if (!draft) return null;
    drafts.set(submission.lineId, draft);
    return toLine(draft.line, draft.log, submission.viewer, now);
  });

  const stored = await commit(context, withNewReports(drafts));
  await publishDrafts(context, stored);
  const storedIds = new Set(stored.map(({ line }) => line.id));
  return answers.map((answer) => (answer && storedIds.has(answer.id) ? answer : null));
}

function accepted(draft: Draft | undefined, submission: Submission, now: number): Draft | null {
  try {
    const next = draft && withReport(draft, submission, now);
    // A restart counts against its reporter's new lines for the day, which takes a lock.
    return next && !next.restarts ? next.draft : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function commit(context: AppContext, drafts: Draft[]): Promise<Draft[]> {
  return context.db.connection().execute((connection) =>
    storeDrafts(context, connection, drafts).catch((error: unknown) => {
      if (ROLLED_BACK.test(errorCode(error) ?? '')) return [];
      // A statement whose answer was lost may still have committed.
      context.changes.fallBehind(error);
      throw error;
    }),
  );
}
