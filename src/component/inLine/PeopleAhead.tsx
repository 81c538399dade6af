import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import { peopleCountSchema } from '../../../core/contract/reports';
import { countedPace, type HeadCount } from '../../../core/inLine/headCounts';
import { formatPace } from '../../utils/formatInLine';
import { formatAge } from '../../utils/formatTime';
import { Stepper } from '../line/Stepper';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

const LABEL = 'People ahead of you';

interface Props {
  counts: readonly HeadCount[];
  now: number;
  onCount: (ahead: number) => void;
}

/** A typed number counts only once it is finished, since the "3" on the way to "35" would set a pace. */
export function PeopleAhead({ counts, now, onCount }: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const ahead = counts.at(-1)?.ahead;
  const parsed = peopleCountSchema.safeParse(typed?.trim() ? Number(typed) : null);

  function settle(): void {
    if (!parsed.success) return;
    if (typeof parsed.data === 'number') onCount(parsed.data);
    setTyped(null);
  }

  return (
    <Card testID="people-ahead" style={styles.card}>
      <View>
        <Text variant="heading">{LABEL}</Text>
        <Text variant="meta" color="muted">
          {describe(counts, now)}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.field}>
          <Field
            hideLabel
            selectTextOnFocus
            label={LABEL}
            placeholder="About how many?"
            inputMode="numeric"
            returnKeyType="done"
            value={typed ?? String(ahead ?? '')}
            error={parsed.error?.issues[0]?.message}
            onChangeText={setTyped}
            onSubmitEditing={settle}
          />
        </View>
        {ahead === undefined || typed !== null ? (
          <Button
            variant={typed ? 'primary' : 'secondary'}
            label="Set count"
            style={styles.set}
            onPress={() => {
              settle();
              Keyboard.dismiss();
            }}
          />
        ) : (
          <>
            <Stepper
              text="−"
              label="One fewer ahead"
              disabled={ahead === 0}
              onStep={() => onCount(ahead - 1)}
            />
            <Stepper
              text="+"
              label="One more ahead"
              disabled={ahead === LIMITS.peopleCount}
              onStep={() => onCount(ahead + 1)}
            />
          </>
        )}
      </View>
    </Card>
  );
}

function describe(counts: readonly HeadCount[], now: number): string {
  const [latest, pace] = [counts.at(-1), countedPace(counts)];
  if (!latest) return 'Count twice to get your own pace';
  const age = formatAge(latest.at, now);
  return pace === null
    ? `Counted ${age}. Count again once it moves.`
    : `${formatPace(pace)} · counted ${age}`;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
  set: { minWidth: 120 },
});
