import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ReviewRow } from '../../component/review/ReviewRow';
import { IconButton } from '../../component/ui/IconButton';

/** A review with Edit for its author, and Flag for anyone else. */
export function LineReviewRow(
  props: Omit<ComponentProps<typeof ReviewRow>, 'action'>,
): ReactElement {
  const navigation = useNavigation();
  const { lineId, mine } = props.review;
  const action = mine && (
    <IconButton
      icon="create-outline"
      label="Edit your review"
      color="accent"
      onPress={() => navigation.navigate('Review', { lineId })}
    />
  );
  return <ReviewRow {...props} action={action} />;
}
