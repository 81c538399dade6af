import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { UsualHour } from '../../../core/contract/forecast';
import { formatHour } from '../../utils/formatUsual';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HEIGHT = 88;
/** A usual wait of zero is known, and must not look like an hour that is not. */
const LEAST_HEIGHT = 4;
const LABEL_WIDTH = 48;
const MOST_LABELS = 6;

interface Props {
  week: readonly UsualHour[];
  chosen: UsualHour;
  onChoose: (hour: number) => void;
}

/** The chosen weekday by hour. Every day has the same axes, so that days can be compared. */
export function UsualBars({ week, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const known = week.map(({ hour }) => hour);
  const first = Math.min(...known);
  const hours = Array.from({ length: Math.max(...known) - first + 1 }, (_, step) => first + step);
  const longest = Math.max(15, ...week.map(({ waitMin }) => waitMin));
  const labelEvery = Math.ceil(hours.length / MOST_LABELS);
  return (
    // The buttons beside the reading do the same for a keyboard or a screen reader.
    <View aria-hidden style={styles.chart}>
      {hours.map((hour, index) => {
        const usual = week.find((one) => one.weekday === chosen.weekday && one.hour === hour);
        return (
          <View key={hour} style={styles.column}>
            <View style={styles.plot}>
              {usual && (
                <Touchable
                  testID="usual-bar"
                  tabIndex={-1}
                  onPress={() => onChoose(hour)}
                  style={styles.target}
                >
                  <View
                    style={[
                      styles.bar,
                      hour === chosen.hour && styles.chosen,
                      { height: Math.max(LEAST_HEIGHT, (HEIGHT * usual.waitMin) / longest) },
                    ]}
                  />
                </Touchable>
              )}
            </View>
            {index % labelEvery === 0 && (
              <Text
                variant="caption"
                color="muted"
                center
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {formatHour(hour)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: space.sm },
  column: { flex: 1, maxWidth: 56 },
  plot: { height: HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.outline },
  target: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: 1.5 },
  bar: {
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.outline,
    opacity: 0.55,
  },
  chosen: { backgroundColor: colors.text, opacity: 1 },
  label: { width: LABEL_WIDTH, alignSelf: 'center', marginTop: space.xs },
}));
