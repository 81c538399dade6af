import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A filled plate, because no display name or message can imitate one. */
export function ModeratorBadge(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="shield-checkmark" size={12} color="onAccent" />
      <Text variant="caption" color="onAccent">
        Moderator
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.plate,
    backgroundColor: colors.accent,
  },
}));
