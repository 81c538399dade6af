import { sql } from 'kysely';
import type { AppContext } from '../context';
import { diskFullMessage, isDiskFull, type Embedded } from '../db/embedded';

const readOnly = new WeakSet<Embedded>();

/** The embedded engine stops when it cannot write its log, so writes are refused before then. */
export async function guardDiskSpace({ config, database, db, log }: AppContext): Promise<void> {
  const { embedded } = database;
  if (!embedded) return;
  const isFull = await isDiskFull(config.DATA_DIR);
  if (isFull === readOnly.has(embedded)) return;

  // The engine has one session, so this holds for every query.
  await sql`set default_transaction_read_only = ${sql.lit(isFull)}`.execute(db);
  if (isFull) {
    readOnly.add(embedded);
    log.error(diskFullMessage(config.DATA_DIR));
  } else {
    readOnly.delete(embedded);
    log.info('The disk has room again');
  }
}
