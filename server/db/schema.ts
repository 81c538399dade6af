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
  acceptedWrites: true,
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

/** Tables that older databases and backups have, each with the migration that renamed or dropped it. */
const FORMER_TABLES = [{ name: 'receipts', until: '0015-accepted-writes' }];

/** For a database whose last migration is this one. Any other table there belongs to someone else. */
export function ourTables(migration: string): string[] {
  const former = FORMER_TABLES.filter(({ until }) => migration < until).map(({ name }) => name);
  return [...Object.keys(CURRENT_TABLES), ...former];
}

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
