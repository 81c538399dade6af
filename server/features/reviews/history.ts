import { sql } from 'kysely';
import * as z from 'zod';
import { idSchema } from '../../../core/contract/fields';
import type { OwnReviewPage, WaitedLinePage } from '../../../core/contract/history';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import type { Viewer } from '../../records/people/viewer';
import { loadLines } from '../../records/lines/lineStore';
import { isListed, toPin } from '../../records/lines/pin';
import { visitsOf } from '../../records/reviews/eligibility';
import { selectReviews, toReview } from './readReviews';

const waitedCursorSchema = z.tuple([z.boolean(), z.int(), idSchema]);
const reviewCursorSchema = z.tuple([z.int(), idSchema]);

export async function listWaitedLines(
  context: AppContext,
  { id: userId }: Viewer,
  cursor?: string,
): Promise<WaitedLinePage> {
  const waited = context.db
    .selectFrom(visitsOf(userId).as('visits'))
    .select((eb) => ['lineId', eb.fn.max<number>('waitedAt').as('waitedAt')])
    .select(
      sql<boolean>`"lineId" not in (select "lineId" from reviews where "userId" = ${userId} and not superseded)`.as(
        'unreviewed',
      ),
    )
    .groupBy('lineId');
  const fetched = await context.db
    .selectFrom(waited.as('waited'))
    .selectAll()
    .$call(
      orderByKey(
        [sql`unreviewed`, sql`"waitedAt"`, sql`"lineId"`],
        'desc',
        readCursor(cursor, waitedCursorSchema),
      ),
    )
    .execute();

  const { rows, nextCursor } = toPage(fetched, (row) => [row.unreviewed, row.waitedAt, row.lineId]);
  const lines = await loadLines(
    context,
    rows.map(({ lineId }) => lineId),
  );
  const items = rows.flatMap(({ lineId, waitedAt, unreviewed }) => {
    const line = lines.get(lineId);
    if (!line || !isListed(line)) return [];
    return {
      line: toPin(line, context.clock.now()),
      waitedAt: toIso(waitedAt),
      reviewed: !unreviewed,
    };
  });
  return { items, nextCursor };
}

export async function listOwnReviews(
  context: AppContext,
  viewer: Viewer,
  cursor?: string,
): Promise<OwnReviewPage> {
  const fetched = await selectReviews(context.db)
    .where('userId', '=', viewer.id)
    .$call(orderByKey([sql`"createdAt"`, sql`id`], 'desc', readCursor(cursor, reviewCursorSchema)))
    .execute();

  const { rows, nextCursor } = toPage(fetched, ({ createdAt, id }) => [createdAt, id]);
  const lines = await loadLines(
    context,
    rows.map(({ lineId }) => lineId),
  );
  const reviews = rows.map((review) => {
    const line = lines.get(review.lineId);
    const lineTitle = line && isListed(line) ? line.title : null;
    return { ...toReview(review, viewer), lineTitle, superseded: review.superseded };
  });
  return { reviews, nextCursor };
}
