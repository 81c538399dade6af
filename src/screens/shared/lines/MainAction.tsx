import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Line, Pin } from '../../../../core/contract/lines';
import { isNearEnoughToReport } from '../../../../core/rules/geo';
import { type Question, QuickAnswers } from '../../../component/line/QuickAnswers';
import { usePosition } from '../../../store/device/position';
import { useAppSelector } from '../../../store/hooks';
import { selectNextReportAt } from '../../../store/lines/selectLines';
import type { ReportDraft } from './reportDraft';
import { useSendReport } from './useSendReport';
import { useShorterAlert } from './useShorterAlert';
import { waitQuestion } from './waitQuestion';

interface Props {
  /** Already aged to `now`. */
  pin: Pin;
  /** Where the whole line has been fetched. */
  line?: Line;
  now: number;
  /** The user has joined the line, and so is taken to be near it until a report is sent. */
  inLine?: boolean;
  /** Another button beside it leads. */
  isSecondary?: boolean;
}

/** The main button, which fits where the user stands. Report wait is always part of it. */
export function MainAction({ pin, line, now, inLine = false, isSecondary }: Props): ReactElement {
  const navigation = useNavigation();
  const position = usePosition();
  const isUnlocated = useAppSelector((state) => state.position.failure !== null);
  const nextReportAt = useAppSelector((state) => selectNextReportAt(state, pin.id));
  const { run, busy, refusal } = useSendReport(pin);
  const openSheet = (waitMin?: number): void =>
    navigation.navigate('ReportWait', { lineId: pin.id, waitMin, thenGoBack: inLine });
  const send = (draft: ReportDraft): void => void run(draft, false);
  const shorterAlert = useShorterAlert(pin);

  function question(): Question | null {
    const isNear = inLine || (position !== null && isNearEnoughToReport(position, pin));
    if (!isNear) return position || isUnlocated ? shorterAlert : null;
    return nextReportAt > now ? null : waitQuestion(pin, { send, openSheet });
  }
  return (
    <QuickAnswers
      question={question()}
      action={{ label: reportLabel(pin, line), onPress: () => openSheet() }}
      isSecondary={isSecondary}
      busy={busy}
      error={refusal?.message}
    />
  );
}

function reportLabel(pin: Pin, line: Line | undefined): string {
  if (line?.needsRestart) return 'Start this line again';
  return pin.status === 'ended' ? "Line's back? Report wait" : 'Report wait';
}
