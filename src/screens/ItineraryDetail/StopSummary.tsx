import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Stop } from '../../../core/contract/itineraries';
import { newYorkDay } from '../../../core/time/newYork';
import { EventRow } from '../../component/event/EventRow';
import { LineRow } from '../../component/line/LineRow';
import { ListRow } from '../../component/ui/ListRow';
import { formatGone } from '../../utils/formatGone';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { UsualStopRow } from './UsualStopRow';

interface Props {
  stop: Stop;
  /** The itinerary's. */
  date: string;
  now: number;
  trailing: ReactNode;
}

/** The line or event that a stop is for. */
export function StopSummary({ stop, date, now, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const { line, event } = stop;
  const row = { trailing, last: true };
  if (line) {
    const lineRow = {
      ...row,
      line,
      distanceMeters: distanceTo(line),
      onPress: () => navigation.navigate('LineDetail', { lineId: line.id }),
    };
    const days = [date, stop.plannedAt && newYorkDay(Date.parse(stop.plannedAt))];
    if (days.includes(newYorkDay(now))) return <LineRow now={now} {...lineRow} />;
    return <UsualStopRow stop={stop} date={date} {...lineRow} />;
  }
  if (event) {
    return (
      <EventRow
        event={event}
        now={now}
        distanceMeters={distanceTo(event.place)}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        {...row}
      />
    );
  }
  return <ListRow icon="ban-outline" {...formatGone(stop)} {...row} />;
}
