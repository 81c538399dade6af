import type { ReactElement } from 'react';
import { Text } from '../../component/ui/Text';
import { useAnnouncement } from '../../component/ui/useAnnouncement';
import type { UnsentMessage } from '../../store/chat/outbox';

export function UnsentStatus({ message }: { message: UnsentMessage }): ReactElement {
  const hasFailed = message.sendingSince === null;
  const failure = message.needsEdit ? 'Not sent, tap to edit' : 'Failed, tap to retry';
  useAnnouncement(hasFailed ? (message.refusal ?? failure) : null);
  return (
    <>
      {!!message.refusal && (
        <Text variant="meta" color="danger">
          {message.refusal}
        </Text>
      )}
      <Text variant={hasFailed ? 'label' : 'caption'} color={hasFailed ? 'danger' : 'muted'}>
        {hasFailed ? failure : 'Sending…'}
      </Text>
    </>
  );
}
