import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Itinerary } from '../../../core/contract/itineraries';
import { Sheet } from '../../component/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { editItinerary } from '../../store/itineraries/itineraries';
import { useItineraryForm } from '../shared/itineraries/useItineraryForm';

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
  return <Sheet visible={useIsFocused()} title="Name and date" onClose={onClose} {...form} />;
}
