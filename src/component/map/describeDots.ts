import { type Bbox, bboxContains } from '../../../core/rules/geo';
import type { MapPlace } from '../../types/map';
import { categories } from '../line/categories';
import type { Labelled } from './labels';
import { spaceOut } from './spaceOut';

/** In points: far enough that no dot lies under another's touch area. */
const DOT_SPACING = 30;

/** The places in a box as dots. */
export function describeDots(places: readonly MapPlace[], bbox: Bbox, zoom: number): Labelled[] {
  const dots = places
    .filter(({ place }) => bboxContains(bbox, place))
    .map(({ place: { id, name, lat, lon }, category }): Labelled => ({
      marker: { kind: 'place', id, lat, lon, label: `Place: ${name}`, testID: `dot-${id}` },
      words: { icon: categories[category].icon, name, note: null },
    }));
  return spaceOut(dots, DOT_SPACING, zoom);
}
