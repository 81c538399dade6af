import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { EventType } from '../../../core/contract/events';
import { eventTypeOptions } from '../../component/event/eventTypes';
import { space } from '../../component/theme/tokens';
import { DaySheet } from '../../component/time/DaySheet';
import { DayStrip } from '../../component/time/DayStrip';
import { ChipRow } from '../../component/ui/ChipRow';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useFollowPosition } from '../../store/device/position';
import { formatDay, plannableDays } from '../../utils/days';
import { formatFacts } from '../../utils/formatFacts';
import { zoneNote } from '../../utils/wallTime';
import { DayEvents } from './DayEvents';

const filters = [{ value: null, label: 'All' }, ...eventTypeOptions];

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  useFollowPosition(useIsFocused());
  const now = useNow();
  const range = plannableDays(now);
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const [type, setType] = useState<EventType | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  // Once the chosen day is over, the calendar moves on to today.
  const day = chosenDay && chosenDay > range.first ? chosenDay : range.first;

  const header = (
    <SignBand
      title="Calendar"
      subtitle={formatFacts(formatDay(day), zoneNote(now))}
      actions={
        <IconButton
          icon="calendar-number-outline"
          label="Go to a date"
          color="onSign"
          onPress={() => setIsPicking(true)}
        />
      }
    />
  );
  return (
    <Screen inTabs testID="calendar" scroll={false} header={header}>
      <DayStrip value={day} range={range} onChange={setChosenDay} />
      <ChipRow label="Type" options={filters} value={type} onChange={setType} />
      <DayEvents
        key={`${day} ${type}`}
        day={day}
        type={type}
        now={now}
        onShowAll={() => setType(null)}
      />
      <IconButton
        variant="primary"
        icon="add"
        label="New event"
        style={styles.add}
        onPress={() => navigation.navigate('EventForm', { day })}
      />
      {isPicking && (
        <DaySheet
          title="Go to a date"
          value={day}
          range={range}
          onChange={setChosenDay}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { position: 'absolute', right: space.md, bottom: space.md },
});
