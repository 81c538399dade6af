import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { useGetPlaceLinesQuery } from '../../api/lines';
import { toRefusal } from '../../api/refusal';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { useAppSelector } from '../../store/hooks';
import { selectMapPins, useLines } from '../../store/lines/selectLines';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { PlaceRow } from '../shared/places/PlaceRow';

interface Props {
  place: Place;
  now: number;
  onClose: () => void;
}

const isAt = ({ name, lat, lon }: Place, pin: Pin): boolean =>
  pin.placeName === name && pin.lat === lat && pin.lon === lon;

/** A place with its lines, ended ones too, since most lines come back. */
export function PlaceCard({ place, now, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useGetPlaceLinesQuery(place.id);
  useCatchUp(query);
  // A line that was added after the answer is known from the map.
  const pinnedIds = useAppSelector(
    (state) => selectMapPins(state).flatMap((pin) => (isAt(place, pin) ? pin.id : [])),
    shallowEqual,
  );
  const lines = useLines([...(query.currentData ?? []), ...pinnedIds]);
  const status = query.error
    ? toRefusal(query.error).message
    : query.currentData && lines.length === 0 && 'No lines here yet';
  return (
    <Card floating testID="place-card" style={styles.card}>
      <PlaceRow
        place={place}
        last={lines.length === 0}
        trailing={<IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
      />
      <ScrollView style={styles.lines}>
        {lines.map((line) => (
          <LiveLineRow
            key={line.id}
            line={line}
            now={now}
            last={line === lines.at(-1)}
            onPress={({ id }) => navigation.navigate('LineDetail', { lineId: id })}
          />
        ))}
      </ScrollView>
      {!!status && (
        <Text variant="meta" color="muted" style={styles.status}>
          {status}
        </Text>
      )}
      <Button
        compact
        label="Report a line here"
        onPress={() => navigation.navigate('NewLine', { place })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  lines: { maxHeight: 220 },
  status: { marginBottom: space.md },
});
