import type { Haptics } from '../../types/platform';

// Safari has no vibration.
export const haptics: Haptics = {
  success: () => navigator.vibrate?.([15, 60, 25]),
  warning: () => navigator.vibrate?.([30, 60, 30]),
  selection: () => navigator.vibrate?.(5),
};
