import { distanceMeters, type Point } from '../../../core/rules/geo';

export function nearestFirst<T extends Point>(items: readonly T[], origin: Point): T[] {
  return items
    .map((item) => ({ item, meters: distanceMeters(origin, item) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ item }) => item);
}
