import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { canCorrectReport } from '../../../core/rules/reporting';
import { useCorrectReportMutation } from '../../api/reports';
import { WaitPicker } from '../../component/line/WaitPicker';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Sheet } from '../../component/ui/Sheet';
import { showToast } from '../../store/toasts';
import { haptics } from '../../utils/platform/haptics';
import { useWrite } from '../shared/useWrite';

/** Offers to fix the user's own report for as long as that is allowed. */
export function CorrectionNotice({ line, now }: { line: Line; now: number }): ReactElement {
  const [correcting, setCorrecting] = useState<Report | null>(null);
  const own = line.reports.find(
    ({ mine, ended, createdAt }) => mine && !ended && canCorrectReport(Date.parse(createdAt), now),
  );
  return (
    <>
      {own && (
        <Banner
          tone="info"
          icon="checkmark-circle"
          message={`You reported ${own.waitMin} min`}
          action={{ label: 'Change', onPress: () => setCorrecting(own) }}
        />
      )}
      {correcting && <CorrectionSheet report={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );
}

function CorrectionSheet({
  report,
  onClose,
}: {
  report: Report;
  onClose: () => void;
}): ReactElement {
  const [waitMin, setWaitMin] = useState(report.waitMin ?? 0);
  const [correctReport] = useCorrectReportMutation();
  const { run, busy, refusal } = useWrite(async () => {
    await correctReport({ reportId: report.id, waitMin }).unwrap();
    haptics.success();
    showToast('Report corrected');
    onClose();
  });
  return (
    <Sheet
      visible={useIsFocused()}
      title="Correct your report"
      subtitle={`You reported ${report.waitMin} min`}
      onClose={onClose}
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal.message} />}
          <Button label={`Change to ${waitMin} min`} busy={busy} onPress={() => run()} />
        </>
      }
    >
      <WaitPicker value={waitMin} onChange={setWaitMin} />
    </Sheet>
  );
}
