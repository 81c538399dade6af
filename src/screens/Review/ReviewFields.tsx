import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import { StarPicker } from '../../component/review/StarPicker';
import { space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { Field } from '../../component/ui/Field';
import { FieldError } from '../../component/ui/FieldError';
import { Segments } from '../../component/ui/Segments';
import { Text } from '../../component/ui/Text';
import type { ReviewDraft } from '../../store/reviews/reviewDrafts';
import { formatCounter } from '../../utils/formatCounter';
import { haptics } from '../../utils/platform/haptics';

const verdicts = [
  { value: true, label: 'Worth it', icon: 'thumbs-up' },
  { value: false, label: 'Not worth it', icon: 'thumbs-down' },
] as const;

const waits = ['5', '15', '30', '45', '60', '90'].map((value) => ({
  value,
  label: value,
  spoken: `${value} min`,
}));

interface Props {
  draft: ReviewDraft;
  errors: Record<string, string>;
  /** What the line timer measured. */
  timedMin: number | undefined;
  disabled: boolean;
  onChange: (change: Partial<ReviewDraft>) => void;
}

/** The questions, quickest first. */
export function ReviewFields({ draft, errors, timedMin, disabled, onChange }: Props): ReactElement {
  const measured = draft.wait === timedMin?.toString();
  function choose(change: Partial<ReviewDraft>): void {
    haptics.selection();
    onChange(change);
  }

  const dimmed = { 'aria-disabled': disabled, style: disabled && styles.dimmed };
  return (
    <View style={styles.fields}>
      <Question title="Was it worth the wait?" error={errors.worthIt} disabled={disabled}>
        <Segments
          size="large"
          label="Was it worth the wait?"
          options={verdicts}
          value={draft.worthIt}
          disabled={disabled}
          onChange={(worthIt) => choose({ worthIt })}
        />
      </Question>
      <Question title="How was it?" error={errors.stars} disabled={disabled}>
        <StarPicker
          value={draft.stars}
          disabled={disabled}
          onChange={(stars) => choose({ stars })}
        />
      </Question>
      <Question title="How long did you wait?" disabled={disabled}>
        <View {...dimmed}>
          <Field
            hideLabel
            label="Minutes you waited"
            placeholder="Minutes"
            inputMode="numeric"
            returnKeyType="done"
            editable={!disabled}
            value={draft.wait}
            error={errors.actualWaitMin}
            trailing={
              <Text variant="meta" color="muted" style={styles.unit}>
                {measured ? 'min, from your line timer' : 'min'}
              </Text>
            }
            onChangeText={(wait) => onChange({ wait })}
          />
        </View>
        <Segments
          label="Common waits"
          options={waits}
          value={draft.wait}
          disabled={disabled}
          onChange={(wait) => choose({ wait })}
        />
        {timedMin !== undefined && !measured && !disabled && (
          <Banner
            tone="info"
            icon="timer-outline"
            message={`Your line timer measured ${timedMin} min`}
            action={{ label: 'Use it', onPress: () => choose({ wait: String(timedMin) }) }}
          />
        )}
      </Question>
      <View {...dimmed}>
        <Field
          multiline
          label="Anything to add? (optional)"
          placeholder="What to get, when to come, what sold out…"
          editable={!disabled}
          value={draft.text}
          counter={formatCounter(draft.text, LIMITS.reviewText)}
          error={errors.text}
          onChangeText={(text) => onChange({ text })}
        />
      </View>
    </View>
  );
}

interface QuestionProps {
  title: string;
  error?: string;
  disabled: boolean;
  children: ReactNode;
}

function Question({ title, error, disabled, children }: QuestionProps): ReactElement {
  return (
    <View style={styles.question}>
      <Text role="heading" aria-level={2} variant="heading" color={disabled ? 'muted' : 'text'}>
        {title}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg + space.xs },
  question: { gap: space.sm },
  unit: { flexShrink: 1, marginRight: space.md },
  dimmed: { opacity: 0.45 },
});
