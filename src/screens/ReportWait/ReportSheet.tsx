import { type ReactElement, useState } from 'react';
import type { Line, Pin } from '../../../core/contract/lines';
import type { Report } from '../../../core/contract/reports';
import { distanceMeters } from '../../../core/rules/geo';
import { titleBesidePlace } from '../../../core/rules/lineName';
import { Button } from '../../component/ui/Button';
import { usePosition } from '../../store/device/position';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { formatReport } from '../../utils/formatReport';
import { isCoolingDown } from '../../utils/isCoolingDown';
import { CorrectionSheet } from '../shared/lines/CorrectionSheet';
import { NotNear } from '../shared/lines/NotNear';
import { draftAt, type ReportDraft, typedIn } from '../shared/lines/reportDraft';
import { ReportFields } from '../shared/lines/ReportFields';
import { useSendReport } from '../shared/lines/useSendReport';
import { WriteSheet } from '../shared/writing/WriteSheet';
import { PaceSuggestion } from './PaceSuggestion';
import { ReportNotice } from './ReportNotice';

interface Props {
  pin: Pin;
  /** Undefined until the whole line has been fetched. */
  line: Line | undefined;
  /** Where the dial starts. By default it is the wait on show, so that confirming takes one tap. */
  startMin?: number;
  /** Opens with "Sold out" chosen. */
  soldOut?: boolean;
  now: number;
  visible: boolean;
  onClose: () => void;
  onSent: () => void;
}

export function ReportSheet(props: Props): ReactElement {
  const { pin, line, startMin = pin.headlineMin, now, visible, onClose, onSent } = props;
  const [draft, setDraft] = useState((): ReportDraft => ({
    ...draftAt(startMin),
    ...(props.soldOut && { ended: true, endedReason: 'sold_out' }),
  }));
  const [correcting, setCorrecting] = useState<Report | null>(null);
  const { run, busy, refusal, clearRefusal } = useSendReport(pin, onSent);
  const position = usePosition();
  const restart = !!line?.needsRestart || refusal?.code === 'LINE_CLOSED';
  const errors = refusal?.fields ?? {};

  function change(part: Partial<ReportDraft>): void {
    clearRefusal();
    setDraft((current) => ({ ...current, ...part }));
  }

  if (correcting) {
    return (
      <CorrectionSheet
        asScreen
        report={correcting}
        typed={typedIn(draft)}
        onCorrected={onClose}
        onClose={() => setCorrecting(null)}
      />
    );
  }

  const distance = position && `${formatDistance(distanceMeters(position, pin))} away`;
  return (
    <WriteSheet
      asScreen
      visible={visible}
      title="How long if you join now?"
      subtitle={formatFacts(pin.placeName, titleBesidePlace(pin), distance)}
      dirty={draft.note !== '' || draft.people !== ''}
      onClose={onClose}
      footer={
        <>
          <NotNear target={pin} />
          {!busy && (
            <ReportNotice line={line} refusal={refusal} now={now} onCorrect={setCorrecting} />
          )}
          <Button
            variant={!busy && isCoolingDown(line, now) ? 'secondary' : 'primary'}
            label={submitLabel(draft, restart)}
            busy={busy}
            onPress={() => run(draft, restart)}
          />
        </>
      }
    >
      <ReportFields
        draft={draft}
        errors={errors}
        canEnd={pin.status !== 'ended'}
        suggestion={
          draft.people !== '' && (
            <PaceSuggestion
              lineId={pin.id}
              draft={draft}
              onAccept={(waitMin) => change({ waitMin })}
            />
          )
        }
        onChange={change}
      />
    </WriteSheet>
  );
}

function submitLabel(draft: ReportDraft, restart: boolean): string {
  if (restart && !draft.ended) return 'Start this line again';
  return `Report ${formatReport(draft).toLowerCase()}`;
}
