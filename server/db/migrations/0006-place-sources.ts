import { sql, type Kysely } from 'kysely';

const SCHEMA = `
alter table places add details jsonb, add retired boolean not null default false;

create table "placeSources" (
  id uuid primary key,
  columns json not null,
  "placeIds" json not null
);

create table "jobTimes" (
  job text primary key,
  "dueAt" bigint not null
);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(SCHEMA).execute(db);
}
