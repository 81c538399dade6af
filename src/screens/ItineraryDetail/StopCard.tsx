import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stop } from '../../../core/contract/itineraries';
import { canCheckIn } from '../../../core/rules/checkIn';
import { Grip } from '../../component/itinerary/Grip';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { formatDay } from '../../utils/days';
import { titleOf } from '../../utils/formatGone';
import { formatClock } from '../../utils/formatTime';
import { toWallTime, withZone } from '../../utils/wallTime';
import { StopSummary } from './StopSummary';
import { warningOf } from './stopWarning';

interface Props {
  stop: Stop;
  /** The itinerary's. */
  date: string;
  now: number;
  lifted: boolean;
  onGrab: () => void;
  onPlan: () => void;
  onCheckIn: (checkedIn: boolean) => void;
  /** Given once the server has the check-in that allows a review. */
  onReview?: () => void;
  onMore: () => void;
}

/** "9:00 pm", or after midnight "Sun 1:00 am". */
function formatPlanned(plannedAt: string, date: string): string {
  const { day } = toWallTime(plannedAt);
  const weekday = day === date ? '' : `${formatDay(day, 'ddd')} `;
  return withZone(weekday + formatClock(plannedAt), plannedAt);
}

export function StopCard({ stop, date, now, lifted, ...on }: Props): ReactElement {
  const styles = useStyles();
  const { plannedAt, checkedIn } = stop;
  const title = titleOf(stop);
  const warning = warningOf(stop, date);
  const isAvailable = !!(stop.line ?? stop.event);
  const time = plannedAt ? formatPlanned(plannedAt, date) : 'Set time';
  return (
    <Card rows testID="stop" style={[styles.card, lifted && styles.lifted]}>
      <StopSummary stop={stop} date={date} now={now} trailing={<Grip onGrab={on.onGrab} />} />
      {!!warning && (
        <View style={styles.warning}>
          <Icon name="warning" size={16} color="danger" />
          <Text variant="label" color="danger">
            {warning}
          </Text>
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.actions}>
          {isAvailable && (
            <Button
              variant="link"
              icon="time-outline"
              label={time}
              aria-label={`${time} for ${title}`}
              onPress={on.onPlan}
            />
          )}
          {isAvailable && (checkedIn || canCheckIn(date, now)) && (
            <Button
              variant="link"
              role="checkbox"
              aria-checked={checkedIn}
              aria-label={`Check in at ${title}`}
              icon={checkedIn ? 'checkmark-circle' : 'ellipse-outline'}
              label={checkedIn ? 'Checked in' : 'Check in'}
              onPress={() => on.onCheckIn(!checkedIn)}
            />
          )}
          {on.onReview && (
            <Button
              variant="link"
              icon="star-outline"
              label="Review"
              aria-label={`Review ${title}`}
              onPress={on.onReview}
            />
          )}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={`Move or remove ${title}`}
          onPress={on.onMore}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingLeft: space.md, paddingRight: 0 },
  lifted: { borderColor: colors.accent },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: { flexDirection: 'row' },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
