import type { Place } from '../../../core/contract/places';
import { distanceMeters, type Point } from '../../../core/rules/geo';
import { keywordsOf, type SearchIndex } from '../../search';
import { isOn, type Street } from './corners';

/** Two streets are taken to meet where a place on each lies this close to the other. */
const ROUND_THE_CORNER_M = 250;
const PLACES_COMPARED = 100;

/** For a corner that is not known by name: a place on each street, as close together as any. */
export function whereStreetsMeet<Item extends { place: Place }>(
  index: SearchIndex<Item>,
  streets: [Street, Street],
  near: Point | undefined,
): Item[] {
  const [these = [], those = []] = streets.map((street) => {
    const accepts = ({ place }: Item): boolean =>
      streetsOf(place).some((each) => isOn(each, street));
    return index.search(street.join(' '), { near, accepts, limit: PLACES_COMPARED }).items;
  });
  let closest: Item[] = [];
  let shortest = ROUND_THE_CORNER_M;
  for (const one of these) {
    for (const other of those) {
      const meters = distanceMeters(one.place, other.place);
      if (meters < shortest) [closest, shortest] = [[one, other], meters];
    }
  }
  return closest;
}

/** The street of "27 Prince St, Manhattan", or both of "Near Prince St & Mott St". */
function streetsOf({ address }: Place): Street[] {
  const streets = /^(?:\d[\d-]*|Near(?=.* & )) ([^,]+)/.exec(address)?.[1];
  return streets?.split(' & ').map(keywordsOf) ?? [];
}
