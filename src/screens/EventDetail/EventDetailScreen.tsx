import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EventBadges } from '../../component/event/EventBadges';
import { eventTypeLabels } from '../../component/event/eventTypes';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useEvent } from '../../store/events/useEvent';
import { useFollowPosition } from '../../store/device/position';
import type { ScreenProps } from '../../types/navigation';
import { eventStatusLabels } from '../../utils/formatEvent';
import { formatFacts } from '../../utils/formatFacts';
import { formatProse } from '../../utils/formatProse';
import { Placeholder } from '../shared/loading/Placeholder';
import { PlaceRow } from '../shared/places/PlaceRow';
import { RefreshNotice } from '../shared/loading/RefreshNotice';
import { EventActions } from './EventActions';
import { EventDates } from './EventDates';
import { OwnerSection } from './OwnerSection';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>): ReactElement {
  useFollowPosition(useIsFocused());
  const { event, refusal, refetch } = useEvent(route.params.eventId);
  if (!event) {
    return (
      <Screen header={<SignBand title="Event" onBack={navigation.goBack} />}>
        <Placeholder noun="event" refusal={refusal} heights={[140, 56]} onRetry={refetch} />
      </Screen>
    );
  }

  const { place, status } = event;
  return (
    <Screen
      testID="event-detail"
      onRefresh={refetch}
      header={
        <SignBand
          overline={formatFacts(
            eventTypeLabels[event.type],
            status !== 'live' && eventStatusLabels[status],
          )}
          title={event.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        status === 'live' && (
          <Button
            label="Report a line here"
            onPress={() => navigation.navigate('NewLine', { place })}
          />
        )
      }
    >
      <RefreshNotice refusal={refusal} onRetry={refetch} />
      {status === 'hidden' && (
        <Banner tone="danger" message="This event is hidden" detail="Other people can't see it." />
      )}
      <Card rows>
        <EventDates event={event}>
          <EventBadges event={event} />
        </EventDates>
        <PlaceRow
          last
          place={{ ...place, kind: '' }}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { show: { place } } })}
        />
      </Card>
      <EventActions event={event} />
      {!!event.description && <Text selectable>{formatProse(event.description)}</Text>}
      {event.isOwner && <OwnerSection eventId={event.id} />}
    </Screen>
  );
}
