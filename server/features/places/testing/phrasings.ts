import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Place } from '../../../../core/contract/places';
import { distanceMeters, type Point } from '../../../../core/rules/geo';
import { isIntended, pick, type Random, seededRandom, type SlipQuery } from './slips';

const features = (folder: string, name: string) =>
  JSON.parse(gunzipSync(readFileSync(join(folder, name))).toString()).features;

const streetAddress = ({ address }: Place) => /^\d[\d-]* (?!.*train)[^,]+/.exec(address)?.[0];
const eitherOrder = (a: string, b: string, random: Random) =>
  pick([`${a} ${b}`, `${b} ${a}`], random);

const UNITS = ['suite 1', 'apt 4b', 'unit 12', '2nd floor', '#3', 'ste 200', 'ground floor'];
const FILLER = [
  'line at X',
  'X line',
  'wait for X',
  'how long is the line at X',
  'X near me',
  'X nyc',
  'X menu',
  'is X busy',
  'X saturday morning',
  'going to X',
];

/**
 * Queries with a word or two beside the name or address, taking the kinds in turn. Neighborhoods
 * come from the city's own outlines and corners from OpenStreetMap, neither of which search has.
 */
export function phrasedQueries(
  places: readonly Place[],
  count: number,
  seed: number,
  folder = '../shared/data',
): SlipQuery[] {
  const random = seededRandom(seed);
  const outlines = features(folder, 'neighborhoods-nta-2020.geojson.gz');
  const outlineOf = ({ lat, lon }: Point) =>
    outlines.find((outline: never) => booleanPointInPolygon([lon, lat], outline))?.properties;
  const corners = cornersOf(features(folder, 'osm-manhattan-streets-2019.geojson.gz'));

  const phrasings: Record<string, (place: Place) => string | undefined | false> = {
    neighborhood(place) {
      const outline = outlineOf(place);
      // Other types are parks, airports and cemeteries. "Midtown-Times Square" is two names.
      if (`${outline?.NTAType}` !== '0') return false;
      const names = outline.NTAName.replace(/ \(.*?\)/g, '').split(/(?<!Bedford|Co)-/);
      return `${place.name} ${pick(['', 'in '], random)}${pick(names, random)}`;
    },
    borough: (place) => outlineOf(place) && `${place.name} ${outlineOf(place).BoroName}`,
    kind: ({ name, kind }) => kind && eitherOrder(name, pick(kind.split(', '), random), random),
    filler: ({ name }) => pick(FILLER, random).replace('X', () => name),
    'address with a unit': (place) =>
      streetAddress(place) && `${streetAddress(place)} ${pick(UNITS, random)}`,
    'address with a split ordinal': (place) =>
      / \d+(st|nd|rd|th) /.test(streetAddress(place) ?? '') &&
      streetAddress(place)!.replace(/( \d+)(st|nd|rd|th) /, '$1 $2 '),
    corner: ({ name }) =>
      pick([name, name.replace(/ (Street|Avenue)\b/g, '')], random).replace(
        '&',
        pick(['&', 'and'], random),
      ),
  };

  const kinds = Object.entries(phrasings);
  const queries: SlipQuery[] = [];
  while (queries.length < count) {
    const [slip, phrase] = kinds[queries.length % kinds.length]!;
    const place = pick(slip === 'corner' ? corners : places, random);
    const query = phrase(place);
    if (!query || query.length > 100) continue;
    const near = {
      lat: place.lat + (random() - 0.5) * 0.018,
      lon: place.lon + (random() - 0.5) * 0.024,
    };
    queries.push({ slip, query: query.toLowerCase(), place, near });
  }
  return queries;
}

/** Where two streets or avenues share a point. */
function cornersOf(
  ways: { properties: { name?: string }; geometry: { coordinates: number[][] } }[],
) {
  const namesAt = new Map<string, Set<string>>();
  for (const {
    properties: { name },
    geometry,
  } of ways) {
    // Short stretches carry two names, divided by a slash.
    if (!name || name.includes('/') || !/ (Street|Avenue)$|^Broadway$|^Avenue /.test(name))
      continue;
    for (const point of geometry.coordinates)
      namesAt.set(point.join(), (namesAt.get(point.join()) ?? new Set<string>()).add(name));
  }
  const corners = new Map<string, Place>();
  for (const [point, names] of namesAt) {
    const [lon, lat] = point.split(',').map(Number) as [number, number];
    const name = [...names].join(' & ');
    if (names.size === 2)
      corners.set(name, { id: name, name, address: '', lat, lon, kind: 'corner' });
  }
  return [...corners.values()];
}

/** As `isIntended`. For a corner, anything within 100 m of it counts. */
export function isMeant(phrased: SlipQuery, found: Place | undefined): boolean {
  const { slip, place } = phrased;
  if (slip === 'corner') return !!found && distanceMeters(found, place) <= 100;
  return isIntended({ ...phrased, slip: slip.startsWith('address') ? 'address' : slip }, found);
}
