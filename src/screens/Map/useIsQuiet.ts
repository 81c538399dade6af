import { useState } from 'react';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import { OVERSCAN, widened } from '../../component/map/useMarkers';
import type { MapLines } from './useMapLines';
import type { NearbySpots } from './useSpots';

/**
 * Whether the sheet's places have more to say than the map. A line must be well out of view before
 * it begins, so that one at the edge does not make the sheet bob.
 */
export function useIsQuiet(bbox: Bbox | null, lines: MapLines, spots: NearbySpots): boolean {
  const [wasQuiet, setWasQuiet] = useState(false);
  const hasPlaces = spots.known.length + spots.restrooms.length > 0;
  const around = lines.loaded && hasPlaces && bbox && widened(bbox, OVERSCAN);
  const isQuiet = wasQuiet
    ? lines.inView.length === 0
    : !!around && !lines.all.some((pin) => bboxContains(around, pin));
  if (isQuiet !== wasQuiet) setWasQuiet(isQuiet);
  return isQuiet;
}
