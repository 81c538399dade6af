import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/contract/places';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { EmptyState } from '../../component/ui/EmptyState';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useIsSaved } from '../../store/saved/saved';
import { PlaceLineRows } from '../shared/places/PlaceLineRows';
import type { PlaceView } from '../shared/places/usePlace';

interface Props extends Pick<PlaceView, 'lines' | 'usual'> {
  place: Place;
  now: number;
}

export function PlaceLines({ place, lines, usual, now }: Props): ReactElement {
  const isSaved = useIsSaved(place.id);
  if (lines.length === 0) {
    return (
      <EmptyState
        message="No reports yet"
        detail={
          isSaved
            ? 'When a line starts here, it shows up in Saved.'
            : 'Save this place to hear when a line starts.'
        }
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeading title="Lines here" />
      <Card rows style={styles.card}>
        <PlaceLineRows lines={lines} usual={usual} now={now} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { paddingVertical: space.xs },
});
