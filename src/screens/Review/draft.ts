import { fieldErrors } from '../../../core/contract/errors';
import { queryNumber } from '../../../core/contract/fields';
import { type NewReview, reviewFieldsSchema } from '../../../core/contract/reviews';
import type { ReviewDraft, StoredDraft } from '../../store/reviews/reviewDrafts';

export type OwnReview = NonNullable<StoredDraft['editing']>;

/** The form before any change: the user's review, or only the wait that was timed. */
function draftFor(review: OwnReview | null, timedMin: number | undefined): ReviewDraft {
  if (!review) return { worthIt: null, stars: null, wait: String(timedMin ?? ''), text: '' };
  const { worthIt, stars, actualWaitMin, text } = review;
  return { worthIt, stars, wait: String(actualWaitMin), text: text ?? '' };
}

/**
 * What the form shows. Text typed before an existing review had loaded is added after that
 * review's text.
 */
export function formFor(own: OwnReview | null, stored: StoredDraft = {}): ReviewDraft {
  const { editing, postedId, timedMin, ...changes } = stored;
  const form = { ...draftFor(own ?? editing ?? null, timedMin), ...changes };
  const wasSeen = own?.id === editing?.id || own?.id === postedId;
  if (!own?.text || wasSeen || form.text.includes(own.text)) return form;
  return { ...form, text: `${own.text}\n\n${form.text}`.trim() };
}

/** False for a draft that holds only what the line timer measured. */
export function hasAnswers({ timedMin, ...answers }: StoredDraft = {}): boolean {
  return Object.keys(answers).length > 0;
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
