import { IntList } from './intList';
import { LetterTree } from './letterTree';
import { spellingsOf, spellingsOfBeginning, SYNONYMS } from './synonyms';
import { FILLER_WORDS, isNumber, singular } from './words';

export const MAX_TERMS = 10;

/**
 * A word's mark says which terms of the running query it stands for, so that judging a candidate
 * compares no strings. It holds three sets of terms, at these shifts, and the filler bit.
 */
export const WHOLE = 0;
export const BEGUN = MAX_TERMS;
export const SLIPPED = 2 * MAX_TERMS;
export const FILLER_BIT = 1 << (3 * MAX_TERMS);

const MIN_SLIP_LENGTH = 3;
const MIN_BEGUN_SLIP_LENGTH = 5;
const MAX_SLIP_LENGTH = 24;

/** Numbers the distinct words of an index, and finds those that a typed term may stand for. */
export class Vocabulary {
  private readonly ids = new Map<string, number>();
  private readonly alphabetical: string[] = [];
  private alphabeticalIds: number[] = [];
  /** With the synonyms, so that "avnue" finds "ave". */
  private readonly letters = new LetterTree(SYNONYMS);
  private readonly markList = new IntList();
  private marked: number[][] = [];

  /** By word id. */
  get marks(): Int32Array {
    return this.markList.values;
  }

  /** Ids count up from zero. */
  idOf(word: string): number {
    let id = this.ids.get(word);
    if (id === undefined) {
      id = this.ids.size;
      this.ids.set(word, id);
      this.alphabetical.push(word);
      this.letters.add(word);
      this.markList.push(FILLER_WORDS.has(word) ? FILLER_BIT : 0);
    }
    return id;
  }

  isFiller(id: number): boolean {
    return ((this.marks[id] as number) & FILLER_BIT) !== 0;
  }

  has(word: string): boolean {
    return this.ids.has(word);
  }

  /** Marks the words that each term may stand for, in place of the last query's, and lists them. */
  mark(terms: readonly string[], forgiveSlips: boolean): number[][] {
    if (this.alphabeticalIds.length < this.alphabetical.length) {
      this.alphabeticalIds = this.alphabetical.sort().map((word) => this.idOf(word));
    }
    const { marks } = this;
    for (const ids of this.marked)
      for (const id of ids) marks[id] = (marks[id] as number) & FILLER_BIT;
    this.marked = terms.map((term, index) => this.markTerm(term, 1 << index, forgiveSlips));
    return this.marked;
  }

  private markTerm(term: string, bit: number, forgiveSlips: boolean): number[] {
    const { marks, ids, alphabetical, alphabeticalIds } = this;
    const inAnySet = (bit << WHOLE) | (bit << BEGUN) | (bit << SLIPPED);
    const found: number[] = [];
    const mark = (id: number | undefined, set: number): void => {
      if (id === undefined || (marks[id] as number) & inAnySet) return;
      marks[id] = (marks[id] as number) | (bit << set);
      found.push(id);
    };
    const markBeginning = (beginning: string, set: number): void => {
      const from = firstNotBefore(alphabetical, beginning);
      if (!alphabetical[from]?.startsWith(beginning)) return;
      const to = firstNotBefore(alphabetical, `${beginning}\uffff`);
      for (let at = from; at < to; at++) mark(alphabeticalIds[at], set);
    };

    for (const word of spellingsOf(term)) mark(ids.get(word), WHOLE);
    // 14 Street is not 145 Street, so a number counts as unfinished only when slips are forgiven.
    if (isNumber(term)) {
      if (forgiveSlips) markBeginning(term, SLIPPED);
      return found;
    }
    markBeginning(term, BEGUN);
    for (const word of spellingsOfBeginning(term)) mark(ids.get(word), BEGUN);
    mark(ids.get(singular(term)), BEGUN);

    if (forgiveSlips && term.length >= MIN_SLIP_LENGTH && term.length <= MAX_SLIP_LENGTH) {
      const mayBeUnfinished = found.length === 0 && term.length >= MIN_BEGUN_SLIP_LENGTH;
      for (const spelling of this.letters.oneSlipFrom(term)) {
        for (const word of spellingsOf(spelling)) mark(ids.get(word), SLIPPED);
        if (mayBeUnfinished) markBeginning(spelling, SLIPPED);
      }
    }
    return found;
  }
}

function firstNotBefore(sorted: readonly string[], word: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] as string) < word) low = middle + 1;
    else high = middle;
  }
  return low;
}
