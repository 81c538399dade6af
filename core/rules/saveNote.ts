import { LIMITS } from '../contract/limits';
import { textLength } from './text';

/** A note that a merge has made longer than a new one may be can still be edited. */
export function noteLimit(storedNote: string | null): { min: number; max: number } {
  return textLength(storedNote ?? '') > LIMITS.note.max ? LIMITS.mergedNote : LIMITS.note;
}
