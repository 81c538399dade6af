import { foldText } from './text';

export const DUPLICATE_RADIUS_M = 50;

const FILLER = new Set(['line', 'queue', 'wait', 'the', 'for', 'at', 'a', 'of']);
const MIN_DICE_SCORE = 0.6;

/** Whether two titles probably name one line: mostly the same words, or nearly the same spelling. */
export function areSimilarTitles(first: string, second: string): boolean {
  const firstWords = keyWords(first);
  const secondWords = keyWords(second);
  const shared = firstWords.filter((word) => secondWords.includes(word)).length;
  if (shared > Math.min(firstWords.length, secondWords.length) / 2) return true;
  return diceScore(firstWords.join(''), secondWords.join('')) >= MIN_DICE_SCORE;
}

function keyWords(title: string): string[] {
  const folded = foldText(title);
  const words = (folded.match(/[\p{L}\p{N}]+/gu) ?? [folded]).map((word) =>
    word.replace(/(..)s$/, '$1'),
  );
  const telling = words.filter((word) => !FILLER.has(word));
  // "The line" is all filler, and must still match itself.
  return [...new Set(telling.length > 0 ? telling : words)];
}

function diceScore(first: string, second: string): number {
  const wanted = bigrams(first);
  const unmatched = bigrams(second);
  const total = wanted.length + unmatched.length;
  let matches = 0;
  for (const bigram of wanted) {
    const index = unmatched.indexOf(bigram);
    if (index === -1) continue;
    unmatched.splice(index, 1);
    matches += 1;
  }
  return total === 0 ? 0 : (2 * matches) / total;
}

function bigrams(text: string): string[] {
  const letters = Array.from(text);
  return letters.slice(1).map((letter, index) => `${letters[index]}${letter}`);
}
