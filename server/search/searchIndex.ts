import { RESULT_LIMIT } from '../../core/contract/places';
import type { Point } from '../../core/rules/geo';
import { Entries, type Hunt, type Searchable } from './entries';
import { Fit } from './fit';
import { MAX_TERMS } from './marks';
import { type Reading, respacings, shortenings, withoutKind, withoutOpeningArea } from './readings';
import { Shortlist } from './shortlist';
import { MIN_SURE_SLIP_LENGTH } from './termMatches';
import { wordsOf } from './words';

export interface SearchOptions<Item> {
  readonly limit?: number;
  /** Among equal matches the nearest comes first; without a position, the shortest name. */
  readonly near?: Point | undefined;
  readonly accepts?: (item: Item) => boolean;
}

export interface Found<Item> {
  /** Best first. */
  readonly items: Item[];
  /** Even the best is a guess, or there is none. */
  readonly weak: boolean;
}

const MAX_RESPACINGS = 4;
const FEW = 2;

/** Forgiving search by name, kind and address, in memory. Items can come and go at any time. */
export class SearchIndex<Item> {
  private readonly entries = new Entries<Item>();

  /** With the removed entries, which still take up room. */
  get size(): number {
    return this.entries.size;
  }

  /** Returns the new entry. An item that has several names may be added once for each. */
  add(item: Item, text: Searchable): number {
    return this.entries.add(item, text);
  }

  remove(entry: number): void {
    this.entries.remove(entry);
  }

  /** An entry that leads goes ahead of others that fit about as well. */
  setLeading(entry: number, leads: boolean): void {
    this.entries.setLeading(entry, leads);
  }

  /** A blank query with a position gives the nearest items. */
  search(query: string, options: SearchOptions<Item> = {}): Found<Item> {
    const { limit = RESULT_LIMIT, near, accepts } = options;
    const shortlist = new Shortlist(limit);
    const hunt = { shortlist, near, accepts };
    const terms = wordsOf(query).slice(0, MAX_TERMS);
    if (query.trim() === '') this.entries.offerNearest(hunt);
    else if (terms.length > 0) this.readEveryWay(terms, hunt);

    const isSure = query.length >= MIN_SURE_SLIP_LENGTH;
    return {
      items: shortlist.entries
        .map((entry) => this.entries.itemOf(entry))
        .filter((item, at, all) => all.indexOf(item) === at),
      weak: shortlist.bestFit > (isSure ? Fit.slip + Fit.reorderedName : Fit.details),
    };
  }

  /** From the strictest reading to the loosest, which cost more, until one gives a good answer. */
  private readEveryWay(terms: readonly string[], hunt: Hunt<Item>): void {
    const { entries } = this;
    const { shortlist } = hunt;
    const isAnswered = (): boolean => shortlist.bestFit <= Fit.houseAndStreet;

    const asTyped = { terms };
    entries.offerMatches(asTyped, hunt);
    // "shake shak" begins one long name, but is as likely to be all of another with a slip.
    if (shortlist.bestFit === Fit.startOfName && shortlist.size <= FEW && this.mayEndInSlip(terms))
      entries.offerMatches(asTyped, hunt, Fit.startOfName);
    if (isAnswered()) return;

    const readings: Reading[] = [asTyped];
    for (const reading of shortenings(terms)) {
      entries.offerMatches(reading, hunt);
      if (isAnswered()) return;
      readings.push(reading);
    }
    const shortest = readings.at(-1) as Reading;
    const inOpeningArea = withoutOpeningArea(shortest);
    if (inOpeningArea) entries.offerMatches(inOpeningArea, hunt);
    if (isAnswered() || shortlist.bestFit === Fit.nameAndDetail) return;
    for (const reading of readings) this.offerNamesWithoutKind(reading, hunt);
    if (shortlist.worstFit <= Fit.details) return;

    entries.offerMatches(asTyped, hunt, Fit.slip);
    if (shortest !== asTyped) entries.offerMatches(shortest, hunt, Fit.slip);
    if (shortlist.bestFit <= Fit.slip + Fit.reorderedName) return;

    const respaced = respacings(shortest.terms, (word) => entries.vocabulary.has(word));
    for (const each of respaced.slice(0, MAX_RESPACINGS))
      entries.offerMatches(
        { terms: each.slice(0, MAX_TERMS), area: shortest.area },
        hunt,
        0,
        Fit.slip,
      );

    if (shortlist.bestFit > Fit.someWords && terms.length > 1)
      entries.offerPartialMatches(shortest, hunt);
  }

  /** "pizza lucali" means Lucali, whatever it is filed under. But "joes sushi" is not Joe's Pizza. */
  private offerNamesWithoutKind({ terms, area }: Reading, hunt: Hunt<Item>): void {
    for (const name of withoutKind(terms, (each) => this.entries.isKind(each))) {
      const shortlist = new Shortlist(FEW);
      this.entries.offerMatches({ terms: name, area }, { ...hunt, shortlist });
      for (const { entry, fit, tieBreak } of shortlist.candidates)
        if (fit <= Fit.reorderedName) hunt.shortlist.offer(entry, Fit.nameAndKind, tieBreak);
    }
  }

  private mayEndInSlip(terms: readonly string[]): boolean {
    const last = terms.at(-1) ?? '';
    return terms.length > 1 && last.length > 3 && !this.entries.vocabulary.has(last);
  }
}
