import type { Point } from '../../core/rules/geo';
import { neighborhoods } from '../data/bundledPlaces';
import { type FlatPoint, flatten } from './entryTable';
import { wordsOf } from './words';

/** A neighborhood or a borough that a query names. */
export interface Area {
  /** Results are ordered from here, in place of the searcher's position. */
  readonly centre?: Point;
  contains(point: FlatPoint): boolean;
}

/** 2.5 km in flat steps. Neighborhoods have no agreed edges, so this is generous. */
const NEIGHBORHOOD_REACH = 22_500;

const NICKNAMES: Record<string, string> = {
  bk: 'Brooklyn',
  bklyn: 'Brooklyn',
  bx: 'Bronx',
  les: 'Lower East Side',
  ues: 'Upper East Side',
  uws: 'Upper West Side',
  lic: 'Long Island City',
  fidi: 'Financial District',
  ktown: 'Koreatown',
  'bed stuy': 'Bedford-Stuyvesant',
  bedstuy: 'Bedford-Stuyvesant',
  wburg: 'Williamsburg',
  gramercy: 'Gramercy Park',
  meatpacking: 'Meatpacking District',
};

const centres = neighborhoods.map((place) => ({ ...flatten(place), borough: place.address }));
const keyOf = (name: string): string => wordsOf(name).join(' ');

function apart(a: FlatPoint, b: FlatPoint): number {
  return (a.north - b.north) ** 2 + (a.east - b.east) ** 2;
}

/** A point is taken to share the borough of the nearest neighborhood. */
function boroughAt(point: FlatPoint): string {
  return centres.reduce((a, b) => (apart(b, point) < apart(a, point) ? b : a)).borough;
}

const areas = new Map<string, Area>();
// Of two neighborhoods with one name, the better known is listed last.
for (const centre of neighborhoods) {
  const [flat, borough] = [flatten(centre), centre.address];
  const contains = (point: FlatPoint): boolean => apart(point, flat) <= NEIGHBORHOOD_REACH ** 2;
  areas.set(keyOf(centre.name), { centre, contains });
  areas.set(keyOf(borough), { contains: (point) => boroughAt(point) === borough });
}

export function areaNamed(terms: readonly string[]): Area | undefined {
  const name = terms.join(' ');
  return areas.get(Object.hasOwn(NICKNAMES, name) ? keyOf(NICKNAMES[name] as string) : name);
}
