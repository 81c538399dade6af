import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { space } from '../../component/theme/tokens';
import { ActionButton } from '../../component/ui/ActionButton';
import { AddToItinerarySheet } from '../shared/itineraries/AddToItinerarySheet';
import { FlagSheet } from '../shared/moderation/FlagSheet';
import { SaveButton } from '../shared/saving/SaveButton';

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
      <ActionButton
        icon="chatbubble-outline"
        label="Chat"
        onPress={() => navigation.navigate('Chat', { lineId })}
      />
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
      {!viewer?.isOwner && (
        <ActionButton icon="flag-outline" label="Flag" onPress={() => setOpen('flag')} />
      )}
      {open === 'itinerary' && (
        <AddToItinerarySheet target={target} title={pin.title} onClose={close} />
      )}
      {open === 'flag' && <FlagSheet target={target} excerpt={pin.title} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.xs },
});
