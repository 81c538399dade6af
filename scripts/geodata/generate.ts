// Rebuilds the generated places and the browser's base map. See docs/data-sources.md.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Feature } from 'geojson';
import { readBoroughs } from './boroughs';
import { readDrawn } from './drawn';
import { inferCorners } from './inferredCorners';
import { landFeatures, parkNames, readParks } from './land';
import { neighborhoodLabels, stationLabels } from './placeLabels';
import { crossStreetRows, neighborhoodPlaces, stationPlaces } from './places';
import { fetchSources } from './sources';
import { streetFeatures } from './streets';
import { readBusPaths, readBusStops, readStations } from './transit';

/** One row a line, so that a regenerated file has a readable diff. */
const rows = (items: unknown[]): string =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;

function write(path: string, text: string): void {
  writeFileSync(path, `${text}\n`);
  console.log(`${path}: ${Math.round(text.length / 1000)} kB`);
}

const writeLayer = (name: string, features: Feature[]): void =>
  write(`web/basemap/${name}.geojson`, `{"type":"FeatureCollection","features":${rows(features)}}`);

const sources = fetchSources(resolve(process.argv[2] ?? join(tmpdir(), 'nyc-geodata')));
const boroughs = readBoroughs(sources);
const stations = readStations(sources);
const stops = readBusStops(sources);
const neighborhoods = neighborhoodPlaces(sources, boroughs);
const corners = crossStreetRows(stops);

write('server/data/stations.generated.json', rows(stationPlaces(stations, boroughs)));
write('server/data/neighborhoods.generated.json', rows(neighborhoods));
write('server/data/crossStreets.generated.json', rows(corners));
write('server/data/inferredCorners.generated.json', rows(inferCorners(corners)));

const parks = readParks(sources);
const streets = streetFeatures({ busPaths: readBusPaths(sources), stops, boroughs, parks });
const streetsFile = sources.scratchFile('streets', {
  type: 'FeatureCollection',
  features: streets.lines,
});

writeLayer('land', landFeatures(sources, boroughs, parks));
writeLayer(
  'streets',
  sources.reshape(streetsFile, '-simplify dp interval=1.5m -dissolve kind').features,
);
writeLayer('labels', [
  ...readDrawn('names'),
  ...parkNames(sources),
  ...neighborhoodLabels(neighborhoods),
  ...stationLabels(stations),
  ...streets.names,
  ...streets.corners,
]);
