import { type ReactElement, useState } from 'react';
import type { Target } from '../../../../core/contract/targets';
import { IconButton } from '../../../component/ui/IconButton';
import { FlagSheet } from './FlagSheet';

interface Props {
  target: Target;
  authorName: string;
  excerpt: string | undefined;
}

/** The menu at the end of a row that someone else wrote. */
export function FlagButton(item: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Flag ${item.target.targetType} by ${item.authorName}`}
        color="muted"
        onPress={() => setOpen(true)}
      />
      {open && <FlagSheet {...item} onClose={() => setOpen(false)} />}
    </>
  );
}
