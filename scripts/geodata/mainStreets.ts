import type { Position } from 'geojson';
import { axis, distance, Nearby, pointsAlong, skew, toXY, type XY } from './plane';

const SAMPLE_EVERY_M = 6;
const SAME_STREET = { metres: 5, degrees: 20 };

/** A point on a street, with the street's direction there. */
export interface StreetPoint {
  xy: XY;
  axis: number;
}

export interface MainStreets {
  lines: XY[][];
  points: Nearby<StreetPoint>;
}

/** Every street that a bus runs along, once, however many routes share it. */
export function traceMainStreets(busPaths: Position[][]): MainStreets {
  const points = new Nearby<StreetPoint>();
  const lines: XY[][] = [];
  const seen = new Set<string>();
  const isTraced = (point: StreetPoint): boolean =>
    points
      .within(point.xy, SAME_STREET.metres)
      .some((other) => skew(other.axis, point.axis) < SAME_STREET.degrees);

  for (const path of busPaths) {
    const traced: StreetPoint[] = [];
    let line: XY[] | null = null;
    for (const [from, to] of segments(path.map(toXY))) {
      const key = [from, to].sort().join();
      const along = seen.has(key) ? [] : pointsOn([from, to]);
      seen.add(key);
      if (along.every(isTraced)) {
        line = null;
        continue;
      }
      if (!line) lines.push((line = [from]));
      line.push(to);
      traced.push(...along);
    }
    traced.forEach((point) => points.add(point));
  }
  return { lines, points };
}

export const pointsOn = (segment: [XY, XY]): StreetPoint[] =>
  pointsAlong(...segment, SAMPLE_EVERY_M).map((xy) => ({ xy, axis: axis(...segment) }));

export function segments(path: XY[]): [XY, XY][] {
  return path.flatMap((to, index) => {
    const from = path[index - 1];
    return from && distance(from, to) > 0 ? [[from, to]] : [];
  });
}
