import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../../component/theme/tokens';
import { useLineTimer } from '../../../store/reviews/lineTimer';
import { RunningTimer } from './RunningTimer';

/**
 * Keeps the line timer over every screen. The screens are told that the status bar is taller, so
 * they make room as they already do and the timer covers nothing.
 */
export function LineTimerFrame({ children }: { children: ReactNode }): ReactElement {
  const timer = useLineTimer();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const taken = timer ? barHeight : 0;
  const remaining = useMemo(() => ({ ...insets, top: insets.top + taken }), [insets, taken]);
  return (
    <>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      {timer && (
        <View
          style={[styles.dock, { top: insets.top, left: insets.left, right: insets.right }]}
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        >
          <View style={column}>
            <RunningTimer key={timer.startedAt} timer={timer} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    padding: space.sm,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
});
