import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../core/contract/errors';
import { errorCode } from '../operatorError';

interface Waiting<In, Out> {
  item: In;
  resolve(result: Out): void;
  reject(error: unknown): void;
}

const GROUP_SIZE = 200;
const MAX_WAITING = 10_000;
/** PostgreSQL's classes for bad values and broken constraints: one item's fault, not the server's. */
const DATA_ERROR = /^2[23]/;

/** For `catch`: a refusal is one item's answer, and any other error fails the group. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** Shares one transaction, and so one disk sync, among the writes that arrive while another commits. */
export class GroupCommit<In, Out> {
  private readonly waiting: Waiting<In, Out>[] = [];
  private underWay = 0;

  /**
   * `commit` answers each item in order, with its result or its refusal. With two groups at once,
   * one is prepared while the database works on the other.
   */
  constructor(
    private readonly commit: (items: In[]) => Promise<(Out | Refusal)[]>,
    private readonly groupsAtOnce = 1,
  ) {}

  submit(item: In): Promise<Out> {
    if (this.waiting.length >= MAX_WAITING) return Promise.reject(new Refusal('UNAVAILABLE'));
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      if (this.waiting.length === 1 && this.underWay < this.groupsAtOnce) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.underWay += 1;
    while (this.waiting.length > 0) {
      // Lets more requests arrive, and keeps the embedded database from starving the event loop.
      await nextTurn();
      const group = this.waiting.splice(0, GROUP_SIZE);
      if (group.length > 0) await this.settle(group);
    }
    this.underWay -= 1;
  }

  private async settle(group: Waiting<In, Out>[]): Promise<void> {
    try {
      const results = await this.commit(group.map(({ item }) => item));
      results.forEach((result, index) => {
        if (result instanceof Refusal) group[index]?.reject(result);
        else group[index]?.resolve(result);
      });
    } catch (error) {
      const canIsolate = group.length > 1 && DATA_ERROR.test(errorCode(error) ?? '');
      for (const member of group) {
        if (canIsolate) await this.settle([member]);
        else member.reject(error);
      }
    }
  }
}
