import { useNow } from '../../store/connection/clock';
import { useLineTimer } from '../../store/reviews/lineTimer';
import { useReviewDraft } from '../../store/reviews/reviewDrafts';
import { measuredWait } from '../../utils/lineTimer';

interface TimedWait {
  /** Undefined if the timer has measured nothing at this line. */
  timedMin: number | undefined;
  isRunning: boolean;
}

/** What the line timer says of this line: its reading while it runs, and its result afterwards. */
export function useTimedWait(lineId: string): TimedWait {
  const timer = useLineTimer();
  const draft = useReviewDraft(lineId);
  const now = useNow();
  return timer?.lineId === lineId
    ? { timedMin: measuredWait(timer, now), isRunning: true }
    : { timedMin: draft?.timedMin, isRunning: false };
}
