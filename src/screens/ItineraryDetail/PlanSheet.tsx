import type { ReactElement } from 'react';
import type { Itinerary, Stop } from '../../../core/contract/itineraries';
import { toIso } from '../../../core/time/durations';
import { ClockSheet } from '../../component/time/ClockSheet';
import { toWallTime } from '../../utils/wallTime';
import { titleOf } from './stopWords';

interface Props {
  itinerary: Itinerary;
  stop: Stop;
  onPlan: (plannedAt: string | null) => void;
  onClose: () => void;
}

/** Starts from the stop's time, or else from the last one planned before it. */
export function PlanSheet({ itinerary, stop, onPlan, onClose }: Props): ReactElement {
  const soFar = itinerary.stops.slice(0, stop.order + 1);
  const latest = soFar.flatMap(({ plannedAt }) => plannedAt ?? []).at(-1);
  function clear(): void {
    onPlan(null);
    onClose();
  }
  return (
    <ClockSheet
      title={titleOf(stop)}
      initial={{ day: itinerary.date, clock: latest ? toWallTime(latest).clock : '12:00' }}
      secondary={stop.plannedAt ? { label: 'Clear time', onPress: clear } : undefined}
      onChoose={(time) => onPlan(toIso(time))}
      onClose={onClose}
    />
  );
}
