import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CityEvent } from '../../../core/contract/events';
import { eventStatusLabels } from '../../utils/formatEvent';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** "Happening now" and "Expected line", where they apply. */
export function EventBadges({ event }: { event: CityEvent }): ReactElement | null {
  const styles = useStyles();
  const isLive = event.status === 'live';
  if (!isLive && !event.expectedLine) return null;
  return (
    <View style={styles.badges}>
      {isLive && (
        <View style={[styles.badge, styles.live]}>
          <Text variant="caption" color="onAccent">
            {eventStatusLabels.live}
          </Text>
        </View>
      )}
      {event.expectedLine && (
        <View style={[styles.badge, styles.expected]}>
          <Icon name="people-outline" size={14} />
          <Text variant="caption">Expected line</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.plate,
    borderWidth: 1,
  },
  live: { borderColor: colors.accent, backgroundColor: colors.accent },
  expected: { borderColor: colors.outline, borderStyle: 'dashed' },
}));
