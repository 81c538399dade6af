import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Stop } from '../../../core/contract/itineraries';
import { isLive } from '../../../core/rules/lineStatus';
import { newYorkDay } from '../../../core/time/newYork';
import { EventRow } from '../../component/event/EventRow';
import { Fact } from '../../component/line/Fact';
import { LineRow } from '../../component/line/LineRow';
import { ListRow } from '../../component/ui/ListRow';
import { formatDay } from '../../utils/days';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { GONE } from './stopWords';

interface Props {
  stop: Stop;
  /** The itinerary's. */
  date: string;
  now: number;
  trailing: ReactNode;
}

/** The line or event that a stop is for, as it is now. */
export function StopSummary({ stop, date, now, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const { line, event } = stop;
  const row = { trailing, last: true };
  if (line) {
    const isForAnotherDay = isLive(line.status) && date !== newYorkDay(now);
    const caveat = isForAnotherDay
      ? `The wait now, not on ${formatDay(date, 'ddd, MMM D')}`
      : undefined;
    return (
      <LineRow
        line={line}
        now={now}
        distanceMeters={distanceTo(line)}
        extra={<Fact icon="time-outline" text={caveat ?? null} />}
        spokenExtra={caveat}
        onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
        {...row}
      />
    );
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
  return (
    <ListRow
      icon="ban-outline"
      title={GONE}
      detail={`This ${stop.targetType} was removed`}
      {...row}
    />
  );
}
