import { type ReactElement, useState } from 'react';
import { isLive } from '../../../../core/rules/lineStatus';
import { SECOND } from '../../../../core/time/durations';
import { TimerBar } from '../../../component/review/TimerBar';
import { useNow } from '../../../store/connection/clock';
import { useAppDispatch } from '../../../store/hooks';
import { timerStarted, timerStopped } from '../../../store/reviews/lineTimer';
import { draftReview } from '../../../store/reviews/reviewDrafts';
import { showToast } from '../../../store/device/toasts';
import { useLine } from '../../../store/lines/useLine';
import { elapsedMs, isForgotten, type LineTimer, measuredWait } from '../../../utils/lineTimer';
import { navigationRef } from '../navigationRef';

export function RunningTimer({ timer }: { timer: LineTimer }): ReactElement {
  const { lineId } = timer;
  const dispatch = useAppDispatch();
  const now = useNow(SECOND);
  const { line } = useLine(lineId);
  const forgotten = isForgotten(timer, now);

  const mayReport =
    line && isLive(line.status) && (!line.nextReportAt || Date.parse(line.nextReportAt) <= now);
  // "Not now" hides the offer until the user has reported again.
  const [declined, setDeclined] = useState(false);
  if (declined && line && !mayReport) setDeclined(false);
  const offersReport = mayReport && !forgotten && !declined;

  function stop(afterUndo?: () => unknown): void {
    dispatch(timerStopped());
    showToast('Timer stopped', {
      label: 'Undo',
      onPress() {
        dispatch(timerStarted(timer));
        afterUndo?.();
      },
    });
  }

  function finish(): void {
    const waitedMin = measuredWait(timer, now);
    if (waitedMin !== undefined) dispatch(draftReview(lineId, { wait: String(waitedMin) }));
    stop(() => navigationRef.getCurrentRoute()?.name === 'Review' && navigationRef.goBack());
    navigationRef.navigate('Review', { lineId, waitedMin });
  }

  const offer = {
    onAccept: () => navigationRef.navigate('ReportWait', { lineId, thenGoBack: true }),
    onDecline: () => setDeclined(true),
  };
  return (
    <TimerBar
      title={timer.title}
      elapsedMs={forgotten ? null : elapsedMs(timer, now)}
      reportOffer={offersReport ? offer : undefined}
      onOpen={() => navigationRef.navigate('LineDetail', { lineId })}
      onThrough={finish}
      onLeft={() => stop()}
    />
  );
}
