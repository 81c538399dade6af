import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { checkAgainstForecast } from '../../../core/rules/headline';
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
  /** The line's forecast when it was last asked for, which marks the pin as unusual if it is off. */
  forecastMin: number | null;
}

// A small Buffer that is kept would hold on to the whole pooled block that it was cut from.
const utf8 = new TextEncoder();

export function holdsAt({ computedAt, expiresAt }: Snapshot, now: number): boolean {
  return now >= computedAt && now < expiresAt;
}

export function snapshot(line: LineRow, forecastMin: number | null, now: number): Snapshot {
  const pin = checkAgainstForecast(toPin(line, now), forecastMin);
  const isOnMap = isListed(line) && isLive(pin.status);
  const expiresAt = isOnMap && pin.validUntil ? Date.parse(pin.validUntil) : Infinity;
  const encodedPin = utf8.encode(`,${JSON.stringify(pin)}`);
  return { pin, isOnMap, encodedPin, computedAt: now, expiresAt };
}
