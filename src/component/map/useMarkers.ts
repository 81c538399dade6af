import { useMemo } from 'react';
import type { Bbox, Point } from '../../../core/rules/geo';
import type { MapCanvasProps, MapHandle, MapTarget, MapViewport } from '../../types/map';
import { clusterLevel, clusterPins } from '../../utils/clusterPins';
import { compareById } from '../../utils/sortLines';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { NO_INSETS } from './camera';
import { describeAsks } from './describeAsks';
import { describeDots } from './describeDots';
import {
  compareByFreshness,
  describeCluster,
  describePin,
  describeSpot,
  type Item,
} from './describeMarkers';
import { labelsFor } from './labels';
import type { OnMap } from './marker';

/** How far beyond each edge markers are drawn, as a share of the screen, for a pan to find them. */
export const OVERSCAN = 0.3;

interface Markers {
  markers: OnMap[];
  selected: (Point & { id: string }) | undefined;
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
  // Labels are given out in this order.
  const pins = [...(selected ? [selected] : []), ...[...singles].sort(compareByFreshness)];

  const pressMarker = useLatestCallback((pressedId: string) => {
    const pin = pins.find(({ id }) => id === pressedId);
    const cluster = clusters.find(({ id }) => id === pressedId);
    const dot = props.places?.find(({ place }) => place.id === pressedId);
    const ask = props.asks?.find(({ id }) => id === pressedId);
    if (dot) props.onPlacePress?.(dot.place);
    else if (ask) props.onPinPress?.({ kind: 'ask', id: ask.id });
    else if (pin) props.onPinPress?.(targetOf(pin));
    else if (cluster?.splitsAt) camera.moveTo(cluster, cluster.splitsAt);
    else if (cluster) props.onStackPress?.(cluster.members.map(targetOf));
  });

  const described = [
    ...pins.map((pin) => describePin(pin, pin === selected, now)),
    ...clusters.map(describeCluster),
  ];
  if (viewport) {
    const drawn = widened(viewport.bbox, overscan);
    described.push(
      ...describeAsks(props, drawn, viewport.zoom),
      ...describeDots(props.places ?? [], drawn, viewport.zoom),
    );
  }
  if (userPosition) {
    described.push(describeSpot('user', 'user-position', 'Your position', userPosition));
  }
  if (droppedPin) described.push(describeSpot('dropped', 'dropped-pin', 'Chosen spot', droppedPin));

  const labels = viewport ? labelsFor(described, viewport, props.insets ?? NO_INSETS) : [];
  // A fixed order keeps a pin's focus, and its native view, when it is selected or reported on.
  const markers = described.map(({ marker }) => marker).sort(compareById);
  return {
    markers: [...markers, ...labels.sort(compareById)],
    selected: selected ?? props.asks?.find(({ id }) => id === selectedId),
    pressMarker,
  };
}

const targetOf = ({ kind, id }: Item): MapTarget => ({ kind, id });

export function widened([west, south, east, north]: Bbox, share: number): Bbox {
  const [lonMargin, latMargin] = [(east - west) * share, (north - south) * share];
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
