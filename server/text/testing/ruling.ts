import { Refusal } from '../../../core/contract/errors';
import { filterWords, type PublicText } from '../wordFilter';

export function ruling(written: PublicText) {
  try {
    return filterWords(written) === 'review' ? 'reviewed' : 'allowed';
  } catch (error) {
    if (error instanceof Refusal) return 'refused';
    throw error;
  }
}
