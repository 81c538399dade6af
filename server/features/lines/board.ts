import type { Category, Pin } from '../../../core/contract/lines';
import type { Bbox, Point } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { MINUTE } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import { CityGrid } from './cityGrid';
import { isListed, toPin, type LineRow } from './pin';
import { encodePin, PinPack, viewportParts } from './viewport';

/** A line that has left the map is remembered this long, so a slow read cannot bring it back. */
const DEPARTED_MEMORY = MINUTE;

export interface BoardEntry extends Point {
  readonly line: LineRow;
  pin: Pin;
  isOnMap: boolean;
  encodedPin: Uint8Array;
  computedAt: number;
  expiresAt: number;
}

interface Cell {
  readonly entries: Set<BoardEntry>;
  /** Made at the first read after any of the entries has changed. */
  pack: PinPack | null;
}

/** Every line on the map, in memory. Map reads never reach the database. */
export class LineBoard {
  private readonly entries = new Map<string, BoardEntry>();
  private readonly byPlace = new Map<string, Set<BoardEntry>>();
  private readonly grid = new CityGrid<Cell>(() => ({ entries: new Set(), pack: null }));
  private readonly listeners: ((entry: BoardEntry, previous?: BoardEntry) => void)[] = [];

  constructor(private readonly clock: Clock) {}

  /** Hears of each pin that is here now, then of every change by a write or by the clock, as it happens. */
  onChange(listener: (entry: BoardEntry, previous?: BoardEntry) => void): void {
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
    this.outdateCell(entry).entries.add(entry);
    this.byPlace.set(placeId, (this.byPlace.get(placeId) ?? new Set<BoardEntry>()).add(entry));
    for (const listener of this.listeners) listener(entry, previous);
  }

  /** The body of `GET /lines`, as each pin's ready-made bytes. */
  viewport(box: Bbox, category: Category | undefined): Uint8Array[] {
    const now = this.clock.now();
    const packs = this.grid.cellsTouching(box).map((cell) => this.packOf(cell, now));
    return viewportParts(packs, box, category, now);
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
      this.outdateCell(entry);
      if (entry.pin.validUntil !== validUntil)
        for (const listener of this.listeners) listener(entry);
    }
    return entry.isOnMap;
  }

  private packOf(cell: Cell, now: number): PinPack {
    if (cell.pack?.holdsAt(now)) return cell.pack;
    const pack = new PinPack(now);
    for (const entry of cell.entries) {
      if (!this.isOnMapAt(entry, now)) continue;
      pack.add(entry.pin, entry.encodedPin, entry.line.lastReportAt, entry.expiresAt);
    }
    return (cell.pack = pack);
  }

  private outdateCell(point: Point): Cell {
    const cell = this.grid.cellAt(point);
    cell.pack = null;
    return cell;
  }

  private drop(entry: BoardEntry): void {
    const { id, place } = entry.line;
    this.entries.delete(id);
    this.outdateCell(entry).entries.delete(entry);
    const atPlace = this.byPlace.get(place.id);
    atPlace?.delete(entry);
    if (atPlace?.size === 0) this.byPlace.delete(place.id);
  }
}

function snapshot(line: LineRow, now: number): Omit<BoardEntry, 'line' | keyof Point> {
  const pin = toPin(line, now);
  const isOnMap = isListed(line) && isLive(pin.status);
  const expiresAt = isOnMap && pin.validUntil ? Date.parse(pin.validUntil) : Infinity;
  return { pin, isOnMap, encodedPin: encodePin(pin), computedAt: now, expiresAt };
}
