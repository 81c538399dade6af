import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets those who ask for the same thing in one turn of the event loop share one read. The busier
 * the server, the more they are. It starts after they have all asked, so none gets an old answer.
 */
export class SharedReads<Result> {
  private readonly waiting = new Map<string, Promise<Result>>();

  /** `key` must name all that the result depends on. Callers must not change the result. */
  get(key: string, read: () => Promise<Result>): Promise<Result> {
    const shared =
      this.waiting.get(key) ??
      nextTurn().then(() => {
        this.waiting.delete(key);
        return read();
      });
    this.waiting.set(key, shared);
    return shared;
  }
}
