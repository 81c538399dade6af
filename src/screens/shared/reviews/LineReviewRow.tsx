import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ReviewRow } from '../../../component/review/ReviewRow';
import { IconButton } from '../../../component/ui/IconButton';
import { FlagButton } from '../moderation/FlagButton';

/** A review with Edit for its author, and Flag for anyone else. */
export function LineReviewRow(
  props: Omit<ComponentProps<typeof ReviewRow>, 'action'>,
): ReactElement {
  const navigation = useNavigation();
  const { id, lineId, mine, authorName, text } = props.review;
  const action = mine ? (
    <IconButton
      icon="create-outline"
      label="Edit your review"
      color="accent"
      onPress={() => navigation.navigate('Review', { lineId })}
    />
  ) : (
    <FlagButton
      target={{ targetType: 'review', targetId: id }}
      authorName={authorName}
      excerpt={text ?? undefined}
    />
  );
  return <ReviewRow {...props} action={action} />;
}
