import { CATEGORIES, type Category } from '../../../core/contract/lines';
import type { Bbox } from '../../../core/rules/geo';
import type { MapEntry } from './mapEntry';
import type { NewestFew } from './newestFew';

/** Where each of a pin's numbers lies, among those of its pack. */
const LAT = 0;
const LON = 1;
const CATEGORY = 2;
const LAST_REPORT_AT = 3;
const COMPUTED_AT = 4;
const EXPIRES_AT = 5;
const NUMBERS_PER_PIN = 6;

/** In place of the category. */
const OFF_MAP = -1;

/** Neighbouring pins. A viewport is bound by memory reads, so all it compares lies side by side. */
export class PinPack {
  private readonly entries: MapEntry[] = [];
  private readonly encodedPins: Uint8Array[] = [];
  private readonly numbers: number[] = [];
  /** No pin is outdated between these two moments. */
  private holdsFrom = -Infinity;
  private holdsUntil = Infinity;

  add(entry: MapEntry): void {
    const { line, lat, lon, computedAt, expiresAt } = entry;
    const category = entry.isOnMap ? CATEGORIES.indexOf(line.category) : OFF_MAP;
    this.entries.push(entry);
    this.encodedPins.push(entry.encodedPin);
    this.numbers.push(lat, lon, category, line.lastReportAt, computedAt, expiresAt);
    this.narrowTo(computedAt, expiresAt);
  }

  delete(entry: MapEntry): void {
    const index = this.entries.indexOf(entry);
    if (index < 0) return;
    this.entries.splice(index, 1);
    this.encodedPins.splice(index, 1);
    this.numbers.splice(index * NUMBERS_PER_PIN, NUMBERS_PER_PIN);
  }

  /** The entries that the clock has outdated. The caller must delete each, and add it anew. */
  outdatedAt(now: number): MapEntry[] {
    if (now >= this.holdsFrom && now < this.holdsUntil) return [];
    [this.holdsFrom, this.holdsUntil] = [-Infinity, Infinity];
    return this.entries.filter((_, index) => {
      const [from, until] = [this.read(index, COMPUTED_AT), this.read(index, EXPIRES_AT)];
      if (now < from || now >= until) return true;
      this.narrowTo(from, until);
      return false;
    });
  }

  offerPins(
    found: NewestFew<Uint8Array>,
    [west, south, east, north]: Bbox,
    category: Category | undefined,
    now: number,
  ): void {
    const wanted = category && CATEGORIES.indexOf(category);
    for (let index = 0; index < this.encodedPins.length; index += 1) {
      const lat = this.read(index, LAT);
      const lon = this.read(index, LON);
      if (lat < south || lat > north || lon < west || lon > east) continue;
      const own = this.read(index, CATEGORY);
      if (own === OFF_MAP || (category && own !== wanted)) continue;
      found.offer(this.encodedPins[index] as Uint8Array, now - this.read(index, LAST_REPORT_AT));
    }
  }

  private read(index: number, field: number): number {
    return this.numbers[index * NUMBERS_PER_PIN + field] as number;
  }

  private narrowTo(from: number, until: number): void {
    this.holdsFrom = Math.max(this.holdsFrom, from);
    this.holdsUntil = Math.min(this.holdsUntil, until);
  }
}
