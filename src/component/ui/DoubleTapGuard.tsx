import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../utils/useDebounced';

const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment each time `layoutKey` changes. When a tap replaces its own button,
 * the second half of a double tap then cannot land on whatever took the button's place.
 */
export function DoubleTapGuard({ layoutKey }: { layoutKey: unknown }): ReactElement | null {
  if (useDebounced(layoutKey, DOUBLE_TAP_MS) === layoutKey) return null;
  // A phone leaves out a view that draws nothing, unless it is told not to.
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
