import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { inNewYork } from '../../../core/time/newYork';
import { space } from '../../component/theme/tokens';
import { PickerCell } from '../../component/time/PickerCell';
import { Button } from '../../component/ui/Button';
import { Segments } from '../../component/ui/Segments';
import { Sheet } from '../../component/ui/Sheet';
import { formatHour, formatWeekday } from '../../utils/formatUsual';
import { defaultPlan, formatPlan, type Plan } from './plan';

const HOUR_ROWS = [0, 4, 8, 12, 16, 20].map((first) => [0, 1, 2, 3].map((step) => first + step));

interface Props {
  value: Plan | null;
  now: number;
  onChange: (plan: Plan | null) => void;
  onClose: () => void;
}

export function PlanSheet({ value, now, onChange, onClose }: Props): ReactElement {
  const [plan, setPlan] = useState(() => value ?? defaultPlan(now));
  const days = Array.from({ length: 7 }, (_, ahead) => {
    const weekday = inNewYork(now).add(ahead, 'day').isoWeekday();
    return { value: weekday, label: formatWeekday(weekday, 'ddd'), spoken: formatWeekday(weekday) };
  });
  return (
    <Sheet
      title="When are you going?"
      subtitle="See each line's usual wait, New York time"
      onClose={onClose}
      footer={
        <>
          <Button label={`Rank for ${formatPlan(plan)}`} onPress={() => onChange(plan)} />
          {value && (
            <Button variant="link" label="Show live waits" onPress={() => onChange(null)} />
          )}
        </>
      }
    >
      <Segments
        label="Day"
        options={days}
        value={plan.weekday}
        onChange={(weekday) => setPlan({ ...plan, weekday })}
      />
      <View role="radiogroup" aria-label="Hour">
        {HOUR_ROWS.map((hours) => (
          <View key={hours[0]} style={styles.hours}>
            {hours.map((hour) => (
              <PickerCell
                key={hour}
                text={formatHour(hour)}
                label={formatHour(hour)}
                selected={hour === plan.hour}
                onPress={() => setPlan({ ...plan, hour })}
              />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hours: { flexDirection: 'row', gap: space.xs } });
