import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Has each connection parse and plan the statement that holds this once. It is for the few on the
 * path of a report. Name their columns: PostgreSQL fails a prepared `select *` once its table gains one.
 */
export function prepared<Row>(statement: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(MARK)} ${statement}`;
}

/** Kysely cannot name a statement, which is how `pg` is asked to prepare one. */
export function namingPrepared(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({
          text,
          values,
          name: text.includes(MARK) ? hash('sha1', text) : undefined,
        });
      // The type also takes a cursor, which Kysely passes only if it is given one to use.
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
    },
  };
}
