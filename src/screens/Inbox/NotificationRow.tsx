import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AppNotification, NotificationKind } from '../../../core/contract/notifications';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { Icon, type IconName } from '../../component/ui/Icon';
import { ListRow } from '../../component/ui/ListRow';
import { Text } from '../../component/ui/Text';
import { formatFacts } from '../../utils/formatFacts';
import { formatAge, formatSpokenAge } from '../../utils/formatTime';

const icons: Record<NotificationKind, IconName> = {
  wait_changed: 'swap-vertical',
  wait_under: 'arrow-down',
  line_started: 'people-outline',
  line_ended: 'flag-outline',
  event_live: 'calendar-outline',
  event_deleted: 'ban-outline',
  mention: 'chatbubble-outline',
  ask_answered: 'help-circle-outline',
  event_nearby: 'location-outline',
};

interface Props {
  notification: AppNotification;
  now: number;
  isNew: boolean;
  last: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, now, isNew, ...row }: Props): ReactElement {
  const styles = useStyles();
  const { kind, title, text, createdAt, current } = notification;
  // A mention stays true however old it is.
  const caveat = !current && kind !== 'mention' && 'No longer current';
  const spoken = [isNew && 'New', title, text, formatSpokenAge(createdAt, now), caveat];
  const mark = (
    <View style={[styles.mark, isNew && styles.newMark]}>
      <Icon name={icons[kind]} size={20} color={isNew ? 'onAccent' : 'muted'} />
    </View>
  );
  return (
    <ListRow
      title={title}
      label={spoken.filter(Boolean).join(', ')}
      leading={mark}
      trailing={null}
      {...row}
    >
      <Text color={caveat ? 'muted' : 'text'} numberOfLines={3}>
        {text}
      </Text>
      <Text variant="meta" color="muted">
        {formatFacts(isNew && 'New', formatAge(createdAt, now), caveat)}
      </Text>
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    width: 40,
    height: 40,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  newMark: { backgroundColor: colors.accent },
}));
