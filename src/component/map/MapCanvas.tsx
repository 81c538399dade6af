import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Point } from '../../../core/rules/geo';
import type { MapCanvasProps, MapHandle, MapViewport } from '../../types/map';
import { isMapsKeyMissing } from '../../utils/platform/mapsKey';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { useTheme } from '../theme/ThemeProvider';
import { MOVE_MS, NEIGHBORHOOD_ZOOM, NO_INSETS } from './camera';
import { googleMapStyle } from './googleMapStyle';
import { PlacedMarker } from './PlacedMarker';
import { regionAround, viewportOf } from './region';
import { useMarkers } from './useMarkers';

/** On iOS a tap on a marker also reaches the map, up to a double tap's wait later. */
const MARKER_TAP_ECHO_MS = 500;

const pointOf = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { initialCenter, initialZoom = NEIGHBORHOOD_ZOOM, insets = NO_INSETS } = props;
  const theme = useTheme();
  const googleStyle = useMemo(() => googleMapStyle(theme), [theme]);
  const moveMs = useReducedMotion() ? 0 : MOVE_MS;
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const frame = { width: size.width, height: size.height, insets };
  const [initialRegion] = useState(() => regionAround(initialCenter, initialZoom, frame));
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  // A map that is not ready drops camera moves, and a position often arrives before it is.
  const earlyMove = useRef<Region | null>(null);
  // The zoom being moved to, so that a second move does not cancel the first one's.
  const targetZoom = useRef(initialZoom);
  const camera: MapHandle = {
    moveTo(point, zoom = targetZoom.current) {
      targetZoom.current = zoom;
      const region = regionAround(point, zoom, frame);
      if (viewport) map.current?.animateToRegion(region, moveMs);
      else earlyMove.current = region;
    },
    zoomBy(levels) {
      if (viewport) camera.moveTo(viewport.center, targetZoom.current + levels);
    },
  };
  useImperativeHandle(props.ref, () => camera);
  const { markers, selected, pressMarker } = useMarkers(props, viewport, camera);

  const markerPressedAt = useRef(0);
  const onMarkerPress = useLatestCallback((id: string) => {
    markerPressedAt.current = Date.now();
    pressMarker(id);
  });
  function pressMap(at: LatLng): void {
    if (Date.now() - markerPressedAt.current > MARKER_TAP_ECHO_MS) props.onMapPress?.(pointOf(at));
  }

  function settle(region: Region): void {
    const settled = viewportOf(region, frame);
    if (!earlyMove.current) targetZoom.current = settled.zoom;
    setViewport(settled);
    props.onViewportChange?.(settled);
  }

  function start(): void {
    if (!viewport) settle(initialRegion);
    if (earlyMove.current) map.current?.animateToRegion(earlyMove.current, 0);
    earlyMove.current = null;
  }

  const revealSelected = useEffectEvent(() => selected && camera.moveTo(selected));
  useEffect(() => void revealSelected(), [selected?.id, insets.bottom]);

  // Google's map throws as it is created when the build has no key.
  const lacksKey = isMapsKeyMissing();
  const reportNoKey = useEffectEvent(() => props.onUnavailable?.('no-maps-key'));
  useEffect(() => {
    if (lacksKey) reportNoKey();
  }, [lacksKey]);

  return (
    <View
      testID="map"
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {!lacksKey && (
        <MapView
          ref={map}
          style={styles.fill}
          initialRegion={initialRegion}
          mapPadding={{ ...insets, left: 0, right: 0 }}
          mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
          customMapStyle={googleStyle}
          userInterfaceStyle={theme.scheme}
          showsPointsOfInterests={false}
          showsIndoors={false}
          poiClickEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={start}
          onRegionChangeComplete={settle}
          onPress={({ nativeEvent }) => pressMap(nativeEvent.coordinate)}
          onLongPress={({ nativeEvent }) => props.onMapLongPress?.(pointOf(nativeEvent.coordinate))}
        >
          {markers.map((marker) => (
            <PlacedMarker key={marker.id} {...marker} onPress={onMarkerPress} />
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
