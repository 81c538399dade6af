import { useState } from 'react';
import type { Pin } from '../../../core/contract/lines';
import type { NewReport } from '../../../core/contract/reports';
import { type ApiRefusal, toRefusal } from '../../api/refusal';
import { useReportWaitMutation } from '../../api/reports';
import { useAppDispatch } from '../../store/hooks';
import { haptics } from '../../utils/platform/haptics';
import { useDraftId } from '../../utils/useDraftId';
import { locateNear } from '../shared/locateNear';
import { useWrite } from '../shared/useWrite';
import { parseDraft, type ReportDraft } from './draft';

interface SendReport {
  send: (draft: ReportDraft, restart: boolean) => void;
  busy: boolean;
  refusal: ApiRefusal | null;
  clearRefusal: () => void;
}

/** Checks the draft before asking a guest to sign in, and the position after. */
export function useSendReport(pin: Pin, onSent: () => void): SendReport {
  const dispatch = useAppDispatch();
  const [reportWait] = useReportWaitMutation();
  const idFor = useDraftId();
  const [refusal, setRefusal] = useState<ApiRefusal | null>(null);

  function refuse(reason: ApiRefusal): void {
    haptics.warning();
    setRefusal(reason);
  }

  const { run, busy } = useWrite(
    async (report: NewReport) => {
      const here = await dispatch(locateNear(pin));
      await reportWait({ ...report, ...here, id: idFor(report), lineId: pin.id }).unwrap();
      haptics.success();
      onSent();
    },
    { reason: 'Sign in to report a wait', onRefused: refuse },
  );

  function send(draft: ReportDraft, restart: boolean): void {
    setRefusal(null);
    try {
      void run({ ...parseDraft(draft, pin), restart });
    } catch (error) {
      refuse(toRefusal(error));
    }
  }

  return { send, busy, refusal, clearRefusal: () => setRefusal(null) };
}
