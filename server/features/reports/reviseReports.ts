import { Refusal } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import { reportContentSchema, type ReportCorrection } from '../../../core/contract/reports';
import { canCorrectReport, canWithdrawReport } from '../../../core/rules/reporting';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { screenWords } from '../../records/cases/screenWords';
import { lineNotFound, lockAnyLine } from '../../records/lines/lineStore';
import { isListed, type LineRow } from '../../records/lines/pin';
import { presentLine } from '../../records/lines/presentLine';
import { contentOf, readReports, type ReportRow } from '../../records/lines/reportRows';
import { refreshReportsBy, reviseReports } from '../../records/lines/reportWrites';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { recheckReviewers } from '../../records/reviews/tallies';

interface LockedReport {
  line: LineRow;
  report: ReportRow;
}

export async function correctReport(
  context: AppContext,
  viewer: Viewer,
  id: string,
  correction: ReportCorrection,
): Promise<Line> {
  const corrected = await transact(context, async (tx) => {
    const { line, report } = await lockOwnReport(context, tx, viewer, id);
    if (report.hidden) throw reportNotFound();
    const now = context.clock.now();
    if (!canCorrectReport(report.createdAt, now))
      throw new Refusal('FORBIDDEN', { message: 'A report can be corrected for 2 minutes only' });

    // A report that no longer says "ended" loses its reason.
    const kept = contentOf({ ...report, ended: correction.ended ?? report.ended });
    const content = contentOf(reportContentSchema.parse({ ...kept, ...correction }));
    await allowFlagsAgain(tx.db, id);
    const revised = await reviseReports(
      context,
      tx,
      line,
      { ids: [id], changedBy: viewer.id },
      content,
    );
    await screenWords(tx.db, { targetType: 'report', targetId: id }, correction, now);
    return revised;
  });
  return presentLine(context, corrected, viewer);
}

/** The row stays, hidden and without its note, as the cooldown lets only one replacement through. */
export async function withdrawReport(
  context: AppContext,
  viewer: Viewer,
  id: string,
): Promise<Line> {
  const withdrawn = await transact(context, async (tx) => {
    const { line, report } = await lockOwnReport(context, tx, viewer, id);
    if (report.withdrawn) return line;
    if (report.hidden) throw reportNotFound();
    if (!canWithdrawReport(report.createdAt, context.clock.now()))
      throw new Refusal('FORBIDDEN', { message: 'A report can be withdrawn for an hour only' });

    await dropFlags(tx.db, [report]);
    const emptied = { hidden: true, withdrawn: true, note: null, lat: null, lon: null };
    const own = { ids: [id], changedBy: viewer.id };
    const revised = await reviseReports(context, tx, line, own, emptied);
    return recheckReviewers(context, tx, revised, [viewer.id]);
  });
  return presentLine(context, withdrawn, viewer);
}

export async function setReportHidden(
  context: AppContext,
  tx: Tx,
  id: string,
  hidden: boolean,
): Promise<void> {
  const { line, report } = await lockReport(context, tx, id);
  if (report.withdrawn) throw reportNotFound();
  const revised = await reviseReports(context, tx, line, { ids: [id] }, { hidden });
  await recheckReviewers(context, tx, revised, [report.userId]);
}

/** The reports still count as one person's, but nothing ties them to the account or a position. */
export async function anonymizeReports(context: AppContext, tx: Tx, userId: string): Promise<void> {
  await refreshReportsBy(context, tx, userId);
  await tx.db
    .updateTable('reports')
    .set({ userId: null, lat: null, lon: null })
    .where('userId', '=', userId)
    .execute();
}

async function lockOwnReport(
  context: AppContext,
  tx: Tx,
  viewer: Viewer,
  id: string,
): Promise<LockedReport> {
  const locked = await lockReport(context, tx, id);
  requireAuthor(viewer, locked.report.userId);
  if (!isListed(locked.line)) throw lineNotFound();
  return locked;
}

/** A line's lock covers its reports, so the report is read again once that is held. */
async function lockReport(context: AppContext, tx: Tx, id: string): Promise<LockedReport> {
  const read = async (): Promise<ReportRow> => {
    const [report] = await readReports(tx.db, [id]);
    if (!report) throw reportNotFound();
    return report;
  };
  const line = await lockAnyLine(context, tx, (await read()).lineId);
  return { line, report: await read() };
}

function reportNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This report is no longer available' });
}
