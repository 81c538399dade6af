import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useDeleteEventMutation } from '../../api/events';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { showToast } from '../../store/device/toasts';
import { ConfirmWrite } from '../shared/writing/ConfirmWrite';

export function OwnerSection({ eventId }: { eventId: string }): ReactElement {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const [deleteEvent] = useDeleteEventMutation();

  async function remove(): Promise<void> {
    await deleteEvent(eventId).unwrap();
    showToast('Event deleted');
    navigation.goBack();
  }

  return (
    <>
      <SectionHeading title="You added this event" />
      <Card rows>
        <ListRow
          icon="create-outline"
          title="Edit event"
          onPress={() => navigation.navigate('EventForm', { eventId })}
        />
        <ListRow
          danger
          last
          icon="trash-outline"
          title="Delete event"
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && (
        <ConfirmWrite
          title="Delete this event?"
          message="It leaves the calendar for good, also for people who saved it."
          confirmLabel="Delete"
          action={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
