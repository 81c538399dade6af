import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Line } from '../../../../core/contract/lines';
import {
  type Report,
  type ReportCorrection,
  reportCorrectionSchema,
} from '../../../../core/contract/reports';
import { canCorrectReport } from '../../../../core/rules/reporting';
import { useCorrectReportMutation } from '../../../api/reports';
import { WaitPicker } from '../../../component/line/WaitPicker';
import { Banner } from '../../../component/ui/Banner';
import { Button } from '../../../component/ui/Button';
import { Text } from '../../../component/ui/Text';
import { showToast } from '../../../store/device/toasts';
import { haptics } from '../../../utils/platform/haptics';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';

/** The user's own wait report on this line, while it can still be corrected. */
export function correctableReport({ reports }: Line, now: number): Report | undefined {
  return reports.find(
    ({ mine, ended, createdAt }) => mine && !ended && canCorrectReport(Date.parse(createdAt), now),
  );
}

interface Props {
  report: Report;
  /** What the user had typed for a new report, which goes into this one instead. */
  typed?: Pick<ReportCorrection, 'note' | 'peopleCount'>;
  /** True when it takes the place of a sheet that is a route. */
  asScreen?: boolean;
  onCorrected: () => void;
  onClose: () => void;
}

export function CorrectionSheet({ report, typed, onCorrected, ...sheet }: Props): ReactElement {
  const [waitMin, setWaitMin] = useState(report.waitMin ?? 0);
  const [correctReport] = useCorrectReportMutation();
  const { run, busy, refusal } = useWrite(async () => {
    await correctReport({
      reportId: report.id,
      ...reportCorrectionSchema.parse({ ...typed, waitMin }),
    }).unwrap();
    haptics.success();
    showToast('Report corrected');
    onCorrected();
  });
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Correct your report"
      subtitle={`You reported ${report.waitMin} min`}
      {...sheet}
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal.message} />}
          <Button label={`Change to ${waitMin} min`} busy={busy} onPress={() => run()} />
        </>
      }
    >
      <WaitPicker value={waitMin} onChange={setWaitMin} />
      {!!typed?.note && (
        <Text variant="meta" color="muted">
          With your note: “{typed.note}”
        </Text>
      )}
    </WriteSheet>
  );
}
