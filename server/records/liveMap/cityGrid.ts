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

/** The city in cells of a few blocks. A cell is made when it is first needed. */
export class CityGrid<Cell> {
  private readonly cells = new Array<Cell | undefined>(COLUMNS * ROWS).fill(undefined);

  constructor(private readonly createCell: () => Cell) {}

  cellAt({ lat, lon }: Point): Cell {
    return (this.cells[rowOf(lat) * COLUMNS + columnOf(lon)] ??= this.createCell());
  }

  cellsTouching([west, south, east, north]: Bbox): Cell[] {
    const found: Cell[] = [];
    const [firstColumn, lastColumn, lastRow] = [columnOf(west), columnOf(east), rowOf(north)];
    for (let row = rowOf(south); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const cell = this.cells[row * COLUMNS + column];
        if (cell) found.push(cell);
      }
    }
    return found;
  }
}
