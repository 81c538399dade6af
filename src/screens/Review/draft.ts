import { fieldErrors } from '../../../core/contract/errors';
import { queryNumber } from '../../../core/contract/fields';
import { type NewReview, type Review, reviewFieldsSchema } from '../../../core/contract/reviews';
import type { ReviewDraft } from '../../store/reviews/reviewDrafts';

/** The form before any change: the user's review, or nothing at all. */
export function draftFor(review: Review | null): ReviewDraft {
  if (!review) return { worthIt: null, stars: null, wait: '', text: '' };
  const { worthIt, stars, actualWaitMin, text } = review;
  return { worthIt, stars, wait: String(actualWaitMin), text: text ?? '' };
}

function toInput({ wait, ...answers }: ReviewDraft): unknown {
  return { ...answers, actualWaitMin: queryNumber(wait) };
}

/** Throws a ZodError that names the faulty fields. */
export function parseDraft(draft: ReviewDraft): Omit<NewReview, 'id' | 'lineId'> {
  return reviewFieldsSchema.parse(toInput(draft));
}

export function errorsOf(draft: ReviewDraft): Record<string, string> {
  const { error } = reviewFieldsSchema.safeParse(toInput(draft));
  return error ? fieldErrors(error) : {};
}
