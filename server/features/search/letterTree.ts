import { IntList } from './intList';

/** A node is three integers, and is known by where they start. */
const LETTER = 0;
const FIRST_CHILD = 1;
const NEXT_SIBLING = 2;
const ROOT = 0;
const NONE = -1;

/** Words by their letters (a trie), so that the slips which lead to no word are never spelled out. */
export class LetterTree {
  private readonly nodes = new IntList();

  constructor(words: Iterable<string>) {
    this.append(0, NONE);
    for (const word of words) this.add(word);
  }

  add(word: string): void {
    let node = ROOT;
    for (let at = 0; at < word.length; at++) {
      const letter = word.charCodeAt(at);
      let child = this.childOf(node, letter);
      if (child === NONE) {
        child = this.append(letter, this.read(node, FIRST_CHILD));
        this.nodes.values[node + FIRST_CHILD] = child;
      }
      node = child;
    }
  }

  /**
   * The spellings that begin some word and are one slip from this one: a letter dropped, added,
   * replaced or swapped with the next.
   */
  oneSlipFrom(word: string): string[] {
    const spellings: string[] = [];
    for (let at = 0, node = ROOT; at <= word.length && node !== NONE; at++) {
      const isAtEnd = at === word.length;
      if (!isAtEnd && this.continues(node, word, at + 1))
        spellings.push(word.slice(0, at) + word.slice(at + 1));

      let child = this.read(node, FIRST_CHILD);
      for (; child !== NONE; child = this.read(child, NEXT_SIBLING)) {
        const letter = String.fromCharCode(this.read(child, LETTER));
        if (letter === word[at + 1]) {
          const swapped = word[at] + word.slice(at + 2);
          if (this.continues(child, swapped, 0))
            spellings.push(word.slice(0, at) + letter + swapped);
        }
        if (letter < 'a' || letter > 'z') continue;
        if (this.continues(child, word, at))
          spellings.push(word.slice(0, at) + letter + word.slice(at));
        if (!isAtEnd && this.continues(child, word, at + 1))
          spellings.push(word.slice(0, at) + letter + word.slice(at + 1));
      }
      node = this.childOf(node, word.charCodeAt(at));
    }
    return spellings;
  }

  /** Whether the text's letters, from an index on, lead on from a node. */
  private continues(start: number, text: string, from: number): boolean {
    let node = start;
    for (let at = from; at < text.length && node !== NONE; at++)
      node = this.childOf(node, text.charCodeAt(at));
    return node !== NONE;
  }

  private childOf(node: number, letter: number): number {
    let child = this.read(node, FIRST_CHILD);
    while (child !== NONE && this.read(child, LETTER) !== letter)
      child = this.read(child, NEXT_SIBLING);
    return child;
  }

  private read(node: number, field: number): number {
    return this.nodes.values[node + field] as number;
  }

  private append(letter: number, nextSibling: number): number {
    const node = this.nodes.length;
    for (const value of [letter, NONE, nextSibling]) this.nodes.push(value);
    return node;
  }
}
