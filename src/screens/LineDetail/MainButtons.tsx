import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import { Button } from '../../component/ui/Button';
import { ButtonPair } from '../../component/ui/ButtonPair';
import { selectClockOffset } from '../../store/connection/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { timerStarted, useLineTimer } from '../../store/reviews/lineTimer';
import { showToast } from '../../store/device/toasts';
import { isForgotten, joinableWait, startTimer } from '../../utils/lineTimer';
import { haptics } from '../../utils/platform/haptics';

interface Props {
  pin: Pin;
  line: Line | undefined;
  now: number;
}

/** The Report wait button. Someone who has just reported also gets one that starts the line timer. */
export function MainButtons({ pin, line, now }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const clockOffset = useAppSelector(selectClockOffset);
  const timer = useLineTimer();
  const running = timer && !isForgotten(timer, now) ? timer : null;
  const waitMin = line && running?.lineId !== line.id ? joinableWait(line, now) : null;
  const report = {
    label: reportLabel(pin, line),
    onPress: () => navigation.navigate('ReportWait', { lineId: pin.id }),
  };
  if (waitMin === null) return <Button {...report} />;

  const join = (): void => {
    // `now` only ticks every few seconds, and the timer must start from zero.
    dispatch(timerStarted(startTimer(pin, waitMin, Date.now() + clockOffset)));
    haptics.success();
    if (!running) return;
    const undo = { label: 'Undo', onPress: () => dispatch(timerStarted(running)) };
    showToast(`Stopped your timer at ${running.title}`, undo);
  };
  return <ButtonPair secondary={report} main={{ label: "I'm in this line", onPress: join }} />;
}

function reportLabel(pin: Pin, line: Line | undefined): string {
  if (line?.needsRestart) return 'Start this line again';
  return pin.status === 'ended' ? "Line's back? Report wait" : 'Report wait';
}
