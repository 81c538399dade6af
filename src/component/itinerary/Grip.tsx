import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { size } from '../theme/tokens';
import { Icon } from '../ui/Icon';

// Without it a browser takes a touch on the grip for a scroll.
const holdsTouch = Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } });

/** Starts a drag on touch. Keyboards and screen readers skip it, so offer them buttons. */
export function Grip({ onGrab }: { onGrab: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      testID="grip"
      style={[styles.grip, holdsTouch]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onGrab()}
    >
      <Icon name="reorder-three" size={28} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
});
