import { CITY_BBOX } from '../../../core/rules/cityLimit';
import type { Bbox, Point } from '../../../core/rules/geo';

const CELL_DEGREES = 0.005;
const [WEST, SOUTH, EAST, NORTH] = CITY_BBOX;
const COLUMNS = Math.ceil((EAST - WEST) / CELL_DEGREES);
const ROWS = Math.ceil((NORTH - SOUTH) / CELL_DEGREES);

const clampedCell = (degrees: number, cells: number): number =>
  Math.max(0, Math.min(cells - 1, Math.floor(degrees / CELL_DEGREES)));
const columnOf = (lon: number): number => clampedCell(lon - WEST, COLUMNS);
const rowOf = (lat: number): number => clampedCell(lat - SOUTH, ROWS);
const cellOf = ({ lat, lon }: Point): number => rowOf(lat) * COLUMNS + columnOf(lon);

interface Cell<T> {
  items: T[];
  /** Each item's latitude and longitude, side by side, so that a search reads no item it rejects. */
  degrees: number[];
}

/** Finds the things in a box. A thing must not move while it is in the grid. */
export class CityGrid<T extends Point> {
  private readonly cells = new Array<Cell<T> | undefined>(COLUMNS * ROWS).fill(undefined);

  add(item: T): void {
    const cell = (this.cells[cellOf(item)] ??= { items: [], degrees: [] });
    cell.items.push(item);
    cell.degrees.push(item.lat, item.lon);
  }

  delete(item: T): void {
    const cell = this.cells[cellOf(item)];
    const at = cell?.items.indexOf(item) ?? -1;
    if (!cell || at < 0) return;
    cell.items.splice(at, 1);
    cell.degrees.splice(2 * at, 2);
  }

  within([west, south, east, north]: Bbox): T[] {
    const found: T[] = [];
    const [firstColumn, lastColumn, lastRow] = [columnOf(west), columnOf(east), rowOf(north)];
    for (let row = rowOf(south); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const cell = this.cells[row * COLUMNS + column];
        if (!cell) continue;
        for (let at = 0; at < cell.items.length; at += 1) {
          const lat = cell.degrees[2 * at] as number;
          const lon = cell.degrees[2 * at + 1] as number;
          if (lat >= south && lat <= north && lon >= west && lon <= east)
            found.push(cell.items[at] as T);
        }
      }
    }
    return found;
  }
}
