import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnReviewPage } from '../../../core/contract/history';
import { ReviewRow } from '../../component/review/ReviewRow';
import { size, space } from '../../component/theme/tokens';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { DeleteReview } from '../shared/reviews/DeleteReview';
import { LineReviewRow } from '../shared/reviews/LineReviewRow';

interface Props {
  review: OwnReviewPage['reviews'][number];
  now: number;
  last: boolean;
}

export function OwnReviewRow(props: Props): ReactElement {
  const navigation = useNavigation();
  const { lineId, lineTitle, superseded } = props.review;
  if (lineTitle === null || superseded) return <StrandedReviewRow {...props} />;
  const heading = (
    <Touchable
      aria-label={lineTitle}
      onPress={() => navigation.navigate('LineDetail', { lineId })}
      style={styles.line}
    >
      <Text variant="subtitle" style={styles.title}>
        {lineTitle}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
  return <LineReviewRow {...props} heading={heading} />;
}

/** Its line is gone or shows another review of theirs, so it has no form. It can still be deleted. */
function StrandedReviewRow(props: Props): ReactElement {
  const { lineTitle } = props.review;
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <ReviewRow
        {...props}
        heading={
          <>
            <Text variant="subtitle" color="muted">
              {lineTitle ?? 'No longer available'}
            </Text>
            {lineTitle !== null && (
              <Text variant="meta" color="muted">
                Only you see this. Two lines were merged, and your other review counts.
              </Text>
            )}
          </>
        }
        action={
          <IconButton
            icon="trash-outline"
            label="Delete review"
            color="danger"
            onPress={() => setDeleting(true)}
          />
        }
      />
      {deleting && <DeleteReview review={props.review} onClose={() => setDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -6,
  },
  title: { flexShrink: 1 },
});
