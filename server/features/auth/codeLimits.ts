import { CODE_RESEND_SEC } from '../../../core/contract/account';
import { HOUR, SECOND } from '../../../core/time/durations';

// Both functions take the codes sent to one address in the last day, newest first. The odds that
// these numbers leave a guesser are in docs/accounts.md.

const TRIES_PER_CODE = 5;
const SENDS_PER_HOUR = 5;
/** Past this many wrong tries, the address gets one an hour. Signing in forgives them all. */
const FREE_TRIES_PER_DAY = 25;

export interface TriedCode {
  createdAt: number;
  tries: number;
}

/** When the address may next be sent a code. It is never more than an hour after the last. */
export function nextSendAt(codes: readonly TriedCode[]): number {
  const sentAt = (code?: TriedCode): number => code?.createdAt ?? -Infinity;
  const isRationed = totalTries(codes) >= FREE_TRIES_PER_DAY;
  return Math.max(
    sentAt(codes[0]) + CODE_RESEND_SEC * SECOND,
    sentAt(codes[SENDS_PER_HOUR - 1]) + HOUR,
    isRationed ? sentAt(codes.find(({ tries }) => tries > 0)) + HOUR : -Infinity,
  );
}

/** Whether the newest code may be tried. Every code that is sent has at least one try. */
export function hasTryLeft(codes: readonly TriedCode[]): boolean {
  const tries = codes[0]?.tries ?? Infinity;
  return tries === 0 || (tries < TRIES_PER_CODE && totalTries(codes) < FREE_TRIES_PER_DAY);
}

function totalTries(codes: readonly TriedCode[]): number {
  return codes.reduce((sum, { tries }) => sum + tries, 0);
}
