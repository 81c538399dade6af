import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Category } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import { type HeldSpot, hourOf, useGetSpotsQuery } from '../../api/spots';
import { useAfterGap } from '../../store/connection/useCatchUp';
import { categoryOf, type MapFilter } from '../../store/device/mapFilter';
import type { MapPlace } from '../../types/map';
import { isAt } from '../shared/places/usePlace';
import { coarse } from '../shared/places/useSearch';
import type { MapLines } from './useMapLines';

/** With more lines than this in view, the list has enough to say without places. */
const FEW_LINES = 5;

export interface NearbySpots {
  /** Known for lines, and with none on the map now. */
  known: HeldSpot[];
  restrooms: Place[];
  /** Only with a category chip on. */
  dots: MapPlace[];
}

const NONE: NearbySpots = { known: [], restrooms: [], dots: [] };

/** The places around `origin` that keep a quiet map useful. */
export function useSpots(
  origin: Point,
  filter: MapFilter,
  lines: MapLines,
  now: number,
): NearbySpots {
  // While the next box loads it has no lines yet, which says nothing of how quiet it is.
  const [hasFewLines, setHasFewLines] = useState(false);
  const showsFew = lines.inView.length <= FEW_LINES;
  if (lines.loaded && showsFew !== hasFewLines) setHasFewLines(showsFew);

  const category = categoryOf(filter);
  const isWanted = category !== undefined || (hasFewLines && filter === null);
  const hour = hourOf(now);
  const query = useGetSpotsQuery(
    { lat: coarse(origin.lat), lon: coarse(origin.lon), category, hour },
    { skip: !isWanted },
  );
  // Their lines catch up with the map's, so a reconnection repeats only a request that failed.
  useAfterGap(query, () => query.isError && query.refetch(), useIsFocused());

  // The last answer stays while the next is on its way, or cannot be had.
  const answer = isWanted ? query.data : undefined;
  const { inView } = lines;
  return useMemo(() => {
    if (!answer) return NONE;
    const hasNoPin = (place: Place): boolean => !inView.some((pin) => isAt(place, pin));
    const spots = answer.spots
      .filter((spot) => !category || spot.category === category)
      .filter(({ place, lineId }) => hasNoPin(place) && !inView.some(({ id }) => id === lineId))
      .map((spot) => (answer.hour === hour ? spot : { ...spot, usualMin: null }));
    const restrooms = !category || category === 'restroom' ? answer.restrooms : [];
    const dotted = [...spots.map(({ place }) => place), ...restrooms.filter(hasNoPin)];
    return {
      known: hasFewLines ? spots : [],
      restrooms,
      dots: category ? toDots(dotted, category) : [],
    };
  }, [answer, inView, category, hour, hasFewLines]);
}

function toDots(places: Place[], category: Category): MapPlace[] {
  return [...new Map(places.map((place) => [place.id, { place, category }])).values()];
}
