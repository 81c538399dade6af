import { LIMITS } from '../../../core/contract/limits';
import type { Category, Pin } from '../../../core/contract/lines';
import type { Bbox, Point } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { MINUTE, toIso } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import { CityGrid } from './cityGrid';
import { isListed, toPin, type LineRow } from './pin';

/** A line that has left the map is remembered this long, so a slow read cannot bring it back. */
const DEPARTED_MEMORY = MINUTE;

export interface BoardEntry extends Point {
  readonly line: LineRow;
  /** The line's own, at hand so that a viewport reads nothing but entries. */
  readonly lastReportAt: number;
  pin: Pin;
  isOnMap: boolean;
  /** A comma and the pin's JSON, made at the first read after each change. */
  json: Uint8Array | null;
  computedAt: number;
  expiresAt: number;
}

/** Every line on the map, in memory. Map reads never reach the database. */
export class LineBoard {
  private readonly entries = new Map<string, BoardEntry>();
  private readonly byPlace = new Map<string, Set<BoardEntry>>();
  private readonly grid = new CityGrid<BoardEntry>();
  private readonly listeners: ((entry: BoardEntry, previous?: BoardEntry) => void)[] = [];

  constructor(private readonly clock: Clock) {}

  /** Hears of every change to a pin, by a write or by the clock, in the middle of that change. */
  onChange(listener: (entry: BoardEntry, previous?: BoardEntry) => void): void {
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
    const { lastReportAt } = line;
    const { pin, isOnMap, json, computedAt, expiresAt } = snapshot(line, this.clock.now());
    // Spelled out, because fields added by a spread are stored apart and are slower to read.
    const entry = { line, lat, lon, lastReportAt, pin, isOnMap, json, computedAt, expiresAt };
    this.entries.set(line.id, entry);
    this.grid.add(entry);
    this.byPlace.set(placeId, (this.byPlace.get(placeId) ?? new Set<BoardEntry>()).add(entry));
    for (const listener of this.listeners) listener(entry, previous);
  }

  /** The body of `GET /lines`, joined from each pin's ready-made bytes. */
  viewportJson(box: Bbox, category: Category | undefined): Buffer {
    const now = this.clock.now();
    const found = this.grid
      .within(box)
      .filter(
        (entry) => (!category || entry.line.category === category) && this.isOnMapAt(entry, now),
      );
    const pins = freshest(found, now).map(
      (entry) => (entry.json ??= utf8.encode(`,${JSON.stringify(entry.pin)}`)),
    );
    if (pins[0]) pins[0] = pins[0].subarray(1);
    const truncated = found.length > pins.length;
    return Buffer.concat([
      OPENING,
      ...pins,
      Buffer.from(`],"truncated":${truncated},"now":"${toIso(now)}"}`),
    ]);
  }

  /** Tells listeners what the clock has changed. Reads are right without it. */
  sweep(): void {
    const now = this.clock.now();
    for (const entry of this.entries.values()) {
      if (!this.isOnMapAt(entry, now) && now - entry.computedAt > DEPARTED_MEMORY) this.drop(entry);
    }
  }

  private isOnMapAt(entry: BoardEntry, now: number): boolean {
    if (now >= entry.expiresAt || now < entry.computedAt) {
      const { validUntil } = entry.pin;
      Object.assign(entry, snapshot(entry.line, now));
      if (entry.pin.validUntil !== validUntil)
        for (const listener of this.listeners) listener(entry);
    }
    return entry.isOnMap;
  }

  private drop(entry: BoardEntry): void {
    const { id, place } = entry.line;
    this.entries.delete(id);
    this.grid.delete(entry);
    const atPlace = this.byPlace.get(place.id);
    atPlace?.delete(entry);
    if (atPlace?.size === 0) this.byPlace.delete(place.id);
  }
}

// A small Buffer that is kept would hold on to the whole pooled block that it was cut from.
const utf8 = new TextEncoder();
const OPENING = Buffer.from('{"lines":[');

function snapshot(
  line: LineRow,
  now: number,
): Omit<BoardEntry, 'line' | 'lastReportAt' | keyof Point> {
  const pin = toPin(line, now);
  const isOnMap = isListed(line) && isLive(pin.status);
  const expiresAt = isOnMap && pin.validUntil ? Date.parse(pin.validUntil) : Infinity;
  return { pin, isOnMap, json: null, computedAt: now, expiresAt };
}

/** Each entry's age and index are packed into one number, as bare numbers sort several times faster. */
function freshest(entries: BoardEntry[], now: number): BoardEntry[] {
  const count = entries.length;
  const keys = new Float64Array(count);
  entries.forEach(
    ({ lastReportAt }, index) => (keys[index] = (now - lastReportAt) * count + index),
  );
  const kept: BoardEntry[] = [];
  for (const key of keys.sort().subarray(0, LIMITS.pinsPerViewport))
    kept.push(entries[key - Math.floor(key / count) * count] as BoardEntry);
  return kept;
}
