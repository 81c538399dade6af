import type { Advice, WaitRange } from '../contract/forecast';
import { LIMITS } from '../contract/limits';
import { toIso } from '../time/durations';
import { inNewYork } from '../time/newYork';

export interface Moment extends WaitRange {
  at: number;
}

const WORTH_SAYING_MIN = 10;

/**
 * Names the first time from which the wait is clearly shorter than now or, failing that, clearly
 * longer. Clearly means that the ranges do not touch, that the live estimate shown beside the
 * sentence agrees, and that it still holds half an hour on.
 */
export function adviseOn(
  now: WaitRange,
  liveMin: number | null,
  halfHours: readonly (Moment | null)[],
): Advice | null {
  const lowest = Math.min(now.lowMin, liveMin ?? now.lowMin);
  const highest = Math.max(now.highMin, liveMin ?? now.highMin);
  const firstLasting = (differs: (later: WaitRange) => boolean): Moment | undefined => {
    const holds = (later?: Moment | null): later is Moment =>
      !!later && differs(later) && Math.abs(later.waitMin - now.waitMin) >= WORTH_SAYING_MIN;
    return halfHours.find((later, i): later is Moment => holds(later) && holds(halfHours[i + 1]));
  };

  const shorter = firstLasting((later) => later.highMin < lowest);
  if (shorter) return word('shorter', shorter);
  const longer = firstLasting((later) => later.lowMin > highest);
  return longer ? word('longer', longer) : null;
}

function word(kind: Advice['kind'], later: Moment): Advice {
  const step = LIMITS.waitStepMin;
  const low = step * Math.round(later.lowMin / step);
  const high = Math.max(low + step, step * Math.round(later.highMin / step));
  const clock = inNewYork(later.at).format('h:mm a').replace(':00', '');
  return {
    kind,
    at: toIso(later.at),
    text: `Usually ${kind} after ${clock}: ${low} to ${high} min`,
  };
}
