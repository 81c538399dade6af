import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Line } from '../../../../core/contract/lines';
import type { Report } from '../../../../core/contract/reports';
import { canCorrectReport } from '../../../../core/rules/reporting';
import { useCorrectReportMutation, useWithdrawReportMutation } from '../../../api/reports';
import { Banner } from '../../../component/ui/Banner';
import { Button } from '../../../component/ui/Button';
import { showToast } from '../../../store/device/toasts';
import { formatReport } from '../../../utils/formatReport';
import { haptics } from '../../../utils/platform/haptics';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';
import { draftOf, parseContent, type ReportDraft } from './reportDraft';
import { ReportFields } from './ReportFields';

/** The user's own report on this line, while it can still be corrected. */
export function correctableReport({ reports }: Line, now: number): Report | undefined {
  return reports.find(
    ({ mine, createdAt }) => mine && canCorrectReport(Date.parse(createdAt), now),
  );
}

interface Props {
  report: Report;
  /** What the user had typed for a new report, which goes into this one instead. */
  typed?: Partial<ReportDraft>;
  /** True when it takes the place of a sheet that is a route. */
  asScreen?: boolean;
  onCorrected: () => void;
  onClose: () => void;
}

export function CorrectionSheet({ report, typed, onCorrected, ...sheet }: Props): ReactElement {
  const [opened] = useState(() => ({ ...draftOf(report), ...typed }));
  const [draft, setDraft] = useState(opened);
  const [correctReport] = useCorrectReportMutation();
  const [withdrawReport] = useWithdrawReportMutation();
  const { run, busy, refusal } = useWrite(async (corrected: ReportDraft | null) => {
    await (
      corrected
        ? correctReport({ reportId: report.id, ...parseContent(corrected) })
        : withdrawReport(report.id)
    ).unwrap();
    haptics.success();
    showToast(corrected ? 'Report corrected' : 'Report withdrawn');
    onCorrected();
  });
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Correct your report"
      subtitle={`You reported ${formatReport(report).toLowerCase()}`}
      dirty={draft.note !== opened.note || draft.people !== opened.people}
      {...sheet}
      footer={
        <>
          {refusal && !refusal.fields && <Banner tone="danger" message={refusal.message} />}
          <Button
            label={`Change to ${formatReport(draft).toLowerCase()}`}
            busy={busy}
            onPress={() => run(draft)}
          />
          <Button variant="dangerLink" label="Withdraw report" onPress={() => run(null)} />
        </>
      }
    >
      <ReportFields
        canEnd
        draft={draft}
        errors={refusal?.fields ?? {}}
        onChange={(change) => setDraft((current) => ({ ...current, ...change }))}
      />
    </WriteSheet>
  );
}
