import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CityEvent } from '../../../../core/contract/events';
import { EventRow } from '../../../component/event/EventRow';
import { space } from '../../../component/theme/tokens';
import { Button } from '../../../component/ui/Button';
import { Card } from '../../../component/ui/Card';
import { useNow } from '../../../store/connection/clock';
import { useDistanceTo } from '../places/useDistanceTo';

/** The card that a dashed pin opens over the map. */
export function EventCard({ event }: { event: CityEvent }): ReactElement {
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const now = useNow();
  const { id: eventId, place } = event;
  return (
    <Card floating testID="event-card" style={styles.card}>
      <EventRow
        last
        event={event}
        now={now}
        distanceMeters={distanceTo(place)}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
      <Button
        compact
        label="Report a line here"
        onPress={() => navigation.navigate('NewLine', { place })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
