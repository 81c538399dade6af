import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSearchLinesQuery } from '../../api/lines';
import { useSearchPlacesQuery } from '../../api/places';
import { refusalOf } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { EmptyState } from '../../component/ui/EmptyState';
import { useOffline } from '../../store/connection/connection';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { useLines } from '../../store/lines/selectLines';
import { Placeholder } from '../shared/loading/Placeholder';
import { Matches, type ResultsProps } from './Matches';
import { OfflineResults } from './OfflineResults';

/** More would push the places out of sight. */
const LINES_SHOWN = 5;

export function SearchResults(props: ResultsProps): ReactElement {
  const { search, near, onLinePress } = props;
  const navigation = useNavigation();
  const offline = useOffline();
  const foundLines = useSearchLinesQuery(search);
  const foundPlaces = useSearchPlacesQuery(search);
  useCatchUp(foundLines);
  useCatchUp(foundPlaces);
  const matchedLines = useLines(foundLines.data?.ids);

  const refusal = refusalOf(foundLines.error ?? foundPlaces.error);
  const retry = (): void => [foundLines, foundPlaces].forEach(({ refetch }) => refetch());
  if (refusal?.code === 'NO_CONNECTION' || (offline && !foundLines.currentData)) {
    return <OfflineResults {...props} onRetry={retry} />;
  }
  if (refusal || !foundLines.data || !foundPlaces.data) {
    return <Placeholder refusal={refusal} heights={[64, 64, 64]} onRetry={retry} />;
  }

  // Guesses are shown only when neither lines nor places have a good match.
  const isGuess = foundLines.data.weak && !!foundPlaces.data.weak;
  const lines = foundLines.data.weak && !isGuess ? [] : matchedLines.slice(0, LINES_SHOWN);
  const places = foundPlaces.data.weak && !isGuess ? [] : foundPlaces.data.places;
  const addPlace = {
    label: 'Add this place',
    onPress: () =>
      navigation.navigate('NewLine', {
        point: { lat: near.lat, lon: near.lon },
        placeName: search.q,
      }),
  };
  if (lines.length + places.length === 0) {
    return (
      <EmptyState
        icon="search"
        message={`Nothing found for “${search.q}”`}
        detail="Standing there? Report its line, and the place stays in search for everyone."
        action={addPlace}
      />
    );
  }
  return (
    <>
      {isGuess && (
        <Banner tone="info" message="No exact match. These come closest." action={addPlace} />
      )}
      <Matches lines={lines} places={places} onLinePress={onLinePress} />
    </>
  );
}
