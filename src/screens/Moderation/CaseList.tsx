import { type ReactElement, useState } from 'react';
import type { FlaggedItem, ModerationQuery } from '../../../core/contract/moderation';
import { useGetQueueInfiniteQuery } from '../../api/moderation';
import { EmptyState } from '../../component/ui/EmptyState';
import { PagedList } from '../shared/loading/PagedList';
import { CaseRow } from './CaseRow';
import { CaseSheet } from './CaseSheet';

type QueueView = ModerationQuery['view'];

const emptyWords: Record<QueueView, { message: string; detail: string }> = {
  pending: { message: 'Nothing to review', detail: 'Whatever people flag waits here.' },
  hidden: { message: 'Nothing is hidden', detail: 'Whatever is hidden can be restored from here.' },
};

export function CaseList({ view }: { view: QueueView }): ReactElement {
  const [chosen, setChosen] = useState<FlaggedItem | null>(null);
  return (
    <>
      <PagedList
        query={useGetQueueInfiniteQuery(view)}
        itemsOf={({ items }) => items}
        keyOf={({ targetId }) => targetId}
        renderRow={(item) => <CaseRow item={item} onPress={() => setChosen(item)} />}
        empty={<EmptyState {...emptyWords[view]} />}
      />
      {chosen && <CaseSheet item={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
