import { memo, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MapMarker, type MapMarkerProps, Marker as NativeMarker } from 'react-native-maps';
import { useTheme } from '../theme/ThemeProvider';
import { LabelFace } from './LabelFace';
import {
  isPressable,
  type Label,
  LABEL_LAYER,
  type Marker,
  markerKinds,
  markerLayer,
  type OnMap,
  type Pressable,
} from './marker';
import { MarkerFace } from './MarkerFace';

/** Long enough for the new face to reach the native view before it is copied. */
const REDRAW_AFTER_MS = 100;

type Drawing = Pick<MapMarkerProps, 'anchor' | 'centerOffset' | 'zIndex'> & { children: ReactNode };

export const PlacedMarker = memo(function PlacedMarker({
  onPress,
  ...placed
}: OnMap & Pressable): ReactElement {
  const native = useRef<MapMarker>(null);
  const { scheme } = useTheme();
  // The spoken label changes every minute, and is not drawn.
  const look = JSON.stringify([scheme, { ...placed, lat: null, lon: null, label: null }]);

  // Android draws a marker from a bitmap of its view, and a change of colour does not renew it.
  useEffect(() => {
    const timer = setTimeout(() => native.current?.redraw(), REDRAW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <NativeMarker
      ref={native}
      identifier={placed.id}
      coordinate={{ latitude: placed.lat, longitude: placed.lon }}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(placed.kind === 'label' ? placed.markerId : placed.id)}
      {...(placed.kind === 'label' ? drawLabel(placed) : drawMarker(placed))}
    />
  );
});

function drawMarker(marker: Marker): Drawing {
  return {
    anchor: { x: 0.5, y: 0.5 },
    zIndex: markerLayer(marker),
    children: (
      <View
        accessible
        collapsable={false}
        role={isPressable(marker) ? 'button' : 'img'}
        aria-label={marker.label}
        aria-selected={marker.selected}
        testID={marker.testID}
        style={[styles.box, markerKinds[marker.kind].box]}
      >
        <MarkerFace marker={marker} />
      </View>
    ),
  };
}

/** Google's map reads `anchor`, and Apple's `centerOffset`. */
function drawLabel(label: Label): Drawing {
  const isRight = label.side === 'right';
  const halfWidth = (label.inset + label.width) / 2;
  return {
    anchor: { x: isRight ? 0 : 1, y: 0.5 },
    centerOffset: { x: isRight ? halfWidth : -halfWidth, y: 0 },
    zIndex: LABEL_LAYER,
    children: <LabelFace label={label} />,
  };
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
