import { type ReactElement, useState } from 'react';
import { CODE_RESEND_SEC } from '../../../core/contract/account';
import { SECOND } from '../../../core/time/durations';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';
import { useNow } from '../../store/connection/clock';

interface Props {
  isMailed: boolean;
  onPress: () => void;
}

/** Counts down from the moment it appears until the server will send another code. */
export function ResendButton({ isMailed, onPress }: Props): ReactElement {
  const now = useNow(SECOND);
  const [sentAt] = useState(now);
  const secondsLeft = CODE_RESEND_SEC - Math.floor((now - sentAt) / SECOND);
  if (secondsLeft <= 0) return <Button variant="link" label="Send a new code" onPress={onPress} />;
  return (
    <Text variant="meta" color="muted" center>
      {isMailed ? 'No e-mail? Check spam, or ask' : 'You can ask'} again in {secondsLeft} s.
    </Text>
  );
}
