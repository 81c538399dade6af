import { useCallback } from 'react';
import { distanceMeters, type Point } from '../../../../core/rules/geo';
import { usePosition } from '../../../store/device/position';

/** Metres from the user to a point, or null while their position is unknown. */
export function useDistanceTo(): (point: Point) => number | null {
  const position = usePosition();
  return useCallback((point) => position && distanceMeters(position, point), [position]);
}
