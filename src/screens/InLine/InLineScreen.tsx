import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { describeEnding } from '../../../core/rules/headlineWords';
import { isLive } from '../../../core/rules/lineStatus';
import { MINUTE, SECOND } from '../../../core/time/durations';
import { isGone } from '../../api/refusal';
import { PeopleAhead } from '../../component/inLine/PeopleAhead';
import { TimeLeftCard } from '../../component/inLine/TimeLeftCard';
import { Banner } from '../../component/ui/Banner';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useAppDispatch } from '../../store/hooks';
import { useLine } from '../../store/lines/useLine';
import { headsCounted, useLineTimer } from '../../store/reviews/lineTimer';
import { useIsPromptDue } from '../../store/reviews/waitPrompt';
import type { ScreenProps } from '../../types/navigation';
import { formatDuration } from '../../utils/formatTime';
import { formatDoubt } from '../../utils/formatWait';
import { elapsedMs, isForgotten, type LineTimer } from '../../utils/lineTimer';
import { FromTheLine } from '../shared/lines/FromTheLine';
import { ShareButton } from '../shared/lines/ShareButton';
import { PromptCard } from './PromptCard';
import { WaitButtons } from './WaitButtons';

/** Closes once the wait is over, and shows its last state while it slides away. */
export function InLineScreen({ navigation }: ScreenProps<'InLine'>): ReactElement | null {
  const running = useLineTimer();
  const isFocused = useIsFocused();
  const [timer, setTimer] = useState(running);
  if (running && running !== timer) setTimer(running);
  useEffect(() => {
    if (!running && isFocused) navigation.goBack();
  }, [running, isFocused, navigation]);
  return timer && <InLine timer={timer} />;
}

function InLine({ timer }: { timer: LineTimer }): ReactElement {
  const { lineId } = timer;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow(SECOND);
  const { line, pin, refusal } = useLine(lineId);
  const isPromptDue = useIsPromptDue(now);

  const forgotten = isForgotten(timer, now);
  const elapsedMin = Math.floor(elapsedMs(timer, now) / MINUTE);
  const warning = isGone(refusal) ? refusal?.message : pin && warnOfEnding(pin, now);
  const header = (
    <SignBand
      title={pin?.placeName ?? timer.title}
      subtitle={elapsedMin === 0 ? 'You just joined' : `In line for ${formatDuration(elapsedMin)}`}
      onBack={navigation.goBack}
      actions={
        pin && (
          <>
            <ShareButton line={pin} />
            <IconButton
              icon="information-circle-outline"
              label="Line details"
              color="onSign"
              onPress={() => navigation.navigate('LineDetail', { lineId }, { pop: true })}
            />
          </>
        )
      }
    />
  );
  return (
    <Screen
      testID="in-line"
      header={header}
      footer={
        <WaitButtons
          timer={timer}
          canSellOut={!!pin && isLive(pin.status) && pin.category !== 'restroom'}
        />
      }
    >
      {!!warning && <Banner tone="info" message={warning} />}
      <TimeLeftCard wait={timer} isForgotten={forgotten} now={now} />
      {!forgotten && (
        <PeopleAhead
          counts={timer.counts}
          now={now}
          onCount={(ahead) => dispatch(headsCounted({ ahead, at: now }))}
        />
      )}
      {pin && isPromptDue && <PromptCard pin={pin} line={line} now={now} />}
      {line && <FromTheLine line={line} now={now} />}
    </Screen>
  );
}

function warnOfEnding(pin: Pin, now: number): string | null {
  if (pin.status === 'ended') return describeEnding(pin, now);
  return pin.doubt === 'maybe_ended' ? formatDoubt(pin) : null;
}
