import { memo, type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { SavedItem } from '../../../core/contract/saved';
import { size, space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { LIST_WINDOW } from '../../component/ui/listWindow';
import { PullToRefresh } from '../../component/ui/PullToRefresh';
import { SectionHeading } from '../../component/ui/SectionHeading';
import type { Section, SectionKey } from './board';
import { formatPlan } from './plan';
import { ReorderPill } from './ReorderPill';
import { SavedRow } from './SavedRow';
import { sorts } from './SortSheet';
import type { Board } from './useBoard';

/** Every line ends overnight, so a longer Ended section folds away while something is live. */
const ENDED_SHOWN_MAX = 3;

const titles: Record<SectionKey, string> = {
  live: 'Live now',
  upcoming: 'Coming up',
  quiet: 'Quiet',
  ended: 'Ended',
  usual: 'Usual waits',
  unknown: 'No usual wait then',
};

interface Props {
  board: Board;
  now: number;
  onSort: () => void;
  onOptions: (item: SavedItem) => void;
}

export function BoardList({ board, ...props }: Props): ReactElement {
  const { sections, view, usual, changeView, refresh, holdStill } = board;
  return (
    <View style={styles.list} onTouchStart={holdStill}>
      <Rows {...{ sections, view, usual, changeView, refresh, holdStill }} {...props} />
      {board.isOutOfOrder && <ReorderPill onPress={refresh} />}
    </View>
  );
}

type RowsProps = Omit<Props, 'board'> &
  Pick<Board, 'sections' | 'view' | 'usual' | 'changeView' | 'refresh' | 'holdStill'>;

/** Its props do not change when a report arrives, so only that line's own row renders again. */
const Rows = memo(function Rows({
  sections,
  view,
  usual,
  now,
  onSort,
  onOptions,
  ...board
}: RowsProps): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const endedCount = sections.find(({ key }) => key === 'ended')?.data.length ?? 0;
  const canFold = sections[0]?.key === 'live' && endedCount > ENDED_SHOWN_MAX && !view.search;
  const isFolded = canFold && !isUnfolded;
  const shown = useMemo(
    () =>
      sections.map((section) =>
        isFolded && section.key === 'ended' ? { ...section, data: [] } : section,
      ),
    [sections, isFolded],
  );

  function controlOf({ key }: Section): ReactElement | undefined {
    if (key === 'ended' && canFold) {
      return (
        <Button
          variant="link"
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          label={isFolded ? `Show ${endedCount}` : 'Hide'}
          aria-expanded={!isFolded}
          onPress={() => setIsUnfolded(isFolded)}
        />
      );
    }
    if (key !== sections[0]?.key) return undefined;
    if (usual) {
      return (
        <Button
          variant="link"
          label="Back to now"
          onPress={() => board.changeView({ plan: null })}
        />
      );
    }
    const { label } = sorts[view.sort];
    return (
      <Button
        variant="link"
        icon="swap-vertical"
        label={label}
        aria-label={`Sort: ${label}`}
        onPress={onSort}
      />
    );
  }

  return (
    <SectionList<string, Section>
      testID="saved-board"
      sections={shown}
      keyExtractor={(id) => id}
      renderItem={({ item: id, index, section }) => (
        <SavedRow
          targetId={id}
          now={now}
          usual={usual?.get(id)}
          last={index === section.data.length - 1}
          onOptions={onOptions}
        />
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeading
            title={
              section.key === 'usual' && view.plan ? formatPlan(view.plan) : titles[section.key]
            }
            trailing={controlOf(section)}
          />
        </View>
      )}
      {...LIST_WINDOW}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onScroll={board.holdStill}
      refreshControl={<PullToRefresh onRefresh={board.refresh} />}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: 2 * size.target },
  heading: { minHeight: size.target, justifyContent: 'center', marginBottom: -space.xs },
});
