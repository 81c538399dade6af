import type { Place } from '../../../core/contract/places';
import { distanceMeters, type Point } from '../../../core/rules/geo';
import { crossStreets, inferredCorners } from '../../data/bundledPlaces';
import { keywordsOf } from '../../search';

/** A street's name as keywords. */
export type Street = readonly string[];

interface Corner extends Point {
  readonly name: string;
  readonly streets: readonly Street[];
}

const CONNECTOR = /[&+/@]|\b(?:and|at)\b/i;
const PADDING = /^\s*(?:the )?corner of |,.*/gi;
const STREET_TYPES = new Set(keywordsOf('st ave blvd rd pl dr ln pkwy'));
const DIRECTIONS = new Set(keywordsOf('north south east west'));
/** One crossing may be listed twice, as E 23 St and as W 23 St. */
const SAME_CORNER_M = 150;
const ID_PREFIX = 'c0c0c0c0-0000-8000-8000-';

const corners: Corner[] = [];
const cornersByWord = new Map<string, Corner[]>();
const streetsByName = new Map<string, Street>();
for (const [name, lat, lon] of [...crossStreets, ...inferredCorners]) {
  const corner = { name, lat, lon, streets: name.split(' & ').map(streetNamed) };
  corners.push(corner);
  for (const word of corner.streets.flatMap(namingWords)) {
    if (!cornersByWord.get(word)?.push(corner)) cornersByWord.set(word, [corner]);
  }
}

/** The two streets of "bedford & north 7th", or nothing if the query is not of that form. */
export function streetsIn(query: string): [Street, Street] | undefined {
  if (!CONNECTOR.test(query)) return undefined;
  const streets = query.replace(PADDING, '').split(CONNECTOR).map(keywordsOf);
  const [one, other] = streets.filter((street) => namingWords(street).length > 0);
  return one && other && streets.length === 2 ? [one, other] : undefined;
}

export function isOn(street: Street, typed: Street): boolean {
  return holds(street, typed) && holds(namingWords(street), namingWords(typed));
}

/**
 * Park Av comes before Central Park, Broadway before West Broadway, and then the nearest:
 * "5th & 23rd" is in more than one borough.
 */
export function cornersOf([one, other]: [Street, Street], near: Point): Place[] {
  const typedInFull = ({ streets }: Corner): number =>
    streets.filter((street) => isOn(one, street) || isOn(other, street)).length;
  const found = (cornersByWord.get(namingWords(one)[0] ?? '') ?? [])
    .filter(
      ({ streets: [a = [], b = []] }) =>
        (isOn(a, one) && isOn(b, other)) || (isOn(b, one) && isOn(a, other)),
    )
    .sort(
      (a, b) =>
        namingWordCount(a) - namingWordCount(b) ||
        typedInFull(b) - typedInFull(a) ||
        distanceMeters(near, a) - distanceMeters(near, b),
    );
  return found
    .filter((corner, at) =>
      found.slice(0, at).every((ahead) => distanceMeters(ahead, corner) > SAME_CORNER_M),
    )
    .map(placeOf);
}

export function cornerWithId(id: string): Place | undefined {
  if (!id.startsWith(ID_PREFIX)) return undefined;
  const [lat, west] = [id.slice(-12, -6), id.slice(-6)].map((hex) => parseInt(hex, 16) / 1e5);
  const corner = corners.find((each) => each.lat === lat && -each.lon === west);
  return corner && placeOf(corner);
}

/** The id spells out the position, which spares a table of all the ids. */
function placeOf({ name, lat, lon }: Corner): Place {
  const position = [lat, -lon].map((degrees) => Math.round(degrees * 1e5).toString(16)).join('');
  return { id: ID_PREFIX + position, name, address: '', lat, lon, kind: 'corner' };
}

export function streetNamed(name: string): Street {
  if (!streetsByName.has(name)) streetsByName.set(name, keywordsOf(name));
  return streetsByName.get(name) as Street;
}

function holds(words: Street, some: Street): boolean {
  return some.every((word) => words.includes(word));
}

function namingWordCount({ streets }: Corner): number {
  return streets.flatMap(namingWords).length;
}

/** "Houston" of West Houston Street, but "West" of West Street. */
export function namingWords(street: Street): Street {
  const words = street.filter((word) => !STREET_TYPES.has(word));
  const distinctive = words.filter((word) => !DIRECTIONS.has(word));
  return distinctive.length > 0 ? distinctive : words;
}
