import type { Position } from 'geojson';

/** Metres east and north of the middle of the city. Across New York the error is under 0.4%. */
export type XY = [x: number, y: number];

const ORIGIN = { lon: -73.95, lat: 40.72 };
const METRES_PER_DEGREE = { lon: 84_490, lat: 111_050 };

export const toXY = ([lon = 0, lat = 0]: Position): XY => [
  (lon - ORIGIN.lon) * METRES_PER_DEGREE.lon,
  (lat - ORIGIN.lat) * METRES_PER_DEGREE.lat,
];

/** Five decimals: about a metre. */
export const toPosition = ([x, y]: XY): [lon: number, lat: number] => [
  Number((ORIGIN.lon + x / METRES_PER_DEGREE.lon).toFixed(5)),
  Number((ORIGIN.lat + y / METRES_PER_DEGREE.lat).toFixed(5)),
];

export const distance = (a: XY, b: XY): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: XY, b: XY, share: number): XY => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** The direction of the line through two points, in degrees clockwise from north, 0 to 180. */
export const axis = (a: XY, b: XY): number =>
  ((Math.atan2(b[0] - a[0], b[1] - a[1]) * 180) / Math.PI + 360) % 180;

/** The angle between two axes, 0 to 90. */
export const skew = (a: number, b: number): number => 90 - Math.abs(90 - Math.abs(a - b));

/** Points along a segment, both ends included, at most `spacing` apart. */
export function pointsAlong(a: XY, b: XY, spacing: number): XY[] {
  const steps = Math.max(1, Math.ceil(distance(a, b) / spacing));
  return Array.from({ length: steps + 1 }, (_, step) => between(a, b, step / steps));
}

const CELL_M = 50;

/** Finds items near a point while more are being added. */
export class Nearby<Item extends { xy: XY }> {
  private readonly cells = new Map<number, Item[]>();

  constructor(items: Item[] = []) {
    items.forEach((item) => this.add(item));
  }

  add(item: Item): void {
    const key = cellKey(cellOf(item.xy[0]), cellOf(item.xy[1]));
    this.cells.set(key, [...(this.cells.get(key) ?? []), item]);
  }

  /** Nearest first. */
  within(xy: XY, radius: number): Item[] {
    const found: Item[] = [];
    for (let column = cellOf(xy[0] - radius); column <= cellOf(xy[0] + radius); column++) {
      for (let row = cellOf(xy[1] - radius); row <= cellOf(xy[1] + radius); row++) {
        const cell = this.cells.get(cellKey(column, row)) ?? [];
        found.push(...cell.filter((item) => distance(item.xy, xy) <= radius));
      }
    }
    return found.sort((a, b) => distance(a.xy, xy) - distance(b.xy, xy));
  }
}

const cellOf = (metres: number): number => Math.floor(metres / CELL_M);
const cellKey = (column: number, row: number): number => column * 10_000 + row;

/** Drops each item that lies within `radius` of an earlier one of the same name. */
export function thinOut<Item extends { xy: XY; name: string }>(
  items: Item[],
  radius: number,
): Item[] {
  const kept = new Nearby<Item>();
  return items.filter((item) => {
    if (kept.within(item.xy, radius).some(({ name }) => name === item.name)) return false;
    kept.add(item);
    return true;
  });
}
