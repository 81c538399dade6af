import type { MapInsets, MapViewport } from '../../types/map';
import { LABEL_GAP, placeLabels, type Size } from '../../utils/placeLabels';
import { eastward, southward, WORLD_WIDTH } from '../../utils/zoom';
import { labelSize } from './LabelFace';
import { type Label, type LabelWords, type Marker, markerRoom } from './marker';

/** A marker, and what to write beside it if there is room. */
export interface Labelled {
  marker: Marker;
  words?: LabelWords;
}

const EDGE_MARGIN = 4;
const CUT_NAME_WIDTH = 104;
/** The map's credit runs along its lower edge. */
const CREDIT_HEIGHT = 20;

/** The labels that fit the uncovered part of the map. Earlier markers are served first. */
export function labelsFor(
  markers: readonly Labelled[],
  { bbox: [west, south, east, north], zoom }: MapViewport,
  insets: MapInsets,
): Label[] {
  const scale = WORLD_WIDTH * 2 ** zoom;
  const spots = markers.map(({ marker, words }) => ({
    x: eastward(marker.lon) * scale,
    y: southward(marker.lat) * scale,
    ...markerRoom(marker),
    labels: words ? waysToWrite(words) : [],
  }));
  const placements = placeLabels(spots, {
    left: eastward(west) * scale + EDGE_MARGIN,
    right: eastward(east) * scale - EDGE_MARGIN,
    top: southward(north) * scale + insets.top,
    bottom: southward(south) * scale - insets.bottom - CREDIT_HEIGHT,
  });
  return markers.flatMap(({ marker }, index): Label[] => {
    const placement = placements[index];
    if (!placement) return [];
    const { label, side } = placement;
    const { id: markerId, lat, lon } = marker;
    const inset = markerRoom(marker).width / 2 + LABEL_GAP;
    // A native marker cannot change its size, so a label of another shape is another label.
    const id = `label-${markerId}-${side}-${inset + label.width}x${label.height}`;
    return [{ kind: 'label', id, markerId, lat, lon, side, inset, ...label }];
  });
}

/** In full, then the name alone, then the start of the name. */
function waysToWrite(words: LabelWords): (LabelWords & Size)[] {
  const name = { ...words, note: null };
  const brief = { ...name, ...labelSize(name) };
  const cut = { ...brief, width: Math.min(brief.width, CUT_NAME_WIDTH) };
  return [{ ...words, ...labelSize(words) }, brief, cut];
}
