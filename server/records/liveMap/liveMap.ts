import { LIMITS } from '../../../core/contract/limits';
import type { Category, Pin } from '../../../core/contract/lines';
import type { Bbox } from '../../../core/rules/geo';
import { MINUTE, toIso } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import { snapshot, type MapEntry } from './mapEntry';
import { CityGrid } from './cityGrid';
import { NewestFew } from './newestFew';
import type { LineRow } from '../lines/pin';
import { PinPack } from './pinPack';

/** A line that has left the map is remembered this long, so a slow read cannot bring it back. */
const DEPARTED_MEMORY = MINUTE;

const OPENING = Buffer.from('{"lines":[');

/** Every line on the map, in memory. Map reads never reach the database. */
export class LiveMap {
  private readonly entries = new Map<string, MapEntry>();
  private readonly byPlace = new Map<string, Set<MapEntry>>();
  private readonly grid = new CityGrid(() => new PinPack());
  private readonly listeners: ((entry: MapEntry, previous?: MapEntry) => void)[] = [];

  constructor(private readonly clock: Clock) {}

  /** Hears of each pin that is here now, then of every change by a write or by the clock, as it happens. */
  onChange(listener: (entry: MapEntry, previous?: MapEntry) => void): void {
    for (const entry of this.entries.values()) listener(entry);
    this.listeners.push(listener);
  }

  ids(): string[] {
    return [...this.entries.keys()];
  }

  line(id: string): LineRow | undefined {
    return this.entries.get(id)?.line;
  }

  /** The line's pin, if it is on the map now. */
  pin(id: string): Pin | undefined {
    const entry = this.entries.get(id);
    return entry && this.isOnMapAt(entry, this.clock.now()) ? entry.pin : undefined;
  }

  /** A pin's JSON, which is ready-made if the pin came from this board. */
  jsonOf(pin: Pin): Uint8Array {
    const entry = this.entries.get(pin.id);
    return entry?.pin === pin ? entry.encodedPin.subarray(1) : Buffer.from(JSON.stringify(pin));
  }

  hasLiveLineAt(placeId: string): boolean {
    const now = this.clock.now();
    for (const entry of this.byPlace.get(placeId) ?? [])
      if (this.isOnMapAt(entry, now)) return true;
    return false;
  }

  /** Takes a committed row, unless a later version is already here. */
  put(line: LineRow): void {
    const previous = this.entries.get(line.id);
    if (previous && previous.line.version >= line.version) return;
    if (previous) this.drop(previous);

    const { id: placeId, lat, lon } = line.place;
    const entry = { line, lat, lon, ...snapshot(line, this.clock.now()) };
    this.entries.set(line.id, entry);
    this.grid.cellAt(entry).add(entry);
    this.byPlace.set(placeId, (this.byPlace.get(placeId) ?? new Set<MapEntry>()).add(entry));
    for (const listener of this.listeners) listener(entry, previous);
  }

  /** The body of `GET /lines`, as each pin's ready-made bytes. */
  viewport(box: Bbox, category: Category | undefined): Uint8Array[] {
    const now = this.clock.now();
    const found = new NewestFew<Uint8Array>(LIMITS.pinsPerViewport);
    for (const pack of this.grid.cellsTouching(box)) {
      for (const entry of pack.outdatedAt(now)) this.renew(entry, now);
      pack.offerPins(found, box, category, now);
    }
    const pins = found.take();
    if (pins[0]) pins[0] = pins[0].subarray(1);
    const closing = `],"truncated":${found.offered > pins.length},"now":"${toIso(now)}"}`;
    return [OPENING, ...pins, Buffer.from(closing)];
  }

  /** Tells listeners what the clock has changed. Reads are right without it. */
  sweep(): void {
    const now = this.clock.now();
    for (const entry of this.entries.values()) {
      if (!this.isOnMapAt(entry, now) && now - entry.computedAt > DEPARTED_MEMORY) this.drop(entry);
    }
  }

  private isOnMapAt(entry: MapEntry, now: number): boolean {
    if (now >= entry.expiresAt || now < entry.computedAt) this.renew(entry, now);
    return entry.isOnMap;
  }

  private renew(entry: MapEntry, now: number): void {
    const { validUntil } = entry.pin;
    const pack = this.grid.cellAt(entry);
    pack.delete(entry);
    pack.add(Object.assign(entry, snapshot(entry.line, now)));
    if (entry.pin.validUntil !== validUntil) for (const listener of this.listeners) listener(entry);
  }

  private drop(entry: MapEntry): void {
    const { id, place } = entry.line;
    this.entries.delete(id);
    this.grid.cellAt(entry).delete(entry);
    const atPlace = this.byPlace.get(place.id);
    atPlace?.delete(entry);
    if (atPlace?.size === 0) this.byPlace.delete(place.id);
  }
}
