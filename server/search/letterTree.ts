import { IntList } from './intList';

/** A node is three integers, and is known by where they start. Its children lie side by side. */
const LETTER = 0;
const CHILDREN_AT = 1;
const CHILD_COUNT = 2;
const NODE_SIZE = 3;
const ROOT = 0;
const NONE = -1;

/** Words by their letters (a trie), so that the slips which lead to no word are never spelled out. */
export class LetterTree {
  private readonly nodes = new IntList();

  constructor(words: Iterable<string>) {
    this.reserve(1);
    for (const word of words) this.add(word);
  }

  add(word: string): void {
    let node = ROOT;
    for (let at = 0; at < word.length; at++) {
      const letter = word.charCodeAt(at);
      const child = this.childOf(node, letter);
      node = child === NONE ? this.addChild(node, letter) : child;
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

      const end = this.endOfChildren(node);
      for (let child = this.read(node, CHILDREN_AT); child < end; child += NODE_SIZE) {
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
    const end = this.endOfChildren(node);
    for (let child = this.read(node, CHILDREN_AT); child < end; child += NODE_SIZE)
      if (this.read(child, LETTER) === letter) return child;
    return NONE;
  }

  private endOfChildren(node: number): number {
    return this.read(node, CHILDREN_AT) + this.read(node, CHILD_COUNT) * NODE_SIZE;
  }

  private addChild(node: number, letter: number): number {
    const count = this.read(node, CHILD_COUNT);
    // Room comes in powers of two. Children that fill theirs move to twice as much.
    if ((count & (count - 1)) === 0) {
      const room = this.reserve(Math.max(1, 2 * count));
      this.nodes.values.copyWithin(room, this.read(node, CHILDREN_AT), this.endOfChildren(node));
      this.nodes.values[node + CHILDREN_AT] = room;
    }
    const child = this.endOfChildren(node);
    this.nodes.values[child + LETTER] = letter;
    this.nodes.values[node + CHILD_COUNT] = count + 1;
    return child;
  }

  private read(node: number, field: number): number {
    return this.nodes.values[node + field] as number;
  }

  /** Returns the first of so many blank nodes. */
  private reserve(count: number): number {
    const first = this.nodes.length;
    for (let left = count * NODE_SIZE; left > 0; left--) this.nodes.push(0);
    return first;
  }
}
