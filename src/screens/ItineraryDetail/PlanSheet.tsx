import type { ReactElement } from 'react';
import type { Itinerary, Stop } from '../../../core/contract/itineraries';
import { toIso } from '../../../core/time/durations';
import { ClockSheet } from '../../component/time/ClockSheet';
import { titleOf } from '../../utils/formatGone';
import { dayOfStop, latestPlannedAt } from '../../utils/stopTime';
import { toWallTime } from '../../utils/wallTime';

interface Props {
  itinerary: Itinerary;
  stop: Stop;
  onPlan: (plannedAt: string | null) => void;
  onClose: () => void;
}

/** Starts from the stop's time, its event's start or the last time planned before it. */
export function PlanSheet({ itinerary, stop, onPlan, onClose }: Props): ReactElement {
  const latest = stop.plannedAt ?? stop.event?.startAt ?? latestPlannedAt(itinerary, stop);
  function clear(): void {
    onPlan(null);
    onClose();
  }
  return (
    <ClockSheet
      title={titleOf(stop)}
      initial={latest ? toWallTime(latest).clock : '12:00'}
      dayOf={(clock) => dayOfStop(itinerary, stop, clock)}
      secondary={stop.plannedAt ? { label: 'Clear time', onPress: clear } : undefined}
      onChoose={(time) => onPlan(toIso(time))}
      onClose={onClose}
    />
  );
}
