import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import { EventRow } from '../../component/event/EventRow';
import { NearbySection } from './NearbySection';

interface Props {
  events: CityEvent[];
  now: number;
}

/** The map's dashed pins, as rows. */
export function ExpectedLines({ events, now }: Props): ReactElement | null {
  const navigation = useNavigation();
  if (events.length === 0) return null;
  return (
    <NearbySection title="Expected now">
      {events.map((event) => (
        <EventRow
          key={event.id}
          event={event}
          now={now}
          last={event === events.at(-1)}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
    </NearbySection>
  );
}
