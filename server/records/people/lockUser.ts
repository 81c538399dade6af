import { sql } from 'kysely';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';

/** Makes writes take turns across all accounts of one person, so that no two slip under a limit. */
export function lockUser(db: Db, userId: string): Promise<void> {
  return lockUsers(db, [userId]);
}

/** The locks are taken in one order everywhere, so that two groups cannot wait for each other. */
export async function lockUsers(db: Db, userIds: readonly string[]): Promise<void> {
  await sql`
    select count(pg_advisory_xact_lock(hashtextextended("personId"::text, 0)))
    from (select "personId" from users where id = ${anyOf(userIds)} order by 1) writers
  `.execute(db);
}
