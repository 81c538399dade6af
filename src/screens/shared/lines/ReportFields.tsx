import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../../core/contract/limits';
import { endingWord } from '../../../../core/rules/headlineWords';
import { WaitPicker } from '../../../component/line/WaitPicker';
import { space } from '../../../component/theme/tokens';
import { Button } from '../../../component/ui/Button';
import { Field } from '../../../component/ui/Field';
import { Segments } from '../../../component/ui/Segments';
import { ToggleRow } from '../../../component/ui/ToggleRow';
import { formatCounter } from '../../../utils/formatCounter';
import { haptics } from '../../../utils/platform/haptics';
import type { ReportDraft } from './reportDraft';

interface Props {
  draft: ReportDraft;
  errors: Record<string, string>;
  /** False once the line has ended. */
  canEnd: boolean;
  /** Stands between the head count and the dial. */
  suggestion?: ReactNode;
  onChange: (change: Partial<ReportDraft>) => void;
}

const NO_LINE = { value: 'none', label: 'No line' } as const;
const ENDINGS = (['sold_out', 'closed'] as const).map((endedReason) => ({
  value: endedReason,
  label: endingWord({ endedReason }),
}));

/** Everything that a report can say. */
export function ReportFields(props: Props): ReactElement {
  const { draft, errors, canEnd, onChange } = props;
  function choose(change: Partial<ReportDraft>): void {
    haptics.selection();
    onChange({ ended: false, endedReason: null, ...change });
  }
  const noLine = draft.waitMin === 0 ? NO_LINE.value : null;
  return (
    <>
      <ReportExtras {...props} />
      {props.suggestion}
      <WaitPicker
        value={draft.ended ? null : draft.waitMin}
        placeholder={draft.ended ? 'The line is gone' : undefined}
        error={errors.waitMin}
        onChange={(waitMin) => choose({ waitMin })}
      />
      <Segments
        label="Nothing to wait for"
        options={canEnd ? [NO_LINE, ...ENDINGS] : [NO_LINE]}
        value={draft.ended ? draft.endedReason : noLine}
        onChange={(choice) =>
          choose(choice === NO_LINE.value ? { waitMin: 0 } : { ended: true, endedReason: choice })
        }
      />
    </>
  );
}

/** The optional parts of a report, folded away so that the usual one needs no keyboard. */
function ReportExtras({ draft, errors, canEnd, onChange }: Props): ReactElement {
  // In a browser this mounts afresh after Sign-in, and what was typed must stay in sight.
  const [unfolded, setUnfolded] = useState(draft.people !== '' || draft.note !== '');
  return (
    <View style={styles.extras}>
      <View style={styles.row}>
        {unfolded ? (
          <View style={styles.people}>
            <Field
              label="People in line"
              placeholder="About how many?"
              inputMode="numeric"
              value={draft.people}
              error={errors.peopleCount}
              onChangeText={(people) => onChange({ people })}
            />
          </View>
        ) : (
          <Button
            variant="link"
            icon="add"
            label="Add a note or head count"
            onPress={() => setUnfolded(true)}
          />
        )}
        {(canEnd || draft.ended) && (
          <View style={styles.toggle}>
            <ToggleRow
              compact
              label="Line ended"
              value={draft.ended}
              onChange={(ended) => onChange({ ended, endedReason: null })}
            />
          </View>
        )}
      </View>
      {unfolded && (
        <Field
          label="Note"
          placeholder="Moving fast, cash only…"
          returnKeyType="done"
          value={draft.note}
          counter={formatCounter(draft.note, LIMITS.note)}
          error={errors.note}
          onChangeText={(note) => onChange({ note })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  extras: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.md },
  people: { flexGrow: 1, flexBasis: 160 },
  toggle: { marginLeft: 'auto' },
});
