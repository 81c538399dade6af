import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import { ButtonPair } from '../../component/ui/ButtonPair';
import { selectClockOffset } from '../../store/connection/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { timerStarted, useLineTimer } from '../../store/reviews/lineTimer';
import { showToast } from '../../store/device/toasts';
import { isForgotten, joinableWait, startTimer } from '../../utils/lineTimer';
import { haptics } from '../../utils/platform/haptics';
import { MainAction, reportLabel } from '../shared/lines/MainAction';

interface Props {
  pin: Pin;
  line: Line | undefined;
  now: number;
}

/** The main action. Someone who has just reported gets the button that starts the line timer. */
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
  if (waitMin === null) return <MainAction pin={pin} line={line} now={now} />;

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
