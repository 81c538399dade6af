import type { ExpressionSpecification } from 'maplibre-gl';
import type { FeatureKind } from './featureKind';

export const ofKind = (kind: FeatureKind): ExpressionSpecification => ['==', ['get', 'kind'], kind];

/** A value that passes through the given [zoom, value] stops. */
export const byZoom = (...stops: [zoom: number, value: number][]): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...stops.flat(),
];
