import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, LineString, Polygon, Position } from 'geojson';
import type { FeatureKind } from '../../web/basemap/featureKind';
import type { Area } from './boroughs';
import { readDrawn } from './drawn';
import { feature, label } from './features';
import {
  type MainStreets,
  pointsOn,
  segments,
  type StreetPoint,
  traceMainStreets,
} from './mainStreets';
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
import { type Block, inferSideStreets } from './sideStreets';
import type { BusStop } from './transit';

const CURB_M = 16;
const CLEAR_OF_KNOWN_M = 50;
const REPEAT_NAME_AFTER_M = 300;
const NAME_SPOT_EVERY_M = 90;

type StreetName = StreetPoint & { name: string };

interface Input {
  busPaths: Position[][];
  stops: BusStop[];
  boroughs: Area[];
  parks: Area[];
}

const isIn = (areas: Area[], xy: XY): boolean =>
  areas.some((area) => booleanPointInPolygon(toPosition(xy), area));

export function streetFeatures({
  busPaths,
  stops,
  boroughs,
  parks,
}: Input): Record<'lines' | 'names' | 'corners', Feature[]> {
  const isBuiltUp = (block: Block): boolean =>
    pointsAlong(...block, 40)
      .slice(1, -1)
      .every((xy) => !isIn(parks, xy) && isIn(boroughs, xy));

  const known = [
    ...readDrawn<LineString>('streets').map(({ geometry, properties }) => ({
      name: String(properties?.name),
      kind: properties?.kind as FeatureKind,
      line: geometry.coordinates.map(toXY),
    })),
    ...gridBlocks()
      .filter(({ line }) => isBuiltUp(line))
      .map((block) => ({ ...block, kind: 'side-street' as const })),
  ];
  const onKnown = new Nearby(known.flatMap(({ line }) => segments(line).flatMap(pointsOn)));

  const main = traceMainStreets(busPaths);
  const inferred = inferSideStreets(busPaths, main)
    .filter((block) => onKnown.within(between(...block, 0.5), CLEAR_OF_KNOWN_M).length === 0)
    .filter(isBuiltUp);
  const tunnels = readDrawn<Polygon>('tunnels');
  const aboveGround = main.lines.flatMap((line) =>
    split(line, (run) => isIn(tunnels, between(...run, 0.5))),
  );

  return {
    lines: [
      ...aboveGround.map((line) => lineFeature('main-street', line)),
      ...inferred.map((line) => lineFeature('side-street', line)),
      ...known.map(({ kind, line }) => lineFeature(kind, line)),
    ],
    names: nameFeatures(
      [
        ...namesFromStops(stops, main),
        ...known.filter(({ kind }) => kind === 'main-street').flatMap(nameSpots),
      ],
      known.filter(({ kind }) => kind === 'side-street').flatMap(nameSpots),
    ),
    corners: cornerFeatures(stops, onKnown),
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

function namesFromStops(stops: BusStop[], main: MainStreets): StreetName[] {
  return stops.flatMap(({ on, position }) => {
    const [nearest, ...others] = main.points.within(toXY(position), CURB_M);
    // Where two bus streets meet, a stop could be on either.
    const isClear = nearest && others.every((other) => skew(other.axis, nearest.axis) < 20);
    return isClear ? { ...nearest, name: on } : [];
  });
}

/** Where a street's name could stand: midway along each segment, then along the long ones. */
function nameSpots({ name, line }: { name: string; line: XY[] }): StreetName[] {
  return segments(line)
    .sort((a, b) => distance(...b) - distance(...a))
    .flatMap((run) => {
      const inner = pointsAlong(...run, NAME_SPOT_EVERY_M).slice(1, -1);
      return [between(...run, 0.5), ...inner].map((xy) => ({ name, xy, axis: axis(...run) }));
    });
}

function nameFeatures(mainNames: StreetName[], sideNames: StreetName[]): Feature[] {
  const ofKind = (kind: FeatureKind) => (spot: StreetName) => ({ ...spot, kind });
  const names = [
    ...mainNames.map(ofKind('street-name')),
    ...sideNames.map(ofKind('side-street-name')),
  ];
  return thinOut(names, REPEAT_NAME_AFTER_M).map(({ kind, name, xy, axis: degrees }) =>
    label(kind, xy, { name, turn: Math.round(degrees - 90) }),
  );
}

/** Where side streets go unnamed, a bus stop still tells which one crosses here. */
function cornerFeatures(stops: BusStop[], onKnown: Nearby<StreetPoint>): Feature[] {
  const corners = stops
    .map(({ at, position }) => ({ name: at, xy: toXY(position) }))
    .filter(({ xy }) => onKnown.within(xy, CLEAR_OF_KNOWN_M).length === 0);
  return thinOut(corners, REPEAT_NAME_AFTER_M / 2).map(({ name, xy }) =>
    label('corner', xy, { name }),
  );
}
