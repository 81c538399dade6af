import { useReviewDraft } from '../../../store/reviews/reviewDrafts';

/** How a row invites the user to review a line that they waited in. */
export function useReviewPrompt(lineId: string): string {
  return useReviewDraft(lineId) ? 'Finish your review' : 'Was it worth it?';
}
