import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { column, size, space } from '../../component/theme/tokens';
import { Icon } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { formatFacts } from '../../utils/formatFacts';

/** Where the line is: the foot of the sign band, which scrolls away to give a small phone its room. */
export function PlaceStrip({ name, address }: { name: string; address?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <View style={styles.mark}>
          <Icon name="location-outline" size={18} color="onSignMuted" />
        </View>
        <Text selectable variant="meta" color="onSignMuted" style={styles.words}>
          {formatFacts(name, address)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { backgroundColor: colors.sign },
  row: {
    ...column,
    flexDirection: 'row',
    paddingLeft: space.xs,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
  mark: { width: size.target, alignItems: 'center' },
  words: { flex: 1 },
}));
