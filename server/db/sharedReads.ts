import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets those who ask for the same thing while it is being read share the next read. The busier the
 * server, the more they are. It starts after they have all asked, so none gets an old answer.
 */
export class SharedReads<Result> {
  private readonly next = new Map<string, Promise<Result>>();
  private readonly underWay = new Map<string, Promise<Result>>();

  /** `key` must name all that the result depends on. Callers must not change the result. */
  get(key: string, read: () => Promise<Result>): Promise<Result> {
    const shared = this.next.get(key) ?? this.readInTurn(key, read);
    this.next.set(key, shared);
    return shared;
  }

  private async readInTurn(key: string, read: () => Promise<Result>): Promise<Result> {
    await Promise.allSettled([this.underWay.get(key), nextTurn()]);
    this.next.delete(key);
    const reading = read().finally(() => this.underWay.delete(key));
    this.underWay.set(key, reading);
    return reading;
  }
}
