import type { ReactElement } from 'react';
import { Text } from '../../component/ui/Text';
import { useAnnouncement } from '../../component/ui/useAnnouncement';
import type { UnsentMessage } from '../../store/chat/outbox';

const FAILED = 'Failed, tap to retry';

export function UnsentStatus({ message }: { message: UnsentMessage }): ReactElement {
  const hasFailed = message.sendingSince === null;
  useAnnouncement(hasFailed ? (message.refusal ?? FAILED) : null);
  return (
    <>
      {!!message.refusal && (
        <Text variant="meta" color="danger">
          {message.refusal}
        </Text>
      )}
      <Text variant={hasFailed ? 'label' : 'caption'} color={hasFailed ? 'danger' : 'muted'}>
        {hasFailed ? FAILED : 'Sending…'}
      </Text>
    </>
  );
}
