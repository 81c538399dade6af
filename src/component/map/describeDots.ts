import { type Bbox, bboxContains, type Point } from '../../../core/rules/geo';
import type { MapPlace } from '../../types/map';
import { eastward, southward, WORLD_WIDTH } from '../../utils/zoom';
import { categories } from '../line/categories';
import type { Labelled } from './labels';

/** In points. No dot then lies under another's target. */
const DOT_SPACING = 30;

/** The places in a box as dots. Dots form no clusters: one that would crowd an earlier one is left out. */
export function describeDots(places: readonly MapPlace[], bbox: Bbox, zoom: number): Labelled[] {
  const reach = DOT_SPACING / (WORLD_WIDTH * 2 ** zoom);
  const touch = (a: Point, b: Point): boolean =>
    Math.abs(eastward(a.lon) - eastward(b.lon)) < reach &&
    Math.abs(southward(a.lat) - southward(b.lat)) < reach;

  const dots: Labelled[] = [];
  for (const { place, category } of places) {
    if (!bboxContains(bbox, place) || dots.some(({ marker }) => touch(marker, place))) continue;
    const { id, name, lat, lon } = place;
    dots.push({
      marker: { kind: 'place', id, lat, lon, label: `Place: ${name}`, testID: `dot-${id}` },
      words: { icon: categories[category].icon, name, note: null },
    });
  }
  return dots;
}
