import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../../core/contract/events';
import type { Destination } from '../../../core/contract/targets';
import { ActionButton } from '../../component/ui/ActionButton';
import { AddToItinerarySheet } from '../shared/itineraries/AddToItinerarySheet';
import { FlagSheet } from '../shared/moderation/FlagSheet';
import { SaveButton } from '../shared/saving/SaveButton';

export function EventActions({ event }: { event: EventDetail }): ReactElement {
  const [open, setOpen] = useState<'itinerary' | 'flag' | null>(null);
  const close = (): void => setOpen(null);
  const target: Destination = { targetType: 'event', targetId: event.id };
  return (
    <View style={styles.row}>
      {event.status !== 'hidden' && (
        <>
          <SaveButton variant="action" target={{ ...target, event }} />
          <ActionButton
            icon="list-outline"
            label="Add to itinerary"
            onPress={() => setOpen('itinerary')}
          />
        </>
      )}
      {!event.isOwner && (
        <ActionButton icon="flag-outline" label="Flag" onPress={() => setOpen('flag')} />
      )}
      {open === 'itinerary' && (
        <AddToItinerarySheet target={target} title={event.title} onClose={close} />
      )}
      {open === 'flag' && <FlagSheet target={target} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
