import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import { anyOf, fetchInBulk, insertionOf } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { checkQuota, countsFrom, fingerprint, reusedId, type Write } from './acceptedWrites';

type Receipt = Row<'receipts'>;

/** `isReplay` and `recordWrite` for a group of writes, in the same few statements however many they are. */
export class WriteLedger {
  private readonly added: Receipt[] = [];

  private constructor(
    private readonly personIds: Map<string, string>,
    private readonly receipts: Receipt[],
    private readonly now: number,
  ) {}

  /** Takes the lock of every writer. */
  static async open(
    db: Db,
    kind: Write['kind'],
    writes: readonly Write[],
    now: number,
  ): Promise<WriteLedger> {
    const writers = db
      .selectFrom('users')
      .select(['id', 'personId'])
      .where('id', '=', anyOf(writes.map(({ userId }) => userId)))
      .orderBy('personId');
    await sql`select count(pg_advisory_xact_lock(hashtextextended("personId"::text, 0)))
      from ${writers} writers`.execute(db);
    // Read after the locks, since an account may have been deleted during the wait for them.
    const users = await fetchInBulk(db, writers);
    const receipts = db
      .selectFrom('receipts')
      .selectAll()
      .where((eb) =>
        eb('personId', '=', anyOf(users.map(({ personId }) => personId)))
          .and('kind', '=', kind)
          .and('createdAt', '>=', countsFrom(kind, now)),
      )
      .union(
        db
          .selectFrom('receipts')
          .selectAll()
          .where('id', '=', anyOf(writes.map(({ id }) => id))),
      );
    const personIds = new Map(users.map(({ id, personId }) => [id, personId]));
    return new WriteLedger(personIds, await fetchInBulk(db, receipts), now);
  }

  isReplay(write: Write): boolean {
    const receipt = this.receipts.find(({ id }) => id === write.id);
    if (receipt && receipt.fingerprint !== fingerprint(write)) throw reusedId();
    return receipt !== undefined;
  }

  /** Counts a write against its person's quota, or refuses it. */
  record(write: Write): void {
    const { id, kind, userId } = write;
    const personId = this.personIds.get(userId);
    if (!personId) throw new Refusal('UNAUTHENTICATED');
    const theirs = this.receipts.filter((one) => one.personId === personId && one.kind === kind);
    checkQuota(kind, theirs, this.now);
    const receipt = { id, personId, kind, fingerprint: fingerprint(write), createdAt: this.now };
    this.receipts.push(receipt);
    this.added.push(receipt);
  }

  async store(db: Db): Promise<void> {
    if (this.added.length > 0) await insertionOf('receipts', this.added).execute(db);
  }
}
