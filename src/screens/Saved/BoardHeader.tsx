import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { IconButton } from '../../component/ui/IconButton';
import { SignBand } from '../../component/ui/SignBand';
import { useOffline } from '../../store/connection/connection';
import { useAppSelector } from '../../store/hooks';
import { selectSavesLoadedAt } from '../../store/saved/saved';
import { OfflineBanner } from '../shared/loading/OfflineBanner';
import { SearchField } from '../shared/places/SearchField';
import { BoardChips } from './BoardChips';
import { InboxButton } from './InboxButton';
import type { Board } from './useBoard';

interface Props {
  board: Board;
  onPlan: () => void;
}

export function BoardHeader({ board, onPlan }: Props): ReactElement {
  const offline = useOffline();
  const loadedAt = useAppSelector(selectSavesLoadedAt);
  const { view, changeView, hasSaves, isLoaded, refusal } = board;
  const { search, plan } = view;

  const searchButton = (
    <IconButton
      color="onSign"
      icon={search === null ? 'search' : 'close'}
      label={search === null ? 'Search your saves' : 'Close search'}
      onPress={() => changeView({ search: search === null ? '' : null })}
    />
  );
  return (
    <>
      <SignBand
        title="Saved"
        subtitle={plan === null ? board.summary : 'Usual waits, not live reports'}
        actions={
          <>
            {hasSaves && searchButton}
            <InboxButton />
          </>
        }
      />
      <View style={column}>
        {isLoaded && (offline || refusal) && (
          <View style={styles.block}>
            {offline ? (
              <OfflineBanner loadedAt={loadedAt} />
            ) : (
              <Banner
                tone="danger"
                message="Couldn't refresh"
                detail={refusal?.message}
                action={{ label: 'Try again', onPress: board.refresh }}
              />
            )}
          </View>
        )}
        {hasSaves && search !== null && (
          <View style={styles.block}>
            <SearchField
              autoFocus
              hideLabel
              label="Search your saves"
              placeholder="A line, a place or your note"
              value={search}
              onChangeText={(text) => changeView({ search: text })}
            />
          </View>
        )}
        {board.hasLines && <BoardChips board={board} onPlan={onPlan} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: space.lg, paddingTop: space.md } });
