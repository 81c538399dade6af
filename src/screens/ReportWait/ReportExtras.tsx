import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Field } from '../../component/ui/Field';
import { ToggleRow } from '../../component/ui/ToggleRow';
import { formatCounter } from '../../utils/formatCounter';
import type { ReportDraft } from './draft';

interface Props {
  draft: ReportDraft;
  errors: Record<string, string>;
  /** False once the line has ended. */
  canEnd: boolean;
  onChange: (change: Partial<ReportDraft>) => void;
}

/** The optional parts of a report, folded away so that the usual one needs no keyboard. */
export function ReportExtras({ draft, errors, canEnd, onChange }: Props): ReactElement {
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
            label="Add people or a note"
            onPress={() => setUnfolded(true)}
          />
        )}
        {(canEnd || draft.ended) && (
          <View style={styles.toggle}>
            <ToggleRow
              compact
              label="Line ended"
              value={draft.ended}
              onChange={(ended) => onChange({ ended })}
            />
          </View>
        )}
      </View>
      {unfolded && (
        <Field
          label="Note"
          placeholder="Moving fast, cash only, sold out…"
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
