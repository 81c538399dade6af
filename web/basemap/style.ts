import type { GeoJSONSourceSpecification, StyleSpecification } from 'maplibre-gl';
import type { Theme } from '../../src/component/theme/theme';
import { groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import labels from './labels.geojson?url';
import land from './land.geojson?url';
import { palettes } from './palette';
import streets from './streets.geojson?url';

const CREDIT =
  'NYC Planning · MTA · GeoNames · © <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a>';

const source = (path: string): GeoJSONSourceSpecification => ({
  type: 'geojson',
  data: new URL(path, location.href).href,
  maxzoom: 15,
  // Enough for the widest street. With the default, each tile draws over twice its own area.
  buffer: 8,
});

/** With no `glyphs` address, MapLibre draws labels from the page's own fonts. */
export function baseMapStyle(scheme: Theme['scheme']): StyleSpecification {
  return {
    version: 8,
    sources: {
      land: { ...source(land), attribution: CREDIT },
      streets: source(streets),
      labels: source(labels),
    },
    layers: [...groundLayers(palettes[scheme]), ...labelLayers(palettes[scheme])],
  };
}
