import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DayRange, formatDay, monthOf, weeksOf } from '../../utils/days';
import { size } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PickerCell } from './PickerCell';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface Props {
  value: string;
  /** The days that can be chosen. */
  range: DayRange;
  onChange: (day: string) => void;
}

export function MonthPicker({ value, range, onChange }: Props): ReactElement {
  const [month, setMonth] = useState(() => monthOf(value));
  return (
    <View>
      <View style={styles.row}>
        <Text variant="heading" aria-live="polite" style={styles.share}>
          {formatDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= range.first}
          onPress={() => setMonth(monthOf(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={monthOf(month, 1) > range.last}
          onPress={() => setMonth(monthOf(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} center variant="caption" color="muted" style={styles.share}>
            {weekday}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Date">
        {weeksOf(month).map((week, index) => (
          <View key={index} style={[styles.row, styles.week]}>
            {week.map((day, weekday) =>
              day ? (
                <PickerCell
                  key={day}
                  text={formatDay(day, 'D')}
                  label={formatDay(day)}
                  selected={day === value}
                  disabled={day !== value && (day < range.first || day > range.last)}
                  onPress={() => onChange(day)}
                />
              ) : (
                <View key={weekday} style={styles.share} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  week: { height: size.target },
  share: { flex: 1 },
});
