import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { idSchema } from '../../../core/contract/fields';
import type { Review, ReviewPage, ReviewQuery, ReviewSort } from '../../../core/contract/reviews';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import { anyOf } from '../../db/sql';
import type { Db, Row, Tables } from '../../db/tables';
import { isAuthor, type Viewer } from '../auth/viewer';

type ShownReview = Row<'reviews'> & { authorName: string; reportedFromLine: boolean };

const cursorSchema = z.tuple([z.int().min(1).max(5), z.int(), idSchema]);

/** Each order is one index read backwards, so a deep page costs the same as the first. */
function sortKey(sort: ReviewSort, stars: RawBuilder<unknown>, ...rest: unknown[]): unknown[] {
  return { newest: rest, highest: [stars, ...rest], lowest: [sql`-${stars}`, ...rest] }[sort];
}

export async function listReviews(
  db: Db,
  lineId: string,
  viewer: Viewer | null,
  query: ReviewQuery,
): Promise<ReviewPage> {
  const cursor = readCursor(query.cursor, cursorSchema);
  const columns = sortKey(query.sort, sql`stars`, sql`"createdAt"`, sql`id`);
  let others = selectReviews(db).where((eb) =>
    eb.and({ lineId, hidden: false, worthIt: query.worthIt }),
  );
  if (viewer)
    others = others.where((eb) =>
      eb.not(eb('userId', '=', anyOf([viewer.id, ...viewer.blockedIds]))),
    );
  if (cursor) {
    const after = sortKey(query.sort, sql`${cursor[0]}::smallint`, cursor[1], cursor[2]);
    others = others.where(sql<boolean>`(${sql.join(columns)}) < (${sql.join(after)})`);
  }
  for (const column of columns) others = others.orderBy(sql`${column}`, 'desc');

  const own = viewer && !cursor ? await findOwnReview(db, viewer, lineId) : null;
  const leading = own && (query.worthIt ?? own.worthIt) === own.worthIt ? [own] : [];
  const fetched = await others.limit(PAGE_FETCH).execute();
  const page = toPage(
    fetched,
    (review) => [review.stars, review.createdAt, review.id],
    leading.length,
  );
  return {
    reviews: [...leading, ...page.rows.map((review) => toReview(review, viewer))],
    nextCursor: page.nextCursor,
  };
}

export async function findOwnReview(
  db: Db,
  viewer: Viewer,
  lineId: string,
): Promise<Review | null> {
  const review = await selectReviews(db)
    .where((eb) => eb.and({ userId: viewer.id, lineId }))
    .executeTakeFirst();
  return review ? toReview(review, viewer) : null;
}

export function selectReviews(db: Db): SelectQueryBuilder<Tables, 'reviews', ShownReview> {
  return db
    .selectFrom('reviews')
    .selectAll()
    .select([
      sql<string>`(select "displayName" from users where users.id = reviews."userId")`.as(
        'authorName',
      ),
      // A scalar subquery: with EXISTS the planner may hash the whole reports table for one page.
      sql<boolean>`(
        select true from reports
        where reports."userId" = reviews."userId" and reports."lineId" = reviews."lineId" and not reports.hidden
        limit 1
      ) is not null`.as('reportedFromLine'),
    ]);
}

export function toReview(review: ShownReview, viewer: Viewer | null): Review {
  const { id, lineId, authorName, stars, worthIt, actualWaitMin, text, reportedFromLine, hidden } =
    review;
  return {
    id,
    lineId,
    authorName,
    stars,
    worthIt,
    actualWaitMin,
    text,
    reportedFromLine,
    hidden,
    createdAt: toIso(review.createdAt),
    editedAt: toIsoOrNull(review.editedAt),
    mine: isAuthor(viewer, review.userId),
  };
}
