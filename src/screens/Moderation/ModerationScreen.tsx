import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlaggedItem, ModerationQuery } from '../../../core/contract/moderation';
import { useGetQueueInfiniteQuery } from '../../api/moderation';
import { space } from '../../component/theme/tokens';
import { ChipRow } from '../../component/ui/ChipRow';
import { EmptyState } from '../../component/ui/EmptyState';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import type { ScreenProps } from '../../types/navigation';
import { PagedList } from '../shared/loading/PagedList';
import { CaseRow } from './CaseRow';
import { CaseSheet } from './CaseSheet';

type QueueView = ModerationQuery['view'];

const views = [
  { value: 'pending', label: 'Pending' },
  { value: 'hidden', label: 'Hidden' },
] as const;

const emptyWords: Record<QueueView, { message: string; detail: string }> = {
  pending: { message: 'Nothing to review', detail: 'Whatever people flag waits here.' },
  hidden: { message: 'Nothing is hidden', detail: 'Whatever is hidden can be restored from here.' },
};

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const [view, setView] = useState<QueueView>('pending');
  const [chosen, setChosen] = useState<FlaggedItem | null>(null);
  const queue = useGetQueueInfiniteQuery(view);
  const refresh = (): void => void queue.refetch();
  return (
    <Screen
      testID="moderation"
      scroll={false}
      header={
        <SignBand
          title="Moderation"
          onBack={navigation.goBack}
          actions={<IconButton icon="refresh" label="Refresh" color="onSign" onPress={refresh} />}
        />
      }
    >
      <View style={styles.views}>
        <ChipRow label="Queue" options={views} value={view} onChange={setView} />
      </View>
      <PagedList
        key={view}
        query={queue}
        itemsOf={({ items }) => items}
        keyOf={({ targetId }) => targetId}
        renderRow={(item) => <CaseRow item={item} onPress={() => setChosen(item)} />}
        empty={<EmptyState {...emptyWords[view]} />}
      />
      {chosen && <CaseSheet item={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingTop: space.sm },
});
