import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { space } from '../../component/theme/tokens';
import { ActionButton } from '../../component/ui/ActionButton';
import { AddToItinerarySheet } from '../shared/AddToItinerarySheet';
import { SaveButton } from '../shared/SaveButton';

export function ActionRow({
  pin,
  viewer,
}: {
  pin: Pin;
  viewer?: LineDetail['viewer'];
}): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState<'itinerary' | 'flag' | null>(null);
  const lineId = pin.id;
  const target = { targetType: 'line', targetId: lineId } as const;
  const close = (): void => setOpen(null);
  return (
    <View style={styles.row}>
      <SaveButton variant="action" target={{ ...target, line: pin }} />
      <ActionButton
        icon="list-outline"
        label="Itinerary"
        aria-label="Add to itinerary"
        onPress={() => setOpen('itinerary')}
      />
      <ActionButton
        icon={viewer?.review ? 'star' : 'star-outline'}
        label={viewer?.review ? 'Reviewed' : 'Review'}
        onPress={() => navigation.navigate('Review', { lineId })}
      />
      {open === 'itinerary' && (
        <AddToItinerarySheet target={target} title={pin.title} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.xs },
});
