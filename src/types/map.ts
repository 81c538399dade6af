import type { Ref } from 'react';
import type { Ask } from '../../core/contract/asks';
import type { Category, Pin } from '../../core/contract/lines';
import type { Place } from '../../core/contract/places';
import type { Bbox, Point } from '../../core/rules/geo';

/** The part of a line's pin that the map draws. */
export type MapLine = Pick<
  Pin,
  | 'id'
  | 'title'
  | 'lat'
  | 'lon'
  | 'status'
  | 'placeName'
  | 'category'
  | 'headlineMin'
  | 'doubt'
  | 'otherMin'
  | 'endedReason'
  | 'reportCount'
  | 'rough'
  | 'lastReportAt'
  | 'estimateAt'
>;

/** An event with a line expected now, drawn as a dashed pin. */
export interface MapForecast extends Point {
  id: string;
  title: string;
}

/** A place with no line now, drawn as a dot. */
export interface MapPlace {
  place: Place;
  category: Category;
}

export interface MapTarget {
  kind: 'line' | 'forecast' | 'ask';
  id: string;
}

/** How much of the map's top and bottom is covered by other views, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewport {
  /** Everything drawn, including what lies under the insets. */
  bbox: Bbox;
  center: Point;
  zoom: number;
}

export type MapUnavailableReason = 'no-webgl' | 'no-maps-key' | 'load-failed';

export interface MapHandle {
  /** Centres a point between the insets. Zoom: 10 is the city, 14 a neighbourhood, 17 a block. */
  moveTo(point: Point, zoom?: number): void;
  zoomBy(levels: number): void;
}

/** The one interface of MapCanvas.tsx and MapCanvas.web.tsx. The map fills its parent. */
export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  /** Read once; move the map afterwards through the handle. */
  initialCenter: Point;
  initialZoom?: number;
  /** Already aged to `now` by the caller. */
  lines?: readonly MapLine[];
  forecasts?: readonly MapForecast[];
  places?: readonly MapPlace[];
  asks?: readonly Ask[];
  /** Milliseconds since the epoch, for the age in each pin's spoken label. */
  now?: number;
  /** Drawn larger, never merged into a cluster, and kept clear of the insets. */
  selectedId?: string | null;
  userPosition?: Point | null;
  /** A place being chosen, drawn as a pointer. */
  droppedPin?: Point | null;
  insets?: MapInsets;
  /** Another screen lies over the map. */
  isHidden?: boolean;
  /** A MapLibre style that replaces the browser's bundled base map. Phones ignore it. */
  styleUrl?: string | null;
  /** Called once the map is ready, and again each time it comes to rest. */
  onViewportChange?(viewport: MapViewport): void;
  onPinPress?(target: MapTarget): void;
  onPlacePress?(place: Place): void;
  /** A cluster that zooming cannot split: list its members. Other clusters zoom by themselves. */
  onStackPress?(targets: MapTarget[]): void;
  onMapPress?(point: Point): void;
  onMapLongPress?(point: Point): void;
  /** No map can be drawn here: show the list instead. */
  onUnavailable?(reason: MapUnavailableReason): void;
}
