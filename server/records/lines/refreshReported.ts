import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';
import { lockLines, updateLine } from './lineStore';
import { LOG_WINDOW } from './reportLog';

/** Outdates the remembered logs that show this person's name. */
export async function refreshLinesReportedBy(
  context: AppContext,
  tx: Tx,
  userId: string,
): Promise<void> {
  const reported = await tx.db
    .selectFrom('reports')
    .select('lineId')
    .distinct()
    .where('userId', '=', userId)
    .where('createdAt', '>=', context.clock.now() - LOG_WINDOW)
    .execute();
  const lines = await lockLines(
    context,
    tx,
    reported.map(({ lineId }) => lineId),
  );
  for (const { id } of lines.values()) await updateLine(context, tx, id);
}
