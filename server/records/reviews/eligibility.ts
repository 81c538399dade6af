import { sql, type RawBuilder } from 'kysely';
import { asPrepared } from '../../db/prepared';
import type { Db } from '../../db/tables';

/** A row for each time that someone was seen within 300 m of a line. */
const SIGHTINGS = sql`(
  select "userId", "lineId", "createdAt" from reports where not hidden
  union all
  select "userId", "lineId", "createdAt" from finishes where not hidden
)`;

/**
 * For a row of `reviews`. It is a scalar subquery, because with EXISTS the planner may hash the
 * whole reports table.
 */
export const AUTHOR_WAS_SEEN = sql<boolean>`((
  select true from ${SIGHTINGS} seen
  where seen."userId" = reviews."userId" and seen."lineId" = reviews."lineId" limit 1
) is not null)`;

/** A row for each time the user was seen at a line or checked in at one: what allows a review. */
export function visitsOf(userId: string): RawBuilder<{ lineId: string; waitedAt: number }> {
  return sql`(
    select "lineId", "createdAt" as "waitedAt" from ${SIGHTINGS} seen where "userId" = ${userId}
    union all
    select "targetId", "checkedInAt" from stops join itineraries on itineraries.id = "itineraryId"
    where "userId" = ${userId} and "targetType" = 'line' and "checkedInAt" is not null
  )`;
}

export async function mayReview(db: Db, userId: string, lineId: string): Promise<boolean> {
  const visit = await db
    .selectFrom(visitsOf(userId).as('visits'))
    .select('lineId')
    .where('lineId', '=', lineId)
    .limit(1)
    .$call(asPrepared)
    .executeTakeFirst();
  return visit !== undefined;
}

/** The lines that the user may review and has not. */
export async function linesAwaitingReview(db: Db, userId: string): Promise<Set<string>> {
  const lines = await db
    .selectFrom(visitsOf(userId).as('visits'))
    .select('lineId')
    .except(db.selectFrom('reviews').select('lineId').where('userId', '=', userId))
    .$call(asPrepared)
    .execute();
  return new Set(lines.map(({ lineId }) => lineId));
}
