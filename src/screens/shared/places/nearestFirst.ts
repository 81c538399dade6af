import { useMemo } from 'react';
import { distanceMeters, type Point } from '../../../../core/rules/geo';
import { usePosition } from '../../../store/device/position';

export function nearestFirst<T extends Point>(items: readonly T[], from: Point): T[] {
  return items
    .map((item) => ({ item, meters: distanceMeters(from, item) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ item }) => item);
}

/** In the order of the distances that rows show, which are from the user when that is known. */
export function useNearestFirst<T extends Point>(items: readonly T[], fallback: Point): T[] {
  const from = usePosition() ?? fallback;
  return useMemo(() => nearestFirst(items, from), [items, from]);
}
