import type { ReactElement } from 'react';
import { makeStyles } from '../../component/theme/makeStyles';
import { floating, radius, size, space } from '../../component/theme/tokens';
import { Icon } from '../../component/ui/Icon';
import { Rise } from '../../component/ui/Rise';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { useToast } from '../../store/device/toasts';

/** Floats over the board, so that no row moves when it appears. */
export function ReorderPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const styles = useStyles();
  // A toast takes the same spot.
  if (useToast()) return null;
  return (
    <Rise style={styles.dock}>
      <Touchable aria-label="Update the order" onPress={onPress} style={styles.pill}>
        <Icon name="refresh" size={18} color="onAccent" />
        <Text variant="label" color="onAccent">
          Update the order
        </Text>
      </Touchable>
    </Rise>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  pill: {
    ...floating,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
