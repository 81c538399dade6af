import type { Point } from '../../core/rules/geo';
import type { Area } from './areas';
import { EntryTable, Field, flatten, flatPointOf, squaredDistance } from './entryTable';
import { Fit } from './fit';
import { Postings } from './postings';
import type { Reading } from './readings';
import { type Ranking, scan, type Tier } from './scan';
import { scanPartly } from './scanPartly';
import type { Shortlist } from './shortlist';
import { spellingsOf } from './synonyms';
import { MIN_SURE_SLIP_LENGTH } from './termMatches';
import { Vocabulary } from './vocabulary';
import { isNumber, singular, wordsOf } from './words';

export interface Searchable extends Point {
  readonly name: string;
  readonly kind: string;
  readonly address: string;
}

/** A search under way. */
export interface Hunt<Item> {
  readonly shortlist: Shortlist;
  readonly near: Point | undefined;
  readonly accepts: ((item: Item) => boolean) | undefined;
}

/** Kinds that people name though no place may be filed under them. */
const EVERYDAY_KINDS = ['bar', 'cafe', 'food', 'restaurant', 'shop', 'store', 'bakery', 'pizza'];

/** What an index holds, and the ways to look through it for one reading of a query. */
export class Entries<Item> {
  readonly vocabulary = new Vocabulary();
  /** A removed entry leaves a hole. */
  private readonly items: (Item | undefined)[] = [];
  private readonly table = new EntryTable();
  private readonly everyEntry = new Postings();
  /** Listed a second time, since a few of them often leave no room for any other. */
  private readonly leaders = new Postings();
  private readonly tiers: readonly Tier[] = [
    { postings: this.leaders, leads: true },
    { postings: this.everyEntry, leads: false },
  ];
  private readonly kinds = new Map<string, number[]>();
  private readonly kindPhrases = new Set(EVERYDAY_KINDS);

  /** With the removed ones, which still take up room. */
  get size(): number {
    return this.items.length;
  }

  add(item: Item, text: Searchable): number {
    const name = this.idsOf(text.name);
    const kind = this.kinds.get(text.kind) ?? this.addKind(text.kind);
    // "Chick-fil-A" and "J.G. Melon" are also typed without their marks.
    const compounds = text.name.match(/\p{L}+(?:[-.]\p{L}+)+/gu)?.join(' ') ?? '';
    const address = this.idsOf(`${text.address} ${compounds.replace(/[-.]/g, '')}`);
    const weight = name.filter((id) => !this.vocabulary.isFiller(id)).length;
    const entry = this.table.append(this.items.length, text, { name, kind, address }, weight);
    this.items.push(item);
    this.everyEntry.add(this.table.values, entry);
    for (const ids of [name, kind, address]) this.vocabulary.countUse(ids);
    return entry;
  }

  remove(entry: number): void {
    this.setLeading(entry, false);
    this.everyEntry.remove(this.table.values, entry);
    this.items[this.table.values[entry + Field.number] as number] = undefined;
  }

  setLeading(entry: number, leads: boolean): void {
    const table = this.table.values;
    if (table[entry + Field.leads] === Number(leads)) return;
    table[entry + Field.leads] = Number(leads);
    if (leads) this.leaders.add(table, entry);
    else this.leaders.remove(table, entry);
  }

  itemOf(entry: number): Item {
    return this.items[this.table.values[entry + Field.number] as number] as Item;
  }

  isKind(terms: readonly string[]): boolean {
    return spellingsOf(terms.join(' ')).some((each) => this.kindPhrases.has(singular(each)));
  }

  offerNearest({ shortlist, near, accepts }: Hunt<Item>): void {
    if (!near) return;
    const from = flatten(near);
    const table = this.table.values;
    for (let entry = 0; entry < this.table.length; entry = table[entry + Field.end] as number) {
      const distance = squaredDistance(table, entry, from);
      if (!shortlist.admits(Fit.kind, distance)) continue;
      const item = this.itemOf(entry);
      if (item !== undefined && (!accepts || accepts(item)))
        shortlist.offer(entry, Fit.kind, distance);
    }
  }

  /** Offers the entries that hold every term. Slips are forgiven, at `slipCost` each, if it is given. */
  offerMatches(reading: Reading, hunt: Hunt<Item>, slipCost = 0, penalty = 0): void {
    const matches = this.vocabulary.match(reading.terms, slipCost > 0);
    const rarest = matches.reduce((a, b) => (b.uses < a.uses ? b : a));
    if (rarest.uses === 0) return;
    this.vocabulary.mark(matches);
    scan(rarest, this.tiers, this.rankingFor(reading, hunt, slipCost, penalty));
  }

  /** Offers the entries that hold any of the rarer terms, inside the reading's area or not. */
  offerPartialMatches({ terms, area }: Reading, hunt: Hunt<Item>): void {
    const matches = terms.flatMap((term) =>
      this.vocabulary.match([term], term.length >= MIN_SURE_SLIP_LENGTH),
    );
    this.vocabulary.mark(matches);
    const ranking = this.rankingFor({ terms }, { ...hunt, near: area?.centre ?? hunt.near }, 0, 0);
    scanPartly(matches, this.everyEntry, this.size, ranking);
  }

  private rankingFor(
    { terms, area }: Reading,
    hunt: Hunt<Item>,
    slipCost: number,
    penalty: number,
  ): Ranking {
    const near = area?.centre ?? hunt.near;
    return {
      query: {
        table: this.table.values,
        marks: this.vocabulary.marks,
        termCount: terms.length,
        slipCost,
        namesKind: this.isKind(terms),
        mayBeAddress: terms.length > 1 && isNumber(terms[0] as string),
      },
      penalty,
      shortlist: hunt.shortlist,
      near: near && flatten(near),
      accepts: (entry) => this.isIn(area, entry) && (hunt.accepts?.(this.itemOf(entry)) ?? true),
    };
  }

  private isIn(area: Area | undefined, entry: number): boolean {
    return !area || area.contains(flatPointOf(this.table.values, entry));
  }

  /** A kind may list several things: "bagels, pretzels". */
  private addKind(kind: string): number[] {
    for (const phrase of kind.split(',')) this.kindPhrases.add(singular(wordsOf(phrase).join(' ')));
    const ids = this.idsOf(kind);
    this.kinds.set(kind, ids);
    return ids;
  }

  private idsOf(text: string): number[] {
    return wordsOf(text).map((word) => this.vocabulary.idOf(word));
  }
}
