import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { column, space } from '../theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { FormScroll } from './FormScroll';
import { PullToRefresh } from './PullToRefresh';

interface Props {
  /** A SignBand, and any banner that should stay under it. */
  header?: ReactNode;
  /** Continues the header from edge to edge, but scrolls away with the content. */
  subheader?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  scroll?: boolean;
  /** True above the tab bar, which already clears the home bar. */
  inTabs?: boolean;
  /** Pull to refresh, which spins until the promise returned has settled. */
  onRefresh?: () => unknown;
  /** The content returns to its top whenever this changes. */
  topKey?: unknown;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  header,
  subheader,
  footer,
  scroll = true,
  inTabs = false,
  onRefresh,
  topKey,
  children,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBar = inTabs ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View testID={testID} style={styles.screen}>
      <AboveKeyboard slack={homeBar} style={styles.fill}>
        {header}
        {scroll ? (
          <FormScroll
            tabIndex={0}
            topKey={topKey}
            contentContainerStyle={[styles.grow, sides, !footer && { paddingBottom: homeBar }]}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {subheader}
            <View style={styles.content}>{children}</View>
          </FormScroll>
        ) : (
          <View style={[styles.fill, column, sides]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, sides, { paddingBottom: homeBar }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: {
    ...column,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
