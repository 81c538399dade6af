import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UsualHour } from '../../../core/contract/forecast';
import { inNewYork } from '../../../core/time/newYork';
import type { WeekHour } from '../../types/weekHour';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatHour, formatRange, formatWeekday } from '../../utils/formatUsual';
import { zoneNote } from '../../utils/wallTime';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { UsualBars } from './UsualBars';

const weekdays = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: formatWeekday(value, 'ddd'),
  spoken: formatWeekday(value),
}));

interface Props {
  week: readonly UsualHour[];
  now: number;
  opensAt?: WeekHour;
}

/** Any weekday by hour. Unless told, it opens at this hour today, or on the next day that is known. */
export function UsualWaits({ week, now, opensAt }: Props): ReactElement {
  const [{ weekday, hour }, setChoice] = useState(() => {
    if (opensAt) return opensAt;
    const clock = inNewYork(now);
    const next = week.find((usual) => usual.weekday >= clock.isoWeekday()) ?? week[0];
    return { weekday: next?.weekday ?? clock.isoWeekday(), hour: clock.hour() };
  });
  const day = week.filter((usual) => usual.weekday === weekday);
  const [chosen] = [...day].sort((a, b) => Math.abs(a.hour - hour) - Math.abs(b.hour - hour));
  const chooseHour = (next: number): void => setChoice({ weekday, hour: next });
  const reportCount = day.reduce((sum, usual) => sum + usual.reportCount, 0);

  return (
    <View style={styles.usual}>
      <Segments
        label="Day"
        options={weekdays}
        value={weekday}
        onChange={(next) => setChoice({ weekday: next, hour })}
      />
      {chosen ? (
        <>
          <Reading day={day} chosen={chosen} onChoose={chooseHour} />
          <UsualBars week={week} chosen={chosen} onChoose={chooseHour} />
          <Text variant="meta" color="muted">
            {formatFacts(
              `Based on ${formatCount(reportCount, 'report')} from past ${formatWeekday(weekday)}s`,
              zoneNote(now),
            )}
          </Text>
        </>
      ) : (
        <Text color="muted" center style={styles.unknown}>
          Not enough reports on {formatWeekday(weekday)}s yet
        </Text>
      )}
    </View>
  );
}

interface ReadingProps {
  day: UsualHour[];
  chosen: UsualHour;
  onChoose: (hour: number) => void;
}

function Reading({ day, chosen, onChoose }: ReadingProps): ReactElement {
  const stepTo = (step: number): { disabled: boolean; onPress: () => void } => {
    const next = day[day.indexOf(chosen) + step];
    return { disabled: !next, onPress: () => next && onChoose(next.hour) };
  };
  return (
    <View style={styles.reading}>
      <IconButton icon="chevron-back" label="Earlier" color="accent" {...stepTo(-1)} />
      <View accessible aria-live="polite" testID="usual-reading" style={styles.words}>
        <Text variant="heading" center>
          Usually {formatRange(chosen)}
        </Text>
        <Text variant="meta" color="muted" center>
          {formatFacts(
            `${formatWeekday(chosen.weekday)}s at ${formatHour(chosen.hour)}`,
            formatCount(chosen.reportCount, 'report'),
          )}
        </Text>
      </View>
      <IconButton icon="chevron-forward" label="Later" color="accent" {...stepTo(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  usual: { gap: space.md },
  reading: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
  words: { flex: 1 },
  unknown: { paddingVertical: space.huge },
});
