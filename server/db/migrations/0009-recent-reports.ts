import { sql, type Kysely } from 'kysely';

/** A busy line's thousands of reports are written whole for each new one, and compressing them is slow. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table lines alter column "recentReports" set storage external`.execute(db);
}
