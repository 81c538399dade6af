import { stat } from 'node:fs/promises';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import { OperatorError } from '../../operatorError';
import { readBackup } from './backupFile';

/**
 * A backup may replace only an earlier backup of the same database. A line's row is never erased,
 * so that database has every line in the file; another city, or an outdated copy of this one, does
 * not. Accounts tell cities apart before there are lines.
 */
export async function checkReplaceable(db: Db, path: string): Promise<void> {
  const existing = await stat(path).catch(() => null);
  if (!existing?.size) return;

  const { users, lines } = await idsIn(path);
  const isSameCity =
    lines.length > 0
      ? (await countKnown(db, 'lines', lines)) === lines.length
      : users.length === 0 || (await countKnown(db, 'users', users)) > 0;
  if (!isSameCity) {
    throw new OperatorError(
      `${path} holds another city, or a later state of this one: check --data or DATABASE_URL, or choose another file.`,
    );
  }
}

async function idsIn(path: string): Promise<Record<'users' | 'lines', string[]>> {
  const ids = { users: [] as string[], lines: [] as string[] };
  for await (const { table, rows } of (await readBackup(path)).batches) {
    if (table === 'users' || table === 'lines')
      ids[table].push(...rows.map((row) => (JSON.parse(row) as { id: string }).id));
    // Lines refer to users, and so come after them.
    else if (ids.lines.length > 0) break;
  }
  return ids;
}

async function countKnown(db: Db, table: 'users' | 'lines', ids: string[]): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('id', '=', anyOf(ids))
    .executeTakeFirstOrThrow();
  return count;
}
