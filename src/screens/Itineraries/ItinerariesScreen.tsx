import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ItineraryRow } from '../../component/itinerary/ItineraryRow';
import { EmptyState } from '../../component/ui/EmptyState';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useItineraryList } from '../../store/itineraries/useItineraryList';
import { useUser } from '../../store/session/session';
import { PagedList } from '../shared/loading/PagedList';
import { useCreateItinerary } from '../shared/itineraries/useCreateItinerary';
import { useItineraryForm } from '../shared/itineraries/useItineraryForm';
import { useWrite } from '../shared/writing/useWrite';
import { WriteSheet } from '../shared/writing/WriteSheet';

export function ItinerariesScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const query = useItineraryList(now);
  const [isCreating, setIsCreating] = useState(false);
  const { run: create } = useWrite(async () => setIsCreating(true), {
    reason: 'Sign in to build an itinerary',
  });
  const open = (itineraryId: string): void =>
    navigation.navigate('ItineraryDetail', { itineraryId });

  const empty = (
    <EmptyState
      message="Plan a day of lines"
      detail="Put lines and events in order, and see each wait as you go."
      action={{ label: 'Create itinerary', onPress: () => create() }}
    />
  );
  const header = (
    <SignBand
      title="Itineraries"
      actions={
        <IconButton icon="add" label="New itinerary" color="onSign" onPress={() => create()} />
      }
    />
  );
  return (
    <Screen inTabs testID="itineraries" scroll={false} header={header}>
      {user ? (
        <PagedList
          query={query}
          itemsOf={({ itineraries }) => itineraries}
          keyOf={({ id }) => id}
          empty={empty}
          renderRow={(itinerary, { next }) => (
            <ItineraryRow
              itinerary={itinerary}
              now={now}
              last={!next}
              onPress={() => open(itinerary.id)}
            />
          )}
        />
      ) : (
        empty
      )}
      {isCreating && <NewItinerarySheet onCreated={open} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

interface SheetProps {
  onCreated: (id: string) => void;
  onClose: () => void;
}

function NewItinerarySheet({ onCreated, onClose }: SheetProps): ReactElement {
  const createItinerary = useCreateItinerary();
  const form = useItineraryForm({
    submitLabel: 'Create',
    async save(heading) {
      const { id } = await createItinerary({ ...heading, stops: [] });
      onClose();
      onCreated(id);
    },
  });
  return <WriteSheet visible={useIsFocused()} title="New itinerary" onClose={onClose} {...form} />;
}
