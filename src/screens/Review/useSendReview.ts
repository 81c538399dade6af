import { Keyboard } from 'react-native';
import type { Review, ReviewEdit } from '../../../core/contract/reviews';
import { useEditReviewMutation, usePostReviewMutation } from '../../api/reviews';
import { useAppDispatch } from '../../store/hooks';
import { selectLineTimer } from '../../store/reviews/lineTimer';
import {
  draftReview,
  dropReviewDraft,
  dropTimedWait,
  type ReviewDraft,
} from '../../store/reviews/reviewDrafts';
import { showToast } from '../../store/device/toasts';
import type { AppThunk } from '../../store/store';
import { changedFields } from '../../utils/changedFields';
import { haptics } from '../../utils/platform/haptics';
import { finishWait } from '../shared/inLine/finishWait';
import { useCreateOnce } from '../shared/writing/useCreateOnce';
import { useWrite, type Write } from '../shared/writing/useWrite';
import { type OwnReview, parseDraft } from './draft';

/** It follows the review, so that a review that is refused leaves the timer running. */
function finishReviewedWait(lineId: string, thanks: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timer = selectLineTimer(getState());
    if (timer?.lineId !== lineId) return;
    const finished = await dispatch(finishWait(timer));
    if (!finished) return;
    dispatch(dropTimedWait(lineId));
    showToast(`${thanks}. ${finished.message}`, { label: 'Still in line', onPress: finished.undo });
  };
}

/** Posts the draft, or saves its changes to `own`. The draft is dropped only once the server has it. */
export function useSendReview(
  lineId: string,
  own: OwnReview | null,
  onSent: () => void,
): Write<[draft: ReviewDraft, isThrough: boolean]> {
  const dispatch = useAppDispatch();
  const [postReview] = usePostReviewMutation();
  const [editReview] = useEditReviewMutation();
  const createOnce = useCreateOnce();

  async function send(draft: ReviewDraft, isThrough: boolean): Promise<void> {
    const answers = parseDraft(draft);
    const edit = (id: string, changes: ReviewEdit): Promise<Review> =>
      editReview({ id, lineId, edit: changes }).unwrap();
    const create = (id: string): Promise<Review> => {
      dispatch(draftReview(lineId, { postedId: id }));
      return postReview({ id, lineId, ...answers }).unwrap();
    };
    if (own) await edit(own.id, changedFields(own, answers));
    else await createOnce({ create, amend: (id) => edit(id, answers) });
    haptics.success();
    const thanks = own ? 'Changes saved' : 'Thanks. Your review is in';
    showToast(thanks);
    onSent();
    dispatch(dropReviewDraft(lineId));
    if (isThrough) void dispatch(finishReviewedWait(lineId, thanks));
  }

  function onRefused(): void {
    haptics.warning();
    // The keyboard may be hiding the answer that is at fault.
    Keyboard.dismiss();
  }

  return useWrite(send, { reason: 'Sign in to post your review', check: parseDraft, onRefused });
}
