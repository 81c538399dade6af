import { useUnreadCount } from '../../../store/chat/chatRead';
import { useLatestMessages } from '../../../store/chat/latestMessages';
import type { LineTimer } from '../../../utils/lineTimer';

/** The newest message from someone else since the user joined, until they have read it. */
export function useChatPreview({ lineId, startedAt }: LineTimer): string | null {
  const messages = useLatestMessages(lineId);
  const newest = messages?.find(
    ({ mine, hidden, createdAt }) => !mine && !hidden && Date.parse(createdAt) >= startedAt,
  );
  const isUnread = useUnreadCount(lineId, newest ? [newest] : []) > 0;
  return newest && isUnread ? `Chat: “${newest.text.replace(/\s+/g, ' ')}”` : null;
}
