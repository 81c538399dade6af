import type { ReactElement, ReactNode } from 'react';
import type { CityEvent } from '../../../core/contract/events';
import { ListRow } from '../../component/ui/ListRow';
import { formatDay } from '../../utils/days';
import { spansDays } from '../../utils/eventTime';
import { formatFacts } from '../../utils/formatFacts';
import { formatClock } from '../../utils/formatTime';
import { toWallTime, zoneNote } from '../../utils/wallTime';

interface Props {
  event: CityEvent;
  /** Goes under the dates. */
  children: ReactNode;
}

export function EventDates({ event, children }: Props): ReactElement {
  const { startAt, endAt } = event;
  const startDay = formatDay(toWallTime(startAt).day);
  const endDay = formatDay(toWallTime(endAt).day);
  const [title, hours] = spansDays(event)
    ? [`${startDay}, ${formatClock(startAt)}`, `Until ${endDay}, ${formatClock(endAt)}`]
    : [startDay, `${formatClock(startAt)} – ${formatClock(endAt)}`];
  return (
    <ListRow icon="time-outline" title={title} detail={formatFacts(hours, zoneNote(startAt))}>
      {children}
    </ListRow>
  );
}
