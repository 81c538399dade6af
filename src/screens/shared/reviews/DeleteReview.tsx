import type { ReactElement } from 'react';
import type { Review } from '../../../../core/contract/reviews';
import { useDeleteReviewMutation } from '../../../api/reviews';
import { useAppDispatch } from '../../../store/hooks';
import { dropReviewDraft } from '../../../store/reviews/reviewDrafts';
import { showToast } from '../../../store/device/toasts';
import { ConfirmWrite } from '../writing/ConfirmWrite';

interface Props {
  review: Review & { superseded?: boolean };
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteReview({ review, onDeleted, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [deleteReview] = useDeleteReviewMutation();

  async function remove(): Promise<void> {
    await deleteReview(review).unwrap();
    // The line's draft belongs to the review that stands.
    if (!review.superseded) dispatch(dropReviewDraft(review.lineId));
    showToast('Review deleted');
    onDeleted?.();
  }

  return (
    <ConfirmWrite
      title="Delete your review?"
      message="It is removed for good, and no longer counts in the verdict."
      confirmLabel="Delete"
      action={remove}
      onClose={onClose}
    />
  );
}
