import acrossCityLine from './acrossCityLine.json';
import corners from './crossStreets.generated.json';
import inferred from './inferredCorners.generated.json';
import neighborhoodRows from './neighborhoods.generated.json';
import type { BundledPlace, CrossStreet } from './placeTypes';
import queuePlaces from './queuePlaces.json';
import stations from './stations.generated.json';

export type { BundledPlace, CrossStreet };

export const neighborhoods = neighborhoodRows as BundledPlace[];

/** What search knows before any import. docs/data-sources.md says where each part comes from. */
export const bundledPlaces = [
  ...queuePlaces,
  ...acrossCityLine,
  ...stations,
  ...neighborhoods,
] as BundledPlace[];

/** Street corners such as "5 Av & W 42 St", which name a dropped pin. */
export const crossStreets = corners as CrossStreet[];

/** Corners with no bus stop. They are placed less surely, so only a search for one finds it. */
export const inferredCorners = inferred as CrossStreet[];
