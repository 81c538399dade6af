import { existsSync } from 'node:fs';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../../core/time/durations';
import type { Config } from '../config';
import { OperatorError, reasonOf } from '../operatorError';
import { clusterIn, openEmbedded, type Embedded } from './embedded';
import { migrate } from './migrate';
import { namingPrepared } from './prepared';
import { lastMigration } from './schema';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
  /** Null on PostgreSQL. */
  embedded: Embedded | null;
  /** It held no city until it was opened. */
  isNew: boolean;
  /** Fails the queries under way. After a failover they would wait many minutes for a dead host. */
  dropConnections(): void;
  close(): Promise<void>;
}

/** What opening may do to the schema: create it if there is none, only migrate it, or nothing. */
export type Opening = 'create' | 'migrate' | 'leave';

export const CONNECT_TIMEOUT = 5 * SECOND;
/** How long an instance that froze in a transaction may keep its locks from the others. */
const ABANDONED_AFTER = 30 * SECOND;

// Times and counts are far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Opens PostgreSQL if a URL is set, else the embedded database. */
export async function openDatabase(
  config: Config,
  log: Logger,
  opening: Opening = 'create',
): Promise<Database> {
  const mustExist = opening !== 'create';
  if (mustExist && !config.DATABASE_URL && !existsSync(clusterIn(config.DATA_DIR)))
    throw noCity(config);
  const embedded = config.DATABASE_URL ? null : await openEmbedded(config.DATA_DIR);
  const pool = new pg.Pool(
    embedded?.poolConfig ?? {
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT,
      idle_in_transaction_session_timeout: ABANDONED_AFTER,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT,
    },
  );
  const clients = new Set<pg.PoolClient>();
  // Without a listener on the pool and on each client, a connection that is cut ends the process.
  pool
    .on('error', () => {})
    .on('connect', (client) => {
      clients.add(client);
      client.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
    })
    .on('remove', (client) => clients.delete(client));

  const database: Database = {
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: namingPrepared(pool) }) }),
    pool,
    embedded,
    isNew: false,
    dropConnections() {
      for (const client of clients) client.connection.stream.destroy();
    },
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
  try {
    await checkReachable(pool);
    database.isNew = (await lastMigration(database.db)) === null;
    if (mustExist && database.isNew) throw noCity(config);
    if (opening !== 'leave') await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Names the database for an operator, without its password. */
export function whereIs({ DATABASE_URL, DATA_DIR }: Config): string {
  if (!DATABASE_URL) return DATA_DIR;
  const { database, host } = new pg.Client(DATABASE_URL);
  return `the PostgreSQL database "${database}" on ${host}`;
}

function noCity(config: Config): OperatorError {
  return new OperatorError(`There is no city in ${whereIs(config)}: check --data or DATABASE_URL.`);
}

async function checkReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new OperatorError(`The database cannot be reached: ${reasonOf(error)}.`);
  }
}
