import type { Target } from '../../../core/contract/targets';
import type { Db } from '../../db/tables';
import { filterWords, type PublicText } from '../../text/wordFilter';
import { openCase } from './cases';
import { findItem } from './items';

/**
 * A write of public text calls this once, in its transaction, when the row has been written.
 * A refused word throws a field error, which undoes the write. A doubtful one opens a case.
 */
export async function screenWords(
  db: Db,
  target: Target,
  written: PublicText,
  now: number,
): Promise<void> {
  if (filterWords(written) === 'review') await askForReview(db, target, now);
}

/** For writes that share a transaction, each of which must pass `filterWords` before it is stored. */
export async function askForReview(db: Db, target: Target, now: number): Promise<void> {
  await openCase(db, await findItem(db, target), now, 'words');
}
