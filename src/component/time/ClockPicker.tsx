import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { PickerCell } from './PickerCell';

const pad = (value: number): string => String(value).padStart(2, '0');

interface Option {
  value: number;
  text: string;
  label: string;
}

const hours = Array.from({ length: 12 }, (_, value): Option => {
  const text = String(value || 12);
  return { value, text, label: `${text} o'clock` };
});
const minutes = Array.from({ length: 12 }, (_, index): Option => {
  const value = 5 * index;
  return { value, text: `:${pad(value)}`, label: `${value} minutes past` };
});
const halves: Option[] = [
  { value: 0, text: 'am', label: 'am' },
  { value: 12, text: 'pm', label: 'pm' },
];

interface Props {
  /** HH:mm. */
  value: string;
  onChange: (clock: string) => void;
}

/** Any time to five minutes in three taps at most, with no keyboard or wheel. */
export function ClockPicker({ value, onChange }: Props): ReactElement {
  const [hour24 = 0, minute = 0] = value.split(':').map(Number);
  const parts = { hour: hour24 % 12, minute, half: hour24 < 12 ? 0 : 12 };

  function renderGrid(part: keyof typeof parts, label: string, options: Option[]): ReactElement {
    const choose = (chosen: number): void => {
      const next = { ...parts, [part]: chosen };
      onChange(`${pad(next.hour + next.half)}:${pad(next.minute)}`);
    };
    const rows = [options.slice(0, 6), options.slice(6)].filter((row) => row.length > 0);
    return (
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(({ value: option, ...words }) => (
              <PickerCell
                key={option}
                filled
                selected={option === parts[part]}
                onPress={() => choose(option)}
                {...words}
              />
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      {renderGrid('hour', 'Hour', hours)}
      {renderGrid('minute', 'Minute', minutes)}
      {renderGrid('half', 'Before or after noon', halves)}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
});
