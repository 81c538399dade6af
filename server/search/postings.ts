import { Field } from './entryTable';

/** By word id. */
export type EntriesByWord = (number[] | undefined)[];

/** Most lists stay shorter. They are copied to grow, since a push leaves room for 16 more. */
const SHORT_LIST = 8;

/** Lists entries under each of their distinct words. */
export class Postings {
  readonly inNames: EntriesByWord = [];
  /** Those that have the word in their kind or address, and not in their name. */
  readonly inDetails: EntriesByWord = [];

  add(table: Int32Array, entry: number): void {
    this.forEachWord(table, entry, (lists, id) => {
      // Grown step by step, since a leap would turn the array into a slow dictionary.
      while (lists.length <= id) lists.push(undefined);
      const list = lists[id];
      if (!list) lists[id] = [entry];
      else if (list.length < SHORT_LIST) lists[id] = list.concat(entry);
      else list.push(entry);
    });
  }

  remove(table: Int32Array, entry: number): void {
    this.forEachWord(table, entry, (lists, id) => {
      lists[id] = lists[id]?.filter((other) => other !== entry);
    });
  }

  private forEachWord(
    table: Int32Array,
    entry: number,
    visit: (lists: EntriesByWord, id: number) => void,
  ): void {
    const nameAt = entry + Field.words;
    const kindAt = table[entry + Field.kindAt] as number;
    const end = table[entry + Field.end] as number;
    for (let at = nameAt; at < end; at++) {
      const id = table[at] as number;
      if (table.indexOf(id, nameAt) === at) visit(at < kindAt ? this.inNames : this.inDetails, id);
    }
  }
}
