import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';
import type { Sources } from './sources';

export type Area = Feature<Polygon | MultiPolygon>;

/** The five boroughs' land, with piers and islands, to within 3 m. */
export function readBoroughs(sources: Sources): Area[] {
  return sources.reshape<Polygon | MultiPolygon>(
    sources.boroughsFile,
    '-simplify dp interval=3m -proj wgs84 -filter-fields BoroName',
  ).features;
}

export function boroughAt(boroughs: Area[], position: Position): string | undefined {
  return boroughs.find((borough) => booleanPointInPolygon(position, borough))?.properties?.BoroName;
}
