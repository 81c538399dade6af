import { sql } from 'kysely';
import type { Db, Row } from '../../db/tables';

// Who has had a review of which line hidden. It outlives the review, so deleting that undoes nothing.

export async function noteReviewHidden(
  db: Db,
  { userId, lineId }: Row<'reviews'>,
  hidden: boolean,
): Promise<void> {
  const personId = db.selectFrom('users').select('personId').where('id', '=', userId);
  if (hidden) {
    await db
      .insertInto('hiddenReviews')
      .values({ personId, lineId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await db
      .deleteFrom('hiddenReviews')
      .where('personId', '=', personId)
      .where('lineId', '=', lineId)
      .execute();
  }
}

export async function hadReviewHidden(db: Db, personId: string, lineId: string): Promise<boolean> {
  const noted = await db
    .selectFrom('hiddenReviews')
    .select('lineId')
    .where((eb) => eb.and({ personId, lineId }))
    .executeTakeFirst();
  return noted !== undefined;
}

export async function moveHiddenReviews(db: Db, fromId: string, intoId: string): Promise<void> {
  await sql`
    with moved as (delete from "hiddenReviews" where "lineId" = ${fromId} returning "personId")
    insert into "hiddenReviews" ("personId", "lineId") select "personId", ${intoId} from moved
    on conflict do nothing
  `.execute(db);
}
