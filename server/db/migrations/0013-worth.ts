import { sql, type Kysely } from 'kysely';
import { worthUpTo, type VotesByWait } from '../../../core/rules/worthUpTo';

const CHANGES = `
alter table reviews
  add "reportedFromLine" boolean not null default false,
  add "isRepeat" boolean not null default false;
alter table lines add "worthUpToMin" smallint, add "leftOutReviewCount" int not null default 0;

update reviews set "reportedFromLine" = true where ("userId", "lineId") in (
  select "userId", "lineId" from reports where not hidden
  union all
  select "userId", "lineId" from finishes where not hidden
);

update reviews set "isRepeat" = true
from (
  select reviews.id, row_number() over (partition by "lineId", "personId" order by reviews."createdAt", reviews.id) as turn
  from reviews join users on users.id = "userId" where not superseded
) turns
where turns.id = reviews.id and turn > 1;

update "reviewTallies" tallies set tally = json_build_object(
  'starCounts', tally -> 'starCounts',
  'byWait', tally -> 'byWait',
  'fromLine', (
    select coalesce(json_agg(json_build_array(wait, total, yes) order by wait), '[]')
    from (
      select "actualWaitMin" as wait, count(*) as total, count(*) filter (where "worthIt") as yes
      from reviews where "lineId" = tallies."lineId" and "reportedFromLine" and not "isRepeat" and not hidden
      group by wait
    ) votes
  )
);

update lines set "leftOutReviewCount" = total
from (
  select "lineId", count(*) as total from reviews
  where ("isRepeat" or not "reportedFromLine") and not hidden group by 1
) "leftOut"
where id = "lineId";
`;

/** A review holds whether its author was at the line, and a line holds the wait that it is worth. */
export async function up(db: Kysely<unknown>): Promise<void> {
  // A later migration in the same transaction cannot alter a table that has checks pending.
  await sql`set constraints all immediate`.execute(db);
  await sql.raw(CHANGES).execute(db);
  const { rows } = await sql<{ lineId: string; fromLine: VotesByWait }>`
    select "lineId", tally -> 'fromLine' as "fromLine" from "reviewTallies"
  `.execute(db);
  const limits = rows.map(({ lineId, fromLine }) => ({ lineId, minutes: worthUpTo(fromLine) }));
  await sql`
    update lines set "worthUpToMin" = minutes, version = version + 1
    from json_to_recordset(${JSON.stringify(limits)}) as limits ("lineId" uuid, minutes int)
    where id = "lineId" and minutes is not null
  `.execute(db);
}
