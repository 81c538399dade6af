import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Line, Pin } from '../../../../core/contract/lines';
import { isNearEnoughToReport } from '../../../../core/rules/geo';
import { endingWord } from '../../../../core/rules/headlineWords';
import { REPORT_COOLDOWN } from '../../../../core/rules/reporting';
import { type Action, Button } from '../../../component/ui/Button';
import { QuickAnswers } from '../../../component/line/QuickAnswers';
import { usePosition } from '../../../store/device/position';
import { showToast } from '../../../store/device/toasts';
import { useAppSelector } from '../../../store/hooks';
import { selectNextReportAt } from '../../../store/lines/selectLines';
import { shorterLimit } from '../../../utils/alertLimits';
import { formatWait, shownWait } from '../../../utils/formatWait';
import { draftAt, reportableWait, type ReportDraft } from './reportDraft';
import { ShorterAlert } from './ShorterAlert';
import { useSendReport } from './useSendReport';

/** "Shorter" and "Longer" open the sheet this far from the wait, and never less than one step. */
const NUDGE_SHARE = 1 / 3;

interface Props {
  /** Already aged to `now`. */
  pin: Pin;
  /** Where the whole line has been fetched. */
  line?: Line;
  now: number;
  /** The user has joined the line, and so is taken to be near it until a report is sent. */
  inLine?: boolean;
}

/** The main button, which fits where the user stands. Report wait is always part of it. */
export function MainAction({ pin, line, now, inLine = false }: Props): ReactElement {
  const navigation = useNavigation();
  const position = usePosition();
  const isUnlocated = useAppSelector((state) => state.position.failure !== null);
  const nextReportAt = useAppSelector((state) => selectNextReportAt(state, pin.id));
  const [sentAt, setSentAt] = useState(0);
  const { run, busy, refusal } = useSendReport(pin, () => {
    setSentAt(now);
    showToast('Thanks. Your report is in');
  });
  const openSheet = (waitMin?: number): void =>
    navigation.navigate('ReportWait', { lineId: pin.id, waitMin, thenGoBack: inLine });
  const send = (draft: ReportDraft): void => void run(draft, false);
  const report: Action = { label: reportLabel(pin, line), onPress: () => openSheet() };

  const waitMin = shownWait(pin);
  const isNear = inLine || (position !== null && isNearEnoughToReport(position, pin));
  const limit =
    (position ?? isUnlocated) &&
    !isNear &&
    waitMin !== null &&
    shorterLimit(waitMin, pin.worthUpToMin);
  if (limit) return <ShorterAlert pin={pin} limit={limit} report={report} />;

  // The store knows the cooldown only of a line that has been opened, which a card's may not be.
  const allowedAt = nextReportAt ?? sentAt + REPORT_COOLDOWN;
  if (!isNear || allowedAt > now) return <Button {...report} />;

  const shared = { aside: report, busy, error: refusal?.message };
  if (pin.doubt === 'maybe_ended') {
    const ended = { ...draftAt(null), ended: true, endedReason: pin.endedReason };
    return (
      <QuickAnswers
        {...shared}
        question={`Has it ${endingWord(pin).toLowerCase()}?`}
        answers={[
          { label: 'No, still going', onPress: () => openSheet(pin.otherMin ?? undefined) },
          { label: 'Yes', isMain: true, onPress: () => send(ended) },
        ]}
      />
    );
  }
  if (waitMin === null) return <Button {...report} />;

  const shown = reportableWait(waitMin);
  if (pin.doubt && pin.otherMin !== null) {
    const waits = [shown, reportableWait(pin.otherMin)].sort((a, b) => a - b);
    return (
      <QuickAnswers
        {...shared}
        question="Which is it now?"
        answers={waits.map((minutes) => ({
          label: formatWait(minutes),
          isMain: true,
          onPress: () => send(draftAt(minutes)),
        }))}
      />
    );
  }
  const nudge = reportableWait(Math.max(5, shown * NUDGE_SHARE));
  return (
    <QuickAnswers
      {...shared}
      question={shown === 0 ? 'Still no line?' : `Still ${formatWait(shown)}?`}
      answers={[
        ...(shown > 0 ? [{ label: 'Shorter', onPress: () => openSheet(shown - nudge) }] : []),
        { label: 'Yes', isMain: true, onPress: () => send(draftAt(shown)) },
        { label: 'Longer', onPress: () => openSheet(shown + nudge) },
      ]}
    />
  );
}

export function reportLabel(pin: Pin, line: Line | undefined): string {
  if (line?.needsRestart) return 'Start this line again';
  return pin.status === 'ended' ? "Line's back? Report wait" : 'Report wait';
}
