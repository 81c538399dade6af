import type { Place } from '../../../../core/contract/places';
import { useSearchPlacesQuery } from '../../../api/places';
import { refusalOf } from '../../../api/refusal';
import { usePosition } from '../../../store/device/position';
import { useSearch } from './useSearch';

interface PlaceSearch {
  /** The last answer stays while the next is on its way. */
  places: Place[];
  /** False while the places are just those around the user. */
  isTyped: boolean;
  nothingFound: boolean;
  /** There are places, but none is a good match. */
  isGuess: boolean;
  problem: string | undefined;
}

/** The places that match a text. With `orNearby`, an empty text finds those around the user. */
export function usePlaceSearch(text: string, { orNearby = false } = {}): PlaceSearch {
  const position = usePosition();
  const search = useSearch(text, position);
  const isTyped = search.q !== '';
  const skip = !isTyped && !(orNearby && position);
  const { data, currentData, error } = useSearchPlacesQuery(search, { skip });
  return {
    places: skip || error ? [] : (data?.places ?? []),
    isTyped,
    nothingFound: isTyped && currentData?.places.length === 0,
    isGuess: isTyped && !!currentData?.weak && currentData.places.length > 0,
    problem: refusalOf(error)?.message,
  };
}
