import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, LineString, MultiLineString, Point, Polygon, Position } from 'geojson';
import { expect, it } from 'vitest';
import { pointsOn, segments } from './mainStreets';
import { Nearby, skew, toPosition, toXY, type XY } from './plane';

function read(path: string): Feature[] {
  const bytes = readFileSync(new URL(`../../${path}`, import.meta.url));
  return JSON.parse(String(path.endsWith('.gz') ? gunzipSync(bytes) : bytes)).features;
}

const pointsOnLine = (line: Position[]) => segments(line.map(toXY)).flatMap(pointsOn);
const manhattan = read('../shared/data/boroughs-water-included.geojson').find(({ properties }) =>
  Object.values(properties!).includes('Manhattan'),
) as Feature<Polygon>;
const inManhattan = ({ xy }: { xy: XY }) => booleanPointInPolygon(toPosition(xy), manhattan);
const surveyed = new Nearby(
  read('../shared/data/osm-manhattan-streets-2019.geojson.gz').flatMap(
    ({ geometry, properties }) =>
      properties!.name
        ? pointsOnLine((geometry as LineString).coordinates).map((point) => ({
            ...point,
            name: String(properties!.name).toLowerCase(),
          }))
        : [],
  ),
);

function share<Item>(what: string, items: Item[], isRight: (item: Item) => boolean) {
  const right = items.filter(isRight).length / items.length;
  console.log(`${what}: ${(right * 100).toFixed(1)}% of ${items.length}`);
  return right;
}

it('draws Manhattan’s side streets within 20 m of a real street that runs the same way', () => {
  const { geometry } = read('web/basemap/streets.geojson').find(
    ({ properties }) => properties!.kind === 'side-street',
  )!;
  const points = (geometry as MultiLineString).coordinates
    .flatMap(pointsOnLine)
    .filter((_, index) => index % 5 === 0)
    .filter(inManhattan);
  const onAStreet = share('Side street points', points, ({ xy, axis }) =>
    surveyed.within(xy, 20).some((real) => skew(real.axis, axis) < 20),
  );
  expect(onAStreet).toBeGreaterThan(0.85);
});

it('puts Manhattan’s street names within 25 m of a street of that name', () => {
  const labels = read('web/basemap/labels.geojson')
    .filter(({ properties }) => properties!.kind.endsWith('street-name'))
    .map(({ geometry, properties }) => ({
      xy: toXY((geometry as Point).coordinates),
      word: new RegExp(
        `\\b${properties!.name.replace(/^(W|E|St) /, '').split(' ')[0]}(?!\\d)`,
        'i',
      ),
    }))
    .filter(inManhattan);
  const rightlyNamed = share('Street names', labels, ({ xy, word }) =>
    surveyed.within(xy, 25).some(({ name }) => word.test(name)),
  );
  expect(rightlyNamed).toBeGreaterThan(0.95);
});
