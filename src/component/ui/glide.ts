import { AccessibilityInfo, Animated, Easing } from 'react-native';

const GLIDE_MS = 220;

/** Eases a value to another, or jumps if the user has asked for less motion. Returns how to stop. */
export function glide(
  value: Animated.Value,
  toValue: number,
  useNativeDriver: boolean,
): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
    Animated.timing(value, {
      toValue,
      duration: reduced ? 0 : GLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    }).start(),
  );
  return () => value.stopAnimation();
}
