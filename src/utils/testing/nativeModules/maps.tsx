import { Component, useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

/** Has no size or tiles: it is ready at once and jumps to each region it is sent to. */
export function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<unknown> }) {
  const settle = (region: Region) => props.onRegionChangeComplete?.(region, { isGesture: false });
  useImperativeHandle(ref, () => ({ animateToRegion: settle }));
  useEffect(() => {
    props.onMapReady?.();
    if (props.initialRegion) settle(props.initialRegion);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a map becomes ready only once
  }, []);
  return <View {...props} />;
}

export class Marker extends Component {
  redraw() {}
  override render() {
    return <View {...this.props} />;
  }
}
