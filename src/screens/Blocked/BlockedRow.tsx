import type { ReactElement } from 'react';
import type { Block } from '../../../core/contract/moderation';
import { useUnblockMutation } from '../../api/blocks';
import { Button } from '../../component/ui/Button';
import { ListRow } from '../../component/ui/ListRow';
import { showToast } from '../../store/device/toasts';
import { useWrite } from '../shared/writing/useWrite';

export function BlockedRow({ block, last }: { block: Block; last: boolean }): ReactElement {
  const { id, displayName } = block;
  const [unblock] = useUnblockMutation();
  const { run, busy } = useWrite(
    async () => {
      await unblock(id).unwrap();
      showToast(`${displayName} is unblocked`);
    },
    { onRefused: ({ message }) => showToast(message) },
  );
  return (
    <ListRow
      title={displayName}
      last={last}
      trailing={
        <Button
          variant="link"
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          busy={busy}
          onPress={() => run()}
        />
      }
    />
  );
}
