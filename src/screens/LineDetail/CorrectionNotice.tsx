import { type ReactElement, useState } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { Banner } from '../../component/ui/Banner';
import { formatCount } from '../../utils/formatCount';
import { formatReport } from '../../utils/formatReport';
import { formatWait } from '../../utils/formatWait';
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
          message={`You reported ${formatReport(own).toLowerCase()}`}
          detail={explainEstimate(line, own)}
          action={{ label: 'Change', onPress: () => setCorrecting(own) }}
        />
      )}
      {correcting && <CorrectionSheet report={correcting} onCorrected={close} onClose={close} />}
    </>
  );
}

/** Without it, a report that moves the wait little or not at all looks ignored. */
function explainEstimate(line: Line, own: Report): string | undefined {
  if (own.ended)
    return line.status === 'ended' ? undefined : 'It ends when a second person says so.';
  const { estimateMin, reportCount, doubt } = line;
  if (doubt || estimateMin === null || estimateMin === own.waitMin) return undefined;
  return `${formatWait(estimateMin)} is the middle of ${formatCount(reportCount, 'report')}.`;
}
