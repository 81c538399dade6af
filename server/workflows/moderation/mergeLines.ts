import { setImmediate as nextTurn } from 'node:timers/promises';
import { invalidFields } from '../../../core/contract/errors';
import { lineEndsAt } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { batchLimit } from '../../inBatches';
import { findLastThrough } from '../../features/finishes/lastThrough';
import { moveAsks } from '../../features/asks/reviseAsks';
import { moveStops } from '../../features/itineraries/writeItineraries';
import { lineNotFound, lockLines } from '../../records/lines/lineStore';
import { nextVersion, recountLine, updateLine } from '../../records/lines/lineWrites';
import { isListed } from '../../records/lines/pin';
import { recountReviews } from '../../records/reviews/tallies';
import { moveReviews } from '../../features/reviews/writeReviews';
import { trackLine } from '../../records/lines/trackedLines';
import { moveSaves } from '../../records/saves/moveSaves';

const ROWS_PER_MOVE = 200;

/** Moves all that belongs to one line onto another, and leaves the first as a redirect. */
export async function mergeLines(
  context: AppContext,
  tx: Tx,
  fromId: string,
  intoId: string,
): Promise<void> {
  const { db } = tx;
  const lines = await lockLines(context, tx, [fromId, intoId]);
  const [source, target] = [lines.get(fromId), lines.get(intoId)];
  if (source?.id !== fromId || !target || !isListed(target)) throw lineNotFound();
  if (target.id === fromId) throw invalidFields({ intoId: 'A line cannot be merged into itself' });

  await moveHistory(db, 'reports', 'createdAt', fromId, {
    lineId: target.id,
    version: nextVersion(target),
  });
  await moveHistory(db, 'finishes', 'createdAt', fromId, { lineId: target.id });
  await moveHistory(db, 'messages', 'seq', fromId, { lineId: target.id });
  await db
    .updateTable('notifications')
    .set({ targetId: target.id })
    .where('targetId', '=', fromId)
    .execute();
  await moveReviews(db, fromId, target.id);
  await moveStops(tx, fromId, target.id);
  await moveAsks(tx, fromId, target.id, context.clock.now());
  const hadSavers = await moveSaves(db, 'line', fromId, target.id);
  await db.deleteFrom('lineAlerts').where('lineId', '=', fromId).execute();

  // Earlier redirects are pointed straight at the new target, so no chain ever forms.
  const redirects = await db
    .selectFrom('lines')
    .select('id')
    .where('mergedInto', '=', fromId)
    .execute();
  for (const { id } of [...redirects, source])
    await updateLine(context, tx, id, { mergedInto: target.id });

  const merged = await recountLine(context, tx, target, {
    ...(await recountReviews(db, target)),
    ...(await findLastThrough(db, target.id, context.clock.now())),
    historyVersion: target.historyVersion + 1,
    // Ending a duplicate by hand says nothing of the target, unless that had ended before it.
    endedByHandAt:
      source.lastReportAt > lineEndsAt(target)
        ? (source.endedByHandAt ?? target.endedByHandAt)
        : target.endedByHandAt,
  });
  if (hadSavers) await trackLine(context, tx, merged);
}

/** In parts, along the index that begins with the line, so that the embedded database lets go. */
async function moveHistory(
  db: Db,
  table: 'reports' | 'finishes' | 'messages',
  order: 'createdAt' | 'seq',
  fromId: string,
  destination: { lineId: string; version?: number },
): Promise<void> {
  for (let reached = 0; ; await nextTurn()) {
    const part = await db
      .selectFrom(table)
      .select(['id', order])
      .where('lineId', '=', fromId)
      .where(order, '>=', reached)
      .orderBy(order)
      .limit(batchLimit(ROWS_PER_MOVE))
      .execute();
    const last = part.at(-1);
    if (!last) return;
    await db
      .updateTable(table)
      .set(destination)
      .where('id', '=', anyOf(part.map(({ id }) => id)))
      .execute();
    reached = last[order];
  }
}
