import { IntList } from './intList';
import { LetterTree } from './letterTree';
import { FILLER_BIT, SLIPPED } from './marks';
import { SYNONYMS } from './synonyms';
import { type Lexicon, matchTerm, type TermMatches } from './termMatches';
import { FILLER_WORDS } from './words';

/** A term that this many entries hold is asked for often, and there are few such terms. */
const COMMON_USES = 32;

/** Numbers the distinct words of an index, and finds those that a typed term may stand for. */
export class Vocabulary implements Lexicon {
  private readonly ids = new Map<string, number>();
  private readonly alphabetical: string[] = [];
  private alphabeticalIds: number[] = [];
  /** With the synonyms, so that "avnue" finds "ave". */
  readonly letters = new LetterTree(SYNONYMS);
  private readonly uses = new IntList();
  private readonly markList = new IntList();
  private marked: readonly TermMatches[] = [];
  /** What common words and beginnings match, worked out once for as long as no word is added. */
  private readonly commonMatches = new Map<string, TermMatches>();
  private readonly commonMatchesWithSlips = new Map<string, TermMatches>();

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
      this.uses.push(0);
      this.markList.push(FILLER_WORDS.has(word) ? FILLER_BIT : 0);
    }
    return id;
  }

  countUse(ids: readonly number[]): void {
    for (const id of ids) (this.uses.values[id] as number)++;
  }

  usesOf(id: number): number {
    return this.uses.values[id] as number;
  }

  isFiller(id: number): boolean {
    return ((this.marks[id] as number) & FILLER_BIT) !== 0;
  }

  has(word: string): boolean {
    return this.ids.has(word);
  }

  find(word: string): number | undefined {
    return this.ids.get(word);
  }

  findBeginning(beginning: string): number[] {
    const { alphabetical } = this;
    const from = firstNotBefore(alphabetical, beginning);
    let to = from;
    while (alphabetical[to]?.startsWith(beginning)) to++;
    return this.alphabeticalIds.slice(from, to);
  }

  /** If some terms match nothing as typed, the slips are taken to be in those. */
  match(terms: readonly string[], forgiveSlips: boolean): TermMatches[] {
    this.takeInNewWords();
    const asTyped = terms.map((term) => this.matchesOf(term, false));
    if (!forgiveSlips) return asTyped;
    const areAllKnown = asTyped.every(({ uses }) => uses > 0);
    return asTyped.map((matches, at) =>
      areAllKnown || matches.uses === 0 ? this.matchesOf(terms[at] as string, true) : matches,
    );
  }

  /** Marks the words that each term may stand for, in place of the last query's. */
  mark(matches: readonly TermMatches[]): void {
    const { marks } = this;
    for (const { groups } of this.marked) {
      for (const { ids } of groups) for (const id of ids) (marks[id] as number) &= FILLER_BIT;
    }
    this.marked = matches;
    matches.forEach(({ groups }, index) => {
      for (const { set, ids } of groups) {
        const bit = 1 << (set + index);
        for (const id of ids) (marks[id] as number) |= bit;
      }
    });
  }

  private takeInNewWords(): void {
    if (this.alphabeticalIds.length === this.alphabetical.length) return;
    this.alphabeticalIds = this.alphabetical.sort().map((word) => this.idOf(word));
    this.commonMatches.clear();
    this.commonMatchesWithSlips.clear();
  }

  private matchesOf(term: string, forgiveSlips: boolean): TermMatches {
    const common = forgiveSlips ? this.commonMatchesWithSlips : this.commonMatches;
    let matches = common.get(term);
    if (!matches) {
      matches = matchTerm(term, forgiveSlips, this);
      if (isCommon(matches)) common.set(term, matches);
    }
    return matches;
  }
}

/** Slips do not count: there is no end to the ways of mistyping a common word. */
function isCommon({ groups }: TermMatches): boolean {
  return groups.some(({ set, uses }) => set !== SLIPPED && uses >= COMMON_USES);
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
