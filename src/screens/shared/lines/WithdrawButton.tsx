import { type ReactElement, useState } from 'react';
import type { Report } from '../../../../core/contract/reports';
import { useWithdrawReportMutation } from '../../../api/reports';
import { Button } from '../../../component/ui/Button';
import { showToast } from '../../../store/device/toasts';
import { ConfirmWrite } from '../writing/ConfirmWrite';

/** Takes back the user's own report, after asking. */
export function WithdrawButton({ report }: { report: Report }): ReactElement {
  const [asking, setAsking] = useState(false);
  const [withdrawReport] = useWithdrawReportMutation();
  async function withdraw(): Promise<void> {
    await withdrawReport(report.id).unwrap();
    showToast('Report withdrawn');
  }
  return (
    <>
      <Button variant="link" label="Withdraw" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmWrite
          title="Withdraw your report?"
          message="The line will read as if you had not made it."
          confirmLabel="Withdraw it"
          action={withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
