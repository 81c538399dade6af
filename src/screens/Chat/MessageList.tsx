import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { EmptyState } from '../../component/ui/EmptyState';
import { LIST_WINDOW } from '../../component/ui/listWindow';
import { LoadFailed } from '../../component/ui/LoadFailed';
import { Skeleton } from '../../component/ui/Skeleton';
import { dayHeading, type Entry } from './entries';
import { MessageOptions } from './MessageOptions';
import { MessageRow } from './MessageRow';
import { useChat } from './useChat';

export type MessageListHandle = FlatList<Entry>;

/** Someone reading further up keeps their place. Within a row or so of the end, the list follows. */
const FOLLOW_NEWEST = { minIndexForVisible: 0, autoscrollToTopThreshold: 96 };

const MESSAGES_ON_A_SCREEN = 10;

interface Props {
  lineId: string;
  now: number;
  ref: Ref<MessageListHandle>;
}

/** Inverted, so that it rests on the newest message and its footer is at the top. */
export function MessageList({ lineId, now, ref }: Props): ReactElement {
  const { entries, isLoaded, hasEarlier, refusal, loadEarlier, refetch } = useChat(lineId);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = entries.find(({ id }) => id === chosenId);
  // Without this, the sheet would reopen if a moderator restored its message.
  if (chosenId && isLoaded && !chosen) setChosenId(null);

  function top(): ReactElement | null {
    if (!isLoaded && refusal) return <LoadFailed message={refusal.message} onRetry={refetch} />;
    if (!isLoaded) return <Skeleton heights={[64, 64, 64]} width="70%" />;
    if (hasEarlier) return <Button variant="link" label="Earlier messages" onPress={loadEarlier} />;
    if (entries.length > 0) return null;
    return (
      <EmptyState
        icon="chatbubbles-outline"
        message="No messages yet"
        detail="Ask the people in line, or tell them what you see."
      />
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow
            entry={item}
            day={dayHeading(item, entries[index + 1], now)}
            onOptions={setChosenId}
          />
        )}
        {...LIST_WINDOW}
        initialNumToRender={MESSAGES_ON_A_SCREEN}
        onEndReached={loadEarlier}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={top()}
        ListFooterComponentStyle={styles.top}
      />
      {chosen && <MessageOptions entry={chosen} onClose={() => setChosenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  top: { flexGrow: 1, justifyContent: 'flex-end' },
});
