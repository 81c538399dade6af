import type { LetterTree } from './letterTree';
import { BEGUN, SLIPPED, WHOLE } from './marks';
import { spellingsOf, spellingsOfBeginning } from './synonyms';
import { isNumber, singular } from './words';

const MIN_SLIP_LENGTH = 3;
const MIN_BEGUN_SLIP_LENGTH = 5;
const MAX_SLIP_LENGTH = 24;
/** One slip turns shorter text into too many other words to be sure of any. */
export const MIN_SURE_SLIP_LENGTH = 6;

/** Looks up the ids of words. */
export interface Lexicon {
  readonly letters: LetterTree;
  find(word: string): number | undefined;
  findBeginning(beginning: string): number[];
  usesOf(id: number): number;
}

interface WordGroup {
  /** WHOLE, BEGUN or SLIPPED. */
  readonly set: number;
  readonly ids: number[];
  uses: number;
}

/** The words that a typed term may stand for, closest first. Each is in one group. */
export interface TermMatches {
  readonly groups: readonly WordGroup[];
  /** About how many entries hold one of the words. */
  readonly uses: number;
}

export function matchTerm(term: string, forgiveSlips: boolean, lexicon: Lexicon): TermMatches {
  const groups: WordGroup[] = [];
  const seen = new Set<number>();
  const add = (id: number | undefined, set: number): void => {
    if (id === undefined || seen.has(id)) return;
    seen.add(id);
    let group = groups.at(-1);
    if (group?.set !== set) groups.push((group = { set, ids: [], uses: 0 }));
    group.ids.push(id);
    group.uses += lexicon.usesOf(id);
  };
  const addWords = (words: readonly string[], set: number): void => {
    for (const word of words) add(lexicon.find(word), set);
  };
  const addBeginning = (beginning: string, set: number): void => {
    for (const id of lexicon.findBeginning(beginning)) add(id, set);
  };

  addWords(spellingsOf(term), WHOLE);
  // 14 Street is not 145 Street, so a number counts as unfinished only when slips are forgiven.
  if (isNumber(term)) {
    if (forgiveSlips) addBeginning(term, SLIPPED);
  } else {
    addBeginning(term, BEGUN);
    addWords(spellingsOfBeginning(term), BEGUN);
    if (singular(term) !== term) addWords([singular(term)], BEGUN);

    if (forgiveSlips && term.length >= MIN_SLIP_LENGTH && term.length <= MAX_SLIP_LENGTH) {
      const mayBeUnfinished = seen.size === 0 && term.length >= MIN_BEGUN_SLIP_LENGTH;
      for (const spelling of lexicon.letters.oneSlipFrom(term)) {
        addWords(spellingsOf(spelling), SLIPPED);
        if (mayBeUnfinished) addBeginning(spelling, SLIPPED);
      }
    }
  }
  return { groups, uses: groups.reduce((sum, { uses }) => sum + uses, 0) };
}
