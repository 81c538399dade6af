import { errorCode } from '../operatorError';
import type { Change, ChangeBus } from './changeBus';
import type { Db } from './tables';

export interface Tx {
  /** The only handle to use meanwhile: the embedded database has one connection. */
  db: Db;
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
    const announced: Change[] = [];
    const effects: (() => void)[] = [];
    let isCommitting = false;
    try {
      const result = await db.transaction().execute(async (transaction) => {
        const value = await work({
          db: transaction,
          announce: (change) => announced.push(change),
          afterCommit: (effect) => effects.push(effect),
        });
        await changes.notice(announced)?.execute(transaction);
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
