import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { idSchema } from '../../../core/contract/fields';
import type { Review, ReviewPage, ReviewQuery, ReviewSort } from '../../../core/contract/reviews';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { asPrepared } from '../../db/prepared';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db, Row, Tables } from '../../db/tables';
import { bylineOf, toByline, type StoredByline } from '../../records/people/byline';
import { isAuthor, type Viewer } from '../../records/people/viewer';

type ShownReview = Row<'reviews'> & StoredByline;

interface Order {
  columns: RawBuilder<unknown>[];
  cursorSchema: z.ZodType<(string | number)[]>;
  keyOf(review: ShownReview): (string | number)[];
}

const byStars = (sign: 1 | -1): Order => ({
  columns: [sign === 1 ? sql`stars` : sql`-stars`, sql`"createdAt"`, sql`id`],
  cursorSchema: z.tuple([z.int().min(-5).max(5), z.int(), idSchema]),
  keyOf: ({ stars, createdAt, id }) => [sign * stars, createdAt, id],
});

/** Each is one index, read backwards. */
const ORDERS: Record<ReviewSort, Order> = {
  newest: {
    columns: [sql`"createdAt"`, sql`id`],
    cursorSchema: z.tuple([z.int(), idSchema]),
    keyOf: ({ createdAt, id }) => [createdAt, id],
  },
  highest: byStars(1),
  lowest: byStars(-1),
};

export async function listReviews(
  db: Db,
  lineId: string,
  viewer: Viewer | null,
  query: ReviewQuery,
): Promise<ReviewPage> {
  const { columns, cursorSchema, keyOf } = ORDERS[query.sort];
  const after = readCursor(query.cursor, cursorSchema);
  const leftOut = viewer ? [viewer.id, ...viewer.blockedIds] : [];
  const [others, own] = await Promise.all([
    fetchInBulk(
      db,
      selectReviews(db)
        .where((eb) => eb.and({ lineId, hidden: false, worthIt: query.worthIt }))
        .where((eb) => eb.not(eb('userId', '=', anyOf(leftOut))))
        .$call(orderByKey(columns, 'desc', after)),
    ),
    viewer && !after ? findOwnReview(db, viewer, lineId) : null,
  ]);
  const leading = own && (query.worthIt ?? own.worthIt) === own.worthIt ? [own] : [];
  const { rows, nextCursor } = toPage(others, keyOf, leading.length);
  return { reviews: [...leading, ...rows.map((review) => toReview(review, viewer))], nextCursor };
}

export async function findOwnReview(
  db: Db,
  viewer: Viewer,
  lineId: string,
): Promise<Review | null> {
  const own = selectReviews(db)
    .where((eb) => eb.and({ userId: viewer.id, lineId, superseded: false }))
    .$call(asPrepared);
  const [review] = await fetchInBulk(db, own);
  return review ? toReview(review, viewer) : null;
}

export function selectReviews(db: Db): SelectQueryBuilder<Tables, 'reviews', ShownReview> {
  return db.selectFrom('reviews').selectAll().select(bylineOf('reviews.userId'));
}

export function toReview(review: ShownReview, viewer: Viewer | null): Review {
  const { id, lineId, stars, worthIt, actualWaitMin, text, reportedFromLine } = review;
  return {
    id,
    lineId,
    ...toByline(review),
    stars,
    worthIt,
    actualWaitMin,
    text,
    reportedFromLine,
    hidden: review.hidden && !review.superseded,
    createdAt: toIso(review.createdAt),
    editedAt: toIsoOrNull(review.editedAt),
    mine: isAuthor(viewer, review.userId),
  };
}
