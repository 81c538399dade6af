import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { MINUTE } from '../../core/time/durations';
import type { Instance } from './instance';
import { withDatabase, type City, type Store } from './lab';
import * as writes from './writes';
import type { LineSpot, Outcome, Write } from './writes';

const RETRY_DELAY = 50;
const GIVE_UP_AFTER = 10 * MINUTE;

/**
 * Users who write all sorts of things, within every quota, and retry as the app does. It remembers
 * what was acknowledged. Any answer but success, a 503 or a lost connection fails the scenario.
 */
export class Crowd {
  readonly lines: LineSpot[] = [];
  /** Tries that ended in a 503, and those that lost their connection. */
  readonly setbacks = { refused: 0, cut: 0 };
  /** Writes that turned out to be committed although their first answer never came. */
  replays = 0;
  private readonly acknowledged: Pick<Write, 'table' | 'id'>[] = [];
  private turns = 0;
  private tries = 0;
  private isRunning = false;
  private workers: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly city: City,
    private readonly instances: Instance[],
  ) {}

  get count(): number {
    return this.acknowledged.length;
  }

  async openLines(count: number): Promise<void> {
    const open = async (index: number): Promise<LineSpot> => {
      const write = writes.newLine(writes.spot(index));
      await this.perform(write, index);
      return { id: write.id, ...writes.spot(index) };
    };
    this.lines.push(...(await Promise.all(Array.from({ length: count }, (_, at) => open(at)))));
  }

  start({ workers, pause = 0 }: { workers: number; pause?: number }): void {
    this.isRunning = true;
    const work = async (): Promise<void> => {
      while (this.isRunning) await Promise.all([this.takeTurn(), sleep(pause)]);
    };
    this.workers = Promise.all(Array.from({ length: workers }, work));
    this.workers.catch(() => (this.isRunning = false));
  }

  /** Waits until this many more writes have been acknowledged. */
  async progress(more: number): Promise<void> {
    const goal = this.count + more;
    await this.until(() => this.count >= goal);
  }

  async until(isDone: () => boolean): Promise<void> {
    while (!isDone()) {
      if (!this.isRunning) await this.workers;
      await sleep(2);
    }
  }

  /** Lets the writes under way finish, so that none is left in doubt. */
  async stop(): Promise<void> {
    this.isRunning = false;
    await this.workers;
  }

  /** Asserts that the database holds each acknowledged write once, and no other. */
  verify(store: Store = this.city.store): Promise<void> {
    return withDatabase(store, async (db) => {
      for (const [table, column] of Object.entries(writes.MARKER_COLUMNS)) {
        const { rows } = await sql<{ marker: string }>`
          select ${sql.id(column)} as marker from ${sql.id(table)} where ${sql.id(column)} is not null
        `.execute(db);
        const stored = new Set(rows.map(({ marker }) => marker));
        const expected = this.acknowledged.filter((write) => write.table === table);
        assert.deepEqual(
          expected.filter(({ id }) => !stored.has(id)),
          [],
          `${table} were lost`,
        );
        assert.equal(rows.length, expected.length, `${table} were doubled`);
      }
      const { rows: torn } = await sql`
        select id from lines
        where "lastReportAt" is distinct from (select max("createdAt") from reports where "lineId" = lines.id)
          or "ratingCount" <> (select count(*) from reviews where "lineId" = lines.id)
      `.execute(db);
      assert.deepEqual(torn, [], 'Lines disagree with their reports or reviews');
    });
  }

  /** No two turns pair the same user and line, so no cooldown applies. */
  private async takeTurn(): Promise<void> {
    const userCount = this.city.tokens.length;
    // The first round's pairs are those of the lines' creators.
    const turn = userCount + this.turns++;
    const user = turn % userCount;
    const line = this.lines[(Math.floor(turn / userCount) + user) % this.lines.length];
    assert(line && turn < userCount * this.lines.length, 'The crowd is too small for this run');
    for (const write of writesFor(turn, line)) await this.perform(write, user);
  }

  private async perform(write: Write, user: number): Promise<void> {
    const deadline = performance.now() + GIVE_UP_AFTER;
    for (let isRetry = false; ; isRetry = true) {
      const outcome = await this.attempt(write, user);
      if (outcome && outcome.status < 300) {
        const isCreate = write.table !== 'saves' && write.table !== 'messages';
        if (isRetry && isCreate && outcome.status === 200) this.replays += 1;
        this.acknowledged.push({ table: write.table, id: write.id });
        return;
      }
      const problem = `A write to ${write.table} got ${JSON.stringify(outcome?.body)}`;
      assert(!outcome || outcome.body.code === 'UNAVAILABLE', problem);
      assert(performance.now() < deadline, `${problem} for too long`);
      await sleep(RETRY_DELAY);
    }
  }

  /** Null if no answer came. Each try goes to the next instance, as a balancer would send it. */
  private async attempt(write: Write, user: number): Promise<Outcome | null> {
    const instance = this.instances[this.tries++ % this.instances.length];
    if (!instance?.url) return null;
    const outcome = await write.send(instance.as(this.city.tokens[user])).catch(() => null);
    if (!outcome) this.setbacks.cut += 1;
    else if (outcome.status === 503) this.setbacks.refused += 1;
    return outcome;
  }
}

/** The cycle's length is prime, so each user's turns are spread over every kind of write. */
function writesFor(turn: number, line: LineSpot): Write[] {
  const report = writes.report(line, ((turn * 7) % 19) * 5);
  switch (turn % 23) {
    case 0:
      return [writes.newLine(writes.spot(turn))];
    case 4:
    case 15:
      return [writes.message(line)];
    case 8:
      return [writes.save(line)];
    case 11:
      return [report, writes.review(line)];
    case 18:
      return [writes.newEvent(line)];
    case 21:
      return [writes.itinerary(line)];
    default:
      return [report];
  }
}
