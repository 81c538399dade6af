import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PendingFlag } from '../../../../core/contract/moderation';
import type { Target } from '../../../../core/contract/targets';
import { Sheet } from '../../../component/ui/Sheet';
import { useActions } from './useActions';
import { describeFlagger, reasonLabels } from './words';

interface Props {
  target: Target;
  flag: PendingFlag;
  onDone: () => void;
  onClose: () => void;
}

/** What a moderator can do about whoever raised a flag, without learning their name. */
export function FlaggerSheet({ target, flag, onDone, onClose }: Props): ReactElement {
  const focused = useIsFocused();
  const { rows, question } = useActions(
    { ...target, flagId: flag.id, actions: flag.actions, authorName: 'this person', hidden: false },
    onDone,
  );
  return (
    question ?? (
      <Sheet
        visible={focused}
        title={`Whoever flagged it as “${reasonLabels[flag.reason]}”`}
        subtitle={describeFlagger(flag)}
        onClose={onClose}
      >
        {rows}
      </Sheet>
    )
  );
}
