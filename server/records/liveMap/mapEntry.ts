import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { isListed, toPin, type LineRow } from '../lines/pin';

/** What the clock can change of a line. */
interface Snapshot {
  pin: Pin;
  isOnMap: boolean;
  /** A comma and the pin's JSON. */
  encodedPin: Uint8Array;
  computedAt: number;
  expiresAt: number;
}

export interface MapEntry extends Point, Snapshot {
  readonly line: LineRow;
}

// A small Buffer that is kept would hold on to the whole pooled block that it was cut from.
const utf8 = new TextEncoder();

export function holdsAt({ computedAt, expiresAt }: Snapshot, now: number): boolean {
  return now >= computedAt && now < expiresAt;
}

export function snapshot(line: LineRow, now: number): Snapshot {
  const pin = toPin(line, now);
  const isOnMap = isListed(line) && isLive(pin.status);
  const expiresAt = isOnMap && pin.validUntil ? Date.parse(pin.validUntil) : Infinity;
  const encodedPin = utf8.encode(`,${JSON.stringify(pin)}`);
  return { pin, isOnMap, encodedPin, computedAt: now, expiresAt };
}
