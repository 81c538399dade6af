import type { Bbox } from '../../core/rules/geo';

/** What the base map covers: the city, with room to see all of it on a tall or a wide screen. */
export const BASE_MAP_BBOX: Bbox = [-74.6, 40.2, -73.35, 41.2];
