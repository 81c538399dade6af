import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { newYorkDayBounds } from '../../../core/time/newYork';
import { type DayRange, formatDay } from '../../utils/days';
import { formatWallClock, toWallTime, type WallTime, zoneNote } from '../../utils/wallTime';
import { makeStyles } from '../theme/makeStyles';
import { radius, size, space } from '../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ClockSheet } from './ClockSheet';
import { DaySheet } from './DaySheet';

interface Props {
  /** Such as "Start", which names the controls "Start date" and "Start time". */
  label: string;
  value: WallTime;
  range: DayRange;
  error?: string;
  onChange: (value: WallTime) => void;
}

/** A date and a time in New York, whatever the phone's zone. */
export function WallTimeField({ label, value, range, error, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState<'date' | 'time' | null>(null);
  const close = (): void => setOpen(null);

  const renderBox = (part: 'date' | 'time', text: string): ReactElement => (
    <Touchable
      aria-label={`${label} ${part}, ${text}`}
      style={[styles.box, styles[part], !!error && styles.refused]}
      onPress={() => {
        Keyboard.dismiss();
        setOpen(part);
      }}
    >
      <Icon name={part === 'date' ? 'calendar-outline' : 'time-outline'} size={20} color="muted" />
      <Text style={styles.words}>{text}</Text>
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="label">{label}</Text>
        <Text variant="meta" color="muted">
          {zoneNote(newYorkDayBounds(value.day).start)}
        </Text>
      </View>
      <View style={styles.row}>
        {renderBox('date', formatDay(value.day, 'ddd, MMM D'))}
        {renderBox('time', formatWallClock(value.clock))}
      </View>
      <FieldError message={error} />
      {open === 'date' && (
        <DaySheet
          title={`${label} date`}
          value={value.day}
          range={range}
          onChange={(day) => onChange({ ...value, day })}
          onClose={close}
        />
      )}
      {open === 'time' && (
        <ClockSheet
          title={`${label} time`}
          initial={value.clock}
          dayOf={() => value.day}
          onChoose={(time) => onChange(toWallTime(time))}
          onClose={close}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  box: {
    minHeight: size.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  date: { flex: 4 },
  time: { flex: 3 },
  refused: { borderColor: colors.danger },
  words: { flexShrink: 1 },
}));
