import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteItineraryMutation } from '../../api/itineraries';
import { space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useFollowPosition } from '../../store/device/position';
import { showToast } from '../../store/device/toasts';
import { useItinerary } from '../../store/itineraries/useItinerary';
import type { ScreenProps } from '../../types/navigation';
import { formatDay } from '../../utils/days';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { ConfirmWrite } from '../shared/writing/ConfirmWrite';
import { Placeholder } from '../shared/loading/Placeholder';
import { RefreshNotice } from '../shared/loading/RefreshNotice';
import { NoStops } from './NoStops';
import { RenameSheet } from './RenameSheet';
import { StopList } from './StopList';

export function ItineraryDetailScreen({
  route,
  navigation,
}: ScreenProps<'ItineraryDetail'>): ReactElement {
  const { itineraryId } = route.params;
  const { itinerary, saved, refusal, refetch, now } = useItinerary(itineraryId);
  useFollowPosition(useIsFocused());
  const [deleteItinerary] = useDeleteItineraryMutation();
  const [open, setOpen] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  async function remove(): Promise<void> {
    await deleteItinerary(itineraryId).unwrap();
    showToast('Itinerary deleted');
    navigation.goBack();
  }

  const header = itinerary ? (
    <SignBand
      title={itinerary.name}
      subtitle={formatFacts(
        formatDay(itinerary.date, 'ddd, MMM D'),
        formatCount(itinerary.stops.length, 'stop'),
      )}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Rename or change date"
            color="onSign"
            onPress={() => setOpen('rename')}
          />
          <IconButton
            icon="trash-outline"
            label="Delete itinerary"
            color="onSign"
            onPress={() => setOpen('delete')}
          />
        </>
      }
    />
  ) : (
    <SignBand title="Itinerary" onBack={navigation.goBack} />
  );
  return (
    <Screen testID="itinerary" scroll={false} header={header}>
      {itinerary && saved ? (
        <>
          <View style={styles.notice}>
            <RefreshNotice refusal={refusal} onRetry={refetch} />
          </View>
          {itinerary.stops.length > 0 ? (
            <StopList itinerary={itinerary} saved={saved} now={now} />
          ) : (
            <NoStops />
          )}
        </>
      ) : (
        <View style={styles.placeholder}>
          <Placeholder
            noun="itinerary"
            refusal={refusal}
            heights={[140, 140, 140]}
            onRetry={refetch}
          />
        </View>
      )}
      {/* These outlast an ended session, so that what was typed is still there after signing in. */}
      {open === 'rename' && saved && <RenameSheet itinerary={saved} onClose={close} />}
      {open === 'delete' && (
        <ConfirmWrite
          title="Delete this itinerary?"
          message="Its stops, times and check-ins are removed for good."
          confirmLabel="Delete"
          action={remove}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingTop: space.xs },
  placeholder: { flex: 1, padding: space.lg },
});
