import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { OwnResource } from '../../core/contract/socket';
import type { Target } from '../../core/contract/targets';
import { SECOND } from '../../core/time/durations';
import { CONNECT_TIMEOUT } from './database';
import { prepared } from './prepared';

/** Names what a commit changed. Whoever cares reads the rows again, so order does not matter. */
export type Change =
  | { kind: 'line'; id: string; version: number }
  | { kind: 'event'; id: string }
  | { kind: 'message'; id: string }
  | { kind: 'review'; id: string }
  | { kind: 'ask'; id: string }
  | ({ kind: 'removed'; lineId: string | null } & Target)
  | { kind: 'account'; userId: string }
  | { kind: 'own'; userId: string; resource: OwnResource }
  | { kind: 'notifications'; batchId: string }
  | { kind: 'place'; id: string }
  | { kind: 'places' }
  | { kind: 'everything' };

type ChangeOf<Kind> = Extract<Change, { kind: Kind }>;
type Handler<T> = (changes: T[]) => void | Promise<void>;

const CHANNEL = 'changes';
/** PostgreSQL limits a payload to 8,000 bytes, and no change takes over 160. */
const CHANGES_PER_PAYLOAD = 48;
const RETRY_DELAY = SECOND / 2;
const HEARTBEAT = 2 * SECOND;

/** The database has gone quiet without closing its connections. */
export class HeartbeatLost extends Error {}

/** Carries changes to this instance's memory and sockets and, on PostgreSQL, to other instances. */
export class ChangeBus {
  private readonly instanceId = randomUUID();
  private readonly handlers = new Map<Change['kind'], Handler<Change>[]>();
  private readonly resyncHandlers: (() => void | Promise<void>)[] = [];
  private readonly behindHandlers: ((cause: unknown) => void)[] = [];
  private listener: pg.Client | null = null;
  private faults = 0;
  private state: 'new' | 'inStep' | 'behind' | 'stopped' = 'new';

  constructor(
    private readonly databaseUrl: string | undefined,
    private readonly log: Logger,
  ) {
    this.on('everything', () => this.fallBehind(new Error('The database was restored')));
  }

  /** False while changes may have been missed, when memory must not be served as live. */
  get isInStep(): boolean {
    return this.state === 'inStep';
  }

  on<Kind extends Change['kind']>(kind: Kind, handler: Handler<ChangeOf<Kind>>): void {
    this.handlers.set(kind, [...(this.handlers.get(kind) ?? []), handler as Handler<Change>]);
  }

  /** Runs at the start, and again after any gap: the handler reloads all that it remembers. */
  onResync(handler: () => void | Promise<void>): void {
    this.resyncHandlers.push(handler);
  }

  /** Runs the moment that a gap opens. */
  onBehind(handler: (cause: unknown) => void): void {
    this.behindHandlers.push(handler);
  }

  async start(): Promise<void> {
    await this.resync();
  }

  async stop(): Promise<void> {
    this.state = 'stopped';
    await this.listener?.end();
  }

  /** The query that tells other instances, if any must be told. They hear only if it commits. */
  notice(changes: readonly Change[]): RawBuilder<unknown> | undefined {
    if (!this.databaseUrl || changes.length === 0) return undefined;
    const payloads: string[] = [];
    for (let start = 0; start < changes.length; start += CHANGES_PER_PAYLOAD) {
      const part = changes.slice(start, start + CHANGES_PER_PAYLOAD);
      payloads.push(this.instanceId + JSON.stringify(part));
    }
    return prepared(
      sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`,
    );
  }

  /** Never rejects: the changes are committed, so a handler's failure only calls for a resync. */
  async deliver(changes: readonly Change[]): Promise<void> {
    try {
      for (const [kind, handlers] of this.handlers) {
        const ofKind = changes.filter((change) => change.kind === kind);
        if (ofKind.length > 0) for (const handler of handlers) await handler(ofKind);
      }
    } catch (error) {
      this.fallBehind(error);
    }
  }

  fallBehind(cause: unknown): void {
    this.faults += 1;
    if (this.state !== 'inStep') return;
    this.state = 'behind';
    this.log.warn({ err: cause }, 'Changes may have been missed; reloading from the database');
    for (const handler of this.behindHandlers) handler(cause);
    void this.catchUp();
  }

  private async catchUp(): Promise<void> {
    while (this.state === 'behind') {
      await this.resync().catch(() => sleep(RETRY_DELAY));
    }
    if (this.isInStep) this.log.info('Back in step with the database');
  }

  private async resync(): Promise<void> {
    let faultsBefore: number;
    do {
      await this.listen();
      faultsBefore = this.faults;
      for (const handler of this.resyncHandlers) await handler();
    } while (this.faults !== faultsBefore && this.state !== 'stopped');
    if (this.state !== 'stopped') this.state = 'inStep';
    else await this.listener?.end();
  }

  private async listen(): Promise<void> {
    if (!this.databaseUrl) return;
    void this.listener?.end();
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT,
      query_timeout: CONNECT_TIMEOUT,
    });
    this.listener = client;
    const onFault = (error: unknown): void => {
      if (this.listener === client) this.fallBehind(error);
    };
    client.on('error', onFault).on('notification', ({ payload = '' }) => {
      if (payload.startsWith(this.instanceId)) return;
      void this.deliver(JSON.parse(payload.slice(this.instanceId.length)) as Change[]);
    });
    await client.connect();
    // A connection that only listens would never notice that the network dropped it.
    const heartbeat = setInterval(() => {
      client.query('select 1').catch((cause: Error) => onFault(new HeartbeatLost(cause.message)));
    }, HEARTBEAT);
    client.on('end', () => clearInterval(heartbeat));
    await client.query(`listen ${CHANNEL}`);
  }
}
