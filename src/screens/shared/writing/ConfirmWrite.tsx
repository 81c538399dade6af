import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Dialog } from '../../../component/ui/Dialog';
import { useWrite } from './useWrite';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The request and whatever follows its success, as for `useWrite`. */
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive write, and stays open with the reason if it is refused. */
export function ConfirmWrite({ action, onClose, ...words }: Props): ReactElement {
  const { run, busy, refusal } = useWrite(async () => {
    await action();
    onClose();
  });
  return (
    <Dialog
      destructive
      visible={useIsFocused()}
      busy={busy}
      error={refusal?.message}
      onConfirm={() => run()}
      onCancel={onClose}
      {...words}
    />
  );
}
