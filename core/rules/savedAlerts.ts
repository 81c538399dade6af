import type { Pin } from '../contract/lines';
import { ROUGH_WINDOW } from './estimate';
import { describeDoubt, type DoubtedPin } from './headlineWords';
import { STALE_AFTER } from './lineStatus';
import { formatWait, IN_HOURS_FROM_MIN } from './waitWords';

export const ALERT_CHANGE_MIN = 20;
/** A wait this far above someone's limit is clearly over it, and no longer hovering at it. */
const LIMIT_MARGIN_MIN = 5;

/** How a line stood when its savers were last told of it. */
export interface LineReading {
  headlineMin: number | null;
  /** When the newest report behind the headline was made. */
  estimateAt: number | null;
  ended: boolean;
}

interface Evidence extends Pick<Pin, 'doubt'> {
  /** The forecast for now, where the line has history at this hour. */
  forecastMin: number | null;
}

/** What a save remembers between alerts. */
export interface SaveMemory {
  /** The headline when the line was saved, or at its last alert. */
  baselineMin: number | null;
  /** The saver knows that the wait came under their limit, and it has not clearly risen since. */
  limitMet: boolean;
}

export interface WaitAlert {
  kind: 'wait_changed' | 'wait_under';
  /** The earlier wait, or the limit. */
  againstMin: number;
}

export interface AlertDecision extends SaveMemory {
  alert: WaitAlert | { kind: 'line_started' } | { kind: 'line_ended' } | null;
}

/** A rough wait is old news, and an unconfirmed ending may be a prank. Neither alerts anyone. */
export function isFitToAlert({ rough, doubt }: Pick<Pin, 'rough' | 'doubt'>): boolean {
  return !rough && doubt !== 'maybe_ended';
}

/** What one saver is told when a line goes from one reading to the next. */
export function decideAlert(
  save: SaveMemory & { alertUnderMin: number | null },
  before: LineReading,
  after: LineReading & Evidence,
): AlertDecision {
  const wait = after.headlineMin;
  if (after.ended || wait === null) {
    const alert = after.ended && !before.ended ? ({ kind: 'line_ended' } as const) : null;
    return { alert, baselineMin: null, limitMet: false };
  }

  const silence = silenceBetween(before, after);
  const limit = save.alertUnderMin ?? -Infinity;
  const limitMet = save.limitMet && silence <= STALE_AFTER && wait < limit + LIMIT_MARGIN_MIN;
  if (!limitMet && wait < limit && bearsOut(after, limit)) {
    const alert = { kind: 'wait_under', againstMin: limit } as const;
    return { alert, baselineMin: wait, limitMet: true };
  }
  if (before.headlineMin === null || silence > ROUGH_WINDOW) {
    return { alert: null, baselineMin: wait, limitMet };
  }

  // The baseline catches a slow drift; the previous headline catches a jump across the baseline.
  const baselineMin = save.baselineMin ?? before.headlineMin;
  const againstMin = [before.headlineMin, baselineMin].find(
    (was) => Math.abs(wait - was) >= ALERT_CHANGE_MIN,
  );
  return againstMin === undefined
    ? { alert: null, baselineMin, limitMet }
    : { alert: { kind: 'wait_changed', againstMin }, baselineMin: wait, limitMet };
}

/** Unless it has, `decideAlert` has news only for savers whose limit is above the wait and not met. */
export function hasMoved(before: LineReading, after: LineReading): boolean {
  return (
    before.ended !== after.ended ||
    before.headlineMin !== after.headlineMin ||
    (after.headlineMin !== null && silenceBetween(before, after) > STALE_AFTER)
  );
}

/** Measured between reports, because the line may have gone stale while no server was watching. */
function silenceBetween(before: LineReading, after: LineReading): number {
  return (after.estimateAt ?? Infinity) - (before.estimateAt ?? -Infinity);
}

/** Nobody is sent out on a short wait that the other reports or the line's history dispute. */
function bearsOut({ doubt, forecastMin }: Evidence, limit: number): boolean {
  return doubt !== 'disagree' && (forecastMin ?? 0) < limit + LIMIT_MARGIN_MIN;
}

/** Someone who sets a limit that the line is already under needs no alert to tell them so. */
export function isPlainlyUnder(
  { headlineMin, rough, doubt }: Pick<Pin, 'headlineMin' | 'rough' | 'doubt'>,
  limit: number,
): boolean {
  return headlineMin !== null && headlineMin < limit && !rough && doubt !== 'disagree';
}

/** Whether an alert that quoted `waitMin` would still make its point with the line as it is now. */
export function stillHolds(
  { kind, againstMin, waitMin }: WaitAlert & { waitMin: number },
  { headlineMin, rough }: Pick<Pin, 'headlineMin' | 'rough'>,
): boolean {
  if (headlineMin === null || rough) return false;
  if (kind === 'wait_under') return headlineMin < againstMin;
  return (headlineMin - againstMin) * Math.sign(waitMin - againstMin) >= ALERT_CHANGE_MIN;
}

export function wordAlert({ kind, againstMin }: WaitAlert, pin: DoubtedPin): string {
  const wait = pin.headlineMin ?? againstMin;
  const against =
    Math.max(wait, againstMin) < IN_HOURS_FROM_MIN ? againstMin : formatWait(againstMin);
  const point =
    kind === 'wait_under'
      ? `The wait is ${formatWait(wait)}, under your ${against}`
      : `The wait is ${wait < againstMin ? 'down' : 'up'} to ${formatWait(wait)}, from ${against}`;
  const doubt = describeDoubt(pin);
  return doubt ? `${point}. ${doubt}` : point;
}
