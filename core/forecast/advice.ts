import type { Advice, WaitRange } from '../contract/forecast';
import { LIMITS } from '../contract/limits';
import { formatRange } from '../rules/waitWords';
import { toIso } from '../time/durations';
import { inNewYork } from '../time/newYork';

export interface Moment extends WaitRange {
  at: number;
}

const WORTH_SAYING_MIN = 10;
/** Advice names the foot of a slope, not its first step. */
const MOST_OF_THE_CHANGE = 0.75;

/**
 * Names the first time from which the wait is clearly shorter than now or, failing that, clearly
 * longer. Clearly means that the ranges do not touch, that the live wait shown beside the
 * sentence agrees, and that it still holds half an hour on.
 */
export function adviseOn(
  now: WaitRange,
  liveMin: number | null,
  halfHours: readonly (Moment | null)[],
): Advice | null {
  const lowest = Math.min(now.lowMin, liveMin ?? now.lowMin);
  const highest = Math.max(now.highMin, liveMin ?? now.highMin);
  const gap = (later: WaitRange): number => Math.abs(later.waitMin - now.waitMin);
  const firstLasting = (differs: (later: WaitRange) => boolean): Moment | undefined => {
    const holds = (later?: Moment | null): later is Moment =>
      !!later && differs(later) && gap(later) >= WORTH_SAYING_MIN;
    const lasting = halfHours.filter(
      (later, index): later is Moment => holds(later) && holds(halfHours[index + 1]),
    );
    const widest = Math.max(...lasting.map(gap));
    return lasting.find((later) => gap(later) >= MOST_OF_THE_CHANGE * widest);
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
    text: `Usually ${kind} after ${clock}: ${formatRange({ lowMin: low, highMin: high })}`,
  };
}
