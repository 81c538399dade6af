import { sql, type Kysely } from 'kysely';

/** The token is part of its session's row, so whatever ends the session ends it too. */
const CHANGES = `alter table sessions add column "alertsTokenHash" text unique;`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
