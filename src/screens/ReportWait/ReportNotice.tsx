import type { ReactElement } from 'react';
import { ERRORS } from '../../../core/contract/errors';
import type { Line } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { cooldownMessage } from '../../../core/rules/reporting';
import type { ApiRefusal } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { formatReport } from '../../utils/formatReport';
import { isCoolingDown } from '../../utils/isCoolingDown';
import { correctableReport } from '../shared/lines/CorrectionSheet';

interface Props {
  line: Line | undefined;
  refusal: ApiRefusal | null;
  now: number;
  onCorrect: (report: Report) => void;
}

/** Why the last try was refused, or else what is worth knowing before the first. */
export function ReportNotice({ line, refusal, now, onCorrect }: Props): ReactElement | null {
  if (isCoolingDown(line, now)) {
    // The ticking clock can trail a fresh answer, which would add a minute.
    const message = cooldownMessage(
      Date.parse(line.nextReportAt),
      Math.max(now, Date.parse(line.now)),
    );
    const own = correctableReport(line, now);
    return (
      <Banner
        tone={refusal ? 'danger' : 'info'}
        icon="time-outline"
        message={message}
        detail={own && `Your last report was ${formatReport(own).toLowerCase()}.`}
        action={own && { label: 'Change it', onPress: () => onCorrect(own) }}
      />
    );
  }
  if (refusal?.code === 'NO_CONNECTION') {
    const detail = "Try again when you're online. Reports are not sent later.";
    return <Banner tone="danger" message={refusal.message} detail={detail} />;
  }
  // A faulty field and a distant user are each explained in their own place.
  if (refusal && !refusal.fields && refusal.code !== 'TOO_FAR') {
    return <Banner tone="danger" message={refusal.message} />;
  }
  if (!line?.needsRestart) return null;
  return (
    <Banner
      tone="info"
      icon="refresh"
      message={ERRORS.LINE_CLOSED[1]}
      detail="Starting it again keeps its history and counts as one of today's new lines."
    />
  );
}
