import type { ReactElement } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { ApiRefusal } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { formatSince } from '../../utils/formatTime';
import { RefreshNotice } from '../shared/loading/RefreshNotice';

interface Props {
  line: Line;
  now: number;
  /** Why the last refresh failed. */
  refusal: ApiRefusal | null;
  onRetry: () => void;
}

/** Anything that should make the reader doubt the wait below. */
export function StatusNotices({ line, now, refusal, onRetry }: Props): ReactElement {
  return (
    <>
      <RefreshNotice refusal={refusal} since={formatSince(line.now, now)} onRetry={onRetry} />
      {line.status === 'hidden' && (
        <Banner
          tone="danger"
          message="This line is hidden"
          detail="Other people can't see it or report on it."
        />
      )}
    </>
  );
}
