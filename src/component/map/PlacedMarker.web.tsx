import { type CSSProperties, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { spotOnSheet } from '../../../web/basemap/MarkerSheet';
import { Touchable } from '../ui/Touchable';
import { LabelFace } from './LabelFace';
import { isPressable, LABEL_LAYER, markerLayer, type OnMap, type Pressable } from './marker';
import { MarkerFace } from './MarkerFace';

export const PlacedMarker = memo(function PlacedMarker({
  onPress,
  ...placed
}: OnMap & Pressable): ReactElement {
  const spot: CSSProperties = {
    ...spotOnSheet(placed),
    position: 'absolute',
    width: 'max-content',
    pointerEvents: placed.kind === 'label' || isPressable(placed) ? 'auto' : 'none',
  };

  if (placed.kind === 'label') {
    const transform = `translate(${placed.side === 'right' ? 0 : '-100%'}, -50%)`;
    return (
      <div
        style={{ ...spot, transform, zIndex: LABEL_LAYER, cursor: 'pointer' }}
        onClick={() => onPress(placed.markerId)}
      >
        <LabelFace label={placed} />
      </div>
    );
  }

  const { id, label, testID, selected } = placed;
  const face = <MarkerFace marker={placed} />;
  return (
    <div style={{ ...spot, transform: 'translate(-50%, -50%)', zIndex: markerLayer(placed) }}>
      {isPressable(placed) ? (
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
