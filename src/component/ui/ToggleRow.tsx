import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, size, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** A small label right beside the switch, to share a row with other controls. */
  compact?: boolean;
}

/** The whole row is the switch, so the target is large and a screen reader stops once. */
export function ToggleRow({
  label,
  detail,
  value,
  onChange,
  disabled,
  compact = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !compact && styles.roomy]}
    >
      <View style={styles.words}>
        <Text variant={compact ? 'label' : 'heading'}>{label}</Text>
        {!!detail && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  roomy: { paddingVertical: space.md, gap: space.lg },
  words: { flexShrink: 1 },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
