import type { LineString } from 'geojson';
import { isInsideCity } from '../../core/rules/cityLimit';
import type { CrossStreet } from '../../server/data/placeTypes';
import { readDrawn } from './drawn';
import { segments } from './mainStreets';
import { gridBlocks } from './manhattanGrid';
import {
  axis,
  between,
  distance,
  Nearby,
  pointsAlong,
  skew,
  thinOut,
  toPosition,
  toXY,
  type XY,
} from './plane';
import { groupBy } from './transit';

const NUMBERED = /^(.*?)(\d+)( \D+)$/;
/** Stops more blocks apart than this may have anything between them. */
const MAX_BLOCKS_BETWEEN = 8;
const BLOCK_M = { shortest: 40, longest: 320 };
/** A bus stop stands some way from its corner, so a shorter stretch says little of a street's direction. */
const STRETCH_M = { shortest: 120, longest: 900, beyondEnds: 250 };
const DRAWN_BEYOND_ENDS_M = 30;
const SAME_CORNER_M = 400;
const MIN_ANGLE = 30;
const STEP_M = 50;

interface Corner {
  streets: [string, string];
  xy: XY;
}

interface Stretch {
  name: string;
  line: [XY, XY];
}

/** Corners with no bus stop, placed from those that have one and from the streets that are drawn. */
export function inferCorners(withStops: CrossStreet[]): CrossStreet[] {
  const stops = withStops.map(([name, lat, lon]): Corner => ({
    streets: name.split(' & ') as [string, string],
    xy: toXY([lon, lat]),
  }));
  const known = [...stops, ...numberedBetween(stops)];
  const all = [...known, ...crossings([...drawnStretches(), ...stretchesThrough(known)])];
  const keyed = all.map((corner, at) => ({
    ...corner,
    name: corner.streets.toSorted().join(),
    hasStop: at < stops.length,
  }));
  const rows = thinOut(keyed, SAME_CORNER_M)
    .filter(({ hasStop }) => !hasStop)
    .map(({ streets, xy }): CrossStreet => {
      const [lon, lat] = toPosition(xy);
      return [streets.join(' & '), lat, lon];
    });
  return rows.filter(([, lat, lon]) => isInsideCity({ lat, lon }));
}

const bothWays = ({ streets: [a, b], xy }: Corner): { along: string; across: string; xy: XY }[] => [
  { along: a, across: b, xy },
  { along: b, across: a, xy },
];

/** Bedford Av has stops at N 5 St and N 8 St, which places N 6 St and N 7 St. */
function* numberedBetween(stops: Corner[]): Generator<Corner> {
  const numbered = stops.flatMap(bothWays).flatMap(({ along, across, xy }) => {
    const [, before, number, after] = NUMBERED.exec(across) ?? [];
    return number ? { along, pattern: `${before}#${after}`, number: Number(number), xy } : [];
  });
  for (const run of groupBy(numbered, ({ along, pattern }) => `${along} ${pattern}`).values()) {
    run.sort((a, b) => a.number - b.number);
    for (const from of run) {
      const to = run.find(({ number, xy }) => {
        const blocks = number - from.number;
        const block = distance(from.xy, xy) / blocks;
        return (
          blocks <= MAX_BLOCKS_BETWEEN && block >= BLOCK_M.shortest && block <= BLOCK_M.longest
        );
      });
      for (let number = from.number + 1; to && number < to.number; number++) {
        const xy = between(from.xy, to.xy, (number - from.number) / (to.number - from.number));
        yield { streets: [from.along, from.pattern.replace('#', `${number}`)], xy };
      }
    }
  }
}

function drawnStretches(): Stretch[] {
  const drawn = readDrawn<LineString>('streets').flatMap(({ geometry, properties }) =>
    segments(geometry.coordinates.map(toXY)).map((line) => ({
      name: String(properties?.name),
      line,
    })),
  );
  return [...drawn, ...gridBlocks()].map((stretch) => extended(stretch, DRAWN_BEYOND_ENDS_M));
}

/** Joins each corner to the two nearest others on its street. */
function stretchesThrough(corners: Corner[]): Stretch[] {
  const byStreet = groupBy(corners.flatMap(bothWays), ({ along }) => along);
  return [...byStreet].flatMap(([name, points]) =>
    points.flatMap(({ xy: from }) =>
      points
        .map(({ xy }) => ({ to: xy, length: distance(from, xy) }))
        .filter(({ length }) => length >= STRETCH_M.shortest && length <= STRETCH_M.longest)
        .sort((a, b) => a.length - b.length)
        .slice(0, 2)
        .map(({ to, length }) =>
          extended({ name, line: [from, to] }, Math.min(length, STRETCH_M.beyondEnds)),
        ),
    ),
  );
}

function extended({ name, line: [from, to] }: Stretch, meters: number): Stretch {
  const share = meters / distance(from, to);
  return { name, line: [between(from, to, -share), between(from, to, 1 + share)] };
}

function* crossings(stretches: Stretch[]): Generator<Corner> {
  const earlier = new Nearby<{ xy: XY; stretch: Stretch }>();
  for (const stretch of stretches) {
    const points = pointsAlong(...stretch.line, STEP_M);
    const close = new Set(
      points.flatMap((xy) => earlier.within(xy, STEP_M).map((each) => each.stretch)),
    );
    for (const other of close) {
      const xy = other.name !== stretch.name && crossingOf(stretch, other);
      if (xy) yield { streets: [other.name, stretch.name], xy };
    }
    for (const xy of points) earlier.add({ xy, stretch });
  }
}

function crossingOf({ line: [a, b] }: Stretch, { line: [c, d] }: Stretch): XY | undefined {
  if (skew(axis(a, b), axis(c, d)) < MIN_ANGLE) return undefined;
  const side = (from: XY, to: XY, [x, y]: XY): number =>
    (to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]);
  const [sideOfA, sideOfB] = [side(c, d, a), side(c, d, b)];
  const doCross = sideOfA * sideOfB <= 0 && side(a, b, c) * side(a, b, d) <= 0;
  return doCross ? between(a, b, sideOfA / (sideOfA - sideOfB)) : undefined;
}
