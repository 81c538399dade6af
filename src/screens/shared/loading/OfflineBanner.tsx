import type { ReactElement } from 'react';
import { Banner } from '../../../component/ui/Banner';
import { useNow } from '../../../store/connection/clock';
import { formatSince } from '../../../utils/formatTime';

interface Props {
  /** When the copy on screen was fetched, if it ever was. */
  loadedAt: string | null;
  floating?: boolean;
}

export function OfflineBanner({ loadedAt, floating }: Props): ReactElement {
  const now = useNow();
  return (
    <Banner
      floating={floating}
      icon="cloud-offline-outline"
      message={loadedAt ? `Offline – data from ${formatSince(loadedAt, now)}` : 'Offline'}
      detail={loadedAt ? undefined : 'Lines will appear once you are connected.'}
    />
  );
}
