import type { ReactElement } from 'react';
import { FORMER_USER } from '../../../core/contract/account';
import type { Suspension } from '../../../core/contract/moderation';
import { useGetSuspensionsInfiniteQuery, useReinstateMutation } from '../../api/moderation';
import { Button } from '../../component/ui/Button';
import { EmptyState } from '../../component/ui/EmptyState';
import { ListRow } from '../../component/ui/ListRow';
import { useNow } from '../../store/connection/clock';
import { showToast } from '../../store/device/toasts';
import { formatAge } from '../../utils/formatTime';
import { PagedList } from '../shared/loading/PagedList';
import { useWrite } from '../shared/writing/useWrite';

export function SuspendedList(): ReactElement {
  const now = useNow();
  return (
    <PagedList
      query={useGetSuspensionsInfiniteQuery()}
      itemsOf={({ suspensions }) => suspensions}
      keyOf={({ id }) => id}
      renderRow={(suspension) => <SuspendedRow suspension={suspension} now={now} />}
      empty={
        <EmptyState
          message="Nobody is suspended"
          detail="Whoever you suspend can be reinstated from here."
        />
      }
    />
  );
}

function SuspendedRow({ suspension, now }: { suspension: Suspension; now: number }): ReactElement {
  const { id, names, since } = suspension;
  const title = names.join(', ') || FORMER_USER;
  const [reinstate] = useReinstateMutation();
  const { run, busy } = useWrite(
    async () => {
      await reinstate(id).unwrap();
      showToast('Account reinstated');
    },
    { onRefused: ({ message }) => showToast(message) },
  );
  return (
    <ListRow
      title={title}
      detail={since ? `Suspended ${formatAge(since, now)}` : undefined}
      trailing={
        <Button
          variant="link"
          label="Reinstate"
          aria-label={`Reinstate ${title}`}
          busy={busy}
          onPress={() => run()}
        />
      }
    />
  );
}
