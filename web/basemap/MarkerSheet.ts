import type { Point } from '../../core/rules/geo';
import { eastward, southward, WORLD_WIDTH } from '../../src/utils/zoom';
import { BASE_MAP_BBOX } from './extent';

export interface View {
  center: Point;
  zoom: number;
}

const [WEST, SOUTH, EAST, NORTH] = BASE_MAP_BBOX;
const WIDTH = eastward(EAST) - eastward(WEST);
const HEIGHT = southward(SOUTH) - southward(NORTH);

function fromCorner({ lat, lon }: Point): { x: number; y: number } {
  return { x: eastward(lon) - eastward(WEST), y: southward(lat) - southward(NORTH) };
}

/** In percent, so that it holds at every zoom. */
export function spotOnSheet(point: Point): { left: string; top: string } {
  const { x, y } = fromCorner(point);
  return { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` };
}

/** One clear element over the whole base map. It carries every marker, so a pan moves one layer. */
export class MarkerSheet {
  readonly element = document.createElement('div');

  constructor(opening: View) {
    Object.assign(this.element.style, {
      position: 'absolute',
      left: '50%',
      top: '50%',
      zIndex: '1',
      pointerEvents: 'none',
      willChange: 'transform',
    });
    this.show(opening);
  }

  show({ center, zoom }: View): void {
    const scale = WORLD_WIDTH * 2 ** zoom;
    const { x, y } = fromCorner(center);
    Object.assign(this.element.style, {
      width: `${WIDTH * scale}px`,
      height: `${HEIGHT * scale}px`,
      // Whole pixels keep the figures sharp.
      transform: `translate(${Math.round(-x * scale)}px, ${Math.round(-y * scale)}px)`,
    });
  }
}
