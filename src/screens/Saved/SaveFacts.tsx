import type { ReactElement } from 'react';
import type { SavedItem } from '../../../core/contract/saved';
import { Fact } from '../../component/line/Fact';
import { formatWait } from '../../utils/formatWait';

function formatAlert({ muted, alertUnderMin }: SavedItem): string | null {
  if (muted) return 'Muted';
  return alertUnderMin === null ? null : `Alert under ${formatWait(alertUnderMin)}`;
}

export function spokenFacts(item: SavedItem): string {
  return [formatAlert(item), item.note && `your note: ${item.note}`].filter(Boolean).join(', ');
}

/** What the user has set on a save. */
export function SaveFacts({ item }: { item: SavedItem }): ReactElement {
  return (
    <>
      <Fact
        icon={item.muted ? 'notifications-off-outline' : 'notifications-outline'}
        text={formatAlert(item)}
      />
      <Fact icon="create-outline" text={item.note} numberOfLines={2} />
    </>
  );
}
