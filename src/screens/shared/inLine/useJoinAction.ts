import { useNavigation } from '@react-navigation/native';
import type { Pin } from '../../../../core/contract/lines';
import { isNearEnoughToReport } from '../../../../core/rules/geo';
import { isLive } from '../../../../core/rules/lineStatus';
import type { Action } from '../../../component/ui/Button';
import { usePosition } from '../../../store/device/position';
import { useAppDispatch } from '../../../store/hooks';
import { joinLine } from '../../../store/reviews/joinLine';
import { useLineTimer } from '../../../store/reviews/lineTimer';
import { isForgotten } from '../../../utils/lineTimer';
import { haptics } from '../../../utils/platform/haptics';

/** Joins the line and starts its timer. Null unless it is live, near and not yet joined. */
export function useJoinAction(pin: Pin | undefined, now: number): Action | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const position = usePosition();
  const timer = useLineTimer();
  if (!pin || !isLive(pin.status) || !position || !isNearEnoughToReport(position, pin)) return null;
  if (timer?.lineId === pin.id && !isForgotten(timer, now)) return null;
  return {
    label: "I'm in this line",
    onPress() {
      dispatch(joinLine(pin));
      haptics.success();
      navigation.navigate('InLine', undefined, { pop: true });
    },
  };
}
