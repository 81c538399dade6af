import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/tokens';
import { Icon } from '../ui/Icon';

const SIZE = 36;

/** A thumb on a plate: solid for worth it, hollow for not. */
export function VerdictMark({ worthIt }: { worthIt: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.plate, worthIt && styles.solid]}>
      <Icon
        name={worthIt ? 'thumbs-up' : 'thumbs-down'}
        size={18}
        color={worthIt ? 'bg' : 'text'}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  solid: { backgroundColor: colors.text },
}));
