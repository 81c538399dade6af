import { type ReactElement, useState } from 'react';
import type { Line } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { Banner } from '../../component/ui/Banner';
import { correctableReport, CorrectionSheet } from '../shared/CorrectionSheet';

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
          action={{ label: 'Change', onPress: () => setCorrecting(own) }}
        />
      )}
      {correcting && <CorrectionSheet report={correcting} onCorrected={close} onClose={close} />}
    </>
  );
}
