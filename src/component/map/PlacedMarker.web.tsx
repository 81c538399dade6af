import { memo, type ReactElement, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import type { BrowserMap } from '../../../web/basemap/BrowserMap';
import { Touchable } from '../ui/Touchable';
import { isPressable, markerLayer, type MarkerProps } from './marker';
import { MarkerFace } from './MarkerFace';

export const PlacedMarker = memo(function PlacedMarker({
  map,
  onPress,
  ...marker
}: MarkerProps & { map: Pick<BrowserMap, 'place'> }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { id, lat, lon, label, testID, selected } = marker;
  const layer = markerLayer(marker);
  const pressable = isPressable(marker);

  useLayoutEffect(() => map.place(element, { lat, lon }), [map, element, lat, lon]);
  useLayoutEffect(() => {
    element.style.zIndex = String(layer);
    element.style.pointerEvents = pressable ? '' : 'none';
  }, [element, layer, pressable]);

  const face = <MarkerFace marker={marker} />;
  return createPortal(
    pressable ? (
      <Touchable
        aria-label={label}
        aria-expanded={selected}
        testID={testID}
        onPress={() => onPress(id)}
      >
        {face}
      </Touchable>
    ) : (
      <View role="img" aria-label={label} testID={testID}>
        {face}
      </View>
    ),
    element,
  );
});
