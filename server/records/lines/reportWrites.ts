import type { Updateable } from 'kysely';
import { mayBeInHabits } from '../../../core/forecast/habits';
import { SHOWN_WINDOW } from '../../../core/rules/shownReports';
import type { AppContext } from '../../context';
import { anyOf } from '../../db/sql';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { lockLines } from './lineStore';
import { nextVersion, recountLine, republishLines } from './lineWrites';
import type { LineRow } from './pin';

/** Changes some of a locked line's reports, and all that was derived or learned from them. */
export async function reviseReports(
  context: AppContext,
  tx: Tx,
  line: LineRow,
  { ids, changedBy = null }: { ids: readonly string[]; changedBy?: string | null },
  revision: Updateable<Tables['reports']>,
): Promise<LineRow> {
  const revised = await tx.db
    .updateTable('reports')
    .set({ ...revision, version: nextVersion(line) })
    .where('id', '=', anyOf(ids))
    .returning('createdAt')
    .execute();
  const wasLearned = revised.some(({ createdAt }) => mayBeInHabits(createdAt, context.clock.now()));
  const historyVersion = line.historyVersion + Number(wasLearned);
  return recountLine(context, tx, line, { changedBy, historyVersion });
}

/** Sends out again the reports that show this account's name, once the transaction has changed it. */
export async function refreshReportsBy(context: AppContext, tx: Tx, userId: string): Promise<void> {
  const shownSince = context.clock.now() - SHOWN_WINDOW;
  const reported = await tx.db
    .selectFrom('reports')
    .select('lineId')
    .distinct()
    .where('userId', '=', userId)
    .where('createdAt', '>=', shownSince)
    .execute();
  const lines = await lockLines(
    context,
    tx,
    reported.map(({ lineId }) => lineId),
  );
  const ids = [...lines.values()].map(({ id }) => id);
  await republishLines(context, tx, ids);
  await tx.db
    .updateTable('reports')
    .from('lines')
    .set((eb) => ({ version: eb.ref('lines.version') }))
    .whereRef('lines.id', '=', 'reports.lineId')
    .where('userId', '=', userId)
    .where('reports.createdAt', '>=', shownSince)
    .execute();
}
