import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ERRORS } from '../../../core/contract/errors';
import type { Pin } from '../../../core/contract/lines';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Sheet } from '../../component/ui/Sheet';
import { Text } from '../../component/ui/Text';
import { useNow } from '../../store/connection/clock';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { splitDescription } from './draft';
import type { SameAs } from './useSubmitLine';

interface Props {
  candidates: Pin[];
  description: string;
  onAnswer: (sameAs: SameAs) => void;
  onInspect: (line: Pin) => void;
  onClose: () => void;
}

export function DuplicateSheet({
  candidates,
  description,
  onAnswer,
  onInspect,
  onClose,
}: Props): ReactElement {
  const now = useNow();
  const { note, message } = splitDescription(description);
  return (
    <Sheet
      title={ERRORS.DUPLICATE_LINE[1]}
      subtitle="One pin for each line keeps everyone's reports together."
      onClose={onClose}
      footer={
        <Button variant="secondary" label="No, create mine" onPress={() => onAnswer('none')} />
      }
    >
      {candidates.map((line) => (
        <Card key={line.id} style={styles.card}>
          <LiveLineRow last line={line} now={now} onPress={onInspect} />
          <Button
            compact
            label={line.status === 'ended' ? 'Yes, start this line again' : 'Yes, add my wait'}
            onPress={() => onAnswer(line)}
          />
        </Card>
      ))}
      {!!(note ?? message) && (
        <Text variant="meta" color="muted">
          If it is, your description goes {note ? 'with your wait' : "to that line's chat"}.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
