import { useMemo } from 'react';
import type { Bbox, Point } from '../../../core/rules/geo';
import type {
  MapCanvasProps,
  MapForecast,
  MapHandle,
  MapLine,
  MapTarget,
  MapViewport,
} from '../../types/map';
import { clusterLevel, clusterPins, type PinCluster } from '../../utils/clusterPins';
import { formatCount } from '../../utils/formatCount';
import { formatSpokenLine } from '../../utils/formatWait';
import { compareById } from '../../utils/sortLines';
import { useLatestCallback } from '../../utils/useLatestCallback';
import type { Marker } from './marker';

type Item = (MapLine & { kind: 'line' }) | (MapForecast & { kind: 'forecast' });

/** How far beyond each edge markers are drawn, as a share of the screen, for a pan to find them. */
export const OVERSCAN = 0.3;

interface Markers {
  markers: Marker[];
  selected: (Point & MapTarget) | undefined;
  /** Keeps its identity, so it never re-renders a marker. */
  pressMarker(id: string): void;
}

/** What to draw for a viewport and what pressing it does, on either map. */
export function useMarkers(
  props: MapCanvasProps,
  viewport: MapViewport | null,
  camera: MapHandle,
  overscan = OVERSCAN,
): Markers {
  const { lines, forecasts, selectedId, userPosition, droppedPin, now = Date.now() } = props;

  const level = viewport && clusterLevel(viewport.zoom);
  const { selected, inView } = useMemo(() => {
    const items: Item[] = [
      ...(lines ?? []).map((line) => ({ ...line, kind: 'line' as const })),
      ...(forecasts ?? []).map((forecast) => ({ ...forecast, kind: 'forecast' as const })),
    ];
    return {
      selected: items.find(({ id }) => id === selectedId),
      inView:
        level &&
        clusterPins(
          items.filter(({ id }) => id !== selectedId),
          level,
        ),
    };
  }, [lines, forecasts, selectedId, level]);

  const { singles, clusters } = useMemo(
    () =>
      viewport && inView ? inView(widened(viewport.bbox, overscan)) : { singles: [], clusters: [] },
    [inView, viewport, overscan],
  );
  // A fixed order keeps a pin's focus, and its native view, when it is selected.
  const pins = [...singles, ...(selected ? [selected] : [])].sort(compareById);

  const pressMarker = useLatestCallback((pressedId: string) => {
    const pin = pins.find(({ id }) => id === pressedId);
    const cluster = clusters.find(({ id }) => id === pressedId);
    if (pin) props.onPinPress?.(targetOf(pin));
    else if (cluster?.splitsAt) camera.moveTo(cluster, cluster.splitsAt);
    else if (cluster) props.onStackPress?.(cluster.members.map(targetOf));
  });

  const markers = [
    ...pins.map((pin) => pinMarker(pin, pin === selected, now)),
    ...clusters.map(clusterMarker),
  ];
  if (userPosition)
    markers.push(plainMarker('user', 'user-position', 'Your position', userPosition));
  if (droppedPin) markers.push(plainMarker('dropped', 'dropped-pin', 'Chosen spot', droppedPin));
  return { markers, selected, pressMarker };
}

const targetOf = ({ kind, id }: Item): MapTarget => ({ kind, id });

function widened([west, south, east, north]: Bbox, share: number): Bbox {
  const [lonMargin, latMargin] = [(east - west) * share, (north - south) * share];
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

function pinMarker(item: Item, selected: boolean, now: number): Marker {
  const { id, lat, lon } = item;
  const pin = { id, lat, lon, selected, testID: `pin-${id}` };
  if (item.kind === 'forecast') {
    return { ...pin, kind: 'forecast', label: `${item.title}, line expected, no reports yet` };
  }
  const { status, estimateMin, rough } = item;
  return { ...pin, kind: 'line', label: formatSpokenLine(item, now), status, estimateMin, rough };
}

function clusterMarker({ id, lat, lon, members, splitsAt }: PinCluster<Item>): Marker {
  const count = members.length;
  const label = `${formatCount(count, 'line')}, ${splitsAt ? 'zoom in' : 'show list'}`;
  return { kind: 'cluster', id, lat, lon, count, label, testID: 'cluster' };
}

function plainMarker(
  kind: 'user' | 'dropped',
  id: string,
  label: string,
  { lat, lon }: Point,
): Marker {
  return { kind, id, lat, lon, label, testID: id };
}
