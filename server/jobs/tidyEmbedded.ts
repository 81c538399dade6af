import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { AppContext } from '../context';

/**
 * The embedded engine runs no autovacuum and no checkpointer, so its tables and its log would grow
 * without end. It works on this thread, so only the tables that need it are done, one at a time.
 */
export async function tidyEmbedded({ db, database }: AppContext): Promise<void> {
  if (!database.embedded) return;
  await sql`select pg_stat_force_next_flush()`.execute(db);
  // The thresholds are autovacuum's own defaults for ANALYZE.
  const { rows } = await sql<{ name: string }>`
    select tables.relname as name
    from pg_stat_user_tables tables join pg_class on pg_class.oid = tables.relid
    where n_mod_since_analyze > 50 + 0.1 * reltuples
  `.execute(db);
  for (const { name } of rows) {
    await sql`vacuum (analyze) ${sql.table(name)}`.execute(db);
    await nextTurn();
  }
  await sql`checkpoint`.execute(db);
}
