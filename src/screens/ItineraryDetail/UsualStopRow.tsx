import type { ReactElement } from 'react';
import type { Stop } from '../../../core/contract/itineraries';
import { inNewYork, newYorkDayBounds } from '../../../core/time/newYork';
import { useGetForecastQuery } from '../../api/forecast';
import { Fact } from '../../component/line/Fact';
import type { LineRowProps } from '../../component/line/LineRow';
import { UsualRow } from '../../component/line/UsualRow';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { usualAtStop } from '../../utils/stopTime';

interface Props extends Omit<LineRowProps, 'now'> {
  stop: Stop;
  /** The itinerary's. */
  date: string;
}

/** A line that is planned for another day, when today's wait says nothing. */
export function UsualStopRow({ stop, date, ...row }: Props): ReactElement {
  const query = useGetForecastQuery(row.line.id);
  useCatchUp(query);
  const { currentData: forecast, isError } = query;
  const { plannedAt } = stop;
  const when = plannedAt
    ? inNewYork(plannedAt).format('dddd[s at] h a')
    : inNewYork(newYorkDayBounds(date).start).format('dddd[s, over the day]');
  const unknown = isError ? "Couldn't load its usual wait" : 'Loading its usual wait';
  return (
    <UsualRow
      usual={forecast ? usualAtStop(forecast.usual, stop, date) : null}
      whyNone={forecast ? 'Too few reports for a usual wait' : unknown}
      extra={<Fact icon="time-outline" text={when} />}
      spokenExtra={when}
      {...row}
    />
  );
}
