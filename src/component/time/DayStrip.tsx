import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { addDays, type DayRange, daysBetween, formatDay } from '../../utils/days';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DAY_WIDTH = 56;

interface Props {
  value: string;
  /** It starts today. */
  range: DayRange;
  onChange: (day: string) => void;
}

/** A scrolling row of days that keeps the chosen one in view. */
export function DayStrip({ value, range: { first, last }, onChange }: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<string>>(null);
  const days = useMemo(
    () => Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index)),
    [first, last],
  );
  const index = days.indexOf(value);
  useEffect(() => {
    // Two earlier days stay in view, so that stepping back is a tap too.
    list.current?.scrollToOffset({ offset: Math.max(0, index - 2) * DAY_WIDTH });
  }, [index]);

  function renderDay({ item: day }: { item: string }): ReactElement {
    const selected = day === value;
    return (
      <Touchable
        role="radio"
        aria-label={formatDay(day)}
        aria-checked={selected}
        onPress={() => onChange(day)}
        style={[styles.day, selected && styles.selected]}
      >
        <Text variant="caption" color={selected ? 'bg' : 'muted'} maxFontSizeMultiplier={1.3}>
          {day === first ? 'Today' : formatDay(day, 'ddd')}
        </Text>
        <Text variant="subtitle" color={selected ? 'bg' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatDay(day, 'D')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day">
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={days}
        extraData={value}
        keyExtractor={(day) => day}
        renderItem={renderDay}
        windowSize={5}
        getItemLayout={(_, at) => ({
          index: at,
          length: DAY_WIDTH,
          offset: space.lg + at * DAY_WIDTH,
        })}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.text },
}));
