import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../../core/contract/places';
import { isNearEnoughToReport, MIDTOWN, type Point } from '../../../../core/rules/geo';
import { space } from '../../../component/theme/tokens';
import { Card } from '../../../component/ui/Card';
import { ListRow } from '../../../component/ui/ListRow';
import { usePosition } from '../../../store/device/position';
import { nearestFirst } from './nearestFirst';
import type { PlaceChoice } from './placeChoice';
import { PlaceRow } from './PlaceRow';
import { SearchField } from './SearchField';
import { usePlaceSearch } from './usePlaceSearch';

const MATCHES_SHOWN = 5;
const NEARBY_SHOWN = 3;

interface Props {
  onChoose: (choice: PlaceChoice) => void;
  error?: string;
}

/** Sorted here, because the server ranks from a rounded position. */
function placesAtHand(places: Place[], position: Point | null): Place[] {
  if (!position) return [];
  return nearestFirst(places, position)
    .filter((place) => place.kind !== 'neighborhood' && isNearEnoughToReport(position, place))
    .slice(0, NEARBY_SHOWN);
}

/** Offers the places around the user until they type, and a dropped pin for anywhere else. */
export function PlaceFinder({ onChoose, error }: Props): ReactElement {
  const [text, setText] = useState('');
  const position = usePosition();
  const {
    places: found,
    isTyped,
    nothingFound,
    isGuess,
    problem,
  } = usePlaceSearch(text, { orNearby: true });
  const places = isTyped ? found.slice(0, MATCHES_SHOWN) : placesAtHand(found, position);
  const miss = (nothingFound && 'No place by that name') || (isGuess && 'No exact match');
  return (
    <View style={styles.finder}>
      <SearchField
        label="Where is it?"
        placeholder="Search places"
        value={text}
        onChangeText={setText}
        error={error}
        hint={problem ?? (miss ? `${miss}. Drop a pin instead.` : undefined)}
      />
      <Card rows>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onChoose({ place })} />
        ))}
        <ListRow
          last
          icon="pin-outline"
          title="Drop a pin"
          label="Drop a pin"
          detail={position ? 'Starts where you stand' : 'Choose the spot on a map'}
          onPress={() => onChoose({ point: position ?? MIDTOWN, name: text.trim() })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ finder: { gap: space.sm } });
