import { CITY_BBOX } from '../../../core/rules/cityLimit';
import { bboxContains, type Point } from '../../../core/rules/geo';
import { bundledPlaces, crossStreets } from '../../data/bundledPlaces';
import { PointGrid } from '../../data/pointGrid';

/** Most points have a street corner within the first; the last reaches across the harbor. */
const SEARCH_RADII_M = [200, 1000, 8000];

const landmarks = new PointGrid<Point & { name: string }>();
for (const place of bundledPlaces) landmarks.add(place);
for (const [name, lat, lon] of crossStreets) landmarks.add({ name, lat, lon });

/** "Near 5 Av & W 42 St": the closest street corner or bundled place. Empty far from the city. */
export function addressNear(point: Point): string {
  if (!bboxContains(CITY_BBOX, point)) return '';
  for (const meters of SEARCH_RADII_M) {
    const landmark = landmarks.nearest(point, meters);
    if (landmark) return `Near ${landmark.name}`;
  }
  return '';
}
