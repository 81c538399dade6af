import { CITY_BBOX } from '../../../core/rules/cityLimit';
import { bboxContains, type Bbox, type Point } from '../../../core/rules/geo';

const CELL_DEGREES = 0.005;
const [WEST, SOUTH, EAST, NORTH] = CITY_BBOX;
const COLUMNS = Math.ceil((EAST - WEST) / CELL_DEGREES);
const ROWS = Math.ceil((NORTH - SOUTH) / CELL_DEGREES);

const clampedCell = (degrees: number, cells: number): number =>
  Math.max(0, Math.min(cells - 1, Math.floor(degrees / CELL_DEGREES)));
const columnOf = (lon: number): number => clampedCell(lon - WEST, COLUMNS);
const rowOf = (lat: number): number => clampedCell(lat - SOUTH, ROWS);
const cellOf = ({ lat, lon }: Point): number => rowOf(lat) * COLUMNS + columnOf(lon);

/** Finds the things in a box. A thing must not move while it is in the grid. */
export class CityGrid<T extends Point> {
  private readonly cells = new Array<T[] | undefined>(COLUMNS * ROWS).fill(undefined);

  add(item: T): void {
    (this.cells[cellOf(item)] ??= []).push(item);
  }

  delete(item: T): void {
    const cell = cellOf(item);
    this.cells[cell] = this.cells[cell]?.filter((other) => other !== item);
  }

  within(box: Bbox): T[] {
    const found: T[] = [];
    const [firstColumn, lastColumn, lastRow] = [columnOf(box[0]), columnOf(box[2]), rowOf(box[3])];
    for (let row = rowOf(box[1]); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const cell = this.cells[row * COLUMNS + column];
        if (cell) for (const item of cell) if (bboxContains(box, item)) found.push(item);
      }
    }
    return found;
  }
}
