import type { ReactElement } from 'react';
import { type ApiRefusal, isGone } from '../../api/refusal';
import { EmptyState } from '../../component/ui/EmptyState';
import { LoadFailed } from '../../component/ui/LoadFailed';
import { Skeleton } from '../../component/ui/Skeleton';

interface Props {
  /** What is awaited, if not a line. */
  noun?: string;
  refusal: ApiRefusal | null;
  /** The skeleton's blocks. */
  heights: readonly number[];
  onRetry: () => void;
}

/** Stands in for a line that is loading, failed to load, or is gone. */
export function LinePlaceholder({ noun = 'line', refusal, heights, onRetry }: Props): ReactElement {
  if (!refusal) return <Skeleton heights={heights} />;
  if (isGone(refusal)) {
    return (
      <EmptyState
        message="No longer available"
        detail={`This ${noun} was removed, or the link is wrong.`}
      />
    );
  }
  return <LoadFailed message={refusal.message} onRetry={() => onRetry()} />;
}
