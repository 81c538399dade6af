import type { LineDetail } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { asPrepared } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { loadOwnerRights } from '../../records/lines/ownerRights';
import { isAuthor, type Viewer } from '../../records/people/viewer';
import { mayReview } from '../../records/reviews/eligibility';
import { findOwnReview } from '../../features/reviews/readReviews';
import { loadVerdict } from '../../records/reviews/tallies';
import { findLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { toLine, viewLine } from '../../records/lines/presentLine';

export async function loadLineDetail(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<LineDetail> {
  const line = await findLine(context, id, viewer);
  await context.secondOpinions.renew(line);
  const view = await viewLine(context, line);
  const [verdict, standing] = await Promise.all([
    loadVerdict(context.db, line, view.pin),
    viewer && loadStanding(context.db, line, viewer),
  ]);
  return { verdict, viewer: standing, ...toLine(view, viewer) };
}

async function loadStanding(db: Db, line: LineRow, viewer: Viewer): Promise<LineDetail['viewer']> {
  const isOwner = isAuthor(viewer, line.createdBy);
  const [rights, save, isEligible, review] = await Promise.all([
    isOwner ? loadOwnerRights(db, line.id, viewer.id) : { canMove: false, canDelete: false },
    db
      .selectFrom('saves')
      .select('targetId')
      .where((eb) => eb.and({ userId: viewer.id, targetType: 'line', targetId: line.id }))
      .$call(asPrepared)
      .executeTakeFirst(),
    mayReview(db, viewer.id, line.id),
    findOwnReview(db, viewer, line.id),
  ]);
  return {
    isOwner,
    ...rights,
    saved: save !== undefined,
    canReview: isEligible || review !== null,
    review,
  };
}
