import { type CSSProperties, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { spotOnSheet } from '../../../web/basemap/MarkerSheet';
import { Touchable } from '../ui/Touchable';
import { isPressable, markerLayer, type MarkerProps } from './marker';
import { MarkerFace } from './MarkerFace';

export const PlacedMarker = memo(function PlacedMarker({
  onPress,
  ...marker
}: MarkerProps): ReactElement {
  const { id, label, testID, selected } = marker;
  const pressable = isPressable(marker);
  const style: CSSProperties = {
    ...spotOnSheet(marker),
    position: 'absolute',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
    zIndex: markerLayer(marker),
    pointerEvents: pressable ? 'auto' : 'none',
  };

  const face = <MarkerFace marker={marker} />;
  return (
    <div style={style}>
      {pressable ? (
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
      )}
    </div>
  );
});
