import type { Place } from '../../../../core/contract/places';
import { distanceMeters, type Point } from '../../../../core/rules/geo';

export type Random = () => number;

/** Park and Miller's generator: the same numbers in [0, 1) for the same seed. */
export function seededRandom(seed: number): Random {
  let state = 1 + ((seed * 7_654_321) % 2_147_483_646);
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function pick<T>(items: ArrayLike<T>, random: Random): T {
  return items[Math.floor(random() * items.length)]!;
}

const streetOf = ({ address }: Place) => /^\d[\d-]* (?!.*train)([^,]+)/.exec(address)?.[1];
const SHORT_FORMS: Record<string, string> = {
  Street: 'st',
  Avenue: 'ave',
  Boulevard: 'blvd',
  East: 'e',
  West: 'w',
  St: 'street',
  Ave: 'avenue',
};
const swapForms = (text: string) => text.replace(/\w+/g, (word) => SHORT_FORMS[word] ?? word);

function typo(word: string, random: Random): string {
  const at = Math.floor(random() * (word.length - 1));
  const letter = pick('abcdefghijklmnopqrstuvwxyz', random);
  const [before, after] = [word.slice(0, at), word.slice(at + 1)];
  const dropped = before + after;
  const swapped = before + after[0] + word[at] + after.slice(1);
  return pick(
    [dropped, swapped, before + letter + after, before + letter + word.slice(at)],
    random,
  );
}

/** Each turns a place into what someone might type, or gives nothing where it does not apply. */
export const SLIPS: Record<string, (place: Place, random: Random) => string | undefined> = {
  'half a word': ({ name }) =>
    name.replace(/[a-z]{5,}$/i, (word) => word.slice(0, Math.ceil(word.length / 2))),
  'one typo': ({ name }, random) => {
    const word = pick(name.match(/[a-z]{4,}/gi) ?? [''], random);
    return word && name.replace(word, typo(word.toLowerCase(), random));
  },
  apostrophes: ({ name }, random) => name.replaceAll("'", pick(['', '’'], random)),
  accents: ({ name }) => name.replace(/e\b/, 'é'),
  'and for &': ({ name }) => name.replace(/ ?& ?/, ' and '),
  'words out of order': ({ name }) => name.replace(/^(\S+) (.+)$/, '$2 $1'),
  'street abbreviations': ({ name }) => swapForms(name),
  address: (place) => streetOf(place) && swapForms(place.address.split(',')[0]!),
  'name and street': (place) => streetOf(place) && `${place.name} ${swapForms(streetOf(place)!)}`,
};

export interface SlipQuery {
  slip: string;
  query: string;
  place: Place;
  /** Up to a kilometre from the place, each way. */
  near: Point;
}

/** Takes the slips in turn, each on a random place that it applies to. */
export function slipQueries(places: readonly Place[], count: number, seed: number): SlipQuery[] {
  const random = seededRandom(seed);
  const slips = Object.entries(SLIPS);
  const queries: SlipQuery[] = [];
  while (queries.length < count) {
    const [slip, apply] = slips[queries.length % slips.length]!;
    const place = pick(places, random);
    const query = apply(place, random)?.toLowerCase();
    if (!query || query === place.name.toLowerCase()) continue;
    const near = {
      lat: place.lat + (random() - 0.5) * 0.018,
      lon: place.lon + (random() - 0.5) * 0.024,
    };
    queries.push({ slip, query, place, near });
  }
  return queries;
}

const letters = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
const numbers = (text: string) => text.match(/\d[\d-]*/g)?.join();

/**
 * The place itself counts, and so does what no search could tell from it: a nearer branch of the
 * same name or, for a bare address, a neighbour in the same building.
 */
export function isIntended({ slip, place, near }: SlipQuery, found: Place | undefined): boolean {
  if (!found || found.id === place.id) return found !== undefined;
  if (slip === 'address') {
    return numbers(found.address) === numbers(place.address) && distanceMeters(found, place) < 100;
  }
  const isNearer = distanceMeters(near, found) <= distanceMeters(near, place);
  return isNearer && letters(found.name) === letters(place.name);
}
