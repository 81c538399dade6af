import type { ReactElement } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { ApiRefusal } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { useOffline } from '../../store/connection';
import { formatCount } from '../../utils/formatCount';
import { formatClock } from '../../utils/formatTime';

interface Props {
  line: Line;
  /** Why the last refresh failed. */
  refusal: ApiRefusal | null;
  onRetry: () => void;
}

/** Anything that should make the reader doubt the wait below. */
export function StatusNotices({ line, refusal, onRetry }: Props): ReactElement {
  const offline = useOffline();
  return (
    <>
      {(offline || refusal) && (
        <Banner
          icon="cloud-offline-outline"
          message={`${offline ? 'Offline' : "Couldn't refresh"} – data from ${formatClock(line.now)}`}
          action={{ label: 'Retry', onPress: () => onRetry() }}
        />
      )}
      {line.status === 'hidden' && (
        <Banner
          tone="danger"
          message="This line is hidden"
          detail="Other people can't see it or report on it."
        />
      )}
      {line.endedVotes > 0 && (
        <Banner
          tone="info"
          icon="flag-outline"
          message={`${formatCount(line.endedVotes, 'person says', 'people say')} this has ended`}
        />
      )}
    </>
  );
}
