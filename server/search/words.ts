import { foldText } from '../../core/rules/text';
import { spellingsOf } from './synonyms';

/** Words that people add or leave out without meaning another place. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(['the', 'and', 'of', 'at', 'on', 'in']);

/**
 * Splits text into the words it is compared by: no case, accents or apostrophes, "&" as "and",
 * "42nd" as "42", and a Queens house number ("136-21") as one word.
 */
export function wordsOf(text: string): string[] {
  let plain = foldText(text);
  if (/[^a-z ]/.test(plain)) {
    plain = plain.replace(/[&+]/g, ' and ').replace(/(\d)(?:-(?=\d)|(?:st|nd|rd|th)\b)/g, '$1');
  }
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words that tell a name from others, each in one spelling: "The Joe's Deli" gives joe, delicatessen. */
export function keywordsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => (word === 'saint' ? 'st' : word))
    .map((word) => singular(spellingsOf(word)[0] ?? word));
}

/** Also drops a possessive "s". Short words such as "bus" keep theirs. */
export function singular(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
