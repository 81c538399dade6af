import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { distanceMeters } from '../../core/rules/geo';
import queuePlaces from './queuePlaces.json';
import stations from './stations.generated.json';

const CONFIRMED_WITHIN_M = 100;
/** Shops and venues are in no list, but their neighbours are. */
const NEXT_DOOR = { numbers: 10, metres: 50 };

type Row = Record<string, string>;
type Point = { lat: number; lon: number };
type Entry = Point & { name: string; address: string };

function read(file: string): Row[] {
  const bytes = readFileSync(new URL(`../../../shared/data/${file}`, import.meta.url));
  return parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes, { columns: true });
}

const at = (lat?: string, lon?: string) => ({ lat: Number(lat), lon: Number(lon) });
function wellKnownText(text = '') {
  const [lon, lat] = text.match(/-?[\d.]+/g) ?? [];
  return at(lat, lon);
}

const cityRecords: Entry[] = [
  ...read('dohmh-restaurants-2019.csv.gz').map((row) => ({
    name: row.DBA!,
    address: `${row.BUILDING} ${row.STREET}`,
    ...at(row.Latitude, row.Longitude),
  })),
  ...read('dohmh-inspections-2025-sample.csv').map((row) => ({
    name: row.dba!,
    address: `${row.building} ${row.street}`,
    ...at(row.latitude, row.longitude),
  })),
  ...read('retail-food-stores-statewide.csv.gz').map((row) => ({
    name: row['DBA Name']!,
    address: `${row['Street Number']} ${row['Street Name']}`,
    ...wellKnownText(row.Georeference),
  })),
  ...read('points-of-interest-2025.csv.gz').map((row) => ({
    name: row['FEATURE NAME']!,
    address: '',
    ...wellKnownText(row.the_geom),
  })),
];
const restrooms: Entry[] = read('public-restrooms-2024.csv').map((row) => ({
  name: row['Facility Name']!,
  address: '',
  ...at(row.Latitude, row.Longitude),
}));

const FILLER = /^(the|of|and|at|new|york|nyc|park|restroom|e|w|s|n|east|west|south|north)$/;
const words = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/['’.-]|\p{M}/gu, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .split(/[^a-z0-9]+/)
    .filter((word) => word && !FILLER.test(word));

/** Their name holds the first two telling words of ours. */
function sameName(ours: Entry, theirs: Entry) {
  const other = words(theirs.name);
  return words(ours.name)
    .slice(0, 2)
    .every((word) => other.includes(word));
}

/** How many house numbers apart two addresses on one street are. */
function doorsApart(ours: Entry, theirs: Entry) {
  const [number, street] = words(ours.address);
  const [otherNumber, otherStreet] = words(theirs.address);
  return street === otherStreet ? Math.abs(Number(number) - Number(otherNumber)) : Infinity;
}

function isConfirmed(place: Entry & { kind: string }) {
  return (place.kind === 'restroom' ? restrooms : cityRecords).some((record) => {
    const metres = distanceMeters(place, record);
    if (!(metres <= CONFIRMED_WITHIN_M)) return false;
    const doors = doorsApart(place, record);
    const isNextDoor = doors <= NEXT_DOOR.numbers && metres <= NEXT_DOOR.metres;
    return sameName(place, record) || doors === 0 || isNextDoor;
  });
}

describe('bundled places against the city’s records', () => {
  it('finds each queue place’s name, address or neighbour within 100 m', () => {
    expect(queuePlaces.filter((place) => !isConfirmed(place)).map(({ name }) => name)).toEqual([]);
  });

  it('would notice any of them placed 500 m off', () => {
    const moved = queuePlaces.map((place) => ({ ...place, lat: place.lat + 0.0045 }));
    expect(moved.filter(isConfirmed).map(({ name }) => name)).toEqual([]);
  });

  it('has every station in the MTA’s own list', () => {
    const missing = read('mta-subway-stations.csv').filter((row) => {
      const listed = at(row['GTFS Latitude'], row['GTFS Longitude']);
      return !stations.some((station) => distanceMeters(station, listed) <= CONFIRMED_WITHIN_M);
    });
    expect(missing.map((row) => row['Stop Name'])).toEqual([]);
  });
});
