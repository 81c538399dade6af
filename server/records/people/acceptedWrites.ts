import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import { MINUTE, SECOND } from '../../../core/time/durations';
import { newYorkDay, newYorkDayBounds } from '../../../core/time/newYork';
import type { Db, Row } from '../../db/tables';

export interface Write {
  id: string;
  userId: string;
  kind: Row<'receipts'>['kind'];
  /** What makes two sends of one id the same write. */
  content: unknown;
}

interface Quota {
  limit: number;
  message: string;
  countsFrom(now: number): number;
  freesAt(oldestCounted: number): number;
}

const dayBounds = (time: number): { start: number; end: number } =>
  newYorkDayBounds(newYorkDay(time));

function perDay(limit: number, things: string, verb = 'add'): Quota {
  return {
    limit,
    message: `You can ${verb} ${limit} ${things} a day. Try again tomorrow`,
    countsFrom: (now) => dayBounds(now).start,
    freesAt: (oldest) => dayBounds(oldest).end,
  };
}

const QUOTAS: Partial<Record<Write['kind'], Quota>> = {
  line: perDay(LIMITS.linesPerDay, 'lines'),
  event: perDay(LIMITS.eventsPerDay, 'events'),
  flag: perDay(LIMITS.flagsPerDay, 'flags'),
  ask: perDay(LIMITS.asksPerDay, 'questions', 'ask'),
  message: {
    limit: LIMITS.messagesPerMinute,
    message: `You can send ${LIMITS.messagesPerMinute} messages a minute. Wait a moment`,
    countsFrom: (now) => now - MINUTE + 1,
    freesAt: (oldest) => oldest + MINUTE,
  },
};

export function reusedId(): Refusal {
  return new Refusal('CONFLICT', { message: 'That id was already used for something else' });
}

/** Makes writes take turns across all accounts of one person, so that no two slip under a limit. */
export async function lockUser(db: Db, userId: string): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended("personId"::text, 0)) from users where id = ${userId}
  `.execute(db);
}

/** Whether this very write was accepted before. Takes the user's lock. */
export async function isReplay(db: Db, write: Write): Promise<boolean> {
  await lockUser(db, write.userId);
  const receipt = await db
    .selectFrom('receipts')
    .select('fingerprint')
    .where('id', '=', write.id)
    .executeTakeFirst();
  if (receipt && receipt.fingerprint !== fingerprint(write)) throw reusedId();
  return receipt !== undefined;
}

/** Counts a write against its person's quota, or refuses it. The caller holds the user's lock. */
export async function recordWrite(db: Db, write: Write, now: number): Promise<void> {
  const { id, userId, kind } = write;
  const quota = QUOTAS[kind];
  const personId = db.selectFrom('users').select('personId').where('id', '=', userId);
  if (quota) {
    const counted = await db
      .selectFrom('receipts')
      .select('createdAt')
      .where('personId', '=', personId)
      .where('kind', '=', kind)
      .where('createdAt', '>=', quota.countsFrom(now))
      .orderBy('createdAt', 'desc')
      .limit(quota.limit)
      .execute();
    checkQuota(kind, counted, now);
  }
  const { numAffectedRows } = await sql`
    insert into receipts (id, "personId", kind, fingerprint, "createdAt")
    select ${id}, "personId", ${kind}, ${fingerprint(write)}, ${now} from users where id = ${userId}
  `.execute(db);
  // The account was deleted while this write waited for its turn.
  if (!numAffectedRows) throw new Refusal('UNAUTHENTICATED');
}

/** The time of the earliest write of this kind that still counts. */
export function countsFrom(kind: Write['kind'], now: number): number {
  return QUOTAS[kind]?.countsFrom(now) ?? now;
}

/** Refuses one more write after these, if they have used up the quota. */
export function checkQuota(
  kind: Write['kind'],
  earlier: readonly { createdAt: number }[],
  now: number,
): void {
  const quota = QUOTAS[kind];
  if (!quota) return;
  const oldest = earlier.map(({ createdAt }) => createdAt).sort((a, b) => b - a)[quota.limit - 1];
  if (oldest === undefined || oldest < quota.countsFrom(now)) return;
  const retryAfterSec = Math.ceil((quota.freesAt(oldest) - now) / SECOND);
  throw new Refusal('RATE_LIMITED', { message: quota.message, retryAfterSec });
}

export function fingerprint({ userId, kind, content }: Write): string {
  return hash('sha256', JSON.stringify([userId, kind, content]), 'base64url');
}
