import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Place } from '../../../core/contract/places';
import { useGetPlaceLinesQuery } from '../../api/lines';
import { toRefusal } from '../../api/refusal';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { PlaceRow } from '../shared/places/PlaceRow';

interface Props {
  place: Place;
  now: number;
  onClose: () => void;
}

/** A place with its lines, ended ones too, since most lines come back. */
export function PlaceCard({ place, now, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  // Asking again on each return picks up a line that was just created here.
  const { currentData, error } = useGetPlaceLinesQuery(place.id, { skip: !useIsFocused() });
  const lines = currentData?.lines;
  const status = error ? toRefusal(error).message : lines?.length === 0 && 'No lines here yet';
  return (
    <Card floating testID="place-card" style={styles.card}>
      <PlaceRow
        place={place}
        last={!lines?.length}
        trailing={<IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
      />
      <ScrollView style={styles.lines}>
        {lines?.map((line) => (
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
