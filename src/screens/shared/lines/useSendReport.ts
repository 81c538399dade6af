import type { Pin } from '../../../../core/contract/lines';
import { showToast } from '../../../store/device/toasts';
import { useAppDispatch } from '../../../store/hooks';
import { reportWait } from '../../../store/lines/reportWait';
import { haptics } from '../../../utils/platform/haptics';
import { useDraftId } from '../../../utils/useDraftId';
import { checkGuestIsNear, locateNear } from './locateNear';
import { useWrite, type Write } from '../writing/useWrite';
import { parseContent, type ReportDraft } from './reportDraft';

type SendReport = Write<[draft: ReportDraft, restart: boolean]>;

/** Checks the draft and the position before asking a guest to sign in, and the position again after. */
export function useSendReport(pin: Pin, onSent?: () => void): SendReport {
  const dispatch = useAppDispatch();
  const idFor = useDraftId();

  async function send(draft: ReportDraft, restart: boolean): Promise<void> {
    const here = await dispatch(locateNear(pin));
    const report = { ...parseContent(draft), ...here, restart };
    await dispatch(reportWait({ ...report, id: idFor(draft), lineId: pin.id }));
    // The same answer, given again after the cooldown, is a new report and needs a new id.
    idFor(null);
    haptics.success();
    showToast('Thanks. Your report is in');
    onSent?.();
  }

  return useWrite(send, {
    reason: 'Sign in to report a wait',
    check(draft) {
      parseContent(draft);
      return dispatch(checkGuestIsNear(pin));
    },
    onRefused: () => haptics.warning(),
  });
}
