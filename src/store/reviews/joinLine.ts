import type { Pin } from '../../../core/contract/lines';
import { REPORT_COOLDOWN } from '../../../core/rules/reporting';
import { shownWait } from '../../utils/formatWait';
import { isForgotten, startTimer } from '../../utils/lineTimer';
import { selectServerNow } from '../connection/clock';
import { showToast } from '../device/toasts';
import { selectNextReportAt } from '../lines/selectLines';
import type { AppThunk } from '../store';
import { selectLineTimer, timerStarted } from './lineTimer';

/** Starts the timer in place of any other. It asks nothing of the server. */
export function joinLine(pin: Pin): AppThunk {
  return (dispatch, getState) => {
    const now = selectServerNow(getState());
    const other = selectLineTimer(getState());
    const allowedAt = selectNextReportAt(getState(), pin.id);
    const reportedAt = allowedAt > now ? allowedAt - REPORT_COOLDOWN : null;
    dispatch(timerStarted(startTimer(pin, { headlineMin: shownWait(pin), reportedAt }, now)));
    if (!other || isForgotten(other, now)) return;
    const undo = { label: 'Undo', onPress: () => dispatch(timerStarted(other)) };
    showToast(`Stopped your timer at ${other.title}`, undo);
  };
}
