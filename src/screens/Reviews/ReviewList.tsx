import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDetail } from '../../../core/contract/lines';
import type { ReviewSort } from '../../../core/contract/reviews';
import { VerdictSummary } from '../../component/review/VerdictSummary';
import { space } from '../../component/theme/tokens';
import { type ChipOption, ChipRow } from '../../component/ui/ChipRow';
import { EmptyState } from '../../component/ui/EmptyState';
import { useReviews } from '../../store/reviews/useReviews';
import { LineReviewRow } from '../shared/reviews/LineReviewRow';
import { PagedList } from '../shared/loading/PagedList';

const sorts: ChipOption<ReviewSort>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
];

const verdicts: ChipOption<boolean | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: true, label: 'Worth it', icon: 'thumbs-up' },
  { value: false, label: 'Not worth it', icon: 'thumbs-down' },
];

export function ReviewList({ line, now }: { line: LineDetail; now: number }): ReactElement {
  const [sort, setSort] = useState<ReviewSort>('newest');
  const [worthIt, setWorthIt] = useState<boolean>();
  const query = useReviews(line.id, { sort, worthIt });
  const showAll = { label: 'Show all', onPress: () => setWorthIt(undefined) };
  if (line.ratingCount === 0 && !line.viewer?.review) {
    return (
      <EmptyState
        message="No reviews yet"
        detail="Waited here? Tell the next person if it was worth it."
      />
    );
  }

  const counts = { yes: line.worthItCount, no: line.ratingCount - line.worthItCount };
  const isNobody = worthIt !== undefined && counts[worthIt ? 'yes' : 'no'] === 0;
  return (
    <PagedList
      catchesUpItself
      query={query}
      itemsOf={({ reviews }) => reviews}
      keyOf={({ id }) => id}
      renderRow={(review, { next }) => <LineReviewRow review={review} now={now} last={!next} />}
      header={
        <View style={styles.header}>
          {line.ratingCount > 0 && <VerdictSummary line={line} />}
          <View>
            <ChipRow
              wrap
              label="Verdict"
              options={verdicts}
              value={worthIt}
              onChange={setWorthIt}
            />
            <ChipRow wrap label="Sort" options={sorts} value={sort} onChange={setSort} />
          </View>
        </View>
      }
      empty={
        isNobody ? (
          <EmptyState
            message={`Nobody says it's ${worthIt ? '' : 'not '}worth it`}
            action={showAll}
          />
        ) : (
          <EmptyState
            message="No reviews to show"
            detail="Reviews by people you blocked are left out."
            action={worthIt === undefined ? undefined : showAll}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingTop: space.lg } });
