import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HOUR, MINUTE } from '../../../core/time/durations';
import { formatCount } from '../../utils/formatCount';
import { makeStyles } from '../theme/makeStyles';
import { radius, size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The bar takes its room from every screen, so it grows less than other text. */
const MAX_SCALE = 1.3;

interface Props {
  title: string;
  /** Null for a timer that was left running. */
  elapsedMs: number | null;
  reportOffer?: { onAccept: () => void; onDecline: () => void };
  onOpen: () => void;
  onThrough: () => void;
  onLeft: () => void;
}

export function TimerBar({ title, elapsedMs, reportOffer, ...on }: Props): ReactElement {
  const styles = useStyles();
  const { shown, spoken } = describe(elapsedMs);
  const words = { color: 'onAccent', numberOfLines: 1, maxFontSizeMultiplier: MAX_SCALE } as const;
  return (
    <View testID="line-timer" role="region" aria-label="Line timer" style={styles.bar}>
      <View style={styles.row}>
        <Touchable aria-label={`${title}, ${spoken}`} onPress={on.onOpen} style={styles.words}>
          <Text variant="heading" {...words} style={styles.clock}>
            {shown}
          </Text>
          <Text variant="caption" {...words}>
            {title}
          </Text>
        </Touchable>
        <BarButton label="I left" onPress={on.onLeft} />
        <BarButton solid label="I'm through" onPress={on.onThrough} />
      </View>
      {reportOffer && (
        <View style={[styles.row, styles.offer]}>
          <View role="status" style={styles.words}>
            <Text variant="label" {...words}>
              How long now?
            </Text>
          </View>
          <BarButton label="Not now" onPress={reportOffer.onDecline} />
          <BarButton solid label="Report again" onPress={reportOffer.onAccept} />
        </View>
      )}
    </View>
  );
}

function describe(elapsedMs: number | null): { shown: string; spoken: string } {
  if (elapsedMs === null) return { shown: 'Timer left on', spoken: 'timer left on' };
  return {
    shown: `${moment.utc(elapsedMs).format(elapsedMs < HOUR ? 'm:ss' : 'H:mm:ss')} in line`,
    spoken: `${formatCount(Math.floor(elapsedMs / MINUTE), 'minute')} in line`,
  };
}

interface ButtonProps {
  label: string;
  solid?: boolean;
  onPress: () => void;
}

function BarButton({ label, solid = false, onPress }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.button, solid && styles.solid]}>
        <Text
          variant="label"
          color={solid ? 'accent' : 'onAccent'}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderRadius: radius.card, backgroundColor: colors.accent },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 2,
  },
  offer: { borderTopWidth: 1, borderTopColor: colors.onAccent },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  clock: { lineHeight: 20, fontVariant: ['tabular-nums'] },
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
  button: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 10,
  },
  solid: { minWidth: 112, backgroundColor: colors.onAccent },
}));
