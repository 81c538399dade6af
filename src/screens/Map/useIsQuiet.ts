import { useState } from 'react';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import { OVERSCAN, widened } from '../../component/map/useMarkers';
import type { MapLines } from './useMapLines';
import type { NearbySpots } from './useSpots';

/**
 * True while no line is in view and there are places to list. It turns true only once every line is
 * well out of view, so that one at the edge does not make the sheet rise and fall.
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
