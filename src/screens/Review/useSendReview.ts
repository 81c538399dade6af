import { Keyboard } from 'react-native';
import type { Review } from '../../../core/contract/reviews';
import { useEditReviewMutation, usePostReviewMutation } from '../../api/reviews';
import { useAppDispatch } from '../../store/hooks';
import { type ReviewDraft, dropReviewDraft } from '../../store/reviews/reviewDrafts';
import { showToast } from '../../store/device/toasts';
import { haptics } from '../../utils/platform/haptics';
import { useDraftId } from '../../utils/useDraftId';
import { useWrite, type Write } from '../shared/writing/useWrite';
import { parseDraft } from './draft';

/** Posts the draft, or saves it over `own`. The draft is dropped only once the server has it. */
export function useSendReview(
  lineId: string,
  own: Review | null,
  onSent: () => void,
): Write<[ReviewDraft]> {
  const dispatch = useAppDispatch();
  const [postReview] = usePostReviewMutation();
  const [editReview] = useEditReviewMutation();
  const idFor = useDraftId();

  async function send(draft: ReviewDraft): Promise<void> {
    const answers = parseDraft(draft);
    const request = own
      ? editReview({ id: own.id, lineId, edit: answers })
      : postReview({ id: idFor(draft), lineId, ...answers });
    await request.unwrap();
    haptics.success();
    showToast(own ? 'Changes saved' : 'Thanks. Your review is in');
    onSent();
    dispatch(dropReviewDraft(lineId));
  }

  function onRefused(): void {
    haptics.warning();
    // The keyboard may be hiding the answer that is at fault.
    Keyboard.dismiss();
  }

  return useWrite(send, { reason: 'Sign in to post your review', check: parseDraft, onRefused });
}
