import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../adapters/clock';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import { fetchInBulk } from '../../db/sql';
import type { Db } from '../../db/tables';
import { hashToken, SESSION_LIFETIME } from '../../records/people/sessions';

const PHONES_REMEMBERED = 100_000;

interface Inbox {
  userId: string;
  newestSeq: number;
  /** That of the token's session. */
  lastUsedAt: number;
}

/** Whose inbox an alerts token opens, and how far it goes, so that an empty poll needs no query. */
export class PolledInboxes {
  private readonly owners = new LRUCache<string, string>({ max: PHONES_REMEMBERED });
  /** By user, and then by the hash of each of their tokens. */
  private readonly known = new LRUCache<string, Record<string, Inbox>>({ max: PHONES_REMEMBERED });
  private invalidations = 0;
  private wasPolled = false;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  async find(token: string): Promise<Inbox | undefined> {
    const tokenHash = hashToken(token);
    const usedSince = this.clock.now() - SESSION_LIFETIME;
    const known = this.known.get(this.owners.get(tokenHash) ?? '')?.[tokenHash];
    if (known && known.lastUsedAt >= usedSince) return known;

    this.wasPolled = true;
    const invalidationsBefore = this.invalidations;
    const inbox = await this.load(tokenHash, usedSince);
    // What was read may predate a change that arrived meanwhile.
    if (inbox && this.invalidations === invalidationsBefore) {
      this.owners.set(tokenHash, inbox.userId);
      this.known.set(inbox.userId, { ...this.known.get(inbox.userId), [tokenHash]: inbox });
    }
    return inbox;
  }

  forget(users: readonly { userId: string }[]): void {
    this.invalidations += 1;
    for (const { userId } of users) this.known.delete(userId);
  }

  async forgetRecipients(batchId: string): Promise<void> {
    if (!this.wasPolled) return;
    const batch = this.db.selectFrom('notifications').where('batchId', '=', batchId);
    this.forget(await fetchInBulk(this.db, batch.select('userId')));
  }

  forgetAll(): void {
    this.invalidations += 1;
    this.known.clear();
  }

  private async load(tokenHash: string, usedSince: number): Promise<Inbox | undefined> {
    const { rows } = await prepared(sql<Inbox>`
      select "userId", "lastUsedAt",
        (select coalesce(max(seq), 0) from notifications where "userId" = sessions."userId") as "newestSeq"
      from sessions where "alertsTokenHash" = ${tokenHash} and "lastUsedAt" >= ${usedSince}
    `).execute(this.db);
    return rows[0];
  }
}

export function followInboxes({ changes, polledInboxes }: AppContext): void {
  changes.on('account', (accounts) => polledInboxes.forget(accounts));
  changes.on('notifications', async (batches) => {
    for (const { batchId } of batches) await polledInboxes.forgetRecipients(batchId);
  });
  changes.onResync(() => polledInboxes.forgetAll());
}
