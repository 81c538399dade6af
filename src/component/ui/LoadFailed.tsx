import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface Props {
  /** Why it failed, such as "No connection". */
  message: string;
  onRetry: () => void;
}

export function LoadFailed({ message, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message="Couldn't load this"
      detail={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
