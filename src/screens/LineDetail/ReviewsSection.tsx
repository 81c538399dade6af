import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDetail } from '../../../core/contract/lines';
import { VerdictSummary } from '../../component/review/VerdictSummary';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useReviews } from '../../store/reviews/useReviews';
import { formatCount } from '../../utils/formatCount';
import { LineReviewRow } from '../shared/reviews/LineReviewRow';

const SHOWN = 3;
const TEXT_LINES = 4;

/** The verdict in full and the first few reviews, once the line has any. */
export function ReviewsSection({
  line,
  now,
}: {
  line: LineDetail;
  now: number;
}): ReactElement | null {
  const navigation = useNavigation();
  // Fetched even while there are none, so that the first review costs its readers no request.
  const { currentData } = useReviews(line.id, { sort: 'newest' });
  if (line.ratingCount === 0) return null;
  const shown = currentData?.pages[0]?.reviews.slice(0, SHOWN) ?? [];
  return (
    <View style={styles.section}>
      <SectionHeading title="Reviews" />
      <VerdictSummary line={line} />
      <View>
        {shown.map((review) => (
          <LineReviewRow
            key={review.id}
            review={review}
            now={now}
            maxLines={TEXT_LINES}
            last={review === shown.at(-1)}
          />
        ))}
      </View>
      <Button
        compact
        variant="secondary"
        label={`Read ${formatCount(line.ratingCount, 'review')}`}
        onPress={() => navigation.navigate('Reviews', { lineId: line.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
