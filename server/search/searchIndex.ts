import type { Point } from '../../core/rules/geo';
import { EntryTable, Field, flatten, squaredDistance } from './entryTable';
import { Fit, type MarkedQuery } from './fit';
import { MAX_TERMS } from './marks';
import { Postings } from './postings';
import { respacings, withoutPadding } from './rewordings';
import { type Ranking, scan, type Tier } from './scan';
import { Shortlist } from './shortlist';
import { spellingsOf } from './synonyms';
import { Vocabulary } from './vocabulary';
import { isNumber, singular, wordsOf } from './words';

export interface Searchable extends Point {
  readonly name: string;
  readonly kind: string;
  readonly address: string;
}

export interface SearchOptions<Item> {
  readonly limit: number;
  /** Among equal matches the nearest comes first; without a position, the shortest name. */
  readonly near?: Point | undefined;
  readonly accepts?: (item: Item) => boolean;
}

/** One way to read a query. */
interface Reading {
  readonly terms: readonly string[];
  /** Slips are forgiven, at this cost each, if it is given. */
  readonly slipCost?: number;
  readonly penalty?: number;
}

const MAX_RESPACINGS = 4;
const FEW = 2;

/** Forgiving search by name, kind and address, in memory. Entries can be added at any time. */
export class SearchIndex<Item> {
  private readonly items: Item[] = [];
  private readonly table = new EntryTable();
  private readonly vocabulary = new Vocabulary();
  private readonly everyEntry = new Postings();
  /** Listed a second time, since a few of them often leave no room for any other. */
  private readonly leaders = new Postings();
  private readonly tiers: readonly Tier[] = [
    { postings: this.leaders, leads: true },
    { postings: this.everyEntry, leads: false },
  ];
  private readonly kinds = new Map<string, number[]>();
  private readonly kindPhrases = new Set<string>();

  get size(): number {
    return this.items.length;
  }

  /** Returns the new entry, for `setLeading`. */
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

  /** An entry that leads goes ahead of others that fit about as well. */
  setLeading(entry: number, leads: boolean): void {
    const table = this.table.values;
    if (table[entry + Field.leads] === Number(leads)) return;
    table[entry + Field.leads] = Number(leads);
    if (leads) this.leaders.add(table, entry);
    else this.leaders.remove(table, entry);
  }

  /** Best first. A blank query with a position gives the nearest entries. */
  search(query: string, options: SearchOptions<Item>): Item[] {
    const terms = wordsOf(query).slice(0, MAX_TERMS);
    const shortlist = new Shortlist(options.limit);
    const read = (reading: Reading): void => this.collect(reading, options, shortlist);

    if (query.trim() === '') this.collectNearest(options, shortlist);
    read({ terms });
    // "shake shak" begins one long name, but is as likely to be all of another with a slip.
    if (
      shortlist.bestFit === Fit.startOfName &&
      shortlist.size <= FEW &&
      this.mayEndInSlip(terms)
    ) {
      read({ terms, slipCost: Fit.startOfName });
    }
    // Looser readings cost more, so they wait until the query begins no name or address.
    if (shortlist.bestFit > Fit.houseAndStreet) {
      const essential = withoutPadding(terms);
      const isPadded = essential.length < terms.length;
      if (isPadded) read({ terms: essential });
      if (shortlist.worstFit > Fit.details && shortlist.bestFit !== Fit.nameAndDetail) {
        read({ terms, slipCost: Fit.slip });
        if (isPadded) read({ terms: essential, slipCost: Fit.slip });
        const respaced = respacings(terms, (word) => this.vocabulary.has(word));
        for (const each of respaced.slice(0, MAX_RESPACINGS)) {
          read({ terms: each.slice(0, MAX_TERMS), penalty: Fit.slip });
        }
      }
      // "levain cookies": the last word may describe the place rather than name it.
      if (shortlist.bestFit === Fit.none) read({ terms: essential.slice(0, -1) });
    }
    return shortlist.entries.map((entry) => this.itemOf(entry));
  }

  private mayEndInSlip(terms: readonly string[]): boolean {
    const last = terms.at(-1) ?? '';
    return terms.length > 1 && last.length > 3 && !this.vocabulary.has(last);
  }

  private collectNearest({ near, accepts }: SearchOptions<Item>, shortlist: Shortlist): void {
    if (!near) return;
    const from = flatten(near);
    const table = this.table.values;
    for (let entry = 0; entry < this.table.length; entry = table[entry + Field.end] as number) {
      const distance = squaredDistance(table, entry, from);
      if (shortlist.admits(Fit.kind, distance) && (!accepts || accepts(this.itemOf(entry)))) {
        shortlist.offer(entry, Fit.kind, distance);
      }
    }
  }

  /** Offers the shortlist every entry that holds the reading's rarest term. */
  private collect(reading: Reading, options: SearchOptions<Item>, shortlist: Shortlist): void {
    const { terms, slipCost = 0, penalty = 0 } = reading;
    if (terms.length === 0) return;
    const rarest = this.vocabulary.mark(terms, slipCost > 0);
    if (!rarest) return;
    const query: MarkedQuery = {
      table: this.table.values,
      marks: this.vocabulary.marks,
      termCount: terms.length,
      slipCost,
      namesKind: spellingsOf(terms.join(' ')).some((each) => this.kindPhrases.has(singular(each))),
      mayBeAddress: terms.length > 1 && isNumber(terms[0] as string),
    };
    const { near, accepts } = options;
    const ranking: Ranking = {
      query,
      penalty,
      shortlist,
      near: near && flatten(near),
      accepts: accepts && ((entry) => accepts(this.itemOf(entry))),
    };
    scan(rarest, this.tiers, ranking);
  }

  private itemOf(entry: number): Item {
    return this.items[this.table.values[entry + Field.number] as number] as Item;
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
