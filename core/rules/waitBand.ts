import type { Pin } from '../contract/lines';

export const MEDIUM_FROM_MIN = 15;
export const MEDIUM_TO_MIN = 45;

export type WaitBand = 'short' | 'medium' | 'long';
export type PinBand = WaitBand | 'stale' | 'unknown' | 'maybe_ended' | 'ended';

export function waitBand(minutes: number): WaitBand {
  if (minutes < MEDIUM_FROM_MIN) return 'short';
  return minutes <= MEDIUM_TO_MIN ? 'medium' : 'long';
}

/** What a pin looks like. Stale wins over any estimate. */
export function pinBand(pin: Pick<Pin, 'status' | 'headlineMin' | 'doubt'>): PinBand {
  if (pin.status === 'stale') return 'stale';
  if (pin.status !== 'active') return 'ended';
  if (pin.doubt === 'maybe_ended') return 'maybe_ended';
  return pin.headlineMin === null ? 'unknown' : waitBand(pin.headlineMin);
}
