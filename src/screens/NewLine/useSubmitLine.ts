import type { Line, Pin } from '../../../core/contract/lines';
import { useAnswerAskMutation } from '../../api/asks';
import { messageQueued } from '../../store/chat/outbox';
import { useAppDispatch } from '../../store/hooks';
import { reportWait } from '../../store/lines/reportWait';
import { showToast } from '../../store/device/toasts';
import { formatWait } from '../../utils/formatWait';
import { haptics } from '../../utils/platform/haptics';
import { useDraftId } from '../../utils/useDraftId';
import { checkGuestIsNear, locateNear } from '../shared/lines/locateNear';
import { useWrite, type Write } from '../shared/writing/useWrite';
import { type LineDraft, parseDraft, splitDescription } from './draft';
import { useCreateLine } from './useCreateLine';

/** The answer to "Is it this one?": that line, or none of them. */
export type SameAs = Pin | 'none';

export function useSubmitLine(onDone: (line: Line) => void): Write<[LineDraft, SameAs?]> {
  const dispatch = useAppDispatch();
  const createLine = useCreateLine();
  const [answerAsk] = useAnswerAskMutation();
  const idFor = useDraftId();

  async function create(draft: LineDraft, notDuplicate: boolean): Promise<Line> {
    const { content, at } = parseDraft(draft);
    const here = await dispatch(locateNear(at));
    const line = await createLine({ ...content, ...here, notDuplicate });
    // After a lost answer, it may be too late to correct the wait that was first sent.
    const firstMin = line.reports.find(({ mine }) => mine)?.waitMin ?? content.waitMin;
    const caveat =
      firstMin !== content.waitMin ? `, with the ${formatWait(firstMin)} you first sent` : '';
    showToast(`Your line is on the map${caveat}`);
    return line;
  }

  async function addWait(draft: LineDraft, existing: Pin): Promise<Line> {
    const { waitMin, peopleCount, description, askId } = draft;
    const { note, message } = splitDescription(description);
    const restart = existing.status === 'ended';
    const report = { lineId: existing.id, waitMin, peopleCount, note, restart };
    const here = await dispatch(locateNear(existing));
    const line = await dispatch(reportWait({ ...report, ...here, id: idFor(report) }));
    if (message) dispatch(messageQueued({ lineId: line.id, text: message }));
    // A refusal is no failure: the wait is in, and may itself have answered the ask.
    if (askId) await answerAsk({ askId, lineId: line.id, ...here });
    showToast('Your wait was added to this line');
    return line;
  }

  return useWrite<[LineDraft, SameAs?]>(
    async (draft: LineDraft, sameAs?: SameAs) => {
      const line = await (typeof sameAs === 'object'
        ? addWait(draft, sameAs)
        : create(draft, sameAs === 'none'));
      haptics.success();
      onDone(line);
    },
    {
      reason: 'Sign in to add your line',
      check: (draft: LineDraft) => dispatch(checkGuestIsNear(parseDraft(draft).at)),
      onRefused: () => haptics.warning(),
    },
  );
}
