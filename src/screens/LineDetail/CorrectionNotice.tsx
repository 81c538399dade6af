import { type ReactElement, useState } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { Banner } from '../../component/ui/Banner';
import { formatCount } from '../../utils/formatCount';
import { correctableReport, CorrectionSheet } from '../shared/lines/CorrectionSheet';

/** Offers to fix the user's own report for as long as that is allowed. */
export function CorrectionNotice({ line, now }: { line: Line; now: number }): ReactElement {
  const [correcting, setCorrecting] = useState<Report | null>(null);
  const own = correctableReport(line, now);
  const close = (): void => setCorrecting(null);
  return (
    <>
      {own && (
        <Banner
          tone="info"
          icon="checkmark-circle"
          message={`You reported ${own.waitMin} min`}
          detail={own.waitMin === line.estimateMin ? undefined : explainEstimate(line)}
          action={{ label: 'Change', onPress: () => setCorrecting(own) }}
        />
      )}
      {correcting && <CorrectionSheet report={correcting} onCorrected={close} onClose={close} />}
    </>
  );
}

/** Without it, a report that moves the median little or not at all looks ignored. */
function explainEstimate({ estimateMin, reportCount }: Line): string | undefined {
  if (estimateMin === null) return undefined;
  return `${estimateMin} min is the middle of ${formatCount(reportCount, 'report')}.`;
}
