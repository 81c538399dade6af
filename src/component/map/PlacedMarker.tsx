import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MapMarker, Marker as NativeMarker } from 'react-native-maps';
import { useTheme } from '../theme/ThemeProvider';
import { isPressable, type Marker, markerLayer, type MarkerProps } from './marker';
import { MarkerFace, SELECTED_PIN_SIZE } from './MarkerFace';

const CENTER = { x: 0.5, y: 0.5 };
/** Long enough for the new face to reach the native view before it is copied. */
const REDRAW_AFTER_MS = 100;

/** Android clips a marker to the size it was first measured at, so each kind has one size. */
const boxes: Record<Marker['kind'], { width: number; height: number }> = {
  line: { width: SELECTED_PIN_SIZE, height: SELECTED_PIN_SIZE },
  forecast: { width: SELECTED_PIN_SIZE, height: SELECTED_PIN_SIZE },
  cluster: { width: 92, height: 44 },
  user: { width: 64, height: 64 },
  dropped: { width: 36, height: 88 },
};

export const PlacedMarker = memo(function PlacedMarker({
  onPress,
  ...marker
}: MarkerProps): ReactElement {
  const native = useRef<MapMarker>(null);
  const { scheme } = useTheme();
  const { lat, lon, label, ...face } = marker;
  const look = JSON.stringify([scheme, face]);

  // Android draws a marker from a bitmap of its view, and a change of colour does not renew it.
  useEffect(() => {
    const timer = setTimeout(() => native.current?.redraw(), REDRAW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <NativeMarker
      ref={native}
      identifier={marker.id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER}
      zIndex={markerLayer(marker)}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(marker.id)}
    >
      <View
        accessible
        collapsable={false}
        role={isPressable(marker) ? 'button' : 'img'}
        aria-label={label}
        aria-selected={marker.selected}
        testID={marker.testID}
        style={[styles.box, boxes[marker.kind]]}
      >
        <MarkerFace marker={marker} />
      </View>
    </NativeMarker>
  );
});

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
