import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/contract/places';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { formatFacts } from '../../utils/formatFacts';
import { formatAmenities, formatBriefHours } from '../../utils/formatPlace';
import { PlaceLineRows } from '../shared/places/PlaceLineRows';
import { PlaceRow } from '../shared/places/PlaceRow';
import { ReportHereButton } from '../shared/places/ReportHereButton';
import { useOpenPlace } from '../shared/places/useOpenPlace';
import { usePlace } from '../shared/places/usePlace';

interface Props {
  place: Place;
  now: number;
  onClose: () => void;
}

/** A place with its lines, ended ones too, since most lines come back. */
export function PlaceCard({ place, now, onClose }: Props): ReactElement {
  const openPlace = useOpenPlace();
  const { lines, usual, isLoaded, refusal } = usePlace(place.id, place, now);
  const facts = formatFacts(formatBriefHours(place), formatAmenities(place));
  const news = refusal?.message ?? (isLoaded && lines.length === 0 && 'No reports yet');
  const status = [facts, news].filter(Boolean).join('\n');
  return (
    <Card floating testID="place-card" style={styles.card}>
      <PlaceRow
        place={place}
        last={lines.length === 0}
        trailing={<IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
        onPress={openPlace}
      />
      <ScrollView style={styles.lines}>
        <PlaceLineRows lines={lines} usual={usual} now={now} />
      </ScrollView>
      {!!status && (
        <Text variant="meta" color="muted" style={styles.status}>
          {status}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button compact variant="secondary" label="Details" onPress={() => openPlace(place)} />
        <View style={styles.main}>
          <ReportHereButton compact place={place} lines={lines} now={now} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  lines: { maxHeight: 220 },
  status: { marginBottom: space.md },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  main: { flex: 1 },
});
