import type { BundledPlace, CrossStreet } from '../../server/data/placeTypes';
import { type Area, boroughAt } from './boroughs';
import writtenNeighborhoods from './neighborhoods.json';
import { thinOut, toPosition, toXY } from './plane';
import type { Sources } from './sources';
import type { BusStop, Station } from './transit';

type GeoName = Record<'name' | 'lat' | 'lng' | 'country', string>;

const NOT_NEIGHBORHOODS =
  /^(New York City|Manhattan|Brooklyn|Queens|The Bronx|Staten Island|Kings Bridge)$/;
const SAME_CORNER_M = 150;

export function stationPlaces(stations: Station[], boroughs: Area[]): BundledPlace[] {
  return stations.map(({ name, trains, position }) => {
    const [lon, lat] = toPosition(toXY(position));
    const service = trains.includes('SIR') ? 'Staten Island Railway' : `${trains.join(' ')} train`;
    const address = [service, boroughAt(boroughs, position)].filter(Boolean).join(', ');
    return { name: `${name} station`, address, lat, lon, kind: 'station' };
  });
}

/** GeoNames' points in the city, completed and overruled by neighborhoods.json. */
export function neighborhoodPlaces(sources: Sources, boroughs: Area[]): BundledPlace[] {
  const candidates = [
    ...sources
      .geoNames<GeoName>()
      .filter(({ country, name }) => country === 'US' && !NOT_NEIGHBORHOODS.test(name))
      .map(({ name, lat, lng }) => ({ name, lat: Number(lat), lon: Number(lng) })),
    ...writtenNeighborhoods,
  ];
  const places = new Map<string, BundledPlace>();
  for (const { name, lat, lon } of candidates) {
    const address = boroughAt(boroughs, [lon, lat]);
    if (address) places.set(name + address, { name, address, lat, lon, kind: 'neighborhood' });
  }
  return [...places.values()];
}

/** One row for each corner, however many stops stand around it. */
export function crossStreetRows(stops: BusStop[]): CrossStreet[] {
  const corners = stops.map(({ on, at, position }) => ({
    name: [on, at].sort().join(),
    label: `${on} & ${at}`,
    xy: toXY(position),
  }));
  return thinOut(corners, SAME_CORNER_M).map(({ label, xy }) => {
    const [lon, lat] = toPosition(xy);
    return [label, lat, lon];
  });
}
