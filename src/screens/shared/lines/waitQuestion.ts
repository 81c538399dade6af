import type { Pin } from '../../../../core/contract/lines';
import { endingWord } from '../../../../core/rules/headlineWords';
import type { Question } from '../../../component/line/QuickAnswers';
import { formatWait, shownWait } from '../../../utils/formatWait';
import { answersTo, reportableWait } from '../../../utils/reportableWait';
import { draftAt, type ReportDraft } from './reportDraft';

interface Replies {
  send: (draft: ReportDraft) => void;
  openSheet: (waitMin?: number) => void;
}

/** What someone at the line can settle in one tap: its doubt, or else that the wait still holds. */
export function waitQuestion(pin: Pin, { send, openSheet }: Replies): Question | null {
  if (pin.doubt === 'maybe_ended') {
    const ended = { ...draftAt(null), ended: true, endedReason: pin.endedReason };
    return {
      text: `Has it ${endingWord(pin).toLowerCase()}?`,
      answers: [
        { label: 'No, still going', onPress: () => openSheet(pin.otherMin ?? undefined) },
        { label: 'Yes', isMain: true, onPress: () => send(ended) },
      ],
    };
  }
  const waitMin = shownWait(pin);
  if (waitMin === null) return null;

  const shown = reportableWait(waitMin);
  if (pin.doubt && pin.otherMin !== null) {
    const waits = [shown, reportableWait(pin.otherMin)].sort((a, b) => a - b);
    return {
      text: 'Which is it now?',
      answers: waits.map((minutes) => ({
        label: minutes === 0 ? 'No line' : formatWait(minutes),
        isMain: true,
        onPress: () => send(draftAt(minutes)),
      })),
    };
  }
  const { shorter, longer } = answersTo(shown);
  return {
    text: shown === 0 ? 'Still no line?' : `Still ${formatWait(shown)}?`,
    answers: [
      ...(shown > 0 ? [{ label: 'Shorter', onPress: () => openSheet(shorter) }] : []),
      { label: 'Yes', isMain: true, onPress: () => send(draftAt(shown)) },
      { label: 'Longer', onPress: () => openSheet(longer) },
    ],
  };
}
