import type { Pin } from '../contract/lines';
import { describeDoubt, type DoubtedPin } from './headlineWords';
import { ENDS_AFTER } from './lineStatus';
import { type AlertDecision, decideAlert, type LineReading } from './savedAlerts';
import { formatWait } from './waitWords';

/** A line may have ended by silence, and come back, while no server was watching. */
export function hasStarted(before: LineReading, after: LineReading): boolean {
  if (after.ended || after.estimateAt === null) return false;
  return before.ended || after.estimateAt - (before.estimateAt ?? Infinity) >= ENDS_AFTER;
}

/**
 * What someone who saved a place is told of a line there: that it has started, and that it has come
 * under their limit. Only the line that stands for the place is held against the limit.
 */
export function decidePlaceAlert(
  standsForPlace: boolean,
  ...[save, before, after]: Parameters<typeof decideAlert>
): AlertDecision {
  const { alert, limitMet } = standsForPlace
    ? decideAlert(save, before, after)
    : { alert: null, limitMet: save.limitMet };
  const memory = { baselineMin: null, limitMet };
  if (hasStarted(before, after)) return { alert: { kind: 'line_started' }, ...memory };
  return { alert: alert?.kind === 'wait_under' ? alert : null, ...memory };
}

export function wordStart(pin: DoubtedPin & Pick<Pin, 'placeName'>): string {
  const start = `A line has started at ${pin.placeName}`;
  if (pin.headlineMin === null || pin.rough) return start;
  return [start, `The wait is ${formatWait(pin.headlineMin)}`, describeDoubt(pin)]
    .filter(Boolean)
    .join('. ');
}
