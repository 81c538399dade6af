import { LIMITS } from '../../../core/contract/limits';
import type { Category, Pin } from '../../../core/contract/lines';
import { isAhead } from '../../../core/rules/clockSkew';
import type { Bbox } from '../../../core/rules/geo';
import { MINUTE, toIso } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import { holdsAt, snapshot, type MapEntry } from './mapEntry';
import { CityGrid } from './cityGrid';
import { NewestFew } from './newestFew';
import { toPin, type LineRow } from '../lines/pin';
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
  private sweptAt: number;

  constructor(private readonly clock: Clock) {
    this.sweptAt = clock.now();
  }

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

  /** The pin of any row, which is ready-made for the row that is here. */
  pinOf(line: LineRow, now: number): Pin {
    const entry = this.entries.get(line.id);
    if (entry?.line !== line) return toPin(line, now);
    if (!holdsAt(entry, now)) this.renew(entry, now);
    return entry.pin;
  }

  hasLiveLineAt(placeId: string): boolean {
    const now = this.clock.now();
    for (const entry of this.byPlace.get(placeId) ?? [])
      if (this.isOnMapAt(entry, now)) return true;
    return false;
  }

  /** A place's lines that are on the map now. */
  entriesAt(placeId: string): MapEntry[] {
    const now = this.clock.now();
    return [...(this.byPlace.get(placeId) ?? [])].filter((entry) => this.isOnMapAt(entry, now));
  }

  /** Takes a committed row, unless a later version is already here. */
  put(line: LineRow): void {
    const previous = this.entries.get(line.id);
    if (previous && previous.line.version >= line.version) return;
    if (previous) this.drop(previous);

    const { id: placeId, lat, lon } = line.place;
    const forecastMin = previous?.forecastMin ?? null;
    const entry = { line, lat, lon, forecastMin, ...snapshot(line, forecastMin, this.clock.now()) };
    this.entries.set(line.id, entry);
    this.grid.cellAt(entry).add(entry);
    this.byPlace.set(placeId, (this.byPlace.get(placeId) ?? new Set<MapEntry>()).add(entry));
    for (const listener of this.listeners) listener(entry, previous);
  }

  /** Ignored if the line has been written since. */
  setForecast({ id, version }: LineRow, forecastMin: number | null): void {
    const entry = this.entries.get(id);
    if (entry?.line.version !== version || entry.forecastMin === forecastMin) return;
    entry.forecastMin = forecastMin;
    this.renew(entry, this.clock.now());
  }

  /** The body of `GET /lines`, joined from each pin's ready-made bytes. */
  viewport(box: Bbox, category: Category | undefined): Buffer {
    const now = this.clock.now();
    const found = new NewestFew<Uint8Array>(LIMITS.pinsPerViewport);
    for (const pack of this.grid.cellsTouching(box)) {
      for (const entry of pack.outdatedAt(now)) this.renew(entry, now);
      pack.offerPins(found, box, category, now);
    }
    const pins = found.take();
    if (pins[0]) pins[0] = pins[0].subarray(1);
    const closing = `],"truncated":${found.offered > pins.length},"now":"${toIso(now)}"}`;
    return Buffer.concat([OPENING, ...pins, Buffer.from(closing)]);
  }

  /** Tells listeners what the clock has changed. Reads are right without it. */
  sweep(): void {
    const now = (this.sweptAt = this.clock.now());
    for (const entry of this.entries.values()) {
      if (!this.isOnMapAt(entry, now) && now - entry.computedAt > DEPARTED_MEMORY) this.drop(entry);
    }
  }

  /** Whether the clock has gone back since the last sweep, which may have dropped lines too early. */
  wasClockPutBack(): boolean {
    return isAhead(this.sweptAt, this.clock.now());
  }

  /** The lines whose latest report has been in the future for at least this long. */
  aheadFor(duration: number): string[] {
    const now = this.clock.now();
    const ids: string[] = [];
    for (const { line, computedAt } of this.entries.values())
      if (isAhead(line.lastReportAt, now) && now - computedAt >= duration) ids.push(line.id);
    return ids;
  }

  private isOnMapAt(entry: MapEntry, now: number): boolean {
    if (!holdsAt(entry, now)) this.renew(entry, now);
    return entry.isOnMap;
  }

  private renew(entry: MapEntry, now: number): void {
    const { validUntil, otherMin } = entry.pin;
    const pack = this.grid.cellAt(entry);
    pack.delete(entry);
    pack.add(Object.assign(entry, snapshot(entry.line, entry.forecastMin, now)));
    if (entry.pin.validUntil !== validUntil || entry.pin.otherMin !== otherMin)
      for (const listener of this.listeners) listener(entry, entry);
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
