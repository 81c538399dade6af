import type { ReactElement } from 'react';
import Svg, { Polygon, Rect } from 'react-native-svg';

export type Shape = 'circle' | 'square' | 'octagon' | 'pill' | 'plate';

const EDGE = 1.5;
/** Corner radius and height of the rounded shapes, as shares of the size. */
const rounded = {
  circle: { corner: 0.5, height: 1 },
  square: { corner: 0.22, height: 1 },
  pill: { corner: 0.31, height: 0.62 },
  plate: { corner: 0.12, height: 0.8 },
};
const OCTAGON_CUT = 1 / (2 + Math.SQRT2);

interface Props {
  shape: Shape;
  size: number;
  fill: string;
  edge: string;
  dashed?: boolean;
}

/** The outline of a bullet, centred in a square of `size`. */
export function BulletShape({ shape, size, fill, edge, dashed = false }: Props): ReactElement {
  const paint = {
    fill,
    stroke: edge,
    strokeWidth: EDGE,
    strokeDasharray: dashed ? '4 3' : undefined,
  };
  const width = size - EDGE;
  return (
    <Svg width={size} height={size}>
      {shape === 'octagon' ? (
        <Polygon points={octagon(size)} strokeLinejoin="round" {...paint} />
      ) : (
        <Rect
          x={EDGE / 2}
          y={(size - width * rounded[shape].height) / 2}
          width={width}
          height={width * rounded[shape].height}
          rx={width * rounded[shape].corner}
          {...paint}
        />
      )}
    </Svg>
  );
}

function octagon(size: number): string {
  const [near, far] = [EDGE / 2, size - EDGE / 2];
  const [from, to] = [size * OCTAGON_CUT, size * (1 - OCTAGON_CUT)];
  return `${from},${near} ${to},${near} ${far},${from} ${far},${to} ${to},${far} ${from},${far} ${near},${to} ${near},${from}`;
}
