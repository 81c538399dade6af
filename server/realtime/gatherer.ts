import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../core/time/durations';

/** Many times what telling a socket takes, which bounds one subject's share of the processor. */
const PAUSE_PER_SOCKET_MS = 0.5;
/** A smaller audience is not worth a pause. */
export const CROWD = 50;

/**
 * Sends a subject's first change at once. While a crowd is being told, and for a pause that grows
 * with the crowd, later changes are gathered into one.
 */
export class Gatherer<News> {
  private readonly waiting = new Map<string, News>();
  private readonly sending = new Set<string>();

  /** `send` gives the number of sockets that it told, and must not reject. */
  constructor(
    private readonly combine: (earlier: News, later: News) => News,
    private readonly send: (news: News) => Promise<number>,
    private readonly longestPause = SECOND,
  ) {}

  add(subject: string, news: News): void {
    const earlier = this.waiting.get(subject);
    this.waiting.set(subject, earlier ? this.combine(earlier, news) : news);
    if (!this.sending.has(subject)) void this.sendAll(subject);
  }

  private async sendAll(subject: string): Promise<void> {
    this.sending.add(subject);
    // The writer's answer does not wait for the crowd.
    await nextTurn();
    for (let news; (news = this.waiting.get(subject));) {
      this.waiting.delete(subject);
      const started = performance.now();
      const told = await this.send(news);
      const pause = Math.min(this.longestPause, told * PAUSE_PER_SOCKET_MS);
      const left = started + pause - performance.now();
      if (told >= CROWD && left > 0) await sleep(left, null, { ref: false });
    }
    this.sending.delete(subject);
  }
}
