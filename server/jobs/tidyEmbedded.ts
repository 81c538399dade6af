import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { inNewYork } from '../../core/time/newYork';
import type { AppContext } from '../context';

/** 64 MB. */
const LARGE_TABLE_PAGES = 8192;
const NIGHT_HOUR = 4;

/**
 * The embedded engine runs no autovacuum and no checkpointer, so its tables and its log would grow
 * without end. It works on this thread, so only the tables that need it are done, one at a time.
 */
export async function tidyEmbedded({ db, database, clock }: AppContext): Promise<void> {
  if (!database.embedded) return;
  await sql`select pg_stat_force_next_flush()`.execute(db);
  // A tenth is autovacuum's own default for ANALYZE. A large table holds the server for seconds, so
  // it waits for the night, unless it changes wholly before then.
  const isNight = inNewYork(clock.now()).hour() === NIGHT_HOUR;
  const { rows } = await sql<{ name: string }>`
    select tables.relname as name
    from pg_stat_user_tables tables join pg_class on pg_class.oid = tables.relid
    where n_mod_since_analyze >
      50 + reltuples * case when ${isNight} or relpages < ${LARGE_TABLE_PAGES} then 0.1 else 1 end
  `.execute(db);
  for (const { name } of rows) {
    await sql`vacuum (analyze) ${sql.table(name)}`.execute(db);
    await nextTurn();
  }
  await sql`checkpoint`.execute(db);
}
