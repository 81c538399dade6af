import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const RISE_MS = 220;
const RISE_POINTS = 32;

/** Slides its content up a little as it appears, unless the user has asked for less motion. */
export function Rise({ style, ...props }: ViewProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(RISE_POINTS));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : RISE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => offset.stopAnimation();
  }, [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...props} />;
}
