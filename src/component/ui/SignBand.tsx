import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { column, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** A short line over the title, such as "Food · Active". */
  overline?: string;
  subtitle?: string;
  onBack?: () => void;
  /** For a screen that is dismissed instead of left. */
  onClose?: () => void;
  /** IconButtons with `color="onSign"`. */
  actions?: ReactNode;
  /** For a band that a subheader continues: it is less tall, and a long title shrinks sooner. */
  compact?: boolean;
}

/** The black band with a white rule that heads a screen. It covers the status bar. */
export function SignBand({
  title,
  overline,
  subtitle,
  onBack,
  onClose,
  actions,
  compact = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isLong = title.length > (compact || actions ? ONE_LINE_TITLE : LONG_TITLE);
  return (
    <View style={[styles.band, { paddingTop: Math.max(top + space.xs, space.lg) }]}>
      <View style={styles.rule} />
      <View style={{ paddingLeft: left, paddingRight: right }}>
        <View style={[styles.row, compact && styles.compact]}>
          {onBack && <IconButton icon="arrow-back" label="Back" color="onSign" onPress={onBack} />}
          <View style={[styles.words, compact && styles.clearOfRule, !onBack && styles.gutter]}>
            {!!overline && (
              <Text variant="caption" color="onSignMuted">
                {overline}
              </Text>
            )}
            <Text
              role="heading"
              aria-level={1}
              variant={isLong ? 'subtitle' : 'title'}
              color="onSign"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="meta" color="onSignMuted">
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
          {onClose && <IconButton icon="close" label="Close" color="onSign" onPress={onClose} />}
        </View>
      </View>
    </View>
  );
}

/** Past this many characters a title would take three lines at full size. */
const LONG_TITLE = 32;
const ONE_LINE_TITLE = 14;

const useStyles = makeStyles(({ colors }) => ({
  band: { backgroundColor: colors.sign },
  rule: { height: 2, backgroundColor: colors.onSign },
  row: {
    ...column,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  compact: { minHeight: 0, paddingTop: space.xs, paddingBottom: 0 },
  words: { flex: 1, gap: 2, paddingRight: space.md },
  clearOfRule: { paddingVertical: space.xs },
  gutter: { paddingLeft: space.md },
}));
