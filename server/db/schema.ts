import { sql } from 'kysely';
import { MIGRATIONS } from './migrate';
import type { Db, Tables } from './tables';

// A record, so that a table added to `Tables` and forgotten here does not compile.
const CURRENT_TABLES: Record<keyof Tables, true> = {
  users: true,
  people: true,
  signInHashes: true,
  secrets: true,
  sessions: true,
  signInCodes: true,
  codeRequests: true,
  identities: true,
  spentIdentityTokens: true,
  receipts: true,
  places: true,
  placeSources: true,
  jobTimes: true,
  lines: true,
  reports: true,
  finishes: true,
  lineHabits: true,
  reviews: true,
  hiddenReviews: true,
  reviewTallies: true,
  saves: true,
  lineAlerts: true,
  notifications: true,
  messages: true,
  events: true,
  itineraries: true,
  stops: true,
  asks: true,
  askers: true,
  flags: true,
  moderationCases: true,
  blocks: true,
};

/** Tables that a migration has renamed or dropped. Older databases and backups still have them. */
const FORMER_TABLES: string[] = [];

/** Any other table in the database belongs to someone else. */
export const OUR_TABLES: readonly string[] = [...Object.keys(CURRENT_TABLES), ...FORMER_TABLES];

/** The last migration that ran here, or null if the database holds no city. It writes nothing. */
export async function lastMigration(db: Db): Promise<string | null> {
  const { rows: logs } = await sql`
    select from pg_tables where schemaname = current_schema() and tablename = 'kysely_migration'
  `.execute(db);
  if (logs.length === 0) return null;
  const { rows } = await sql<{
    name: string;
  }>`select name from kysely_migration order by name`.execute(db);
  // Another program may keep its own migrations under the same name.
  const isOurs = rows[0]?.name === Object.keys(MIGRATIONS)[0];
  return (isOurs && rows.at(-1)?.name) || null;
}
