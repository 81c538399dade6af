import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapHandle, MapViewport } from '../../types/map';
import { MOVE_MS } from './camera';
import { type Frame, googleCamera, regionAround, type Target, viewportOf } from './region';

/** Android draws Google's map, which throws when it has no room to fit a region into. */
const IS_GOOGLE = Platform.OS === 'android';

interface NativeCamera {
  camera: MapHandle;
  /** Null until the map is ready. */
  viewport: MapViewport | null;
  mapProps: MapViewProps & { ref: RefObject<MapView | null> };
}

/**
 * Moves the phone's map, which drops a move made before it is ready. Google's also drops one made
 * while another screen covers it, and stops one when its padding changes. So the last move is kept
 * and made again, until the user takes over.
 */
export function useNativeCamera(
  initial: Target,
  frame: Frame,
  onViewportChange?: (viewport: MapViewport) => void,
): NativeCamera {
  const map = useRef<MapView>(null);
  const isReady = useRef(false);
  const lastMove = useRef<Target | null>(null);
  const animated = !useReducedMotion();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const regionOf = ({ center, zoom }: Target): Region => regionAround(center, zoom, frame);
  const [opening] = useState(() =>
    IS_GOOGLE ? { initialCamera: googleCamera(initial) } : { initialRegion: regionOf(initial) },
  );

  function makeLastMove(glide: boolean): void {
    const target = lastMove.current;
    if (!target || !isReady.current) return;
    if (!IS_GOOGLE) map.current?.animateToRegion(regionOf(target), glide ? MOVE_MS : 0);
    else if (glide) map.current?.animateCamera(googleCamera(target), { duration: MOVE_MS });
    else map.current?.setCamera(googleCamera(target));
  }

  const zoomNow = (): number => (lastMove.current ?? viewport ?? initial).zoom;
  const camera: MapHandle = {
    moveTo(center, zoom = zoomNow()) {
      lastMove.current = { center, zoom };
      makeLastMove(animated);
    },
    zoomBy(levels) {
      if (viewport) camera.moveTo(viewport.center, zoomNow() + levels);
    },
  };

  const resume = useEffectEvent(() => IS_GOOGLE && makeLastMove(animated));
  useEffect(() => void resume(), [frame.insets.top, frame.insets.bottom]);

  function report(region: Region): void {
    const settled = viewportOf(region, frame);
    setViewport(settled);
    onViewportChange?.(settled);
  }

  const mapProps: NativeCamera['mapProps'] = {
    ...opening,
    ref: map,
    mapPadding: { ...frame.insets, left: 0, right: 0 },
    // Android builds its map anew, and calls this again, each time it is uncovered.
    onMapReady() {
      isReady.current = true;
      if (!viewport) report(regionOf(initial));
      makeLastMove(false);
    },
    onRegionChangeStart(_region, { isGesture }) {
      if (isGesture) lastMove.current = null;
    },
    onRegionChangeComplete(region) {
      // Apple's map does not tell gestures from moves, and finishes each move once it is ready.
      if (!IS_GOOGLE && isReady.current) lastMove.current = null;
      report(region);
    },
  };
  return { camera, viewport, mapProps };
}
