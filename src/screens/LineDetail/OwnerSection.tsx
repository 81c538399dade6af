import { type ReactElement, useState } from 'react';
import type { LineDetail } from '../../../core/contract/lines';
import { isLive } from '../../../core/rules/lineStatus';
import { useDeleteLineMutation, useEndLineMutation } from '../../api/lines';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { showToast } from '../../store/device/toasts';
import { ConfirmWrite } from '../shared/writing/ConfirmWrite';
import { EditLineSheet } from './EditLineSheet';

interface Props {
  line: LineDetail;
  onDeleted: () => void;
}

/** What the person who added a line can do with it. */
export function OwnerSection({ line, onDeleted }: Props): ReactElement {
  const [open, setOpen] = useState<'edit' | 'end' | 'delete' | null>(null);
  const [endLine] = useEndLineMutation();
  const [deleteLine] = useDeleteLineMutation();
  const canEnd = isLive(line.status);
  const canDelete = !!line.viewer?.canDelete;
  const close = (): void => setOpen(null);

  async function end(): Promise<void> {
    await endLine(line.id).unwrap();
    showToast('Line ended');
  }

  async function remove(): Promise<void> {
    await deleteLine(line.id).unwrap();
    showToast('Line deleted');
    onDeleted();
  }

  return (
    <>
      <SectionHeading title="You added this line" />
      <Card rows>
        <ListRow
          icon="create-outline"
          title="Edit line"
          last={!canEnd && !canDelete}
          onPress={() => setOpen('edit')}
        />
        {canEnd && (
          <ListRow
            icon="stop-circle-outline"
            title="End line"
            detail={
              canDelete
                ? undefined
                : "Others have added to it or flagged it, so it can't be deleted"
            }
            last={!canDelete}
            onPress={() => setOpen('end')}
          />
        )}
        {canDelete && (
          <ListRow
            danger
            last
            icon="trash-outline"
            title="Delete line"
            onPress={() => setOpen('delete')}
          />
        )}
      </Card>
      {open === 'edit' && <EditLineSheet line={line} onClose={close} />}
      {open === 'end' && (
        <ConfirmWrite
          title="End this line?"
          message="It leaves the map. A new report brings it back."
          confirmLabel="End it"
          action={end}
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <ConfirmWrite
          title="Delete this line?"
          message="The line and your reports on it are removed for good."
          confirmLabel="Delete"
          action={remove}
          onClose={close}
        />
      )}
    </>
  );
}
