import type { ReactElement } from 'react';
import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import { useSearchPlacesQuery } from '../../api/places';
import { nearestFirst, useNearestFirst } from '../shared/places/nearestFirst';
import { PlaceRow } from '../shared/places/PlaceRow';
import { useSearch } from '../shared/places/useSearch';
import { NearbySection } from './NearbySection';

const SHOWN = 3;

interface Props {
  near: Point;
  onPress: (place: Place) => void;
}

/** Someone who taps the Restroom chip needs a restroom, with or without a line. */
export function NearestRestrooms({ near, onPress }: Props): ReactElement | null {
  const { data } = useSearchPlacesQuery(useSearch('restroom', near));
  // Search ranks a place with a live line above nearer ones.
  const nearest = nearestFirst(data?.places ?? [], near).slice(0, SHOWN);
  const places = useNearestFirst(nearest, near);
  if (places.length === 0) return null;
  return (
    <NearbySection title="Nearest known restrooms">
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={onPress} last={place === places.at(-1)} />
      ))}
    </NearbySection>
  );
}
