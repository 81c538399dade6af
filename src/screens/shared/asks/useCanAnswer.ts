import type { Ask } from '../../../../core/contract/asks';
import { isNearEnoughToReport } from '../../../../core/rules/geo';
import { usePosition } from '../../../store/device/position';
import { useLineTimer } from '../../../store/reviews/lineTimer';

/** Whether the user is at an ask, or has a timer running there. The server is never told. */
export function useCanAnswer(): (ask: Ask) => boolean {
  const position = usePosition();
  const timedLineId = useLineTimer()?.lineId;
  return (ask) =>
    ask.lineId === timedLineId || (position !== null && isNearEnoughToReport(position, ask));
}
