import type { ReactElement } from 'react';
import { timeLeft } from '../../../../core/inLine/timeLeft';
import { describeEnding } from '../../../../core/rules/headlineWords';
import { SECOND } from '../../../../core/time/durations';
import { TimerBar } from '../../../component/inLine/TimerBar';
import { useNow } from '../../../store/connection/clock';
import { useLine } from '../../../store/lines/useLine';
import { useIsPromptDue, usePromptOnAsk } from '../../../store/reviews/waitPrompt';
import { formatTimeLeft } from '../../../utils/formatInLine';
import { formatWait, shownWait } from '../../../utils/formatWait';
import { elapsedMs, isForgotten, type LineTimer } from '../../../utils/lineTimer';
import { reportableWait } from '../../../utils/reportableWait';
import { navigationRef } from '../navigationRef';
import { useChatPreview } from './useChatPreview';
import { useFinishWait } from './useFinishWait';

interface Props {
  timer: LineTimer;
  /** It goes on following the line, its chat and its asks. */
  isHidden: boolean;
}

export function RunningTimer({ timer, isHidden }: Props): ReactElement | null {
  const now = useNow(SECOND);
  const { pin } = useLine(timer.lineId);
  const isPromptDue = useIsPromptDue(now);
  const chatPreview = useChatPreview(timer, now);
  const { finish, busy } = useFinishWait(timer);
  usePromptOnAsk(timer.lineId);
  if (isHidden) return null;

  const forgotten = isForgotten(timer, now);
  const ending = pin?.status === 'ended' && !forgotten ? describeEnding(pin, now) : null;
  const question = pin && isPromptDue ? askAbout(shownWait(pin)) : null;
  const left = forgotten || ending ? null : timeLeft(timer, now);
  return (
    <TimerBar
      elapsedMs={forgotten ? null : elapsedMs(timer, now)}
      timeLeft={left && formatTimeLeft(left, now)}
      caption={ending ?? chatPreview ?? question ?? timer.title}
      isFinishing={busy}
      onOpen={() => navigationRef.navigate('InLine', undefined, { pop: true })}
      onThrough={finish}
    />
  );
}

function askAbout(waitMin: number | null): string {
  const question = waitMin ? `Still ${formatWait(reportableWait(waitMin))}?` : 'How long now?';
  return `${question} Tap to answer`;
}
