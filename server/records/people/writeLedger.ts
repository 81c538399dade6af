import { hash, randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import type { Clock } from '../../adapters/clock';
import { anyOf, fetchInBulk, insertionOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { lockUsers } from './lockUser';
import { checkQuota, countsFrom, type WriteKind } from './quotas';

export interface Write {
  id: string;
  userId: string;
  kind: WriteKind;
  /** What makes two sends of one id the same write. */
  content: unknown;
}

type AcceptedWrite = Row<'acceptedWrites'>;

/** Tells a repeated create from a new one and keeps quotas, in the same few statements for one write or many. */
export class WriteLedger {
  private readonly added: AcceptedWrite[] = [];

  private constructor(
    private readonly db: Db,
    private readonly personIds: Map<string, string>,
    private readonly accepted: AcceptedWrite[],
    private readonly now: number,
  ) {}

  /** For writes of one kind. It takes the lock of every writer. */
  static async open(
    db: Db,
    clock: Clock,
    writes: readonly [Write, ...Write[]],
  ): Promise<WriteLedger> {
    const [{ kind }] = writes;
    const userIds = writes.map(({ userId }) => userId);
    await lockUsers(db, userIds);
    // Read after the locks, since an account may have been deleted during the wait for them.
    const users = await fetchInBulk(
      db,
      db.selectFrom('users').select(['id', 'personId']).where('id', '=', anyOf(userIds)),
    );
    const now = clock.now();
    const everyWrite = db.selectFrom('acceptedWrites').selectAll();
    const accepted = everyWrite
      .where('personId', '=', anyOf(users.map(({ personId }) => personId)))
      .where('kind', '=', kind)
      .where('createdAt', '>=', countsFrom(kind, now))
      .union(everyWrite.where('id', '=', anyOf(writes.map(({ id }) => id))));
    const personIds = new Map(users.map(({ id, personId }) => [id, personId]));
    return new WriteLedger(db, personIds, await fetchInBulk(db, accepted), now);
  }

  /** Whether this very write was accepted before. */
  isReplay(write: Write): boolean {
    const first = this.accepted.find(({ id }) => id === write.id);
    if (first && first.fingerprint !== fingerprint(write)) throw reusedId();
    return first !== undefined;
  }

  /** Counts a write against its person's quota, or refuses it. */
  record(write: Write): this {
    const { id, kind, userId } = write;
    const personId = this.personIds.get(userId);
    if (!personId) throw new Refusal('UNAUTHENTICATED');
    const theirs = this.accepted.filter((one) => one.personId === personId && one.kind === kind);
    checkQuota(kind, theirs, this.now);
    const row = { id, personId, kind, fingerprint: fingerprint(write), createdAt: this.now };
    this.accepted.push(row);
    this.added.push(row);
    return this;
  }

  async store(): Promise<void> {
    await insertionOf('acceptedWrites', this.added).execute(this.db);
  }
}

/** For a write that has no id to repeat it by. It is refused past the quota. */
export async function spendQuota(
  db: Db,
  clock: Clock,
  userId: string,
  kind: WriteKind,
): Promise<void> {
  const write = { id: randomUUID(), userId, kind, content: null };
  const ledger = await WriteLedger.open(db, clock, [write]);
  await ledger.record(write).store();
}

export function reusedId(): Refusal {
  return new Refusal('CONFLICT', { message: 'That id was already used for something else' });
}

function fingerprint({ userId, kind, content }: Write): string {
  return hash('sha256', JSON.stringify([userId, kind, content]), 'base64url');
}
