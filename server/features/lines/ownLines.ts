import { Refusal } from '../../../core/contract/errors';
import type { Line, LineEdit } from '../../../core/contract/lines';
import { lineStatus } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { hasOtherReporters } from '../../records/lines/reportRows';
import { recountReviews } from '../../records/reviews/tallies';
import { lineNotFound, lockAnyLine, updateLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { presentLine } from '../../records/lines/presentLine';
import { namesPlace, resolvePlace } from '../../records/places/resolvePlace';

export async function editLine(
  context: AppContext,
  viewer: Viewer,
  id: string,
  edit: LineEdit,
): Promise<Line> {
  const edited = await transact(context, async (tx) => {
    const line = await lockOwnLine(context, tx, viewer, id);
    const isMoving = namesPlace(edit) && edit.placeId !== line.place.id;
    if (isMoving && (await hasOtherReporters(tx.db, line.id, viewer.id))) {
      throw new Refusal('FORBIDDEN', {
        message: 'Others have reported here, so the place cannot change',
      });
    }
    const place = isMoving ? JSON.stringify(await resolvePlace(context, tx.db, edit)) : undefined;
    const { title, category, description } = edit;
    await allowFlagsAgain(tx.db, line.id);
    return updateLine(context, tx, line.id, { title, category, description, place });
  });
  return presentLine(context, edited, viewer);
}

export async function endOwnLine(context: AppContext, viewer: Viewer, id: string): Promise<Line> {
  const ended = await transact(context, async (tx) =>
    endLine(context, tx, await lockOwnLine(context, tx, viewer, id), viewer),
  );
  return presentLine(context, ended, viewer);
}

export function endLine(context: AppContext, tx: Tx, line: LineRow, by: Viewer): Promise<LineRow> {
  const now = context.clock.now();
  if (lineStatus(line, now) === 'ended') throw new Refusal('LINE_ALREADY_ENDED');
  return updateLine(context, tx, line.id, { endedAt: now, changedBy: by.id });
}

/** The row stays, emptied, so that saves and stops can say that it is no longer available. */
export function deleteLine(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const line = await lockOwnLine(context, tx, viewer, id);
    if (await hasOtherReporters(tx.db, line.id, viewer.id)) {
      throw new Refusal('FORBIDDEN', {
        message: 'Others have reported here, so the line can only be ended',
      });
    }
    for (const table of ['reports', 'messages', 'reviews'] as const) {
      const deleted = await tx.db
        .deleteFrom(table)
        .where('lineId', '=', line.id)
        .returning('id')
        .execute();
      await dropFlags(tx.db, deleted);
    }
    await dropFlags(tx.db, [line]);
    await updateLine(context, tx, line.id, {
      ...(await recountReviews(tx.db, line.id)),
      deleted: true,
      title: '',
      description: null,
      recentWaits: '[]',
    });
  });
}

async function lockOwnLine(
  context: AppContext,
  tx: Tx,
  viewer: Viewer,
  id: string,
): Promise<LineRow> {
  const line = await lockAnyLine(context, tx, id);
  if (line.deleted || (line.hidden && line.createdBy !== viewer.id)) throw lineNotFound();
  requireAuthor(viewer, line.createdBy);
  return line;
}
