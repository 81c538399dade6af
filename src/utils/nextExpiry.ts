import type { Pin } from '../../core/contract/lines';
import { toIso } from '../../core/time/durations';

/** Among hundreds of pins one expires every few seconds, so the time is rounded up to a step. */
export function nextExpiry(pins: readonly Pin[], stepMs: number): string | null {
  const times = pins.flatMap(({ validUntil }) => (validUntil ? [Date.parse(validUntil)] : []));
  return times.length === 0 ? null : toIso(Math.ceil(Math.min(...times) / stepMs) * stepMs);
}
