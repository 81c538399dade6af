import type { ReactElement } from 'react';
import type { Pin } from '../../../../core/contract/lines';
import { agePin } from '../../../../core/rules/pinAge';
import { LineRow } from '../../../component/line/LineRow';
import { Icon } from '../../../component/ui/Icon';
import { useIsSaved } from '../../../store/saved/saved';
import { SaveButton } from '../saving/SaveButton';
import { useDistanceTo } from '../places/useDistanceTo';

interface Props {
  line: Pin;
  now: number;
  onPress: (line: Pin) => void;
  /** Shows a bookmark that cannot be pressed. For use in a sheet, which would cover the Undo toast. */
  readOnly?: boolean;
  last?: boolean;
}

/** A line in any list on the map or in search: aged to `now`, with its distance from the user. */
export function LiveLineRow({ line, now, onPress, readOnly = false, last }: Props): ReactElement {
  const distanceTo = useDistanceTo();
  const isMarked = useIsSaved(line.id) && readOnly;
  const aged = agePin(line, now);
  const mark = isMarked && <Icon name="bookmark" size={18} color="accent" />;
  return (
    <LineRow
      line={aged}
      now={now}
      distanceMeters={distanceTo(line)}
      spokenExtra={isMarked ? 'saved' : undefined}
      trailing={
        readOnly ? (
          mark
        ) : (
          <SaveButton variant="icon" target={{ targetType: 'line', targetId: line.id, line }} />
        )
      }
      onPress={() => onPress(aged)}
      last={last}
    />
  );
}
