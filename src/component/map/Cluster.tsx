import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** Words on a black plate, so that a count is never read as a wait. */
export function Cluster({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.plate}>
      <Text variant="label" color="onSign" allowFontScaling={false} numberOfLines={1}>
        {formatCount(count, 'line')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    marginVertical: 6,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.plate,
    borderWidth: 1.5,
    borderColor: colors.onSign,
    backgroundColor: colors.sign,
  },
}));
