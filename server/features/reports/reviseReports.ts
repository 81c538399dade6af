import type { Updateable } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import { pruneWaits, ROUGH_WINDOW, type Wait } from '../../../core/rules/estimate';
import { canCorrectReport } from '../../../core/rules/reporting';
import type { AppContext } from '../../context';
import type { Db, Tables } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { lockAnyLine, lockLine, updateLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { presentLine } from '../../records/lines/presentLine';
import { refreshLinesReportedBy } from '../../records/lines/refreshReported';

export async function correctReport(
  context: AppContext,
  viewer: Viewer,
  id: string,
  waitMin: number,
): Promise<Line> {
  const corrected = await transact(context, async (tx) => {
    const report = await tx.db
      .selectFrom('reports')
      .selectAll()
      .where((eb) => eb.and({ id, hidden: false }))
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'));
    requireAuthor(viewer, report.userId);
    if (report.ended)
      throw new Refusal('FORBIDDEN', { message: 'An "ended" report has no wait to correct' });
    const now = context.clock.now();
    if (!canCorrectReport(report.createdAt, now)) {
      throw new Refusal('FORBIDDEN', { message: 'A report can be corrected for 2 minutes only' });
    }
    const line = await lockLine(context, tx, report.lineId);
    await tx.db.updateTable('reports').set({ waitMin }).where('id', '=', id).execute();
    return updateLine(context, tx, line.id, {
      ...(await recountReports(tx.db, line, now)),
      changedBy: viewer.id,
    });
  });
  return presentLine(context, corrected, viewer);
}

/** Works out afresh what a locked line's row holds of its reports, after they changed in place. */
export async function recountReports(
  db: Db,
  line: LineRow,
  now: number,
): Promise<Updateable<Tables['lines']>> {
  const visible = db
    .selectFrom('reports')
    .where((eb) => eb.and({ lineId: line.id, hidden: false }));
  const latest = await visible
    .select('createdAt')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const recent = await visible
    .select(['createdAt', 'waitMin'])
    .where('ended', '=', false)
    .where('createdAt', '>=', now - ROUGH_WINDOW)
    .orderBy('createdAt')
    .orderBy('seq')
    .$narrowType<{ waitMin: number }>()
    .execute();
  const waits = recent.map(({ createdAt, waitMin }): Wait => [createdAt, waitMin]);
  return {
    lastReportAt: latest?.createdAt ?? line.createdAt,
    recentWaits: JSON.stringify(pruneWaits(waits, now)),
    historyVersion: line.historyVersion + 1,
  };
}

export async function setReportHidden(
  context: AppContext,
  tx: Tx,
  id: string,
  hidden: boolean,
): Promise<void> {
  const { lineId } = await tx.db
    .updateTable('reports')
    .set({ hidden })
    .where('id', '=', id)
    .returning('lineId')
    .executeTakeFirstOrThrow();
  const line = await lockAnyLine(context, tx, lineId);
  await updateLine(context, tx, line.id, await recountReports(tx.db, line, context.clock.now()));
}

/** The reports still count, but nothing ties them to the person or to where they stood. */
export async function anonymizeReports(context: AppContext, tx: Tx, userId: string): Promise<void> {
  await refreshLinesReportedBy(context, tx, userId);
  await tx.db
    .updateTable('reports')
    .set({ userId: null, lat: null, lon: null })
    .where('userId', '=', userId)
    .execute();
}
