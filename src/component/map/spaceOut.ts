import type { Point } from '../../../core/rules/geo';
import { eastward, southward, WORLD_WIDTH } from '../../utils/zoom';
import type { Labelled } from './labels';

/** For markers that form no clusters: leaves out each that is within `spacing` points of an earlier one. */
export function spaceOut(markers: readonly Labelled[], spacing: number, zoom: number): Labelled[] {
  const reach = spacing / (WORLD_WIDTH * 2 ** zoom);
  const touch = (a: Point, b: Point): boolean =>
    Math.abs(eastward(a.lon) - eastward(b.lon)) < reach &&
    Math.abs(southward(a.lat) - southward(b.lat)) < reach;

  const kept: Labelled[] = [];
  for (const next of markers) {
    if (!kept.some(({ marker }) => touch(marker, next.marker))) kept.push(next);
  }
  return kept;
}
