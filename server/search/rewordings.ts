import { FILLER_WORDS } from './words';

/** The city, state, ZIP code or "near me" that may close a query. */
const WHEREABOUTS = / (?:near me|(?:new york |nyc |ny )*(?:new york|nyc|ny|1[01]\d{3}))$/;

const MIN_JOINED_LENGTH = 3;

/** The terms without the words that say nothing about which place is meant. */
export function withoutPadding(terms: readonly string[]): string[] {
  return terms
    .join(' ')
    .replace(WHEREABOUTS, '')
    .split(' ')
    .filter((term) => !FILLER_WORDS.has(term) && term !== 'near');
}

/** The terms with one space added or removed, wherever that yields known words. */
export function respacings(
  terms: readonly string[],
  isKnown: (word: string) => boolean,
): string[][] {
  const found: string[][] = [];
  terms.forEach((term, at) => {
    const next = terms[at + 1];
    const joined = term + (next ?? '');
    if (next && joined.length >= MIN_JOINED_LENGTH && isKnown(joined))
      found.push(terms.toSpliced(at, 2, joined));
    for (let cut = 1; cut < term.length; cut++) {
      const halves = [term.slice(0, cut), term.slice(cut)];
      if (halves.every(isKnown)) found.push(terms.toSpliced(at, 1, ...halves));
    }
  });
  return found;
}
