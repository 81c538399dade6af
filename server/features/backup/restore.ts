import { sql, type Migration } from 'kysely';
import type { AppContext } from '../../context';
import { MIGRATIONS } from '../../db/migrate';
import { ourTables } from '../../db/schema';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { OperatorError, reasonOf } from '../../operatorError';
import { readBackup, tooNew, type Header } from './backupFile';
import { advanceCounters, countRows, listTables } from './catalog';

/** Loads a backup into an empty database, in one transaction: any failure leaves it empty. */
export async function restore(
  context: AppContext,
  path: string,
  migrations: Record<string, Migration> = MIGRATIONS,
): Promise<Header> {
  const { header, batches } = await readBackup(path);
  const steps = Object.values(migrations);
  const applied = Object.keys(migrations).indexOf(header.migration) + 1;
  if (applied === 0) throw tooNew(path);
  const ours = ourTables(header.migration);

  await transact(context, async (tx) => {
    const tables = await claimEmptyTables(tx.db);
    // An older backup is loaded into the schema of its day, and migrated as its database would be.
    if (applied < steps.length) {
      await sql`drop table ${sql.join(tables.map((name) => sql.id(name)))}`.execute(tx.db);
      for (const step of steps.slice(0, applied)) await step.up(tx.db);
    }

    // A merged line may come before the line that it points to.
    await sql`set constraints all deferred`.execute(tx.db);
    for await (const { table, rows } of batches) {
      // The first release also backed up other programs' tables.
      if (!ours.includes(table)) continue;
      await sql`
        insert into ${sql.id(table)}
        select * from json_populate_recordset(null::${sql.id(table)}, ${`[${rows.join()}]`})
      `.execute(tx.db);
    }
    await sql`set constraints all immediate`.execute(tx.db);
    await advanceCounters(tx.db, ours);

    for (const step of steps.slice(applied)) await step.up(tx.db);
    for (const table of await listTables(tx.db)) await sql`analyze ${sql.id(table)}`.execute(tx.db);
    tx.announce({ kind: 'everything' });
  }).catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`${path} could not be restored: ${reasonOf(error)}.`);
  });
  return { ...header, tables: header.tables.filter(({ name }) => ours.includes(name)) };
}

/** Keeps every other writer out until the transaction ends. */
async function claimEmptyTables(db: Db): Promise<string[]> {
  const tables = await listTables(db);
  for (const table of tables) {
    await sql`lock table ${sql.id(table)} in exclusive mode`.execute(db);
    if ((await countRows(db, table)) > 0) {
      throw new OperatorError('The database is not empty: restore into a new folder or database.');
    }
  }
  return tables;
}
