import { Refusal } from '../../../core/contract/errors';
import type { Line, LineEdit } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { stampAfter } from '../../../core/rules/clockSkew';
import type { Point } from '../../../core/rules/geo';
import { lineStatus } from '../../../core/rules/lineStatus';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { recountLine, updateLine } from '../../records/lines/lineWrites';
import { loadOwnerRights } from '../../records/lines/ownerRights';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { screenWords } from '../../records/cases/screenWords';
import { keepFormerName } from '../../records/destinations/formerNames';
import { recountReviews } from '../../records/reviews/tallies';
import { lineNotFound, lockAnyLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { presentLine } from '../../records/lines/presentLine';
import { namesPlace } from '../../records/places/resolvePlace';
import { tellPlaceSavers } from '../../records/places/savedPlaces';
import { siteLine } from './siteLine';

export async function editLine(
  context: AppContext,
  viewer: Viewer,
  id: string,
  edit: LineEdit,
): Promise<Line> {
  const edited = await transact(context, async (tx) => {
    const line = await lockOwnLine(context, tx, viewer, id);
    const isMoving = namesPlace(edit) && edit.placeId !== line.place.id;
    const place = isMoving
      ? JSON.stringify(await move(context, tx, viewer, line, edit))
      : undefined;
    const { title, category, description } = edit;
    await allowFlagsAgain(tx.db, line.id);
    const updated = await updateLine(context, tx, line.id, { title, category, description, place });
    await screenWords(tx.db, { targetType: 'line', targetId: line.id }, edit, context.clock.now());
    return isMoving ? tellPlaceSavers(context, tx, updated) : updated;
  });
  return presentLine(context, edited, viewer);
}

async function move(
  context: AppContext,
  tx: Tx,
  owner: Viewer,
  line: LineRow,
  edit: LineEdit,
): Promise<Place> {
  const { db } = tx;
  if (!(await loadOwnerRights(db, line.id, owner.id)).canMove) {
    throw new Refusal('FORBIDDEN', {
      message: 'Others have reported here, so the place cannot change',
    });
  }
  const { lat, lon, title = line.title } = edit;
  const standingAt =
    lat === undefined || lon === undefined ? await lastStoodAt(db, line.id) : { lat, lon };
  return siteLine(context, tx, { ...edit, id: line.id, title }, standingAt);
}

async function lastStoodAt(db: Db, lineId: string): Promise<Point | null> {
  const report = await db
    .selectFrom('reports')
    .select(['lat', 'lon'])
    .where('lineId', '=', lineId)
    .where('lat', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .$castTo<Point>()
    .executeTakeFirst();
  return report ?? null;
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
  const endedByHandAt = stampAfter([line.lastReportAt], now);
  return recountLine(context, tx, line, { endedByHandAt, changedBy: by.id });
}

/** The row stays, emptied, so that saves and stops can say that it is no longer available. */
export function deleteLine(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const line = await lockOwnLine(context, tx, viewer, id);
    if (!(await loadOwnerRights(tx.db, line.id, viewer.id)).canDelete) {
      throw new Refusal('FORBIDDEN', {
        message: 'Others have reported, written or flagged here, so the line can only be ended',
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
    await tx.db.deleteFrom('finishes').where('lineId', '=', line.id).execute();
    await dropFlags(tx.db, [line]);
    await keepFormerName(context, tx.db, 'line', line);
    await recountLine(context, tx, line, {
      ...(await recountReviews(tx.db, line)),
      deleted: true,
      title: '',
      description: null,
      lastThrough: null,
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
