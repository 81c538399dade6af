import { sql, type Kysely } from 'kysely';

const THREE_HOURS = 3 * 60 * 60 * 1000;

const CHANGES = `
alter table users add "personId" uuid not null default gen_random_uuid();
-- Not the id itself, which must leave with the account.
update users set "personId" = md5(id::text)::uuid;

-- A generated column is filled in one pass over the table, and leaves no dead rows behind.
-- Accounts that are already deleted cannot be told apart, so their reports count as one person's.
alter table reports
  add "personId" uuid not null
    generated always as (coalesce(md5("userId"::text)::uuid, '00000000-0000-0000-0000-000000000000')) stored,
  add "endedReason" text,
  add withdrawn boolean not null default false check (hidden or not withdrawn),
  add version int not null default 0;
alter table reports alter "personId" drop expression;

alter table lines rename "recentWaits" to "recentReports";
alter table lines
  add "endedByHandAt" bigint,
  add "reviewsVersion" int not null default 1;

-- An ending that no report accounts for was made by hand. So, for all that is known, was one that
-- a report has since undone.
with comebacks as (
  select id, (
    select max("createdAt") from reports
    where "lineId" = lines.id and reopened and "createdAt" >= "lastReportAt" - ${THREE_HOURS}
  ) as at
  from lines
)
update lines set
  "endedByHandAt" = case
    when "endedAt" is null then comebacks.at - 1
    when exists (select from reports where "lineId" = lines.id and ended and "createdAt" = "endedAt")
      then comebacks.at - 1
    else "endedAt"
  end,
  "recentReports" = (
    select coalesce(json_agg(json_build_array("createdAt", voice, said) order by "createdAt", seq), '[]')
    from (
      select "createdAt", seq, dense_rank() over (order by "personId") as voice,
        case when ended then '"ended"' else to_json("waitMin") end as said
      from reports
      where "lineId" = lines.id and not hidden
        and "createdAt" >= coalesce(comebacks.at, "lastReportAt" - ${THREE_HOURS})
    ) recent
  )
from comebacks where comebacks.id = lines.id;

set constraints all immediate;
alter table reports drop reopened;
`;

/** A line's row holds who made each recent report, and its state follows from its reports. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
