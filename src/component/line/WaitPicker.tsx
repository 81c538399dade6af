import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import { waitBand } from '../../../core/rules/waitBand';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatDuration } from '../../utils/formatTime';
import { waitLabels } from '../../utils/formatWait';
import { makeStyles } from '../theme/makeStyles';
import { radius, size, space } from '../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BandMark } from './BandMark';
import { HeroFigure } from './HeroFigure';
import { Stepper } from './Stepper';

const PRESETS = [0, 5, 10, 20, 30, 45, 60, 90];
const { waitMin: MAX, waitStepMin: STEP } = LIMITS;

interface Props {
  /** Null until the user has chosen. */
  value: number | null;
  onChange: (minutes: number) => void;
  /** Stands under the dial while there is no value. */
  placeholder?: string;
  error?: string | null;
}

/** Chooses a wait with one thumb and no keyboard. */
export function WaitPicker({
  value,
  onChange,
  placeholder = 'Choose a wait',
  error,
}: Props): ReactElement {
  const styles = useStyles();
  const stepBy = (minutes: number): void =>
    onChange(Math.min(MAX, Math.max(0, (value ?? 0) + minutes)));
  return (
    <View style={styles.picker}>
      <View style={styles.dial}>
        <Stepper
          text={`−${STEP}`}
          label={`${STEP} minutes less`}
          disabled={!value}
          onStep={() => stepBy(-STEP)}
        />
        <View
          accessible
          role="slider"
          aria-label="Wait"
          aria-valuemin={0}
          aria-valuemax={MAX}
          aria-valuenow={value ?? 0}
          aria-valuetext={value === null ? 'Not chosen' : formatCount(value, 'minute')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            stepBy(nativeEvent.actionName === 'increment' ? STEP : -STEP)
          }
          style={styles.value}
        >
          <HeroFigure value={value ?? '–'} unit=" min" muted={value === null} />
          <View style={styles.meaning}>
            {value !== null && <BandMark band={waitBand(value)} size={14} />}
            <Text variant="label" color="muted">
              {value === null ? placeholder : describe(value)}
            </Text>
          </View>
        </View>
        <Stepper
          text={`+${STEP}`}
          label={`${STEP} minutes more`}
          disabled={value === MAX}
          onStep={() => stepBy(STEP)}
        />
      </View>
      <View role="radiogroup" aria-label="Common waits" style={styles.grid}>
        {PRESETS.map((minutes) => (
          <Touchable
            key={minutes}
            role="radio"
            aria-label={`${minutes} min`}
            aria-checked={minutes === value}
            onPress={() => onChange(minutes)}
            style={[styles.preset, minutes === value && styles.chosen]}
          >
            <Text variant="heading" color={minutes === value ? 'bg' : 'text'} selectable={false}>
              {minutes}
            </Text>
          </Touchable>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function describe(minutes: number): string {
  return formatFacts(waitLabels[waitBand(minutes)], minutes > 60 && formatDuration(minutes));
}

const useStyles = makeStyles(({ colors }) => ({
  picker: { gap: space.md },
  dial: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, alignItems: 'center' },
  meaning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  preset: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: size.target + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.text },
}));
