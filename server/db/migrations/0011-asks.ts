import { sql, type Kysely } from 'kysely';

/** Questions put to whoever is on the spot, and who is waiting for each answer. */
const CHANGES = `
create table asks (
  id uuid primary key,
  lat float8 not null,
  lon float8 not null,
  address text not null,
  "peopleCount" smallint,
  "lineId" uuid references lines,
  "placeId" uuid,
  "placeName" text,
  "askerCount" integer not null,
  "answerLineId" uuid references lines,
  hidden boolean not null default false,
  "createdBy" uuid references users on delete set null,
  "createdAt" bigint not null
);
create index on asks (lat);
create index on asks ("lineId");
create index on asks ("createdBy");
create index on asks ("createdAt");

create table askers (
  id uuid primary key,
  "askId" uuid not null references asks on delete cascade,
  "userId" uuid not null references users on delete cascade,
  unique ("userId", "askId")
);
create index on askers ("askId");
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
