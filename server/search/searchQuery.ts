import type { SearchQuery } from '../../core/contract/places';
import type { Point } from '../../core/rules/geo';

export const RESULT_LIMIT = 10;

/** Half a position is no position. */
export function positionOf({ lat, lon }: SearchQuery): Point | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}
