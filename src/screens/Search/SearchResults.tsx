import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { useSearchLinesQuery } from '../../api/lines';
import { type Search, useSearchPlacesQuery } from '../../api/places';
import { toRefusal } from '../../api/refusal';
import { EmptyState } from '../../component/ui/EmptyState';
import { LoadFailed } from '../../component/ui/LoadFailed';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { Skeleton } from '../../component/ui/Skeleton';
import { useNow } from '../../store/clock';
import { LiveLineRow } from '../shared/LiveLineRow';
import { PlaceRow } from '../shared/PlaceRow';

/** More would push the places out of sight. */
const LINES_SHOWN = 5;

interface Props {
  search: Search;
  onLinePress: (line: Pin) => void;
  onPlacePress: (place: Place) => void;
}

export function SearchResults({ search, onLinePress, onPlacePress }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const foundLines = useSearchLinesQuery(search);
  const foundPlaces = useSearchPlacesQuery(search);

  const error = foundLines.error ?? foundPlaces.error;
  if (error) {
    const retry = (): void => [foundLines, foundPlaces].forEach(({ refetch }) => refetch());
    return <LoadFailed message={toRefusal(error).message} onRetry={retry} />;
  }
  if (!foundLines.data || !foundPlaces.data) return <Skeleton heights={[64, 64, 64]} />;

  const lines = foundLines.data.lines.slice(0, LINES_SHOWN);
  const { places } = foundPlaces.data;
  if (lines.length + places.length === 0) {
    return (
      <EmptyState
        icon="search"
        message={`Nothing found for “${search.q}”`}
        detail="A line can be anywhere in the city: drop a pin where you see it."
        action={{ label: 'Report a line', onPress: () => navigation.navigate('NewLine') }}
      />
    );
  }
  return (
    <>
      {lines.length > 0 && (
        <View>
          <SectionHeading title="Lines" />
          {lines.map((line) => (
            <LiveLineRow key={line.id} line={line} now={now} onPress={onLinePress} />
          ))}
        </View>
      )}
      {places.length > 0 && (
        <View>
          <SectionHeading title="Places" />
          {places.map((place) => (
            <PlaceRow key={place.id} place={place} onPress={onPlacePress} />
          ))}
        </View>
      )}
    </>
  );
}
