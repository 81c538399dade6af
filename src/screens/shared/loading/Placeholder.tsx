import type { ReactElement } from 'react';
import { type ApiRefusal, isGone } from '../../../api/refusal';
import { EmptyState } from '../../../component/ui/EmptyState';
import { LoadFailed } from '../../../component/ui/LoadFailed';
import { Skeleton } from '../../../component/ui/Skeleton';
import { visitSignIn } from '../account/signInGate';

interface Props {
  /** Names what is loading, such as "line". With it, a 404 reads "No longer available". */
  noun?: string;
  refusal: ApiRefusal | null;
  /** The skeleton's blocks. */
  heights: readonly number[];
  onRetry: () => void;
}

/** Stands in for what is loading, failed to load, needs an account, or is gone. */
export function Placeholder({ noun, refusal, heights, onRetry }: Props): ReactElement {
  if (!refusal) return <Skeleton heights={heights} />;
  if (refusal.code === 'UNAUTHENTICATED') {
    return (
      <EmptyState
        message={noun ? `Sign in to see this ${noun}` : 'Sign in to see this'}
        action={{ label: 'Sign in', onPress: () => void visitSignIn() }}
      />
    );
  }
  if (noun && isGone(refusal)) {
    return (
      <EmptyState
        message="No longer available"
        detail={`This ${noun} was removed, or the link is wrong.`}
      />
    );
  }
  return <LoadFailed message={refusal.message} onRetry={() => onRetry()} />;
}
