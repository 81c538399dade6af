import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Has each connection parse and plan the statement that holds this once. It is for those that every
 * report or every launch runs, where one plan suits any values. Name their columns: PostgreSQL fails
 * a prepared `select *` once its table gains one.
 */
export function prepared<Row>(statement: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(MARK)} ${statement}`;
}

/** The same for a built query: `query.$call(asPrepared)`. */
export function asPrepared<Query>(query: { modifyEnd(mark: RawBuilder<unknown>): Query }): Query {
  return query.modifyEnd(sql.raw(MARK));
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
