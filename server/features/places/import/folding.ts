import { spellingsOf } from '../../../search/synonyms';
import { FILLER_WORDS, singular, wordsOf } from '../../../search/words';
import { PointGrid } from '../pointGrid';
import type { NewPlace } from './placeRow';

/** How far apart two sources may put one place, by what their house numbers say. */
const SAME_NUMBER_M = 150;
const NO_NUMBER_M = 100;
const OTHER_NUMBER_M = 20;

const IGNORED = new Set([...FILLER_WORDS, 'inc', 'corp', 'llc', 'ltd', 'company', 'public']);
/** A station or restroom is not the park or the street that it is named after. */
const KINDS_APART = new Set(['restroom', 'station', 'neighborhood']);

/** What places are compared by. */
export interface Identity {
  readonly place: NewPlace;
  readonly words: readonly string[];
  readonly name: string;
  readonly houseNumber: string | undefined;
}

export function identityOf(place: NewPlace): Identity {
  const family = KINDS_APART.has(place.kind) ? place.kind : '';
  const words = wordsOf(place.name.replace(/#\s*\d+/, ''))
    .map((word) => singular(spellingsOf(word)[0] ?? word))
    .filter((word) => !IGNORED.has(word) && word !== family);
  const name = `${family}:${words.join('') || place.name}`;
  return { place, words, name, houseNumber: houseNumberOf(place) };
}

/** Finds a place again under another spelling of its name, close to where it was. */
export class SameNames {
  private readonly grid = new PointGrid<NewPlace>();

  add({ place, name }: Identity): void {
    this.grid.add(place, name);
  }

  has({ place, name, houseNumber }: Identity): boolean {
    return !!this.grid.nearest(place, SAME_NUMBER_M, name, (known, meters) => {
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
  private readonly grid = new PointGrid<NewPlace>();

  add({ place, words, houseNumber }: Identity): void {
    if (houseNumber) this.grid.add(place, `${houseNumber} ${words[0]}`);
  }

  has({ place, words, houseNumber }: Identity): boolean {
    if (!houseNumber) return false;
    return !!this.grid.nearest(place, SAME_NUMBER_M, `${houseNumber} ${words[0]}`, (known) => {
      const knownWords = identityOf(known).words;
      return words.every((word, at) => (knownWords[at] ?? word) === word);
    });
  }
}

function houseNumberOf({ address, kind }: NewPlace): string | undefined {
  if (KINDS_APART.has(kind)) return undefined;
  return /^\d[\d-]*/.exec(address)?.[0].replace('-', '');
}
