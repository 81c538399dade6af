import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetEventQuery } from '../../api/events';
import { refusalOf } from '../../api/refusal';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { draftOf, newDraft } from './draft';
import { EventForm } from './EventForm';

export function EventFormScreen({ route, navigation }: ScreenProps<'EventForm'>): ReactElement {
  const { eventId, day } = route.params ?? {};
  const { currentData: event, error, refetch } = useGetEventQuery(eventId ?? skipToken);
  const now = useNow();
  if (!eventId) {
    return (
      <EventForm
        initial={newDraft(day, now)}
        now={now}
        onSaved={({ id }) => navigation.replace('EventDetail', { eventId: id })}
      />
    );
  }
  if (event)
    return <EventForm initial={draftOf(event)} now={now} onSaved={() => navigation.goBack()} />;
  return (
    <Screen header={<SignBand title="Edit event" onClose={navigation.goBack} />}>
      <Placeholder
        noun="event"
        refusal={refusalOf(error)}
        heights={[76, 76, 76]}
        onRetry={refetch}
      />
    </Screen>
  );
}
