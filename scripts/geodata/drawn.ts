import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Feature, Geometry } from 'geojson';

/** The model-written shapes that no source package has. */
type Drawing = 'hudson' | 'lakes' | 'names' | 'parks' | 'streets' | 'tunnels';

export const drawnFile = (name: Drawing): string =>
  resolve(`scripts/geodata/drawn/${name}.geojson`);

export const readDrawn = <Shape extends Geometry>(name: Drawing): Feature<Shape>[] =>
  JSON.parse(readFileSync(drawnFile(name), 'utf8')).features;
