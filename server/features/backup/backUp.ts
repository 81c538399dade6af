import { sql } from 'kysely';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { MIGRATIONS } from '../../db/migrate';
import { lastMigration } from '../../db/schema';
import type { Db } from '../../db/tables';
import { OperatorError, reasonOf } from '../../operatorError';
import { ROWS_PER_BATCH, writeBackup, type Batch, type Header } from './backupFile';
import { countRows, listTables } from './catalog';
import { checkReplaceable } from './checkReplaceable';

/** Writes the database as it stood at one instant, however much is written meanwhile. */
export async function backUp({ db, clock }: AppContext, path: string): Promise<Header> {
  await checkReplaceable(db, path);
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot
    .execute(async (frozen) => {
      const migration = (await lastMigration(frozen)) ?? '';
      // A newer release may have tables that this one would leave out.
      if (!(migration in MIGRATIONS)) throw new Error('the database belongs to a newer release');
      const tables: Header['tables'] = [];
      for (const name of await listTables(frozen))
        tables.push({ name, rows: await countRows(frozen, name) });
      const header = { migration, createdAt: toIso(clock.now()), tables };
      await writeBackup(path, header, readRows(frozen, tables));
      return header;
    })
    .catch((error: unknown) => {
      throw new OperatorError(`The backup could not be written to ${path}: ${reasonOf(error)}.`);
    });
}

async function* readRows(db: Db, tables: Header['tables']): AsyncGenerator<Batch> {
  for (const { name } of tables) {
    await sql`declare reader cursor for select row_to_json(stored)::text as json from ${sql.id(name)} stored`.execute(
      db,
    );
    for (;;) {
      const { rows } = await sql<{
        json: string;
      }>`fetch ${sql.lit(ROWS_PER_BATCH)} from reader`.execute(db);
      if (rows.length === 0) break;
      yield { table: name, rows: rows.map(({ json }) => json) };
    }
    await sql`close reader`.execute(db);
  }
}
