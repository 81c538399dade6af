import type { Feature, Geometry } from 'geojson';
import type { FeatureKind } from '../../web/basemap/featureKind';
import { toPosition, type XY } from './plane';

export function feature(kind: FeatureKind, geometry: Geometry, properties = {}): Feature {
  return { type: 'Feature', properties: { kind, ...properties }, geometry };
}

export function label(
  kind: FeatureKind,
  xy: XY,
  properties: { name: string; turn?: number; trains?: string },
): Feature {
  return feature(kind, { type: 'Point', coordinates: toPosition(xy) }, properties);
}
