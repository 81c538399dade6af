// Rebuilds the generated places and the browser's base map. See docs/data-sources.md.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readBoroughs } from './boroughs';
import { crossStreetRows, neighborhoodPlaces, stationPlaces } from './places';
import { fetchSources } from './sources';
import { readBusStops, readStations } from './transit';

/** One row a line, so that a regenerated file has a readable diff. */
const rows = (items: unknown[]): string =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;

function write(path: string, text: string): void {
  writeFileSync(path, `${text}\n`);
  console.log(`${path}: ${Math.round(text.length / 1000)} kB`);
}

const sources = fetchSources(resolve(process.argv[2] ?? join(tmpdir(), 'nyc-geodata')));
const boroughs = readBoroughs(sources);
const stations = readStations(sources);
const stops = readBusStops(sources);
const neighborhoods = neighborhoodPlaces(sources, boroughs);
const corners = crossStreetRows(stops);

write('server/data/stations.generated.json', rows(stationPlaces(stations, boroughs)));
write('server/data/neighborhoods.generated.json', rows(neighborhoods));
write('server/data/crossStreets.generated.json', rows(corners));
