import { LIMITS } from '../../../core/contract/limits';
import { CATEGORIES, type Category, type Pin } from '../../../core/contract/lines';
import type { Bbox } from '../../../core/rules/geo';
import { toIso } from '../../../core/time/durations';
import { Freshest } from './freshest';

/** Where each of a pin's numbers lies, among those of its pack. */
const LAT = 0;
const LON = 1;
const CATEGORY = 2;
const LAST_REPORT_AT = 3;
const NUMBERS_PER_PIN = 4;

// A small Buffer that is kept would hold on to the whole pooled block that it was cut from.
const utf8 = new TextEncoder();
const OPENING = utf8.encode('{"lines":[');

/** A comma and the pin's JSON. */
export function encodePin(pin: Pin): Uint8Array {
  return utf8.encode(`,${JSON.stringify(pin)}`);
}

/** Neighbouring pins. A viewport is bound by memory reads, so all it compares lies side by side. */
export class PinPack {
  readonly numbers: number[] = [];
  readonly encodedPins: Uint8Array[] = [];
  private expiresAt = Infinity;

  constructor(private readonly packedAt: number) {}

  add(pin: Pin, encoded: Uint8Array, lastReportAt: number, expiresAt: number): void {
    this.numbers.push(pin.lat, pin.lon, CATEGORIES.indexOf(pin.category), lastReportAt);
    this.encodedPins.push(encoded);
    this.expiresAt = Math.min(this.expiresAt, expiresAt);
  }

  holdsAt(now: number): boolean {
    return now >= this.packedAt && now < this.expiresAt;
  }
}

/** The body of `GET /lines`, in parts. */
export function viewportParts(
  packs: readonly PinPack[],
  [west, south, east, north]: Bbox,
  category: Category | undefined,
  now: number,
): Uint8Array[] {
  const wanted = category && CATEGORIES.indexOf(category);
  const found = new Freshest<Uint8Array>(LIMITS.pinsPerViewport);
  for (const { numbers, encodedPins } of packs) {
    for (let index = 0; index < encodedPins.length; index += 1) {
      const at = index * NUMBERS_PER_PIN;
      const lat = numbers[at + LAT] as number;
      const lon = numbers[at + LON] as number;
      if (lat < south || lat > north || lon < west || lon > east) continue;
      if (category && numbers[at + CATEGORY] !== wanted) continue;
      found.offer(encodedPins[index] as Uint8Array, now - (numbers[at + LAST_REPORT_AT] as number));
    }
  }

  const pins = found.take();
  if (pins[0]) pins[0] = pins[0].subarray(1);
  const closing = `],"truncated":${found.offered > pins.length},"now":"${toIso(now)}"}`;
  return [OPENING, ...pins, Buffer.from(closing)];
}
