import type { Pin } from '../contract/lines';
import { isAhead } from './clockSkew';
import { FRESH_WINDOW, ROUGH_WINDOW } from './estimate';
import { NO_HEADLINE } from './headline';
import { isLive, lineStatus } from './lineStatus';

const NO_WAIT = {
  ...NO_HEADLINE,
  estimateMin: null,
  rough: false,
  reportCount: 0,
  estimateAt: null,
  trend: null,
} as const;

export function hasExpired(pin: Pin, now: number): boolean {
  return pin.validUntil !== null && now >= Date.parse(pin.validUntil);
}

/**
 * What can still be said of a pin that could not be fetched again: rough, then stale, then without
 * an estimate, then ended. Returns the same object while nothing has changed.
 */
export function agePin<T extends Pin>(pin: T, now: number): T {
  if (!isLive(pin.status)) return pin;
  if (isAhead(Date.parse(pin.lastReportAt), now)) return withoutWait(pin, 'stale');
  if (!hasExpired(pin, now)) return pin;

  const status = lineStatus({ lastReportAt: Date.parse(pin.lastReportAt), endedAt: null }, now);
  const age = pin.estimateAt === null ? Infinity : now - Date.parse(pin.estimateAt);
  if (status === 'ended' || age > ROUGH_WINDOW) return withoutWait(pin, status);
  if (age > FRESH_WINDOW) return { ...pin, status, rough: true, trend: null };
  return pin;
}

/** A claim that the line has ended outlasts its wait, and every other doubt goes with it. */
function withoutWait<T extends Pin>(pin: T, status: Pin['status']): T {
  const doubt = pin.doubt === 'maybe_ended' && isLive(status) ? pin.doubt : null;
  return { ...pin, ...NO_WAIT, status, doubt };
}

/** Responses and socket events can overtake each other; writes raise `version`, the clock `validUntil`. */
export function isOlderPin(pin: Pin, than: Pin): boolean {
  if (pin.version !== than.version) return pin.version < than.version;
  return pin.validUntil !== null && (than.validUntil === null || pin.validUntil < than.validUntil);
}
