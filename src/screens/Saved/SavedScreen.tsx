import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import type { SavedItem } from '../../../core/contract/saved';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useFollowPosition } from '../../store/device/position';
import { useUser } from '../../store/session/session';
import { BoardHeader } from './BoardHeader';
import { BoardList } from './BoardList';
import { BoardPlaceholder, NothingSaved } from './BoardPlaceholder';
import { PlanSheet } from './PlanSheet';
import { SaveOptions } from './SaveOptions';
import { SortSheet } from './SortSheet';
import { useBoard } from './useBoard';

export function SavedScreen(): ReactElement {
  const user = useUser();
  const [opened, setOpened] = useState<SavedItem | null>(null);
  return (
    <>
      {user ? (
        <SavedBoard onOptions={setOpened} />
      ) : (
        <Screen inTabs header={<SignBand title="Saved" />}>
          <NothingSaved isGuest />
        </Screen>
      )}
      {opened && <SaveOptions opened={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function SavedBoard({ onOptions }: { onOptions: (item: SavedItem) => void }): ReactElement {
  useFollowPosition(useIsFocused());
  const now = useNow();
  const board = useBoard(now);
  const [sheet, setSheet] = useState<'sort' | 'plan' | null>(null);

  const openSort = useCallback(() => setSheet('sort'), []);
  const closeSheet = (): void => setSheet(null);
  const choose: typeof board.changeView = (change) => {
    board.changeView(change);
    closeSheet();
  };

  return (
    <Screen
      inTabs
      scroll={false}
      header={<BoardHeader board={board} onPlan={() => setSheet('plan')} />}
    >
      {board.isLoaded && board.sections.length > 0 ? (
        <BoardList
          // Another filter or time starts from the top.
          key={JSON.stringify([board.view.filter, board.view.plan])}
          board={board}
          now={now}
          onSort={openSort}
          onOptions={onOptions}
        />
      ) : (
        <BoardPlaceholder board={board} />
      )}
      {sheet === 'sort' && (
        <SortSheet
          value={board.view.sort}
          onChange={(sort) => choose({ sort })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'plan' && (
        <PlanSheet
          value={board.view.plan}
          now={now}
          onChange={(plan) => choose({ plan })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
