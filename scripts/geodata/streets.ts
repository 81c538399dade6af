import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, LineString, Polygon, Position } from 'geojson';
import type { FeatureKind } from '../../web/basemap/featureKind';
import { type Area, boroughAt } from './boroughs';
import { readDrawn } from './drawn';
import { feature, label } from './features';
import { type MainStreets, segments, traceMainStreets } from './mainStreets';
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
import { type Block, inferSideStreets } from './sideStreets';
import type { BusStop } from './transit';

const CURB_M = 16;
const STOP_TO_CORNER_M = 30;
const REPEAT_NAME_AFTER_M = 330;

interface StreetName {
  name: string;
  xy: XY;
  axis: number;
}

interface Input {
  busPaths: Position[][];
  stops: BusStop[];
  boroughs: Area[];
  parks: Area[];
}

export function streetFeatures({ busPaths, stops, boroughs, parks }: Input): {
  lines: Feature[];
  names: Feature[];
} {
  const main = traceMainStreets(busPaths);
  const written = readDrawn<LineString>('streets').map(({ geometry, properties }) => ({
    name: String(properties?.name),
    isMain: properties?.kind === 'main-street',
    line: geometry.coordinates.map(toXY),
  }));
  const writtenNames = written.flatMap(({ name, line }) => namesAlong(name, line));
  const onWritten = new Nearby(
    written.flatMap(({ line }) =>
      segments(line).flatMap((run) =>
        pointsAlong(...run, 10).map((xy) => ({ xy, axis: axis(...run) })),
      ),
    ),
  );
  const isWritten = (block: Block): boolean =>
    onWritten
      .within(between(...block, 0.5), 35)
      .some((point) => skew(point.axis, axis(...block)) < 20);

  const isIn = (areas: Area[], xy: XY): boolean =>
    areas.some((area) => booleanPointInPolygon(toPosition(xy), area));
  const blocks = inferSideStreets(
    busPaths,
    main,
    (xy) => !isIn(parks, xy) && !!boroughAt(boroughs, toPosition(xy)),
  ).filter((block) => !isWritten(block));

  const tunnels = readDrawn<Polygon>('tunnels');
  const aboveGround = main.lines.flatMap((line) =>
    split(line, (run) => isIn(tunnels, between(...run, 0.5))),
  );
  const writtenLines = (isMain: boolean): XY[][] =>
    written.filter((street) => street.isMain === isMain).map(({ line }) => line);
  return {
    lines: [
      ...[...aboveGround, ...writtenLines(true)].map((line) => lineFeature('main-street', line)),
      ...[...blocks, ...writtenLines(false)].map((line) => lineFeature('side-street', line)),
    ],
    names: [
      ...nameFeatures('street-name', mainStreetNames(stops, main)),
      ...nameFeatures('side-street-name', [...writtenNames, ...blockNames(stops, blocks)]),
    ],
  };
}

const lineFeature = (kind: FeatureKind, line: XY[]): Feature =>
  feature(kind, { type: 'LineString', coordinates: line.map(toPosition) });

/** The stretches of a line that remain when some of its segments are taken out. */
function split(line: XY[], isCut: (segment: Block) => boolean): XY[][] {
  const stretches: XY[][] = [];
  for (const [from, to] of segments(line).filter((segment) => !isCut(segment))) {
    const last = stretches.at(-1);
    if (last?.at(-1) === from) last.push(to);
    else stretches.push([from, to]);
  }
  return stretches;
}

function mainStreetNames(stops: BusStop[], main: MainStreets): StreetName[] {
  return stops.flatMap(({ on, position }) => {
    const [nearest, ...others] = main.points.within(toXY(position), CURB_M);
    // Where two bus streets meet, a stop could be on either.
    const isClear = nearest && others.every((other) => skew(other.axis, nearest.axis) < 20);
    return isClear ? { ...nearest, name: on } : [];
  });
}

/** A block takes the name of the cross street that the stops at its ends agree on. */
function blockNames(stops: BusStop[], blocks: Block[]): StreetName[] {
  const nearStops = new Nearby(stops.map(({ at, position }) => ({ at, xy: toXY(position) })));
  return blocks.flatMap((block) => {
    const [name, rival] = new Set(
      block.flatMap((end) => nearStops.within(end, STOP_TO_CORNER_M)).map(({ at }) => at),
    );
    return name && !rival ? { name, xy: between(...block, 0.5), axis: axis(...block) } : [];
  });
}

function namesAlong(name: string, line: XY[]): StreetName[] {
  return segments(line)
    .sort((a, b) => distance(...b) - distance(...a))
    .flatMap((run) =>
      pointsAlong(...run, 170)
        .slice(1, -1)
        .concat([between(...run, 0.5)])
        .map((xy) => ({ name, xy, axis: axis(...run) })),
    );
}

function nameFeatures(kind: FeatureKind, names: StreetName[]): Feature[] {
  return thinOut(names, REPEAT_NAME_AFTER_M).map(({ name, xy, axis: degrees }) =>
    label(kind, xy, { name, turn: Math.round(degrees - 90) }),
  );
}
