import { type ReactElement, type ReactNode, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../../component/theme/tokens';
import { DoubleTapGuard } from '../../../component/ui/DoubleTapGuard';
import { useLineTimer } from '../../../store/reviews/lineTimer';
import { navigationRef } from '../navigationRef';
import { RunningTimer } from './RunningTimer';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);

/** The report sheet leaves the screen under it in sight. */
function isInLineShown(): boolean {
  const routes = navigationRef.isReady() ? navigationRef.getRootState()?.routes : [];
  return routes?.filter(({ name }) => name !== 'ReportWait').at(-1)?.name === 'InLine';
}

/**
 * Keeps the line timer over every screen but its own. The screens are told that the status bar is
 * taller, so they make room as they already do and the timer covers nothing.
 */
export function LineTimerFrame({ children }: { children: ReactNode }): ReactElement {
  const timer = useLineTimer();
  const isHidden = useSyncExternalStore(onNavigation, isInLineShown);
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const taken = timer && !isHidden ? Math.max(size.target, barHeight) : 0;
  const remaining = useMemo(() => ({ ...insets, top: insets.top + taken }), [insets, taken]);
  return (
    <>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      {timer && (
        <View
          style={[styles.dock, { top: insets.top, left: insets.left, right: insets.right }]}
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        >
          <RunningTimer key={timer.startedAt} timer={timer} isHidden={isHidden} />
        </View>
      )}
      <DoubleTapGuard layoutKey={timer?.startedAt} />
    </>
  );
}

const styles = StyleSheet.create({ dock: { position: 'absolute' } });
