import type { ReactElement } from 'react';
import { useGetOwnReviewsInfiniteQuery } from '../../api/reviews';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import type { ScreenProps } from '../../types/navigation';
import { PagedList } from '../shared/loading/PagedList';
import { OwnReviewRow } from './OwnReviewRow';

export function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>): ReactElement {
  const query = useGetOwnReviewsInfiniteQuery();
  const now = useNow();
  return (
    <Screen
      testID="my-reviews"
      scroll={false}
      header={<SignBand title="My reviews" onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        itemsOf={({ reviews }) => reviews}
        keyOf={({ id }) => id}
        renderRow={(review, { next }) => <OwnReviewRow review={review} now={now} last={!next} />}
        empty={
          <EmptyState
            message="No reviews yet"
            detail="Tell the next person whether a line was worth it."
            action={{
              label: 'Lines you waited in',
              onPress: () => navigation.navigate('WaitedLines'),
            }}
          />
        }
      />
    </Screen>
  );
}
