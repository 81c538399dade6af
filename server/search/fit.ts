import { Field } from './entryTable';
import { BEGUN, FILLER_BIT, SLIPPED } from './marks';

/** How well a query fits an entry. Lower is better. */
export const Fit = {
  exactName: 0,
  reorderedName: 1,
  /** The query names a kind of place, and the entry is one or has the word in its name. */
  kind: 2,
  /** Every word of the name is at least begun. */
  allOfName: 3,
  startOfName: 4,
  houseAndStreet: 5,
  partOfName: 6,
  startOfAddress: 7,
  nameAndDetail: 8,
  /** The whole name, beside a kind that the entry is not filed under. */
  nameAndKind: 8.5,
  partOfNameAndDetail: 9,
  details: 10,
  /** The usual cost of a slip, which puts it behind every match without one. */
  slip: 11,
  /** Some of the terms are missing. Only a name with one slip is a better guess. */
  someWords: 15.5,
  none: Infinity,
} as const;

export interface MarkedQuery {
  readonly table: Int32Array;
  readonly marks: Int32Array;
  readonly termCount: number;
  /** What each forgiven slip adds to the fit. */
  readonly slipCost: number;
  readonly namesKind: boolean;
  /** A number and at least one more word. */
  readonly mayBeAddress: boolean;
}

/** Gives each term a word of its own, in the name where possible, and grades the result. */
export function fitOf(entry: number, query: MarkedQuery): number {
  const { table, termCount } = query;
  const nameAt = entry + Field.words;
  const kindAt = table[entry + Field.kindAt] as number;
  const addressAt = table[entry + Field.addressAt] as number;
  const end = table[entry + Field.end] as number;
  const allTerms = (1 << termCount) - 1;
  const inName = marksBetween(query, nameAt, kindAt);
  const anywhere = inName | marksBetween(query, kindAt, end);
  if (!holdsAll(anywhere | ((anywhere >> SLIPPED) & allTerms), allTerms)) return Fit.none;
  const wholeInName = inName & allTerms;

  let open = allTerms;
  let slips = 0;
  let isWhole = true;
  let isCovered = true;
  let isInOrder = true;
  for (let at = nameAt; at < kindAt; at++) {
    const mark = markAt(query, at);
    const term = termFor(mark, open, open & ~wholeInName);
    if (term) {
      if ((mark >> BEGUN) & term) isWhole = false;
      if ((mark >> SLIPPED) & term) slips++;
      if (term !== lowestBit(open)) isInOrder = false;
      open ^= term;
    } else if (!(mark & FILLER_BIT)) {
      isCovered = false;
      if (open) isInOrder = false;
    }
  }

  const isOfKind = query.namesKind && holdsAll(marksBetween(query, kindAt, addressAt), allTerms);
  const isAtAddress = beginsWithAll(query, addressAt, end);
  if (!open) {
    let fit: number = Fit.partOfName;
    // A pizzeria called "Pizza" is no better an answer to "pizza" than the one next door.
    if (isCovered && isWhole && !isOfKind) fit = isInOrder ? Fit.exactName : Fit.reorderedName;
    else if (query.namesKind) fit = Fit.kind;
    else if (isCovered && termCount > 1) fit = Fit.allOfName;
    else if (isInOrder) fit = Fit.startOfName;
    if (!slips || !isAtAddress) return fit + slips * query.slipCost;
  }
  if (isOfKind) return Fit.kind;
  if (isAtAddress) return query.mayBeAddress ? Fit.houseAndStreet : Fit.startOfAddress;

  const touchesName = open !== allTerms;
  for (let at = kindAt; at < end && open; at++) {
    const mark = markAt(query, at);
    const term = termFor(mark, open, open);
    if ((mark >> SLIPPED) & term) slips++;
    open ^= term;
  }
  if (open) return Fit.none;
  if (!touchesName) return Fit.details + slips * query.slipCost;
  return (isCovered ? Fit.nameAndDetail : Fit.partOfNameAndDetail) + slips * query.slipCost;
}

/** The best that `fitOf` gives when a term goes to a word of the name, marked in this set. */
export function bestNameFit(query: MarkedQuery, set: number, mayCoverName: boolean): number {
  let fit: number = Fit.startOfName;
  if (mayCoverName && set !== BEGUN) fit = Fit.exactName;
  else if (query.namesKind) fit = Fit.kind;
  else if (mayCoverName && query.termCount > 1) fit = Fit.allOfName;
  return set === SLIPPED ? fit + query.slipCost : fit;
}

/** The same for a word of the kind or the address. */
export function bestDetailFit(query: MarkedQuery, set: number): number {
  if (set === SLIPPED) return Fit.nameAndDetail + query.slipCost;
  if (query.namesKind) return Fit.kind;
  return query.mayBeAddress ? Fit.houseAndStreet : Fit.startOfAddress;
}

/**
 * The fit of an entry that leads (a place with a live line): just ahead of its band. The bands are
 * exact names, other matches of the name, and matches that need the address.
 */
export function leadingFit(fit: number): number {
  const grade = fit % Fit.slip;
  let band: number = Fit.startOfAddress;
  if (grade <= Fit.reorderedName) band = Fit.exactName;
  else if (grade <= Fit.partOfName) band = Fit.kind;
  return fit - grade + band - 0.5 + grade / 100;
}

/** The first of the open terms that the word is; else the first loose one it begins or resembles. */
function termFor(mark: number, open: number, loose: number): number {
  return lowestBit(mark & open || (mark >> BEGUN) & loose || (mark >> SLIPPED) & loose);
}

function lowestBit(bits: number): number {
  return bits & -bits;
}

function markAt({ table, marks }: MarkedQuery, at: number): number {
  return marks[table[at] as number] as number;
}

function marksBetween(query: MarkedQuery, from: number, to: number): number {
  let all = 0;
  for (let at = from; at < to; at++) all |= markAt(query, at);
  return all;
}

function holdsAll(mark: number, terms: number): boolean {
  return ((mark | (mark >> BEGUN)) & terms) === terms;
}

function beginsWithAll(query: MarkedQuery, from: number, to: number): boolean {
  for (let index = 0; index < query.termCount; index++) {
    if (from + index >= to || !holdsAll(markAt(query, from + index), 1 << index)) return false;
  }
  return true;
}
