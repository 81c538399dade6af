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
import MapView, { type LatLng } from 'react-native-maps';
import type { Point } from '../../../core/rules/geo';
import type { MapCanvasProps } from '../../types/map';
import { isMapsKeyMissing } from '../../utils/platform/mapsKey';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { useTheme } from '../theme/ThemeProvider';
import { NO_INSETS, ZOOM } from './camera';
import { googleMapStyle } from './googleMapStyle';
import { PlacedMarker } from './PlacedMarker';
import { frameOf } from './region';
import { useMarkers } from './useMarkers';
import { useNativeCamera } from './useNativeCamera';

/** On iOS a tap on a marker also reaches the map, up to a double tap's wait later. */
const MARKER_TAP_ECHO_MS = 500;

const pointOf = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { initialCenter, initialZoom = ZOOM.neighborhood, insets = NO_INSETS } = props;
  const theme = useTheme();
  const googleStyle = useMemo(() => googleMapStyle(theme), [theme]);
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const { camera, viewport, mapProps } = useNativeCamera(
    { center: initialCenter, zoom: initialZoom },
    frameOf(size, insets),
    props.onViewportChange,
  );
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

  const revealSelected = useEffectEvent(() => selected && camera.moveTo(selected));
  useEffect(() => void revealSelected(), [selected?.id, insets.bottom]);

  // Google's map throws as it is created when the build has no key.
  const lacksKey = isMapsKeyMissing();
  const reportNoKey = useEffectEvent(() => props.onUnavailable?.('no-maps-key'));
  useEffect(() => {
    if (lacksKey) reportNoKey();
  }, [lacksKey]);

  // On Android, a map that is hidden before it is ready never draws a marker, so it starts again once shown.
  // A tapped notification that launches the app can hide it that early.
  const mustWait = Platform.OS === 'android' && props.isHidden && viewport === null;

  return (
    <View
      testID="map"
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize(layout)
      }
    >
      {!lacksKey && !mustWait && (
        <MapView
          {...mapProps}
          style={styles.fill}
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
