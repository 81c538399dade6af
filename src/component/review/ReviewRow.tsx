import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Review } from '../../../core/contract/reviews';
import { formatFacts } from '../../utils/formatFacts';
import { formatProse } from '../../utils/formatProse';
import { formatReviewDate } from '../../utils/formatVerdict';
import { formatWait } from '../../utils/formatWait';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/tokens';
import { Byline } from '../ui/Byline';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Stars } from './Stars';
import { VerdictMark } from './VerdictMark';

interface Props {
  review: Review;
  now: number;
  /** An IconButton. */
  action: ReactNode;
  /** Stands over the review, to name its line. */
  heading?: ReactNode;
  /** Cuts a long text short. */
  maxLines?: number;
  last?: boolean;
}

export function ReviewRow({ review, now, action, heading, maxLines, last }: Props): ReactElement {
  const styles = useStyles();
  const { worthIt, actualWaitMin, stars, text, mine, authorName, createdAt, editedAt } = review;
  const { reportedFromLine } = review;
  return (
    <View testID="review" style={[styles.review, !last && styles.ruled]}>
      {heading}
      <View style={styles.lead}>
        <VerdictMark worthIt={worthIt} />
        <View style={styles.words}>
          <Text variant="heading">
            {formatFacts(
              worthIt ? 'Worth it' : 'Not worth it',
              `waited ${formatWait(actualWaitMin)}`,
            )}
          </Text>
          <View style={styles.marks}>
            <Stars count={stars} />
            <View style={styles.proof}>
              <Icon
                name={reportedFromLine ? 'location' : 'help-circle-outline'}
                size={13}
                color="muted"
              />
              <Text variant="caption" color="muted">
                {reportedFromLine ? 'Reported from the line' : 'Not confirmed at the line'}
              </Text>
            </View>
          </View>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {!!text && (
        <Text selectable numberOfLines={maxLines}>
          {formatProse(text)}
        </Text>
      )}
      <Byline
        isModerator={review.authorIsModerator}
        facts={formatFacts(
          mine ? 'You' : authorName,
          formatReviewDate(createdAt, now),
          editedAt && 'edited',
        )}
      />
      {review.hidden && (
        <Text variant="label" color="danger">
          Hidden by a moderator. Only you can see it.
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  review: { gap: 6, paddingVertical: space.md },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  proof: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The button's own padding lines its icon up with the margin.
  action: { marginHorizontal: -space.md },
}));
