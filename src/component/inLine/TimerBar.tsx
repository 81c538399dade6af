import moment from 'moment';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { formatCount } from '../../utils/formatCount';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { column, radius, size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The bar takes its room from every screen, so it grows less than other text. */
const MAX_SCALE = 1.3;
const THROUGH = "I'm through";

interface Props {
  /** Null for a timer that was left running. */
  elapsedMs: number | null;
  timeLeft: string | null;
  /** The line's title, or news from it. */
  caption: string;
  isFinishing: boolean;
  onOpen: () => void;
  onThrough: () => void;
}

export function TimerBar({
  elapsedMs,
  timeLeft,
  caption,
  isFinishing,
  ...on
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { shown, spoken } = describe(elapsedMs);
  const words = { color: 'onAccent', numberOfLines: 1, maxFontSizeMultiplier: MAX_SCALE } as const;
  return (
    <View testID="line-timer" role="region" aria-label="Line timer" style={styles.bar}>
      <View style={styles.row}>
        <Touchable
          aria-label={[spoken, timeLeft, caption].filter(Boolean).join(', ')}
          onPress={on.onOpen}
          style={styles.words}
        >
          <View style={styles.figures}>
            <Text variant="label" {...words} style={styles.clock}>
              {shown}
            </Text>
            {!!timeLeft && (
              <Text variant="label" {...words} style={styles.left}>
                · {timeLeft}
              </Text>
            )}
          </View>
          <Text variant="meta" {...words}>
            {caption}
          </Text>
        </Touchable>
        <Touchable
          aria-label={THROUGH}
          aria-busy={isFinishing}
          onPress={on.onThrough}
          style={styles.target}
        >
          <View style={styles.button}>
            {isFinishing ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Text variant="label" {...words} color="accent">
                {THROUGH}
              </Text>
            )}
          </View>
        </Touchable>
      </View>
    </View>
  );
}

function describe(elapsedMs: number | null): { shown: string; spoken: string } {
  if (elapsedMs === null) return { shown: 'Timer left on', spoken: 'Timer left on' };
  return {
    shown: `${moment.utc(elapsedMs).format(elapsedMs < HOUR ? 'm:ss' : 'H:mm:ss')} in line`,
    spoken: `${formatCount(Math.floor(elapsedMs / MINUTE), 'minute')} in line`,
  };
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.accent },
  row: {
    ...column,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  figures: { flexDirection: 'row', gap: space.xs },
  clock: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  left: { flexShrink: 1 },
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  button: {
    minWidth: 104,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.onAccent,
  },
}));
