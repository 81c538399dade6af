import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** On Android the scroller passes itself in, with its style, as this control's child. */
interface Props extends ViewProps {
  onRefresh: () => unknown;
}

/** A scroller's `refreshControl`. It spins until what `onRefresh` returns has settled. */
export function PullToRefresh({ onRefresh, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
