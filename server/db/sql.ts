import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Bbox } from '../../core/rules/geo';
import type { Db, Row, Tables } from './tables';

/** The right side of `=` for "is one of these ids": one parameter, and valid for an empty list. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

/** Many rows as one parameter, to select from. Columns that a row leaves out are null. */
export function rowsOf<Table extends keyof Tables>(
  table: Table,
  rows: readonly Partial<Row<Table>>[],
): RawBuilder<Row<Table>> {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

/** Inserts many rows that have the same columns. Those that they leave out get their defaults. */
export function insertionOf<Table extends keyof Tables>(
  table: Table,
  rows: readonly Partial<Row<Table>>[],
): RawBuilder<unknown> {
  const columns = columnList(Object.keys(rows[0] ?? {}));
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${rowsOf(table, rows)}`;
}

/** Gives many rows, found by id, each its own values for the same columns. */
export function updateOf<Table extends keyof Tables>(
  table: Table,
  rows: readonly (Partial<Row<Table>> & { id: string })[],
): RawBuilder<unknown> {
  const names = Object.keys(rows[0] ?? {}).filter((name) => name !== 'id');
  const id = sql.ref(`${table}.id`);
  // The list of ids keeps the planner on the index.
  return sql`update ${sql.table(table)}
    set (${columnList(names)}) = row(${columnList(names.map((name) => `given.${name}`))})
    from ${rowsOf(table, rows)} given
    where ${id} = given.id and ${id} = ${anyOf(rows.map((row) => row.id))}`;
}

function columnList(names: readonly string[]): RawBuilder<unknown> {
  return sql.join(names.map((name) => sql.ref(name)));
}

/** A query's rows, fetched as one JSON value: far cheaper to decode, on the embedded database most. */
export async function fetchInBulk<T>(db: Db, query: Expression<T>): Promise<T[]> {
  const { rows } = await sql<{
    all: T[] | null;
  }>`select json_agg(found) as all from ${query} found`.execute(db);
  return rows[0]?.all ?? [];
}

/** Whether a JSON column with `lat` and `lon` lies in a box, spelled as the indexes spell it. */
export function pointWithin(
  column: 'place' | 'homeArea',
  [west, south, east, north]: Bbox,
): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} ->> 'lat')::float8 between ${south} and ${north}
    and (${sql.ref(column)} ->> 'lon')::float8 between ${west} and ${east}`;
}

/** Makes transactions that name the same key take turns, on every instance, until commit. */
export async function lockKey(db: Db, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
