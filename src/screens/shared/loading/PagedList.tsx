import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refusalOf } from '../../../api/refusal';
import { space } from '../../../component/theme/tokens';
import { Banner } from '../../../component/ui/Banner';
import { Button } from '../../../component/ui/Button';
import { LIST_WINDOW } from '../../../component/ui/listWindow';
import { PullToRefresh } from '../../../component/ui/PullToRefresh';
import { useAfterGap } from '../../../store/connection/useCatchUp';
import { useUser } from '../../../store/session/session';
import type { Paged } from '../../../types/paging';
import { Placeholder } from './Placeholder';
import { RefreshNotice } from './RefreshNotice';

interface Props<Page, Item> {
  query: Paged<Page>;
  itemsOf: (page: Page) => Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, neighbours: { previous?: Item; next?: Item }) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** The query's own hook decides whether a gap in the connection needs a fetch. */
  catchesUpItself?: boolean;
}

/** A screen-high list that loads its next page as its end comes near. */
export function PagedList<Page, Item>({
  query,
  itemsOf,
  keyOf,
  renderRow,
  header,
  empty,
  catchesUpItself = false,
}: Props<Page, Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  useAfterGap(query, refetch, useIsFocused() && !catchesUpItself);
  const refusal = refusalOf(error);
  // A private list is not shown once its session has ended.
  const pages = refusal?.code === 'UNAUTHENTICATED' ? undefined : query.currentData?.pages;
  // A row edited between two requests can move, and so arrive in both pages.
  const loaded = pages?.flatMap(itemsOf) ?? [];
  const items = [...new Map(loaded.map((item) => [keyOf(item), item])).values()];
  // Asking again cannot help a guest, so the way to Sign-in stays put meanwhile.
  const needsAccount = useUser() === null && refusal?.code === 'UNAUTHENTICATED';
  const failure = isFetching && !needsAccount ? null : refusal;
  const pageFailure = query.isFetchNextPageError ? failure : null;

  const top = (
    <>
      {pages && (
        <RefreshNotice
          refusal={pageFailure ? null : failure}
          onRetry={refetch}
          style={styles.notice}
        />
      )}
      {header}
    </>
  );

  function renderEnd(): ReactElement {
    if (!pages) return <Placeholder refusal={failure} heights={[96, 96, 96]} onRetry={refetch} />;
    if (items.length === 0 && !hasNextPage) return empty;
    return (
      <>
        {pageFailure && <Banner tone="danger" message={pageFailure.message} />}
        {hasNextPage && (
          <Button
            variant="link"
            label="Show more"
            busy={isFetching}
            onPress={() => fetchNextPage()}
          />
        )}
      </>
    );
  }

  return (
    <FlatList
      {...LIST_WINDOW}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        renderRow(item, { previous: items[index - 1], next: items[index + 1] })
      }
      onEndReached={() => hasNextPage && !isFetching && !failure && fetchNextPage()}
      ListHeaderComponent={top}
      ListFooterComponent={<View style={styles.end}>{renderEnd()}</View>}
      ListFooterComponentStyle={styles.grow}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  notice: { marginTop: space.sm },
  grow: { flexGrow: 1 },
  end: { flexGrow: 1, paddingTop: space.lg },
});
