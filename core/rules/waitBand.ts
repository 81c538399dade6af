import type { Pin } from '../contract/lines';

export const MEDIUM_FROM_MIN = 15;
export const MEDIUM_TO_MIN = 45;

export type WaitBand = 'short' | 'medium' | 'long';
export type PinBand = WaitBand | 'stale' | 'unknown' | 'ended';

export function waitBand(minutes: number): WaitBand {
  if (minutes < MEDIUM_FROM_MIN) return 'short';
  return minutes <= MEDIUM_TO_MIN ? 'medium' : 'long';
}

/** What a pin looks like. Stale wins over any estimate. */
export function pinBand({ status, estimateMin }: Pick<Pin, 'status' | 'estimateMin'>): PinBand {
  if (status === 'stale') return 'stale';
  if (status !== 'active') return 'ended';
  return estimateMin === null ? 'unknown' : waitBand(estimateMin);
}
