import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Pin } from '../../../../core/contract/lines';
import { distanceMeters, REPORT_RADIUS_M } from '../../../../core/rules/geo';
import { Sheet } from '../../../component/ui/Sheet';
import { useLine } from '../../../store/lines/useLine';
import { formatDistance } from '../../../utils/formatDistance';
import { ConfirmWrite } from '../writing/ConfirmWrite';
import { Placeholder } from '../loading/Placeholder';
import { SearchField } from '../places/SearchField';
import { MergeTargets } from './MergeTargets';

interface Props {
  /** The duplicate, which will lead to the line chosen. */
  lineId: string;
  merge: (intoId: string) => Promise<unknown>;
  onClose: () => void;
}

export function MergeSheet({ lineId, merge, onClose }: Props): ReactElement {
  const focused = useIsFocused();
  const { pin, refusal, refetch, now } = useLine(lineId);
  const [text, setText] = useState('');
  const [target, setTarget] = useState<Pin | null>(null);

  if (pin && target) {
    const meters = distanceMeters(pin, target);
    const isFar = meters > REPORT_RADIUS_M;
    return (
      <ConfirmWrite
        title={
          isFar
            ? `These lines are ${formatDistance(meters)} apart. Merge them?`
            : `Merge into “${target.title}”?`
        }
        message={`Reports, chat, reviews and saves move to the line at ${target.placeName}. This cannot be undone.`}
        confirmLabel={isFar ? 'Merge anyway' : 'Merge'}
        action={() => merge(target.id)}
        onClose={() => setTarget(null)}
      />
    );
  }
  return (
    <Sheet
      visible={focused}
      title="Which line stays?"
      subtitle={pin && `“${pin.title}” will be merged into it`}
      onClose={onClose}
    >
      <SearchField
        hideLabel
        label="Search lines"
        placeholder="Search lines"
        value={text}
        onChangeText={setText}
      />
      {pin ? (
        <MergeTargets source={pin} text={text} now={now} onChoose={setTarget} />
      ) : (
        <Placeholder noun="line" refusal={refusal} heights={[64, 64]} onRetry={refetch} />
      )}
    </Sheet>
  );
}
