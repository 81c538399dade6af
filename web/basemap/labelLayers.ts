import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { fonts } from '../../src/component/theme/tokens';
import { byZoom, ofKind } from './expressions';
import type { FeatureKind } from './featureKind';
import type { Palette } from './palette';

type Layout = SymbolLayerSpecification['layout'];
type Zooms = [from: number, until?: number];

const capitals: Layout = {
  'text-font': [fonts.semibold],
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.1,
};
const alongStreet: Layout = {
  'text-rotate': ['get', 'turn'],
  'text-padding': 0,
  'text-max-width': 30,
  'text-size': byZoom([13, 10], [17, 13]),
};
const besideDot: Layout = {
  'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
  'text-radial-offset': 0.7,
  'text-justify': 'auto',
  'text-size': byZoom([13, 10], [17, 12]),
};

/** Labels, least important first: MapLibre places later layers first. */
export function labelLayers(palette: Palette): LayerSpecification[] {
  const placed = (kind: FeatureKind, [minzoom, maxzoom = 24]: Zooms) =>
    ({ source: 'labels', filter: ofKind(kind), minzoom, maxzoom }) as const;

  const text = (
    kind: FeatureKind,
    zooms: Zooms,
    color: string,
    layout: Layout,
  ): LayerSpecification => ({
    id: kind,
    type: 'symbol',
    ...placed(kind, zooms),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 4,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': kind === 'water-name' ? palette.water : palette.halo,
      'text-halo-width': 1.2,
    },
  });

  const dot = (
    kind: FeatureKind,
    from: number,
    fill: string,
    edge: string,
    size: number,
  ): LayerSpecification => ({
    id: `${kind}-dot`,
    type: 'circle',
    ...placed(kind, [from]),
    paint: {
      'circle-color': fill,
      'circle-radius': byZoom([13, size * 0.6], [16, size]),
      'circle-stroke-color': edge,
      'circle-stroke-width': 1.2,
    },
  });

  return [
    dot('corner', 15.5, palette.streetLabel, palette.halo, 1.5),
    dot('landmark', 14.5, palette.streetLabel, palette.halo, 2.5),
    dot('station', 13, palette.halo, palette.stationLabel, 4),
    text('corner', [15.5], palette.streetLabel, { ...besideDot, 'text-size': 11 }),
    text('side-street-name', [14], palette.streetLabel, alongStreet),
    text('street-name', [13], palette.streetLabel, alongStreet),
    text('landmark', [14.5], palette.streetLabel, besideDot),
    text('park-name', [13.5], palette.parkLabel, {}),
    text('station', [14], palette.stationLabel, {
      ...besideDot,
      'text-font': [fonts.semibold],
      'text-max-width': 10,
      'text-field': [
        'step',
        ['zoom'],
        ['get', 'name'],
        15,
        ['concat', ['get', 'name'], '\n', ['get', 'trains']],
      ],
    }),
    text('town-name', [9.5], palette.streetLabel, { 'text-size': byZoom([10, 10], [14, 13]) }),
    text('water-name', [10], palette.waterLabel, {
      'text-rotate': ['coalesce', ['get', 'turn'], 0],
      'text-letter-spacing': 0.15,
      'text-max-width': 12,
      'text-size': byZoom([10, 10], [14, 14]),
    }),
    text('neighborhood-name', [11, 16], palette.placeLabel, {
      ...capitals,
      'text-max-width': 7,
      'text-padding': 8,
      'text-size': byZoom([11, 9], [14, 12]),
    }),
    text('big-park-name', [11.5], palette.parkLabel, { 'text-size': byZoom([11, 10], [15, 14]) }),
    text('borough-name', [0, 11], palette.placeLabel, {
      ...capitals,
      'text-size': byZoom([9, 11], [11, 16]),
    }),
  ];
}
