import type { Place } from '../../core/contract/places';
import { keywordsOf } from '../search';
import { PointGrid } from './pointGrid';

type NewPlace = Omit<Place, 'id'>;

/** How far apart two sources may put one place, by what their house numbers say. */
export const SAME_NUMBER_M = 150;
const NO_NUMBER_M = 100;
const OTHER_NUMBER_M = 20;

const IGNORED = new Set(['inc', 'corp', 'llc', 'ltd', 'company', 'public', 'restaurant']);
/** A station or restroom is not the park or the street that it is named after. */
const KINDS_APART = new Set(['restroom', 'station', 'neighborhood']);

/** What places are compared by. */
export interface Identity<Of extends NewPlace = NewPlace> {
  readonly place: Of;
  /** Its kind, if that folds only with its own. */
  readonly family: string;
  readonly words: readonly string[];
  readonly name: string;
  readonly houseNumber: string | undefined;
}

export function identityOf<Of extends NewPlace>(place: Of): Identity<Of> {
  const family = KINDS_APART.has(place.kind) ? place.kind : '';
  const words = keywordsOf(place.name.replace(/#\s*\d+/, '')).filter(
    (word) => !IGNORED.has(word) && word !== family,
  );
  const name = `${family}:${words.join('') || place.name}`;
  return { place, family, words, name, houseNumber: houseNumberOf(place) };
}

/** Finds a place again under another spelling of its name, close to where it was. */
export class SameNames {
  private readonly grid = new PointGrid<Place>();

  add({ place, name }: Identity<Place>): void {
    this.grid.add(place, name);
  }

  find({ place, name, houseNumber }: Identity): Place | undefined {
    return this.grid.nearest(place, SAME_NUMBER_M, name, (known, meters) => {
      const knownNumber = houseNumberOf(known);
      if (!houseNumber || !knownNumber) return meters <= NO_NUMBER_M;
      return houseNumber === knownNumber || meters <= OTHER_NUMBER_M;
    });
  }
}

/**
 * Finds a place that another source names more or less fully: at one address "Levain" is
 * "Levain Bakery Harlem", but "Joe's Deli" is not "Joe's Pizza".
 */
export class SameAddresses {
  private readonly grid = new PointGrid<Place>();

  add({ place, words, houseNumber }: Identity<Place>): void {
    if (houseNumber) this.grid.add(place, `${houseNumber} ${words[0]}`);
  }

  find({ place, words, houseNumber }: Identity): Place | undefined {
    if (!houseNumber) return undefined;
    return this.grid.nearest(place, SAME_NUMBER_M, `${houseNumber} ${words[0]}`, (known) => {
      const knownWords = identityOf(known).words;
      return isAmong(words, knownWords) || isAmong(knownWords, words);
    });
  }
}

function isAmong(words: readonly string[], others: readonly string[]): boolean {
  return words.every((word) => others.includes(word));
}

function houseNumberOf({ address, kind }: NewPlace): string | undefined {
  if (KINDS_APART.has(kind)) return undefined;
  return /^\d[\d-]*/.exec(address)?.[0].replace('-', '');
}
