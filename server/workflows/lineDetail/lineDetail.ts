import type { LineDetail } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';
import { isAuthor, type Viewer } from '../../records/people/viewer';
import { hasOtherReporters } from '../../records/lines/reportRows';
import { mayReview } from '../../records/reviews/eligibility';
import { findOwnReview } from '../../features/reviews/readReviews';
import { loadVerdict } from '../../records/reviews/tallies';
import { findLine } from '../../records/lines/lineStore';
import type { LineRow } from '../../records/lines/pin';
import { presentLine } from '../../records/lines/presentLine';

export async function loadLineDetail(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<LineDetail> {
  const row = await findLine(context, id, viewer);
  const line = await presentLine(context, row, viewer);
  const [verdict, standing] = await Promise.all([
    loadVerdict(context.db, line),
    viewer && loadStanding(context.db, row, viewer),
  ]);
  return { ...line, verdict, viewer: standing };
}

async function loadStanding(db: Db, line: LineRow, viewer: Viewer): Promise<LineDetail['viewer']> {
  const isOwner = isAuthor(viewer, line.createdBy);
  const [isShared, save, isEligible, review] = await Promise.all([
    isOwner && hasOtherReporters(db, line.id, viewer.id),
    db
      .selectFrom('saves')
      .select('targetId')
      .where((eb) => eb.and({ userId: viewer.id, targetType: 'line', targetId: line.id }))
      .executeTakeFirst(),
    mayReview(db, viewer.id, line.id),
    findOwnReview(db, viewer, line.id),
  ]);
  return {
    isOwner,
    canDelete: isOwner && !isShared,
    saved: save !== undefined,
    canReview: isEligible || review !== null,
    review,
  };
}
