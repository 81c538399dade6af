import type { Place } from '../../../core/contract/places';
import { bboxAround, bboxContains, distanceMeters, type Point } from '../../../core/rules/geo';
import { isOn, namingWords, type Street, streetNamed } from './corners';

/** Two streets are taken to meet where a place on each lies this close to the other. */
const ROUND_THE_CORNER_M = 250;
const PLACES_COMPARED = 100;

/** The places along each street, for guessing at a corner that is not known by name. */
export class StreetAddresses {
  private readonly placesByName = new Map<string, Place[]>();
  private readonly namesByWord = new Map<string, string[]>();

  add(place: Place): void {
    for (const name of streetNamesOf(place)) {
      if (this.placesByName.get(name)?.push(place)) continue;
      this.placesByName.set(name, [place]);
      for (const word of namingWords(streetNamed(name)))
        this.namesByWord.set(word, [...(this.namesByWord.get(word) ?? []), name]);
    }
  }

  remove(place: Place): void {
    for (const name of streetNamesOf(place)) {
      const places = this.placesByName.get(name);
      places?.splice(places.indexOf(place), 1);
    }
  }

  /** A place on each street, as close together as any, or none. */
  whereStreetsMeet(streets: [Street, Street], near: Point): Place[] {
    const names = streets.map((street) => this.namesOf(street));
    if (names.some(({ length }) => length === 0)) return [];
    const [these = [], those = []] = names.map((each) =>
      each.flatMap((name) => this.placesByName.get(name) ?? []),
    );
    // The shorter street is walked, since the corner is more likely to be in the part compared.
    return these.length <= those.length
      ? closestPair(these, those, near)
      : closestPair(those, these, near).reverse();
  }

  private namesOf(typed: Street): string[] {
    const names = this.namesByWord.get(namingWords(typed)[0] ?? '') ?? [];
    return names.filter((name) => isOn(streetNamed(name), typed));
  }
}

function closestPair(walked: Place[], others: Place[], near: Point): Place[] {
  const nearestFirst = walked.toSorted((a, b) => distanceMeters(near, a) - distanceMeters(near, b));
  let closest: Place[] = [];
  let shortest = ROUND_THE_CORNER_M;
  for (const one of nearestFirst.slice(0, PLACES_COMPARED)) {
    const around = bboxAround(one, shortest);
    for (const other of others.filter((place) => bboxContains(around, place))) {
      const meters = distanceMeters(one, other);
      if (meters < shortest) [closest, shortest] = [[one, other], meters];
    }
  }
  return closest;
}

/** The street of "27 Prince St, Manhattan", or both of "Near Prince St & Mott St". */
function streetNamesOf({ address }: Place): string[] {
  return /^(?:\d[\d-]*|Near(?=.* & )) ([^,]+)/.exec(address)?.[1]?.split(' & ') ?? [];
}
