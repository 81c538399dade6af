import type { ColumnType, Generated } from 'kysely';
import type { Place, PlaceDetails } from '../../../core/contract/places';
import type { Json } from './json';

export interface Places extends Omit<Place, keyof PlaceDetails> {
  /** A bundled place gets a row only once there is something to store about it. */
  source: 'import' | 'pin' | 'bundle';
  providerPlaceId: string | null;
  details: ColumnType<PlaceDetails | null, string | null | undefined, string | null>;
  retired: Generated<boolean>;
  hidden: Generated<boolean>;
  mergedInto: string | null;
  /** Rises when it is hidden, restored, moved or merged. */
  version: Generated<number>;
}

/** Each imported data set, as its last whole export showed it. */
export interface PlaceSources {
  id: string;
  columns: Json<string[]>;
  placeIds: Json<string[]>;
}
