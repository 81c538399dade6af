import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { isInsideCity } from '../../../core/rules/cityLimit';
import {
  type Bbox,
  bboxAround,
  bboxContains,
  distanceMeters,
  MIDTOWN,
  type Point,
} from '../../../core/rules/geo';
import { ZOOM } from '../../component/map/camera';
import { usePosition } from '../../store/device/position';
import { useServerConfig } from '../../store/connection/serverConfig';
import type { MapHandle, MapUnavailableReason, MapViewport } from '../../types/map';
import { useLatestCallback } from '../../utils/useLatestCallback';

/** Farther than this from where it opened, the map has been moved by the user. */
const UNMOVED_METERS = 300;
const LIST_RADIUS_METERS = 4000;

export interface Camera {
  mapRef: RefObject<MapHandle | null>;
  /** False where no map can be drawn. The lines around `origin` are then listed instead. */
  hasMap: boolean;
  whyNoMap: MapUnavailableReason | null;
  /** Null until the map is ready. */
  bbox: Bbox | null;
  /** What "nearest" is measured from: the user while they are in view, otherwise the centre. */
  origin: Point;
  moveTo: (point: Point, zoom: number) => void;
  onViewportChange: (viewport: MapViewport) => void;
  onUnavailable: (reason: MapUnavailableReason) => void;
}

/** Rounds outward to about 100 m, so that a nudge of the map asks the server nothing. */
export function roundBox([west, south, east, north]: Bbox): Bbox {
  const down = (degrees: number): number => Math.floor(degrees * 1000) / 1000;
  const up = (degrees: number): number => Math.ceil(degrees * 1000) / 1000;
  return [down(west), Math.max(-90, down(south)), up(east), Math.min(90, up(north))];
}

/** Where the map looks. It opens on Midtown and goes to the user once their position is known. */
export function useCamera(): Camera {
  const mapRef = useRef<MapHandle>(null);
  const [viewport, onViewportChange] = useState<MapViewport | null>(null);
  const [whyNoMap, onUnavailable] = useState<MapUnavailableReason | null>(null);
  const hasMap = whyNoMap === null;
  const position = usePosition();
  const demo = useServerConfig()?.demo ?? false;
  const inCity = position && isInsideCity(position) ? position : null;

  const hasMoved = useRef(false);
  const moveTo = useLatestCallback((point: Point, zoom: number) => {
    hasMoved.current = true;
    mapRef.current?.moveTo(point, zoom);
  });
  // A demo opens on its sample city wherever the visitor is.
  const home = demo ? inCity : position;
  useEffect(() => {
    if (!home || !viewport || hasMoved.current) return;
    hasMoved.current = true;
    if (distanceMeters(viewport.center, MIDTOWN) < UNMOVED_METERS) moveTo(home, ZOOM.neighborhood);
  }, [home, viewport, moveTo]);

  const center = hasMap ? (viewport?.center ?? MIDTOWN) : (inCity ?? MIDTOWN);
  const exactBox = hasMap ? viewport?.bbox : bboxAround(center, LIST_RADIUS_METERS);
  const boxKey = JSON.stringify(exactBox ? roundBox(exactBox) : null);
  const bbox = useMemo(() => JSON.parse(boxKey) as Bbox | null, [boxKey]);

  return {
    mapRef,
    hasMap,
    whyNoMap,
    bbox,
    origin: position && bbox && bboxContains(bbox, position) ? position : center,
    moveTo,
    onViewportChange,
    onUnavailable,
  };
}
