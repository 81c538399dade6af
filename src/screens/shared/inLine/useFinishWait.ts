import { StackActions } from '@react-navigation/native';
import { showToast } from '../../../store/device/toasts';
import { useAppDispatch } from '../../../store/hooks';
import type { LineTimer } from '../../../utils/lineTimer';
import { haptics } from '../../../utils/platform/haptics';
import { isSignedIn } from '../account/signInGate';
import { navigationRef } from '../navigationRef';
import { useAttempt } from '../writing/useAttempt';
import { finishWait } from './finishWait';

const isOn = (name: string): boolean => navigationRef.getCurrentRoute()?.name === name;

/** "I'm through": ends the wait, with Undo, and opens its review. */
export function useFinishWait(timer: LineTimer): { finish: () => void; busy: boolean } {
  const dispatch = useAppDispatch();
  const { attempt, busy } = useAttempt();

  async function finish(): Promise<void> {
    const finished = await dispatch(finishWait(timer));
    if (!finished) return;
    haptics.success();
    showToast(finished.message, {
      label: 'Undo',
      onPress() {
        finished.undo();
        if (isOn('Review')) navigationRef.goBack();
      },
    });
    if (!dispatch(isSignedIn())) return;
    const params = { lineId: timer.lineId };
    if (isOn('InLine')) navigationRef.dispatch(StackActions.replace('Review', params));
    else navigationRef.navigate('Review', params);
  }
  return { finish: () => void attempt(finish), busy };
}
