import { sql } from 'kysely';
import { lastMigration, ourTables } from '../../db/schema';
import type { Db } from '../../db/tables';

/** Those of our tables that the database has, each after those that it refers to. */
export async function listTables(db: Db): Promise<string[]> {
  const ours = ourTables((await lastMigration(db)) ?? '');
  const { rows } = await sql<{ name: string; parents: string[] }>`
    select relname as name, array(
      select parent.relname::text
      from pg_constraint join pg_class parent on parent.oid = confrelid
      where conrelid = tables.oid and parent.oid <> tables.oid
      order by 1
    ) as parents
    from pg_class tables join pg_namespace on pg_namespace.oid = relnamespace
    where relkind = 'r' and nspname = current_schema() and relname = any(${ours})
    order by 1
  `.execute(db);

  const parentsOf = new Map(rows.map(({ name, parents }) => [name, parents]));
  const ordered = new Set<string>();
  const visit = (name: string): void => {
    parentsOf.get(name)?.forEach(visit);
    ordered.add(name);
  };
  for (const { name } of rows) visit(name);
  return [...ordered];
}

export async function countRows(db: Db, table: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from ${sql.id(table)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Moves each identity column's counter past the values that were loaded into it. */
export async function advanceCounters(db: Db, tables: readonly string[]): Promise<void> {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where table_schema = current_schema() and table_name = any(${tables}) and is_identity = 'YES'
  `.execute(db);
  for (const { table, column } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.id(column)}))
      from ${sql.id(table)}
    `.execute(db);
  }
}
