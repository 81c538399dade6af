import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { useUnreadCount } from '../../store/alerts/alerts';

const BADGE_MAX = 99;

export function InboxButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        color="onSign"
        icon="notifications-outline"
        label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text center variant="caption" color="sign" allowFontScaling={false}>
            {unread > BADGE_MAX ? `${BADGE_MAX}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.sign,
    backgroundColor: colors.onSignAccent,
    pointerEvents: 'none',
  },
}));
