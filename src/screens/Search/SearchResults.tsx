import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { useSearchLinesQuery } from '../../api/lines';
import { type Search, useSearchPlacesQuery } from '../../api/places';
import { refusalOf } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { EmptyState } from '../../component/ui/EmptyState';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useNow } from '../../store/connection/clock';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { useLines } from '../../store/lines/selectLines';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { Placeholder } from '../shared/loading/Placeholder';
import { PlaceRow } from '../shared/places/PlaceRow';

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
  useCatchUp(foundLines);
  useCatchUp(foundPlaces);
  const matchedLines = useLines(foundLines.data?.ids);

  const refusal = refusalOf(foundLines.error ?? foundPlaces.error);
  if (refusal || !foundLines.data || !foundPlaces.data) {
    const retry = (): void => [foundLines, foundPlaces].forEach(({ refetch }) => refetch());
    return <Placeholder refusal={refusal} heights={[64, 64, 64]} onRetry={retry} />;
  }

  // Guesses are shown only when neither lines nor places have a good match.
  const isGuess = foundLines.data.weak && !!foundPlaces.data.weak;
  const lines = foundLines.data.weak && !isGuess ? [] : matchedLines.slice(0, LINES_SHOWN);
  const places = foundPlaces.data.weak && !isGuess ? [] : foundPlaces.data.places;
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
      {isGuess && <Banner tone="info" message="No exact match. These come closest." />}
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
