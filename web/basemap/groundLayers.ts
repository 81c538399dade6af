import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { byZoom, ofKind } from './expressions';
import type { FeatureKind } from './featureKind';
import type { Palette } from './palette';

const area = (kind: FeatureKind, color: string): LayerSpecification => ({
  id: kind,
  type: 'fill',
  source: 'land',
  filter: ofKind(kind),
  paint: { 'fill-color': color },
});

const street = (
  id: string,
  kind: FeatureKind,
  minzoom: number,
  paint: LineLayerSpecification['paint'],
): LayerSpecification => ({
  id,
  type: 'line',
  source: 'streets',
  filter: ofKind(kind),
  minzoom,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint,
});

/** Water, land, parks and streets, from the bottom up. */
export function groundLayers(palette: Palette): LayerSpecification[] {
  return [
    { id: 'water', type: 'background', paint: { 'background-color': palette.water } },
    {
      id: 'shore',
      type: 'line',
      source: 'land',
      filter: ofKind('city'),
      minzoom: 12,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.shore, 'line-width': byZoom([12, 1], [17, 4]) },
    },
    area('beyond', palette.beyond),
    area('city', palette.city),
    area('park', palette.park),
    area('lake', palette.water),
    street('side-street', 'side-street', 12, {
      'line-color': palette.sideStreet,
      'line-width': byZoom([12, 0.3], [14, 2.2], [18, 24]),
    }),
    street('main-street', 'main-street', 0, {
      'line-color': palette.mainStreet,
      'line-width': byZoom([9, 0.3], [12, 1.3], [14, 4.2], [18, 36]),
    }),
  ];
}
