import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { KEPT_FOR } from '../../../core/rules/retention';
import { HOUR, MINUTE } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import type { AppContext } from '../../context';
import { SharedReads } from '../../db/sharedReads';
import { asPrepared } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { isSuspended } from './people';
import type { Viewer } from './viewer';

export const SESSION_LIFETIME = KEPT_FOR.unusedSession;
/** `lastUsedAt` is only this exact, so that reading is almost never a write. */
const USE_RESOLUTION = HOUR;
const CACHE_LIFETIME = 10 * MINUTE;
const CACHE_SIZE = 50_000;
const NOBODY: ReadonlySet<string> = new Set();

/** Finds who a token belongs to. Any change to an account drops it from memory on every instance. */
export class Sessions {
  private readonly cache = new LRUCache<string, { viewer: Viewer; loadedAt: number }>({
    max: CACHE_SIZE,
  });
  /** An app that launches makes several calls at once. */
  private readonly loads = new SharedReads<Viewer | null>();
  private invalidations = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  viewerFor(token: string): Promise<Viewer | null> {
    return this.viewerForHash(hashToken(token));
  }

  async viewerForHash(tokenHash: string): Promise<Viewer | null> {
    const now = this.clock.now();
    const cached = this.cache.get(tokenHash);
    if (cached && now - cached.loadedAt < CACHE_LIFETIME) return cached.viewer;

    const invalidationsBefore = this.invalidations;
    const viewer = await this.loads.get(tokenHash, () => this.load(tokenHash, now));
    // What was read may predate a change that arrived meanwhile.
    if (viewer && this.invalidations === invalidationsBefore)
      this.cache.set(tokenHash, { viewer, loadedAt: now });
    return viewer;
  }

  forget(userIds: ReadonlySet<string>): void {
    this.invalidations += 1;
    for (const { viewer } of [...this.cache.values()]) {
      if (userIds.has(viewer.id)) this.cache.delete(viewer.tokenHash);
    }
  }

  forgetAll(): void {
    this.invalidations += 1;
    this.cache.clear();
  }

  private async load(tokenHash: string, now: number): Promise<Viewer | null> {
    const row = await this.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'personId', 'displayName', 'role', 'lastUsedAt'])
      .select(isSuspended(sql`users."personId"`).as('suspended'))
      .select(
        sql<string[]>`array(select "blockedId"::text from blocks where "userId" = users.id)`.as(
          'blockedIds',
        ),
      )
      .where('tokenHash', '=', tokenHash)
      .where('lastUsedAt', '>=', now - SESSION_LIFETIME)
      .$call(asPrepared)
      .executeTakeFirst();
    if (!row) return null;

    if (now - row.lastUsedAt > USE_RESOLUTION) {
      await this.db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
    return {
      id: row.id,
      personId: row.personId,
      displayName: row.displayName,
      isModerator: row.role === 'moderator',
      suspended: row.suspended,
      blockedIds: row.blockedIds.length > 0 ? new Set(row.blockedIds) : NOBODY,
      tokenHash,
    };
  }
}

export function followAccounts({ changes, sessions }: AppContext): void {
  changes.on('account', (accounts) =>
    sessions.forget(new Set(accounts.map(({ userId }) => userId))),
  );
  changes.onResync(() => sessions.forgetAll());
}

/** Returns the token, of which only a hash is kept. */
export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export function endSession(context: AppContext, viewer: Viewer): Promise<void> {
  return transact(context, async (tx) => {
    await tx.db.deleteFrom('sessions').where('tokenHash', '=', viewer.tokenHash).execute();
    tx.announce({ kind: 'account', userId: viewer.id });
  });
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
