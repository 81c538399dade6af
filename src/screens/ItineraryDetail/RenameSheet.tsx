import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Itinerary } from '../../../core/contract/itineraries';
import { useAppDispatch } from '../../store/hooks';
import { editItinerary } from '../../store/itineraries/itineraries';
import { useItineraryForm } from '../shared/itineraries/useItineraryForm';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  itinerary: Itinerary;
  onClose: () => void;
}

export function RenameSheet({ itinerary, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const form = useItineraryForm({
    initial: itinerary,
    submitLabel: 'Save changes',
    async save(_heading, changed) {
      await dispatch(editItinerary(itinerary.id, { kind: 'rename', ...changed }));
      onClose();
    },
  });
  return <WriteSheet visible={useIsFocused()} title="Name and date" onClose={onClose} {...form} />;
}
