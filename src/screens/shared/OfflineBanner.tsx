import type { ReactElement } from 'react';
import { newYorkDay } from '../../../core/time/newYork';
import { Banner } from '../../component/ui/Banner';
import { useNow } from '../../store/clock';
import { formatDay } from '../../utils/days';
import { formatClock } from '../../utils/formatTime';

interface Props {
  /** When the copy on screen was fetched, if it ever was. */
  loadedAt: string | null;
  floating?: boolean;
}

/** A time alone would pass last week's copy off as today's. */
function formatSince(time: string, now: number): string {
  const day = newYorkDay(Date.parse(time));
  return (day < newYorkDay(now) ? `${formatDay(day, 'MMM D')}, ` : '') + formatClock(time);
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
