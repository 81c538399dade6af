import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Place } from '../../../../core/contract/places';
import { distanceMeters } from '../../../../core/rules/geo';
import { useSearchPlacesQuery } from '../../../api/places';
import { refusalOf } from '../../../api/refusal';
import { EmptyState } from '../../../component/ui/EmptyState';
import { ListRow } from '../../../component/ui/ListRow';
import { Sheet } from '../../../component/ui/Sheet';
import { useNow } from '../../../store/connection/clock';
import { formatDistance } from '../../../utils/formatDistance';
import { formatFacts } from '../../../utils/formatFacts';
import { Placeholder } from '../loading/Placeholder';
import { SearchField } from '../places/SearchField';
import { usePlace } from '../places/usePlace';
import { useSearch } from '../places/useSearch';
import { ConfirmWrite } from '../writing/ConfirmWrite';

interface Props {
  /** The duplicate, which will lead to the place chosen. */
  placeId: string;
  merge: (intoId: string) => Promise<unknown>;
  onClose: () => void;
}

const apart = (a: Place, b: Place): string => `${formatDistance(distanceMeters(a, b))} apart`;

/** Offers the places around the duplicate until the moderator types. */
export function MergePlaceSheet({ placeId, merge, onClose }: Props): ReactElement {
  const focused = useIsFocused();
  const { place, refusal, refetch } = usePlace(placeId, undefined, useNow());
  const [text, setText] = useState('');
  const [target, setTarget] = useState<Place | null>(null);
  const found = useSearchPlacesQuery(useSearch(text, place ?? null), { skip: !place });
  const others = found.data?.places.filter(({ id }) => id !== placeId);

  if (place && target) {
    return (
      <ConfirmWrite
        title={`Merge into “${target.name}”?`}
        message={`They are ${apart(place, target)}. Lines and saves move there. This cannot be undone.`}
        confirmLabel="Merge"
        action={() => merge(target.id)}
        onClose={() => setTarget(null)}
      />
    );
  }
  return (
    <Sheet
      visible={focused}
      title="Which place stays?"
      subtitle={place && `“${place.name}” will be merged into it`}
      onClose={onClose}
    >
      <SearchField
        hideLabel
        label="Search places"
        placeholder="Search places"
        value={text}
        onChangeText={setText}
      />
      {place && others && !found.error ? (
        <View>
          {others.length === 0 && <EmptyState icon="search" message="No other place matches" />}
          {others.map((other) => (
            <ListRow
              key={other.id}
              icon="location-outline"
              title={other.name}
              detail={formatFacts(apart(place, other), other.address)}
              last={other === others.at(-1)}
              onPress={() => setTarget(other)}
            />
          ))}
        </View>
      ) : (
        <Placeholder
          noun="place"
          refusal={refusal ?? refusalOf(found.error)}
          heights={[64, 64]}
          onRetry={place ? found.refetch : refetch}
        />
      )}
    </Sheet>
  );
}
