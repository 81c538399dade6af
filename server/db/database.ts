import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../../core/time/durations';
import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { openEmbedded, type Embedded } from './embedded';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  /** Null on PostgreSQL. */
  embedded: Embedded | null;
  close(): Promise<void>;
}

export const CONNECT_TIMEOUT = 5 * SECOND;

// Times and counts are far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Opens PostgreSQL if a URL is set, else the embedded database, and migrates it. */
export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  const embedded = config.DATABASE_URL ? null : await openEmbedded(config.DATA_DIR);
  const pool = new pg.Pool(
    embedded?.poolConfig ?? {
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECT_TIMEOUT,
      keepAlive: true,
    },
  );
  // Without both listeners, a connection that is cut takes the process down.
  const onError = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const close = async (): Promise<void> => {
    await pool.end();
    await embedded?.close();
  };
  try {
    await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`The database cannot be reached: ${error.message || error.code}.`);
    });
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, embedded, close };
}
