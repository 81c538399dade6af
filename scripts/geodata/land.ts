import type { Feature, MultiPolygon, Point, Polygon } from 'geojson';
import cityLimit from '../../core/rules/cityLimit.generated.json';
import { BASE_MAP_BBOX } from '../../web/basemap/extent';
import type { Area } from './boroughs';
import { drawnFile, readDrawn } from './drawn';
import { feature } from './features';
import type { Sources } from './sources';

/** The part of the city limit that runs only through water. */
const WATER_BOUNDARY_BBOX = '-74.3,40.4,-73.78,40.875';

export function readParks(sources: Sources): Area[] {
  return sources.reshape<Polygon | MultiPolygon>(
    drawnFile('parks'),
    `-i ${sources.boroughsFile} name=city -proj wgs84 -clip city target=parks`,
  ).features;
}

export function parkNames(sources: Sources): Feature[] {
  return sources
    .reshape<Point>(drawnFile('parks'), '-points inner')
    .features.map(({ geometry, properties }) =>
      feature(properties?.big ? 'big-park-name' : 'park-name', geometry, {
        name: properties?.name,
      }),
    );
}

/** New Jersey, Westchester and Long Island. Their coarse copy of the city's own shore is cut away. */
function readSurroundings(sources: Sources): Feature[] {
  const bbox = BASE_MAP_BBOX.join();
  const limitFile = sources.scratchFile('limit', { type: 'Polygon', coordinates: cityLimit });
  const commands = [
    `-rename-layers seas -clip bbox=${bbox}`,
    `-i ${limitFile} name=limit -clip bbox=${WATER_BOUNDARY_BBOX}`,
    `-rectangle bbox=${bbox} name=beyond -erase seas -erase limit -erase ${drawnFile('hudson')}`,
    '-filter-islands min-area=0.3km2 target=beyond',
  ];
  return sources.reshape(sources.seasFile, commands.join(' ')).features;
}

export function landFeatures(sources: Sources, boroughs: Area[], parks: Area[]): Feature[] {
  return [
    ...readSurroundings(sources).map(({ geometry }) => feature('beyond', geometry)),
    ...boroughs.map(({ geometry }) => feature('city', geometry)),
    ...parks.map(({ geometry }) => feature('park', geometry)),
    ...readDrawn('lakes'),
  ];
}
