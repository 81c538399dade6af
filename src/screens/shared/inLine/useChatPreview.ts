import { MINUTE } from '../../../../core/time/durations';
import { useUnreadMessageCount } from '../../../store/chat/chatRead';
import { useLatestMessages } from '../../../store/chat/latestMessages';
import type { LineTimer } from '../../../utils/lineTimer';

const SHOWN_FOR = 5 * MINUTE;

/** The newest message from someone else since the user joined, while it is fresh and unread. */
export function useChatPreview({ lineId, startedAt }: LineTimer, now: number): string | null {
  const since = Math.max(startedAt, now - SHOWN_FOR);
  const newest = useLatestMessages(lineId)?.find(
    ({ mine, hidden, createdAt }) => !mine && !hidden && Date.parse(createdAt) >= since,
  );
  const isUnread = useUnreadMessageCount(lineId, newest ? [newest] : []) > 0;
  return newest && isUnread ? `Chat: “${newest.text.replace(/\s+/g, ' ')}”` : null;
}
