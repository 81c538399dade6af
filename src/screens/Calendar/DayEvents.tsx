import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventType } from '../../../core/contract/events';
import { useGetEventsInfiniteQuery } from '../../api/events';
import { EventRow } from '../../component/event/EventRow';
import { eventTypeLabels } from '../../component/event/eventTypes';
import { size } from '../../component/theme/tokens';
import { EmptyState } from '../../component/ui/EmptyState';
import { PagedList } from '../shared/loading/PagedList';
import { SaveButton } from '../shared/saving/SaveButton';
import { useDistanceTo } from '../shared/places/useDistanceTo';

interface Props {
  day: string;
  type: EventType | null;
  now: number;
  onShowAll: () => void;
}

export function DayEvents({ day, type, now, onShowAll }: Props): ReactElement {
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const query = useGetEventsInfiniteQuery({ day, type: type ?? undefined });
  const empty = type ? (
    <EmptyState
      icon="calendar-clear-outline"
      message={`No ${eventTypeLabels[type].toLowerCase()}s on this day`}
      action={{ label: 'Show all', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      message="Nothing on this day yet"
      detail="Heard of a pop-up, a drop or a sale? Add it with the plus button."
    />
  );
  return (
    <PagedList
      query={query}
      itemsOf={({ events }) => events}
      keyOf={({ id }) => id}
      empty={empty}
      renderRow={(event, { next }) => (
        <View style={!next && styles.clearOfAddButton}>
          <EventRow
            event={event}
            now={now}
            distanceMeters={distanceTo(event.place)}
            last={!next}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            trailing={
              <SaveButton
                variant="icon"
                target={{ targetType: 'event', targetId: event.id, event }}
              />
            }
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ clearOfAddButton: { marginBottom: size.target } });
