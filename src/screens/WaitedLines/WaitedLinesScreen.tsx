import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetWaitedLinesInfiniteQuery } from '../../api/reviews';
import { space } from '../../component/theme/tokens';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import type { ScreenProps } from '../../types/navigation';
import { PagedList } from '../shared/loading/PagedList';
import { WaitedLineRow } from './WaitedLineRow';

export function WaitedLinesScreen({ navigation }: ScreenProps<'WaitedLines'>): ReactElement {
  const query = useGetWaitedLinesInfiniteQuery();
  const now = useNow();
  return (
    <Screen
      testID="waited-lines"
      scroll={false}
      header={<SignBand title="Lines you waited in" onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        itemsOf={({ items }) => items}
        keyOf={({ lineId }) => lineId}
        renderRow={(visit, { previous, next }) => (
          <>
            {previous?.reviewed !== visit.reviewed && (
              <View style={styles.heading}>
                <SectionHeading title={visit.reviewed ? 'Reviewed' : 'To review'} />
              </View>
            )}
            <WaitedLineRow visit={visit} now={now} last={next?.reviewed !== visit.reviewed} />
          </>
        )}
        empty={
          <EmptyState
            message="No lines yet"
            detail="Report a wait, or check in on an itinerary, and the line stays here for you to review."
            action={{
              label: 'Find a line',
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.lg } });
