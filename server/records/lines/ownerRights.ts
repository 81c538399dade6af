import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/** What an owner may still do to a line that others have begun to use. */
export interface OwnerRights {
  canMove: boolean;
  canDelete: boolean;
}

/** Deleting must take nobody else's words with it, and nothing that awaits a moderator. */
export async function loadOwnerRights(
  db: Db,
  lineId: string,
  ownerId: string,
): Promise<OwnerRights> {
  const byOthers = sql`"lineId" = ${lineId} and "userId" is distinct from ${ownerId}`;
  const { rows } = await sql<OwnerRights>`
    with others as (
      select exists (select from reports where ${byOthers} and not withdrawn)
        or exists (select from finishes where ${byOthers} and not withdrawn) as reported
    )
    select not reported as "canMove", not (
      reported
      or exists (select from messages where ${byOthers})
      or exists (select from reviews where ${byOthers})
      or exists (
        select from "moderationCases" where state = 'pending' and "targetId" in (
          select ${lineId}::uuid
          union all select id from reports where "lineId" = ${lineId}
          union all select id from messages where "lineId" = ${lineId}
          union all select id from reviews where "lineId" = ${lineId}
        )
      )
    ) as "canDelete"
    from others
  `.execute(db);
  return rows[0] as OwnerRights;
}
