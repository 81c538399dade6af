import type { Feature } from 'geojson';
import type { BundledPlace } from '../../server/data/placeTypes';
import { label } from './features';
import { Nearby, thinOut, toXY } from './plane';
import type { Station } from './transit';

const SAME_COMPLEX_M = 220;

/** Where two names collide the earlier one is drawn, and the best known are listed last. */
export function neighborhoodLabels(neighborhoods: BundledPlace[]): Feature[] {
  return neighborhoods
    .map(({ name, lat, lon }) => label('neighborhood-name', toXY([lon, lat]), { name }))
    .reverse();
}

/** Platforms of one name that lie together are one station on the map, with all their trains. */
export function stationLabels(stations: Station[]): Feature[] {
  const platforms = stations.map((station) => ({ ...station, xy: toXY(station.position) }));
  const nearby = new Nearby(platforms);
  return thinOut(platforms, SAME_COMPLEX_M).map(({ name, xy }) => {
    const together = nearby.within(xy, SAME_COMPLEX_M).filter((other) => other.name === name);
    const trains = new Set(together.flatMap((platform) => platform.trains));
    return label('station', xy, { name, trains: [...trains].sort().join(' ') });
  });
}
