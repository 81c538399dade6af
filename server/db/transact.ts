import { sql, type RawBuilder } from 'kysely';
import { errorCode } from '../operatorError';
import type { Change, ChangeBus } from './changeBus';
import { prepared } from './prepared';
import type { Db } from './tables';

export interface Tx {
  /** The only handle to use meanwhile: the embedded database has one connection. */
  db: Db;
  /** Writes just before the commit, in one statement with all such writes. None sees another. */
  writeLast(write: RawBuilder<unknown>): void;
  /** Tells every instance, this one included, once the transaction has committed. */
  announce(change: Change): void;
  afterCommit(effect: () => void): void;
}

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

/** Commits `work`, then brings this instance's memory up to date, so a writer reads its own write. */
export async function transact<T>(
  { db, changes }: { db: Db; changes: ChangeBus },
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt += 1) {
    const writes: RawBuilder<unknown>[] = [];
    const announced: Change[] = [];
    const effects: (() => void)[] = [];
    let isCommitting = false;
    try {
      const result = await db.transaction().execute(async (transaction) => {
        const value = await work({
          db: transaction,
          writeLast: (write) => writes.push(write),
          announce: (change) => announced.push(change),
          afterCommit: (effect) => effects.push(effect),
        });
        await lastStatement(writes, changes.notice(announced))?.execute(transaction);
        isCommitting = true;
        return value;
      });
      for (const effect of effects) effect();
      await changes.deliver(announced);
      return result;
    } catch (error) {
      // A commit whose answer was lost may still have happened.
      if (isCommitting) changes.fallBehind(error);
      if (errorCode(error) !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

function lastStatement(
  writes: readonly RawBuilder<unknown>[],
  notice: RawBuilder<unknown> | undefined,
): RawBuilder<unknown> | undefined {
  if (writes.length === 0) return notice;
  const steps = writes.map((write, index) => sql`${sql.id(`write${index}`)} as (${write})`);
  return prepared(sql`with ${sql.join(steps)} ${notice ?? sql`select`}`);
}
