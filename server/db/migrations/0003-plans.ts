import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table events add version int not null default 1;
    alter table itineraries add "removedStops" jsonb not null default '[]';
    alter table saves add "formerName" text;
    alter table stops add "formerName" text;
  `.execute(db);
}
