import type { Place, Where } from '../../../../core/contract/places';
import type { Point } from '../../../../core/rules/geo';

/** A place from search, or a dropped pin that the user names. */
export type PlaceChoice = { place: Place } | { point: Point; name: string };

export function pointOf(choice: PlaceChoice): Point {
  const { lat, lon } = 'place' in choice ? choice.place : choice.point;
  return { lat, lon };
}

export function toWhere(choice: PlaceChoice): Where {
  if ('place' in choice) return { placeId: choice.place.id };
  return { place: { name: choice.name, ...pointOf(choice) } };
}
