import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import { isAhead } from '../../../core/rules/clockSkew';
import { MINUTE, SECOND } from '../../../core/time/durations';
import { newYorkDay, newYorkDayBounds } from '../../../core/time/newYork';
import type { Row } from '../../db/tables';

export type WriteKind = Row<'acceptedWrites'>['kind'];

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

const QUOTAS: Partial<Record<WriteKind, Quota>> = {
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

/** The time of the earliest write of this kind that still counts. */
export function countsFrom(kind: WriteKind, now: number): number {
  return QUOTAS[kind]?.countsFrom(now) ?? now;
}

/** Refuses one more write after these, if they have used up the quota. */
export function checkQuota(
  kind: WriteKind,
  earlier: readonly { createdAt: number }[],
  now: number,
): void {
  const quota = QUOTAS[kind];
  if (!quota) return;
  const times = earlier.map(({ createdAt }) => createdAt).filter((time) => !isAhead(time, now));
  const oldest = times.sort((a, b) => b - a)[quota.limit - 1];
  if (oldest === undefined || oldest < quota.countsFrom(now)) return;
  const retryAfterSec = Math.ceil((quota.freesAt(oldest) - now) / SECOND);
  throw new Refusal('RATE_LIMITED', { message: quota.message, retryAfterSec });
}
