import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import rings from './cityLimit.generated.json';
import type { Bbox, Point } from './geo';

export const CITY_BBOX: Bbox = [-74.26, 40.48, -73.69, 40.92];

/** The limit runs down the middle of the rivers, so piers, bridges and ferry landings are inside. */
export function isInsideCity({ lat, lon }: Point): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: rings });
}
