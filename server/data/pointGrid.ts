import { bboxAround, distanceMeters, type Point } from '../../core/rules/geo';

/** About 450 m from north to south. */
const CELL_DEGREES = 0.004;

/** Finds points by distance. Points in different groups never meet. */
export class PointGrid<Item extends Point> {
  private readonly cells = new Map<string, Item[]>();

  add(item: Item, group = ''): void {
    const key = keyOf(cellOf(item.lat), cellOf(item.lon), group);
    const cell = this.cells.get(key);
    if (cell) cell.push(item);
    else this.cells.set(key, [item]);
  }

  /** The nearest item within `meters` that passes the test. */
  nearest(
    point: Point,
    meters: number,
    group = '',
    accepts: (item: Item, distance: number) => boolean = () => true,
  ): Item | undefined {
    const [west, south, east, north] = bboxAround(point, meters);
    let best: Item | undefined;
    let bestDistance = meters;
    for (let row = cellOf(south); row <= cellOf(north); row++) {
      for (let column = cellOf(west); column <= cellOf(east); column++) {
        for (const item of this.cells.get(keyOf(row, column, group)) ?? []) {
          if (item.lat < south || item.lat > north || item.lon < west || item.lon > east) continue;
          const distance = distanceMeters(point, item);
          if (distance > bestDistance || !accepts(item, distance)) continue;
          best = item;
          bestDistance = distance;
        }
      }
    }
    return best;
  }
}

function cellOf(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

function keyOf(row: number, column: number, group: string): string {
  // Joined rather than concatenated, so that a stored key is one flat string.
  return [row, column, group].join();
}
