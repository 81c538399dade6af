import { sql, type Kysely } from 'kysely';
import { hashSignIn, newHashKey, type SignIn } from '../../adapters/signInHash';

const ACCOUNTS_PER_BATCH = 5000;

const TABLES = `
create table secrets (name text primary key, value text not null);

create table people (id uuid primary key, "suspendedAt" bigint, "leftAt" bigint);
create index on people ("suspendedAt", id) where "suspendedAt" is not null;
create index on people ("leftAt") where "leftAt" is not null;

create table "signInHashes" (
  hash text primary key,
  "personId" uuid not null references people on delete cascade
);
create index on "signInHashes" ("personId");

create table "hiddenReviews" (
  "personId" uuid not null references people on delete cascade,
  "lineId" uuid not null references lines,
  primary key ("personId", "lineId")
);
create index on "hiddenReviews" ("lineId");

create temporary table hashed ("userId" uuid not null, hash text not null);
`;

const REGROUPING = `
-- The accounts of one mailbox all become the person of the oldest.
create temporary table moved as
select * from (
  select id as "userId", "personId" as was,
    first_value("personId") over (partition by hash order by "createdAt", id) as "personId"
  from users join hashed on "userId" = id
) grouped where "personId" <> was;

update users set "personId" = moved."personId" from moved where id = "userId";
update reports set "personId" = moved."personId" from moved where reports."userId" = moved."userId";
update lines set
  version = version + 1,
  "historyVersion" = "historyVersion" + 1,
  "recentReports" = (
    select coalesce(json_agg(json_build_array("createdAt", voice, said) order by "createdAt", seq), '[]')
    from (
      select "createdAt", seq, dense_rank() over (order by "personId") as voice,
        case when ended then to_json(coalesce("endedReason", 'ended')) else to_json("waitMin") end as said
      from reports
      where "lineId" = lines.id and not hidden and "createdAt" >= ("recentReports" -> 0 ->> 0)::bigint
    ) recent
  )
where id in (select "lineId" from reports join moved using ("userId"));
create index on reports ("personId") where "userId" is null;

-- When a suspension began was not kept. A moderator is not locked out by a suspended alias.
insert into people (id, "suspendedAt")
select "personId",
  case when bool_or(suspended) and not bool_or(role = 'moderator' and not suspended) then 0 end
from users group by "personId";
insert into "signInHashes" select distinct hash, "personId" from hashed join users on id = "userId";
insert into "hiddenReviews"
select distinct "personId", "lineId" from reviews join users on users.id = "userId"
where hidden and not superseded;

alter table users drop suspended, alter "personId" drop default, add foreign key ("personId") references people;
create index on users ("personId");

alter table receipts add "personId" uuid;
update receipts set "personId" = users."personId" from users where users.id = "userId";
alter table receipts drop "userId", alter "personId" set not null,
  add foreign key ("personId") references people on delete cascade;
create index on receipts ("personId", kind, "createdAt");

alter table flags add id uuid not null default gen_random_uuid(), add "personId" uuid;
update flags set "personId" = users."personId" from users where users.id = "userId";
with repeats as (
  delete from flags later using flags earlier
  where (later."targetId", later."personId") = (earlier."targetId", earlier."personId")
    and (later."createdAt", later.id) > (earlier."createdAt", earlier.id)
  returning later."targetId", later."resolvedAt"
)
update "moderationCases" set "flagCount" = "flagCount" - pending
from (select "targetId" as id, count(*) as pending from repeats where "resolvedAt" is null group by 1) dropped
where "targetId" = dropped.id;
alter table flags drop "userId", add primary key ("targetId", "targetType", "personId"),
  add foreign key ("personId") references people on delete cascade;
create index on flags ("personId");

-- A line that aliases flagged off the map comes back, and still awaits a moderator.
with released as (
  update "moderationCases" set state = 'pending'
  where state = 'held' and "targetType" = 'line' and "flagCount" < 5
    and "targetId" in (select "targetId" from flags join moved using ("personId"))
  returning "targetId"
)
update lines set hidden = false, version = version + 1 where id in (select "targetId" from released);

drop table hashed, moved;
`;

/** Accounts that share a mailbox become one person, who holds their flags, limits and suspension. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(TABLES).execute(db);
  await hashAccounts(db);
  await sql.raw(REGROUPING).execute(db);
}

async function hashAccounts(db: Kysely<unknown>): Promise<void> {
  const { rows: accounts } = await sql<{ userId: string; signIn: SignIn }>`
    select id as "userId", json_build_object('email', email) as "signIn" from users where email is not null
    union all
    select "userId", json_build_object('provider', provider, 'subject', subject) from identities
  `.execute(db);
  // A new database stays empty, so that a backup can be restored into it.
  if (accounts.length === 0) return;

  const key = newHashKey();
  await sql`insert into secrets values ('signInHashes', ${key})`.execute(db);
  for (let start = 0; start < accounts.length; start += ACCOUNTS_PER_BATCH) {
    const batch = accounts.slice(start, start + ACCOUNTS_PER_BATCH);
    await sql`insert into hashed select * from unnest(
      ${batch.map(({ userId }) => userId)}::uuid[],
      ${batch.map(({ signIn }) => hashSignIn(key, signIn))}::text[]
    )`.execute(db);
  }
}
