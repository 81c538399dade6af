import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/** A person's reports, by line. They are found through their accounts, so that filing one feeds no further index. */
export async function reportsBy(db: Db, personId: string): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ lineId: string; ids: string[] }>`
    select "lineId", array_agg(id::text) as ids from (
      select id, "lineId" from reports where "userId" in (select id from users where "personId" = ${personId})
      union all
      select id, "lineId" from reports where "userId" is null and "personId" = ${personId}
    ) theirs
    group by "lineId" order by "lineId"
  `.execute(db);
  return new Map(rows.map(({ lineId, ids }) => [lineId, ids]));
}
